import { useLayoutEffect } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { EntityName, RecordOf } from '@/services/api/types';

/** Add fetched records to the visible tables while the caller is mounted, so queued changes apply to them. */
export function useHeldRecords<E extends EntityName>(entity: E, records: RecordOf<E>[] | undefined): void {
  const { holdRecords } = useWorkspace();
  useLayoutEffect(
    () => (records?.length ? holdRecords({ entity, records }) : undefined),
    [holdRecords, entity, records],
  );
}
