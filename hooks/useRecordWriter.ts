import { useMemo } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { CreatePayload, EditableEntity, RecordOf, UpdatePayload } from '@/services/api/types';
import { buildCreateRequest, buildDeleteRequest, buildUpdateRequest } from '@/services/sync/changeRequests';
import type { ChangeRequest } from '@/services/sync/pendingChange';

import { useServices } from './useApp';

/** Queued writes. Each resolves once it is stored on the phone, and never waits for the network. */
export interface RecordWriter {
  /** Resolves with the new record's id. */
  createRecord<E extends EditableEntity>(entity: E, payload: CreatePayload<E>): Promise<string>;
  /** `record` is the copy that the user saw when they began. Empty `changes` queue nothing. */
  updateRecord<E extends EditableEntity>(
    entity: E,
    record: RecordOf<E>,
    changes: UpdatePayload<E>,
  ): Promise<void>;
  deleteRecord<E extends EditableEntity>(entity: E, record: RecordOf<E>): Promise<void>;
  /** Queue several changes, built with `services/sync/changeRequests.ts`, in one storage write. */
  enqueueChanges(requests: ChangeRequest[]): Promise<void>;
}

export function useRecordWriter(): RecordWriter {
  const { queue, sync } = useWorkspace();
  const { createId } = useServices();
  return useMemo(() => {
    async function enqueueChanges(requests: ChangeRequest[]): Promise<void> {
      await queue.enqueue(requests);
      sync.requestSync();
    }
    return {
      enqueueChanges,
      async createRecord(entity, payload) {
        const id = createId();
        await enqueueChanges([buildCreateRequest(entity, id, payload)]);
        return id;
      },
      async updateRecord(entity, record, changes) {
        if (Object.keys(changes).length > 0)
          await enqueueChanges([buildUpdateRequest(entity, record, changes)]);
      },
      deleteRecord: (entity, record) => enqueueChanges([buildDeleteRequest(entity, record)]),
    };
  }, [queue, sync, createId]);
}
