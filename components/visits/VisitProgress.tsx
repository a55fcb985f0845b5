import { useTranslation } from 'react-i18next';

import { Chevrons } from '@/components/common/Chevrons';
import { useActivityText } from '@/hooks/useActivityText';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useFormat } from '@/hooks/useFormat';
import type { Activity } from '@/services/api/types';
import { countDaysFromToday } from '@/utils/dates';
import { joinParts } from '@/utils/text';

/** Planned, checked in and checked out, each with its time. */
export function VisitProgress({ visit: { dueAt, checkInAt, checkOutAt } }: { visit: Activity }) {
  const { t } = useTranslation();
  const { formatTime, formatDay, formatDateTime } = useFormat();
  const { formatVisitDuration } = useActivityText();
  const nowMs = useCurrentMinute();

  function describePlan(): string {
    if (!dueAt) return t('activities.noDate');
    if (!checkInAt) return formatDateTime(dueAt);
    if (Date.parse(dueAt) === Date.parse(checkInAt)) return t('visits.unplanned');
    return countDaysFromToday(dueAt) === 0 ? formatTime(dueAt) : formatDay(dueAt);
  }

  const duration = checkInAt && formatVisitDuration(checkInAt, checkOutAt ? Date.parse(checkOutAt) : nowMs);
  const describeStep = (instant: string | null, isCurrent: boolean) =>
    instant ? joinParts(formatTime(instant), isCurrent && duration) : t('visits.notYet');
  const openStep = checkInAt ? 'checkedIn' : 'planned';
  return (
    <Chevrons
      selectedValue={checkOutAt ? 'checkedOut' : openStep}
      items={[
        { value: 'planned', label: t('activities.planned'), detail: describePlan() },
        { value: 'checkedIn', label: t('visits.checkedIn'), detail: describeStep(checkInAt, !checkOutAt) },
        { value: 'checkedOut', label: t('visits.checkedOut'), detail: describeStep(checkOutAt, true) },
      ]}
    />
  );
}
