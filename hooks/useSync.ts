import { useState } from 'react';
import { useStore } from 'zustand';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { QueuedPhoto } from '@/services/photos/photoQueue';
import { getWrittenIds, type PendingChange } from '@/services/sync/pendingChange';
import type { SyncStatus } from '@/services/sync/syncLoop';

import { useRecordsState } from './useRecords';

// Every row asks for its own change, so the queue is indexed once per state.
const indexByChanges = new WeakMap<object, Map<string, PendingChange>>();

function indexChanges(changes: readonly PendingChange[]): Map<string, PendingChange> {
  let index = indexByChanges.get(changes);
  if (!index) {
    index = new Map(
      [...changes].reverse().flatMap((change) => getWrittenIds(change).map((id) => [id, change])),
    );
    indexByChanges.set(changes, index);
  }
  return index;
}

/** The oldest queued change that writes this record. */
export function useRecordChange(recordId: string): PendingChange | undefined {
  return useRecordsState((state) => indexChanges(state.changes).get(recordId));
}

function usePhotoCount(status: QueuedPhoto['status']): number {
  return useStore(
    useWorkspace().photos.store,
    ({ photos }) => photos.filter((photo) => photo.status === status).length,
  );
}

/** Changes and photos that the server lacks, blocked ones included. */
export function usePendingCount(): number {
  return (
    useRecordsState((state) => state.changes.length) + usePhotoCount('pending') + usePhotoCount('blocked')
  );
}

export function useBlockedCount(): number {
  return (
    useRecordsState((state) => state.changes.filter((change) => change.status === 'blocked').length) +
    usePhotoCount('blocked')
  );
}

export function useSyncStatus<Value>(selector: (status: SyncStatus) => Value): Value {
  return useStore(useWorkspace().syncStatus, selector);
}

/** Pull to refresh: sync, and fetch the open screen's figures again. */
export function useRefresh(): { isRefreshing: boolean; refresh(): void } {
  const { sync, queryClient } = useWorkspace();
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function refreshAll(): Promise<void> {
    setIsRefreshing(true);
    const startedAt = Date.now();
    await sync.syncNow();
    // A pull with changes has already started these requests, and some may have finished.
    await queryClient.invalidateQueries(
      { predicate: (query) => query.state.dataUpdatedAt < startedAt },
      { cancelRefetch: false },
    );
    setIsRefreshing(false);
  }
  return { isRefreshing, refresh: () => void refreshAll() };
}
