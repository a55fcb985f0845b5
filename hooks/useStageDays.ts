import { useCallback } from 'react';

import type { Opportunity, StageChange } from '@/services/api/types';
import { countDaysByStageId } from '@/utils/stageRules';

import { useRecordList } from './useRecordList';
import { useCompany } from './useRecords';

// Moves that were queued together share their time, and the stable sort keeps them in queue order.
function compareArrivalNewestFirst(first: StageChange, second: StageChange): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** The days that `opportunity` has spent in each stage. Without its whole history, only in the current one. */
export function useStageDays(opportunity: Opportunity): Map<string, number> {
  const { id } = opportunity;
  const { timeZone } = useCompany();
  const { records, isPartial } = useRecordList('stageChanges', {
    filter: useCallback((change: StageChange) => change.opportunityId === id, [id]),
    compare: compareArrivalNewestFirst,
    serverParams: { opportunityId: id },
  });
  const changes = [...records].sort((first, second) => compareArrivalNewestFirst(second, first));
  return countDaysByStageId(opportunity, isPartial ? [] : changes, timeZone);
}
