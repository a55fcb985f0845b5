import { hasStatus } from '../api/ApiError';
import type { RecordsApi } from '../api/recordsApi';
import type { PullMode, SyncPage } from '../api/types';
import type { ChangeQueue } from './changeQueue';
import { findSendableChange } from './pendingChange';
import { pushChange } from './pushChange';
import type { RecordCache } from './recordCache';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncStatus {
  isSyncing: boolean;
  /** The number of consecutive cycles that failed, and the last one's error. */
  failureCount: number;
  error: unknown;
}

export const INITIAL_SYNC_STATUS: SyncStatus = { isSyncing: false, failureCount: 0, error: null };

export interface SyncLoop {
  /** Push what is queued, then pull. During a backoff, the retry does it. */
  requestSync(): void;
  /**
   * The same, cancelling any backoff. Resolves when the cycle ends, also after a failure.
   * The first pull, and the one after a push or a failure, is complete whatever `mode` is.
   */
  syncNow(mode?: PullMode): Promise<void>;
  /** Resolves once the loop can no longer write to storage. */
  stop(): Promise<void>;
}

interface SyncLoopOptions {
  api: RecordsApi;
  queue: ChangeQueue;
  cache: RecordCache;
  /** `hasServerChanges` is true when this pull, or a push before it, changed anything. */
  onPull(hasServerChanges: boolean): void;
  onStatus(status: SyncStatus): void;
}

/** Pushes and pulls run one at a time. Triggers only wake the loop. */
export function createSyncLoop({ api, queue, cache, onPull, onStatus }: SyncLoopOptions): SyncLoop {
  let activeCycle: Promise<void> | null = null;
  let activeCacheWrite: Promise<unknown> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | null = null;
  let status = INITIAL_SYNC_STATUS;
  let requestedMode: PullMode | null = 'complete';
  let shouldSkipBackoff = false;
  let isStopped = false;

  function updateStatus(values: Partial<SyncStatus>): void {
    status = { ...status, ...values };
    onStatus(status);
  }

  async function pullChanges(mode: PullMode): Promise<void> {
    const previousCursor = cache.getCursor();
    const pages: SyncPage[] = [];
    do {
      pages.push(await api.pullChanges(pages.at(-1)?.cursor ?? previousCursor, mode));
      if (isStopped) return;
    } while (pages[pages.length - 1].hasMore);

    const acknowledgedIds = queue
      .getChanges()
      .filter((change) => change.status === 'acknowledged')
      .map((change) => change.id);
    cache.applyPages(pages);
    onPull(cache.getCursor() !== previousCursor || acknowledgedIds.length > 0);
    const cacheWrite = cache.storeChanges();
    activeCacheWrite = cacheWrite.catch(() => undefined);
    await cacheWrite;
    if (acknowledgedIds.length > 0) await queue.removeChanges(acknowledgedIds);
  }

  function scheduleRetry(error: unknown): void {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** status.failureCount, MAX_RETRY_DELAY_MS);
    updateStatus({ failureCount: status.failureCount + 1, error });
    retryTimer = setTimeout(() => void startCycle(), shouldSkipBackoff ? 0 : delayMs);
  }

  async function runCycle(): Promise<void> {
    updateStatus({ isSyncing: true });
    try {
      while (!isStopped) {
        const change = findSendableChange(queue.getChanges());
        const mode = requestedMode;
        // An acknowledged deletion leaves the overlay after the next pull, so that pull must be complete.
        requestedMode = change ? 'complete' : null;
        shouldSkipBackoff = false;
        if (change) await pushChange(api, queue, change);
        else if (mode) await pullChanges(mode);
        else break;
        if (status.failureCount > 0) updateStatus({ failureCount: 0, error: null });
      }
    } catch (error) {
      requestedMode = 'complete';
      const hasSessionEnded = hasStatus(error, 401) && error.code !== 'unexpected_response';
      if (!isStopped && !hasSessionEnded) scheduleRetry(error);
    }
    activeCycle = null;
    updateStatus({ isSyncing: false });
  }

  function cancelRetry(): void {
    if (retryTimer !== null) clearTimeout(retryTimer);
    retryTimer = null;
  }

  function startCycle(mode: PullMode = 'complete'): Promise<void> {
    cancelRetry();
    if (requestedMode !== 'complete') requestedMode = mode;
    activeCycle ??= Promise.resolve().then(runCycle);
    return activeCycle;
  }

  return {
    requestSync() {
      if (retryTimer === null) void startCycle();
    },
    syncNow(mode) {
      // A request that was sent before a reconnection can still fail after it.
      shouldSkipBackoff = true;
      return startCycle(mode);
    },
    async stop() {
      isStopped = true;
      cancelRetry();
      await activeCacheWrite;
      await queue.close();
    },
  };
}
