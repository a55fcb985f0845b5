import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { isRefusal } from '@/services/api/ApiError';
import type { EditableEntity, RecordOf } from '@/services/api/types';

import { useHeldRecords } from './useHeldRecords';
import { useCachedRecord, useRecordsState } from './useRecords';

export interface RecordResult<E extends EditableEntity> {
  record: RecordOf<E> | undefined;
  /** Why there is no record. Null while it loads. */
  error: unknown;
  retry(): void;
}

/** One record: from the cache at once, and from the server when the cache lacks it. */
export function useRecord<E extends EditableEntity>(entity: E, id: string): RecordResult<E> {
  const { api } = useWorkspace();
  const record = useCachedRecord(entity, id);
  const isBeingDeleted = useRecordsState((state) =>
    state.changes.some((change) => change.recordId === id && change.op === 'delete'),
  );
  // Once fetched, the record is in the visible tables, but must still be kept current from the server.
  const [fetchedId, setFetchedId] = useState<string | null>(null);
  if (!record && !isBeingDeleted && fetchedId !== id) setFetchedId(id);

  const { data, error, refetch } = useQuery({
    queryKey: ['record', entity, id],
    queryFn: async () => [await api.getRecord(entity, id)],
    enabled: fetchedId === id,
  });
  useHeldRecords(entity, isRefusal(error) ? undefined : data);
  return { record, error: record ? null : error, retry: () => void refetch() };
}
