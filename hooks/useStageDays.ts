import { useCallback } from 'react';

import type { Opportunity, StageChange } from '@/services/api/types';
import { countDaysByStageId } from '@/utils/stageRules';

import { useRecordList } from './useRecordList';
import { useCompany } from './useRecords';

/** The days that `opportunity` has spent in each stage. Without its whole history, only in the current one. */
export function useStageDays(opportunity: Opportunity): Map<string, number> {
  const { id } = opportunity;
  const { timeZone } = useCompany();
  const { records, isPartial } = useRecordList('stageChanges', {
    filter: useCallback((change: StageChange) => change.opportunityId === id, [id]),
    serverParams: { opportunityId: id },
  });
  return countDaysByStageId(opportunity, isPartial ? [] : [...records].reverse(), timeZone);
}
