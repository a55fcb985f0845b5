import { useTranslation } from 'react-i18next';

import type { Activity } from '@/services/api/types';
import type { ColorName } from '@/theme/tokens';
import { countVisitMinutes, isRunningVisit } from '@/utils/activities';
import { countDaysFromToday, getDayOfInstant, getToday } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { useFormat } from './useFormat';
import { useCompany } from './useRecords';

export interface ActivityText {
  /** When it is due, began or was done. The colour marks a running or late activity. */
  describeTime(activity: Activity): { text: string; color?: ColorName };
  /** How it went: its outcome and its result. */
  describeResult(activity: Activity): string;
  /** "42 min" or "1 h 5 min". */
  formatVisitDuration(checkInAt: string, endTimeMs: number): string;
}

export function useActivityText(): ActivityText {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormat();
  const { timeZone } = useCompany();
  return {
    describeTime(activity) {
      const { completedAt, checkInAt, dueAt } = activity;
      if (completedAt) return { text: formatDateTime(completedAt) };
      if (checkInAt && isRunningVisit(activity)) {
        const formatStart = countDaysFromToday(checkInAt) === 0 ? formatTime : formatDateTime;
        return { text: `${t('visits.checkedIn')} ${formatStart(checkInAt)}`, color: 'green' };
      }
      if (!dueAt) return { text: t('activities.noDate') };
      const text = formatDateTime(dueAt);
      // The company's day decides, as it does for the agenda's sections.
      return getDayOfInstant(dueAt, timeZone) < getToday(timeZone)
        ? { text: joinParts(t('activities.overdue'), text), color: 'red' }
        : { text };
    },
    describeResult: ({ outcome, result }) =>
      joinParts(
        outcome && (outcome !== 'connected' || !result) && t(`labels.callOutcome.${outcome}`),
        result,
      ),
    formatVisitDuration(checkInAt, endTimeMs) {
      const minutes = countVisitMinutes(checkInAt, endTimeMs);
      if (minutes === 0) return t('visits.underOneMinute');
      return minutes < 60
        ? t('visits.minutes', { minutes })
        : t('visits.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    },
  };
}
