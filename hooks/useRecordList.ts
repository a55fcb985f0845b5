import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { CrmApi } from '@/services/api/CrmApi';
import type { ListableEntity, ListParams, Page, RecordOf } from '@/services/api/types';
import { searchRecords } from '@/utils/search';
import { compareNewestFirst, createIncrementalSorter, type Comparator } from '@/utils/sorting';

import { useIsOnline } from './useApp';
import { useDebouncedValue } from './useDebouncedValue';
import { useFocusedQuery } from './useFocusedQuery';
import { useHeldRecords } from './useHeldRecords';
import { useAllRecords, useIsTruncated } from './useRecords';

const SERVER_SEARCH_DELAY_MS = 250;
const SERVER_PAGE_SIZE = 100;

interface PageParams {
  query?: string;
  limit: number;
  cursor?: string;
}

export interface RecordListOptions<E extends ListableEntity> {
  query?: string;
  /**
   * `filter` and `compare` must keep their identity between renders. `isServerMatch` says that the server
   * listed the record, which decides a condition on a related record that the cache lacks.
   */
  filter?: (record: RecordOf<E>, isServerMatch: boolean) => boolean;
  /** Overrides whether the cache may lack matches, which by default is when the entity is truncated. */
  isCacheIncomplete?: boolean;
  /** Defaults to newest first. */
  compare?: Comparator<RecordOf<E>>;
  /** The same filter and order in the server's terms. Used only when the entity is truncated. */
  serverParams?: ListParams<E>;
  /** An endpoint that replaces the entity's collection. `key` must name every input of `fetchPage`. */
  source?: { key: string; fetchPage(api: CrmApi, params: PageParams): Promise<Page<RecordOf<E>>> };
  /** False keeps the list to the cache. */
  isServerEnabled?: boolean;
}

export interface RecordListResult<Item> {
  records: Item[];
  /** True while the server may hold more matches, so that a count or total of `records` would be wrong. */
  isPartial: boolean;
  isFetching: boolean;
  /** Why the server's part is missing. */
  error: unknown;
  /** The list's search and filters in the server's terms, for an export. */
  serverParams?: object;
  loadMore(): void;
}

/** A list from the cache, completed page by page from the server where the cache is truncated. */
export function useRecordList<E extends ListableEntity>(
  entity: E,
  {
    query = '',
    filter,
    compare = compareNewestFirst,
    serverParams,
    source,
    isServerEnabled = true,
    isCacheIncomplete,
  }: RecordListOptions<E> = {},
): RecordListResult<RecordOf<E>> {
  const { api } = useWorkspace();
  const isEntityTruncated = useIsTruncated(entity);
  const isTruncated = isCacheIncomplete ?? isEntityTruncated;
  const isOnline = useIsOnline();
  const usesServer = isTruncated && isOnline && isServerEnabled;
  const serverQuery = useDebouncedValue(usesServer ? query.trim() : '', SERVER_SEARCH_DELAY_MS);
  const listKey = hashKey([entity, source?.key, serverParams]);
  const { data, error, hasNextPage, isFetching, isPlaceholderData, fetchNextPage, refetch } =
    useInfiniteQuery({
      ...useFocusedQuery(['list', listKey, serverQuery], { isEnabled: usesServer }),
      queryFn: ({ pageParam: cursor }) => {
        const params = {
          ...(serverParams ?? {}),
          query: serverQuery || undefined,
          limit: SERVER_PAGE_SIZE,
          cursor,
        };
        return source?.fetchPage(api, params) ?? api.listRecords(entity, params as ListParams<E>);
      },
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor,
      // Otherwise the fetched rows that still match would vanish after each keystroke, until the next response.
      placeholderData: (previousData, previousQuery) =>
        usesServer && previousQuery?.queryKey[1] === listKey ? previousData : undefined,
    });
  const fetchedRecords = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  useHeldRecords(entity, fetchedRecords);

  const hasCurrentPages =
    usesServer && data !== undefined && !isPlaceholderData && serverQuery === query.trim();
  // Cached records past the last page would have gaps between them.
  const lastFetchedRecord = hasCurrentPages && hasNextPage && !error ? fetchedRecords?.at(-1) : undefined;
  const allRecords = useAllRecords(entity);
  const [sortRecords] = useState(createIncrementalSorter<RecordOf<E>>);
  const sortedRecords = useMemo(() => {
    const fetchedIds = new Set(fetchedRecords?.map(({ id }) => id));
    const matches = allRecords.filter((record) => filter?.(record, fetchedIds.has(record.id)) ?? true);
    return sortRecords(matches, compare);
  }, [allRecords, fetchedRecords, filter, compare, sortRecords]);
  const records = useMemo(() => {
    const matches = searchRecords(entity, sortedRecords, query);
    return lastFetchedRecord ? matches.filter((record) => compare(record, lastFetchedRecord) <= 0) : matches;
  }, [entity, sortedRecords, query, lastFetchedRecord, compare]);

  return {
    records,
    isPartial: isTruncated && (!hasCurrentPages || hasNextPage),
    isFetching: usesServer && (isFetching || serverQuery !== query.trim()),
    error: usesServer ? error : null,
    serverParams: { ...(serverParams ?? {}), query: query.trim() || undefined },
    loadMore() {
      if (!usesServer || isFetching) return;
      if (hasNextPage) void fetchNextPage();
      else if (error) void refetch();
    },
  };
}
