import type { VersionedRecord } from '../api/types';
import type { KeyValueStorage } from '../device/storage';
import { readAllEntries } from '../scopedStorage';
import type { ChangeRequest, PendingChange } from './pendingChange';

/** Stored with each change. A new format needs a migration in `parseChange`: the queue is never dropped. */
const QUEUE_FORMAT_VERSION = 1;

type Changes = readonly PendingChange[];

export interface ChangeQueue {
  getChanges(): Changes;
  /** Resolves once the changes are stored. Rejects, and queues nothing, when storage fails. */
  enqueue(requests: ChangeRequest[]): Promise<void>;
  /** Store the changes that `revise` returns, in place of those with the same ids. */
  reviseChanges(revise: (changes: Changes) => PendingChange[]): Promise<void>;
  patchChange(changeId: string, values: Partial<PendingChange>): Promise<void>;
  acknowledge(change: PendingChange, serverRecord: VersionedRecord | undefined): Promise<void>;
  removeChanges(changeIds: string[]): Promise<void>;
  /** Finish the write in progress and refuse later ones, such as that of a response still on its way. */
  close(): Promise<void>;
}

function serializeChange(change: PendingChange): string {
  return JSON.stringify({ formatVersion: QUEUE_FORMAT_VERSION, change });
}

function parseChange(storedValue: string): PendingChange {
  return (JSON.parse(storedValue) as { change: PendingChange }).change;
}

/** Each change has its own key, because Android cannot read a value over 2 MB. */
export async function openChangeQueue(
  storage: KeyValueStorage,
  createId: () => string,
  onChange: () => void,
  onAcknowledge = onChange,
): Promise<ChangeQueue> {
  let changes: Changes = (await readAllEntries(storage))
    .map(([, storedValue]) => parseChange(storedValue))
    .sort((first, second) => first.sequence - second.sequence);
  let lastWrite: Promise<unknown> = Promise.resolve();
  let isClosed = false;
  // "recordId@a" to b, for each own write that turned version a into b. Forms that were open follow it.
  const versionMoves = new Map<string, number>();
  // Ids whose stored state may differ from memory. The next write includes them.
  const unstoredIds = new Set<string>();

  function followVersionMoves(recordId: string, version: number): number {
    const nextVersion = versionMoves.get(`${recordId}@${version}`);
    return nextVersion === undefined ? version : followVersionMoves(recordId, nextVersion);
  }

  /** Note the version move that `acknowledged` made, and return the queued changes that follow it. */
  function rebaseDependants(acknowledged: PendingChange): PendingChange[] {
    const { recordId, baseVersion, serverRecord } = acknowledged;
    if (!serverRecord || serverRecord.version <= baseVersion) return [];
    versionMoves.set(`${recordId}@${baseVersion}`, serverRecord.version);
    return changes
      .filter((change) => change.recordId === recordId && change.baseVersion === baseVersion)
      .filter((change) => change.sequence > acknowledged.sequence && change.status !== 'acknowledged')
      .map((change) => ({ ...change, baseVersion: serverRecord.version }));
  }

  function mergeChanges(revisedChanges: PendingChange[]): Changes {
    return [...new Map([...changes, ...revisedChanges].map((change) => [change.id, change])).values()];
  }

  /** Writes run one at a time, and memory changes only after storage has. */
  function runExclusively(write: () => Promise<void>, notify = onChange): Promise<void> {
    if (isClosed) return Promise.reject(new Error('the change queue is closed'));
    const result = lastWrite.then(write).then(notify);
    lastWrite = result.catch(() => undefined);
    return result;
  }

  /** Make storage equal `nextChanges` for every id in `unstoredIds`. */
  async function flushChanges(nextChanges: Changes): Promise<void> {
    const writtenChanges = nextChanges.filter((change) => unstoredIds.has(change.id));
    const writtenIds = new Set(writtenChanges.map((change) => change.id));
    // Dependants are written before the acknowledgement that rebased them can be removed.
    if (writtenIds.size > 0)
      await storage.setEntries(writtenChanges.map((change) => [change.id, serializeChange(change)]));
    if (writtenIds.size < unstoredIds.size)
      await storage.removeKeys([...unstoredIds].filter((id) => !writtenIds.has(id)));
    unstoredIds.clear();
  }

  async function storeChanges(nextChanges: Changes, changedIds: string[]): Promise<void> {
    changedIds.forEach((id) => unstoredIds.add(id));
    try {
      await flushChanges(nextChanges);
    } catch (error) {
      // Part of the write may be stored. A change that was reported as failed must not appear after a restart.
      await flushChanges(changes).catch(() => undefined);
      throw error;
    }
    changes = nextChanges;
  }

  function reviseChanges(revise: (changes: Changes) => PendingChange[], notify = onChange): Promise<void> {
    return runExclusively(() => {
      const revisedChanges = revise(changes);
      return storeChanges(
        mergeChanges(revisedChanges),
        revisedChanges.map((change) => change.id),
      );
    }, notify);
  }

  // A crash can store an acknowledgement without its rebased dependants.
  for (const acknowledged of changes.filter((change) => change.status === 'acknowledged')) {
    const dependants = rebaseDependants(acknowledged);
    dependants.forEach((change) => unstoredIds.add(change.id));
    if (dependants.length > 0) changes = mergeChanges(dependants);
  }

  return {
    getChanges: () => changes,
    reviseChanges,
    enqueue: (requests) =>
      reviseChanges(() =>
        requests.map((request, index) => ({
          ...request,
          id: createId(),
          sequence: (changes.at(-1)?.sequence ?? 0) + index + 1,
          baseVersion: followVersionMoves(request.recordId, request.baseVersion),
          createdAt: new Date().toISOString(),
          attempts: 0,
          serverErrorCount: 0,
          status: 'pending',
        })),
      ),
    patchChange: (changeId, values) =>
      reviseChanges(() =>
        changes.filter(({ id }) => id === changeId).map((change) => ({ ...change, ...values })),
      ),
    acknowledge: (change, serverRecord) =>
      reviseChanges(() => {
        const acknowledged: PendingChange = { ...change, status: 'acknowledged', serverRecord };
        return [acknowledged, ...rebaseDependants(acknowledged)];
      }, onAcknowledge),
    removeChanges: (changeIds) =>
      runExclusively(() => {
        const removedIds = new Set(changeIds);
        return storeChanges(
          changes.filter((change) => !removedIds.has(change.id)),
          changeIds,
        );
      }),
    async close() {
      isClosed = true;
      await lastWrite;
    },
  };
}
