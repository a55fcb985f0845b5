import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { FeedItem } from '@/services/api/feedApi';
import type { Page } from '@/services/api/types';
import { buildFigureQueryKey, storeFigure } from '@/stores/figures';
import { buildFeedEntries, compareFeedEntries, type FeedEntry, type FeedSelection } from '@/utils/feed';

import { useIsOnline } from './useApp';
import type { Figure } from './useFigure';
import { useHeldRecords } from './useHeldRecords';
import type { RecordListResult } from './useRecordList';
import { useAllRecords, useCurrentUser, useRecordsState, useTable } from './useRecords';
import { useSyncStatus } from './useSync';

const FEED_ENTITIES = ['activities', 'stageChanges', 'comments'];
const PAGE_SIZE = 30;
// Android cannot read a stored value over 2 MB, and a character takes up to 3 bytes.
const MAX_STORED_PAGE_LENGTH = 500_000;

/** The optional fields come from the server, for an entry whose related records the cache may lack. */
export type FeedRow = FeedEntry & Partial<Pick<FeedItem, 'opportunity' | 'commentCount'>>;

export type Feed = RecordListResult<FeedRow> & Pick<Figure<unknown>, 'isStale' | 'fetchedAt'>;

/** The server's pages. The first page of each filter is stored, like a figure. */
function useFeedPages({ filter, ownerId }: FeedSelection, isEnabled: boolean) {
  const { api, figureStorage } = useWorkspace();
  const figureKey = `feed:${filter}`;
  return useInfiniteQuery({
    queryKey: ownerId ? ['feed', filter, ownerId] : buildFigureQueryKey(figureKey),
    async queryFn({ pageParam: cursor, signal }): Promise<Page<FeedItem>> {
      const page = await api.listFeedItems({ filter, ownerId, cursor, limit: PAGE_SIZE });
      if (!ownerId && !cursor && !signal.aborted && JSON.stringify(page).length <= MAX_STORED_PAGE_LENGTH) {
        storeFigure(figureStorage, figureKey, { pages: [page], pageParams: [null] }).catch(() => undefined);
      }
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused() && isEnabled,
  });
}

function useHeldFeedRecords(items: FeedItem[]): void {
  const records = useMemo(
    () => ({
      activities: items.flatMap((item) => item.activity ?? []),
      comments: items.flatMap((item) => item.latestComments),
    }),
    [items],
  );
  useHeldRecords('activities', records.activities);
  useHeldRecords('comments', records.comments);
}

/** The feed is built from the cache. Where the cache is truncated, the server's pages complete it. */
export function useFeed({ filter, ownerId }: FeedSelection): Feed {
  const isOnline = useIsOnline();
  const isTruncated = useRecordsState((state) =>
    FEED_ENTITIES.some((name) => state.truncatedEntities.includes(name)),
  );
  const usesServer = isTruncated && isOnline;
  const query = useFeedPages({ filter, ownerId }, usesServer);
  const { hasNextPage, isFetching } = query;
  const pages = isTruncated ? query.data?.pages : undefined;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  useHeldFeedRecords(items);

  const userId = useCurrentUser().id;
  const activitiesById = useTable('activities');
  const stageChanges = useAllRecords('stageChanges');
  const comments = useAllRecords('comments');
  const error = usesServer ? query.error : null;
  // Cached entries past the last page would have gaps between them.
  const lastItem = usesServer && hasNextPage && !error ? items.at(-1) : undefined;
  const records = useMemo(() => {
    const activities = [...activitiesById.values()];
    const entries = buildFeedEntries({ activities, stageChanges, comments }, { filter, ownerId }, userId);
    const rowsById = new Map<string, FeedRow>(entries.map((entry) => [entry.id, entry]));
    for (const item of items) {
      rowsById.set(item.id, { ...item, activity: activitiesById.get(item.id) ?? item.activity });
    }
    const rows = [...rowsById.values()].sort(compareFeedEntries);
    return lastItem ? rows.filter((row) => compareFeedEntries(row, lastItem) <= 0) : rows;
  }, [activitiesById, stageChanges, comments, filter, ownerId, userId, items, lastItem]);

  const pulledAt = useRecordsState((state) => state.pulledAt);
  const hasSyncFailed = useSyncStatus((status) => status.failureCount > 0);
  return {
    records,
    error,
    isPartial: isTruncated && (!pages || hasNextPage),
    isFetching: usesServer && isFetching,
    isStale: !isOnline || hasSyncFailed || error !== null,
    fetchedAt: pages ? query.dataUpdatedAt : pulledAt === null ? null : Date.parse(pulledAt),
    loadMore() {
      if (!usesServer || isFetching) return;
      if (hasNextPage) void query.fetchNextPage();
      else if (error) void query.refetch();
    },
  };
}
