import { useTranslation } from 'react-i18next';

import { Chevrons } from '@/components/common/Chevrons';
import { useActivityText } from '@/hooks/useActivityText';
import { useTodayBounds } from '@/hooks/useAgenda';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useFormat } from '@/hooks/useFormat';
import type { Activity } from '@/services/api/types';
import { getAgendaSection } from '@/utils/agenda';
import { countDaysFromToday } from '@/utils/dates';
import { joinParts } from '@/utils/text';

/** Planned, checked in and checked out, each with its time. An unplanned visit has no first step. */
export function VisitProgress({ visit }: { visit: Activity }) {
  const { dueAt, checkInAt, checkOutAt } = visit;
  const { t } = useTranslation();
  const { formatTime, formatDay, formatDateTime } = useFormat();
  const { formatVisitDuration } = useActivityText();
  const nowMs = useCurrentMinute();
  const isOverdue = getAgendaSection(visit, useTodayBounds()) === 'overdue' && !checkInAt;
  const isUnplanned = checkInAt !== null && Date.parse(dueAt ?? checkInAt) === Date.parse(checkInAt);

  function describePlan(): string {
    if (!dueAt) return t('activities.noDate');
    if (!checkInAt) return formatDateTime(dueAt);
    return countDaysFromToday(dueAt) === 0 ? formatTime(dueAt) : formatDay(dueAt);
  }

  const duration = checkInAt && formatVisitDuration(checkInAt, checkOutAt ? Date.parse(checkOutAt) : nowMs);
  const describeStep = (instant: string | null, isCurrent: boolean) =>
    instant ? joinParts(formatTime(instant), isCurrent && duration) : t('visits.notYet');
  const openStep = checkInAt ? 'checkedIn' : 'planned';
  const planStep = {
    value: 'planned',
    label: t(isOverdue ? 'activities.overdue' : 'activities.planned'),
    detail: describePlan(),
  };
  return (
    <Chevrons
      selectedValue={checkOutAt ? 'checkedOut' : openStep}
      items={[
        ...(isUnplanned ? [] : [planStep]),
        { value: 'checkedIn', label: t('visits.checkedIn'), detail: describeStep(checkInAt, !checkOutAt) },
        { value: 'checkedOut', label: t('visits.checkedOut'), detail: describeStep(checkOutAt, true) },
      ]}
    />
  );
}
