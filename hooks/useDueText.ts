import { useTranslation } from 'react-i18next';

import { countDaysFromToday } from '@/utils/dates';

import { useFormat } from './useFormat';

/** Describes when a lead's next follow-up is due. */
export function useDueText(): (dueAt: string | null) => { text: string; isOverdue: boolean } {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime } = useFormat();

  function describeOverdue(dueAt: string): string {
    const dayOffset = countDaysFromToday(dueAt);
    if (dayOffset === 0) return t('leads.due.earlierToday', { time: formatTime(dueAt) });
    return dayOffset === -1 ? t('leads.due.yesterday') : t('leads.due.earlier', { date: formatDate(dueAt) });
  }

  return (dueAt) => {
    if (dueAt === null) return { text: t('leads.due.none'), isOverdue: false };
    const isOverdue = Date.parse(dueAt) < Date.now();
    return { text: isOverdue ? describeOverdue(dueAt) : formatDateTime(dueAt), isOverdue };
  };
}
