import type { Target } from '@/services/api/types';

import { useCachedRecord, useHasManagerRights, useScope } from './useRecords';

/** A share's amount belongs to whoever may write its parent. */
export function useCanChangeTarget(target: Target): boolean {
  const { territoryIds } = useScope();
  const decidingTarget = useCachedRecord('targets', target.parentTargetId ?? target.id);
  return useHasManagerRights() && territoryIds.has(decidingTarget?.territoryId ?? '');
}
