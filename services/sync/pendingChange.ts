import { ApiError, type ErrorBody } from '../api/ApiError';
import type { EditableEntity, VersionedRecord } from '../api/types';

export const FIRST_VERSION = 1;

export type Payload = Record<string, unknown>;

export interface ChangeRequest {
  entity: EditableEntity;
  op: 'create' | 'update' | 'delete' | 'convert';
  recordId: string;
  /** The request body, without `version`. */
  payload: Payload;
  /** The version that the user saw. */
  baseVersion: number;
  /** Names the record in the Sync screen, also after the record has left the cache. */
  label: string;
}

export interface PendingChange extends ChangeRequest {
  /** Also the idempotency key. */
  id: string;
  sequence: number;
  createdAt: string;
  attempts: number;
  serverErrorCount: number;
  /** An acknowledged change stays in the overlay until a later pull is stored. */
  status: 'pending' | 'blocked' | 'acknowledged';
  refusal?: { status: number; body: ErrorBody };
  /** The response to this change, or the `currentRecord` that Keep mine accepted. */
  serverRecord?: VersionedRecord;
}

function collectIds(value: unknown, keyPattern: RegExp): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    typeof child === 'string' && keyPattern.test(key) ? [child] : collectIds(child, keyPattern),
  );
}

/** The record that `change` writes, and the records that a conversion creates. */
export function getWrittenIds(change: ChangeRequest): string[] {
  const createdIds = change.op === 'convert' ? collectIds(change.payload, /^(id|contactId)$/) : [];
  return [change.recordId, ...createdIds];
}

function getUsedIds(change: ChangeRequest): string[] {
  return [change.recordId, ...collectIds(change.payload, /(^id|Id)$/)];
}

/** The pending changes that depend on no blocked change, directly or through others. Oldest first. */
function* iterateSendableChanges(changes: readonly PendingChange[]): Generator<PendingChange, undefined> {
  const heldIds = new Set<string>();
  for (const change of changes) {
    if (change.status === 'acknowledged') continue;
    if (change.status === 'pending' && !getUsedIds(change).some((id) => heldIds.has(id))) yield change;
    else getWrittenIds(change).forEach((id) => heldIds.add(id));
  }
}

export function findSendableChange(changes: readonly PendingChange[]): PendingChange | undefined {
  return iterateSendableChanges(changes).next().value;
}

export function dependsOnBlockedChange(changes: readonly PendingChange[], changeId: string): boolean {
  const isPending = changes.some(({ id, status }) => id === changeId && status === 'pending');
  return isPending && !Array.from(iterateSendableChanges(changes)).some(({ id }) => id === changeId);
}

export function getConflictingRecord(change: PendingChange): VersionedRecord | undefined {
  const body = change.refusal?.body;
  return body?.code === 'version_conflict' ? (body.currentRecord as VersionedRecord) : undefined;
}

/** A conflicting change, with the later edits of its record that would meet the same conflict. */
export function getConflictGroup(
  changes: readonly PendingChange[],
  conflict: PendingChange,
): PendingChange[] {
  const laterEdits = changes.filter(
    (change) =>
      change.recordId === conflict.recordId &&
      change.sequence > conflict.sequence &&
      change.baseVersion === conflict.baseVersion &&
      change.op === 'update',
  );
  return [conflict, ...laterEdits];
}

export function getRefusalError({ refusal }: Pick<PendingChange, 'refusal'>): ApiError | null {
  return refusal ? new ApiError(refusal.status, refusal.body) : null;
}
