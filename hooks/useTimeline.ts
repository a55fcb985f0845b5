import { useCallback, useMemo } from 'react';

import type { Activity, StageChange } from '@/services/api/types';
import { hasParent, type ActivityParent } from '@/utils/activities';
import { buildTimeline, type TimelineEntries } from '@/utils/timeline';

import { useRecordList, type RecordListResult } from './useRecordList';

export type TimelineResult = TimelineEntries & Omit<RecordListResult<never>, 'records'>;

/** A record's activities and stage changes. With `type`, only the activities of that type. */
export function useTimeline(
  { customerId, leadId, opportunityId }: ActivityParent,
  type?: Activity['type'],
): TimelineResult {
  const hasStageChanges = !type && !leadId;
  const activities = useRecordList('activities', {
    serverParams: { customerId, leadId, opportunityId, type: type && [type] },
    filter: useCallback(
      (activity: Activity) =>
        hasParent(activity, { customerId, leadId, opportunityId }) && (!type || activity.type === type),
      [customerId, leadId, opportunityId, type],
    ),
  });
  const stageChanges = useRecordList('stageChanges', {
    serverParams: { customerId, opportunityId },
    isServerEnabled: hasStageChanges,
    filter: useCallback(
      (stageChange: StageChange) => hasStageChanges && hasParent(stageChange, { customerId, opportunityId }),
      [customerId, opportunityId, hasStageChanges],
    ),
  });
  const entries = useMemo(
    () => buildTimeline(activities.records, stageChanges.records),
    [activities.records, stageChanges.records],
  );
  return {
    ...entries,
    isPartial: activities.isPartial || (hasStageChanges && stageChanges.isPartial),
    isFetching: activities.isFetching || stageChanges.isFetching,
    error: activities.error ?? stageChanges.error,
    loadMore() {
      activities.loadMore();
      stageChanges.loadMore();
    },
  };
}
