import { useState } from 'react';
import { useStore } from 'zustand';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { QueuedPhoto } from '@/services/photos/photoQueue';
import { dependsOnBlockedChange, getWrittenIds, type PendingChange } from '@/services/sync/pendingChange';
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

/** True while a pending change cannot be sent until the user resolves an earlier one. */
export function useIsChangeHeld(change: PendingChange | undefined): boolean {
  return useRecordsState((state) => change !== undefined && dependsOnBlockedChange(state.changes, change.id));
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
  const workspace = useWorkspace();
  const [isRefreshing, setIsRefreshing] = useState(false);
  function refresh(): void {
    setIsRefreshing(true);
    void workspace.refresh().then(() => setIsRefreshing(false));
  }
  return { isRefreshing, refresh };
}
