/** What the user can do with a blocked change. Discarding it is `ChangeQueue.removeChanges`. */
import type { ChangeQueue } from './changeQueue';
import { getConflictingRecord, type PendingChange } from './pendingChange';

export function unblockChange(change: PendingChange): PendingChange {
  return { ...change, status: 'pending', refusal: undefined, serverErrorCount: 0 };
}

export function retryChange(queue: ChangeQueue, changeId: string): Promise<void> {
  return queue.reviseChanges((changes) =>
    changes.filter(({ id, status }) => id === changeId && status === 'blocked').map(unblockChange),
  );
}

/** Resend a conflict group, as the user saw it, on the version that they were shown as theirs. */
export function keepMine(queue: ChangeQueue, conflictGroup: PendingChange[]): Promise<void> {
  const [conflict] = conflictGroup;
  const currentRecord = getConflictingRecord(conflict);
  const groupIds = new Set(conflictGroup.map((change) => change.id));
  return queue.reviseChanges((changes) => {
    const isStillBlocked = changes.some(({ id, status }) => id === conflict.id && status === 'blocked');
    if (!currentRecord || !isStillBlocked) return [];
    return changes
      .filter((change) => groupIds.has(change.id))
      .map((change) => ({
        ...unblockChange(change),
        baseVersion: currentRecord.version,
        serverRecord: currentRecord,
      }));
  });
}
