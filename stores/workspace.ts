import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CrmApi } from '@/services/api/CrmApi';
import type { Company, Profile, PullMode, User } from '@/services/api/types';
import type { KeyValueStorage } from '@/services/device/storage';
import { clearStorage, createScopedStorage } from '@/services/scopedStorage';
import type { Services } from '@/services/Services';
import { openChangeQueue, type ChangeQueue } from '@/services/sync/changeQueue';
import { buildVisibleTables, reuseUnchangedRecords, type FetchedRecords } from '@/services/sync/overlay';
import type { PendingChange } from '@/services/sync/pendingChange';
import { openRecordCache, type CacheSnapshot } from '@/services/sync/recordCache';
import {
  createSyncLoop,
  INITIAL_SYNC_STATUS,
  type SyncLoop,
  type SyncStatus,
} from '@/services/sync/syncLoop';
import { EMPTY_TABLES, type Tables } from '@/services/sync/tables';

import { createQueryClient, FIGURE_FORMAT_VERSION, refetchQueries } from './figures';
import { openVisitPhotos, type VisitPhotos } from './visitPhotos';

export interface RecordsState extends CacheSnapshot {
  user: User;
  company: Company;
  /** Pending and blocked changes, oldest first. */
  changes: readonly PendingChange[];
}

/** One signed-in user's data and the loop that syncs it. */
export interface Workspace {
  api: CrmApi;
  /** `tables` holds the cache with the queued changes applied. */
  records: StoreApi<RecordsState>;
  syncStatus: StoreApi<SyncStatus>;
  queue: ChangeQueue;
  sync: SyncLoop;
  photos: VisitPhotos;
  queryClient: QueryClient;
  /** This user's storage, which sign-out clears. */
  storage: KeyValueStorage;
  figureStorage: KeyValueStorage;
  /** Sync, and fetch the open screen's figures again: they also depend on records outside the cache. */
  refresh(mode?: PullMode): Promise<void>;
  /** Show records that the cache lacks until the returned function is called. */
  holdRecords(fetchedRecords: FetchedRecords): () => void;
  close(): Promise<void>;
}

const CONFIRMED_DATA_PREFIX = 'confirmed';
const LONG_QUEUE_LENGTH = 100;
const LONG_QUEUE_REFRESH_DELAY_MS = 2000;

export function getUserStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  return createScopedStorage(storage, `user:${userId}`);
}

/** Erase what the server sent. The user's own unsent changes stay. */
export function eraseConfirmedData(userStorage: KeyValueStorage): Promise<void> {
  return clearStorage(createScopedStorage(userStorage, CONFIRMED_DATA_PREFIX));
}

export async function openWorkspace(
  services: Pick<Services, 'storage' | 'createId' | 'photoFiles'>,
  api: CrmApi,
  profile: Profile,
): Promise<Workspace> {
  const storage = getUserStorage(services.storage, profile.id);
  const figureStorage = createScopedStorage(
    storage,
    `${CONFIRMED_DATA_PREFIX}:figures-v${FIGURE_FORMAT_VERSION}`,
  );
  const [cache, queue, queryClient] = await Promise.all([
    openRecordCache(createScopedStorage(storage, `${CONFIRMED_DATA_PREFIX}:cache`)),
    openChangeQueue(
      createScopedStorage(storage, 'queue'),
      services.createId,
      refreshRecords,
      handleAcknowledgement,
    ),
    createQueryClient(figureStorage),
  ]);
  const fetchedRecords = new Set<FetchedRecords>();
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let lastRefetch = Promise.resolve();

  function buildRecordsState(previousTables: Tables): RecordsState {
    const snapshot = cache.getSnapshot();
    const user = snapshot.tables.users.get(profile.id) ?? profile;
    const company = snapshot.tables.companies.get(profile.company.id) ?? profile.company;
    const changes = queue.getChanges();
    const tables = buildVisibleTables({
      cachedTables: snapshot.tables,
      fetchedRecords,
      changes,
      user,
      company,
    });
    return {
      ...snapshot,
      tables: reuseUnchangedRecords(previousTables, tables),
      user,
      company,
      changes: changes.filter((change) => change.status !== 'acknowledged'),
    };
  }

  function refreshRecords(): void {
    clearTimeout(refreshTimer);
    refreshTimer = undefined;
    records.setState((state) => buildRecordsState(state.tables));
  }

  /** A refresh replays the whole queue, so the acknowledgements of a long one are shown in batches. */
  function handleAcknowledgement(): void {
    if (queue.getChanges().length < LONG_QUEUE_LENGTH) refreshRecords();
    else refreshTimer ??= setTimeout(refreshRecords, LONG_QUEUE_REFRESH_DELAY_MS);
  }

  const records = createStore(() => buildRecordsState(EMPTY_TABLES));
  const syncStatus = createStore(() => INITIAL_SYNC_STATUS);
  const sync = createSyncLoop({
    api,
    queue,
    cache,
    onStatus: (status) => syncStatus.setState(status),
    onPull(hasServerChanges) {
      refreshRecords();
      if (hasServerChanges) lastRefetch = refetchQueries(queryClient);
    },
  });
  const photos = await openVisitPhotos(services, { api, storage, records, sync, syncStatus });

  return {
    api,
    records,
    syncStatus,
    queue,
    sync,
    photos,
    queryClient,
    storage,
    figureStorage,
    async refresh(mode) {
      const previousRefetch = lastRefetch;
      await sync.syncNow(mode);
      // A pull with changes has already started a refetch.
      if (lastRefetch === previousRefetch) lastRefetch = refetchQueries(queryClient);
      await lastRefetch;
    },
    holdRecords(heldRecords) {
      fetchedRecords.add(heldRecords);
      refreshRecords();
      return () => {
        fetchedRecords.delete(heldRecords);
        refreshRecords();
      };
    },
    async close() {
      photos.stop();
      await Promise.all([sync.stop(), queryClient.cancelQueries()]);
      clearTimeout(refreshTimer);
      queryClient.clear();
    },
  };
}
