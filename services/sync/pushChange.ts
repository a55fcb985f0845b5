import { hasStatus, isRefusal, type ApiError } from '../api/ApiError';
import type { RecordsApi } from '../api/recordsApi';
import type { CreatePayload, VersionedRecord } from '../api/types';
import type { ChangeQueue } from './changeQueue';
import type { PendingChange } from './pendingChange';

const MAX_SERVER_ERROR_COUNT = 5;

async function sendChange(api: RecordsApi, change: PendingChange): Promise<VersionedRecord | undefined> {
  const { id: idempotencyKey, entity, recordId, payload, baseVersion: version } = change;
  switch (change.op) {
    case 'create':
      return api.createRecord(entity, payload as CreatePayload<typeof entity>, idempotencyKey);
    case 'update':
      return api
        .updateRecord(entity, recordId, { ...payload, version }, idempotencyKey)
        .catch((error: unknown) => {
          // A notification that was withdrawn needs no read receipt, and the user has nothing to decide.
          if (entity !== 'notifications' || !isRefusal(error)) throw error;
          return undefined;
        });
    case 'convert':
      return api.convertLead(recordId, { ...payload, version }, idempotencyKey);
    case 'delete':
      await api.deleteRecord(entity, recordId, version, idempotencyKey).catch((error: unknown) => {
        // The record is already gone, which is what the user asked for.
        if (!isRefusal(error) || error.status !== 404) throw error;
      });
      return undefined;
  }
}

function buildBlockedState({ status, body }: ApiError): Partial<PendingChange> {
  return { status: 'blocked', refusal: { status, body } };
}

/** Resolves when the change is acknowledged or blocked. Rejects when it must be sent again. */
export async function pushChange(api: RecordsApi, queue: ChangeQueue, change: PendingChange): Promise<void> {
  let serverRecord: VersionedRecord | undefined;
  try {
    serverRecord = await sendChange(api, change);
  } catch (error) {
    const isServerError = hasStatus(error, 500);
    const counts = {
      attempts: change.attempts + 1,
      serverErrorCount: change.serverErrorCount + Number(isServerError),
    };
    if (isRefusal(error) || (isServerError && counts.serverErrorCount >= MAX_SERVER_ERROR_COUNT)) {
      return queue.patchChange(change.id, { ...counts, ...buildBlockedState(error) });
    }
    await queue.patchChange(change.id, counts);
    throw error;
  }
  await queue.acknowledge(change, serverRecord);
}
