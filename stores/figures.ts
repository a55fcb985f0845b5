/** Figures are server-computed responses. The last of each is stored, for "Last updated". */
import { QueryClient } from '@tanstack/react-query';

import type { KeyValueStorage } from '@/services/device/storage';
import { readAllEntries, writeJson } from '@/services/scopedStorage';

/** Part of the storage prefix. Raising it discards figures of an older shape. */
export const FIGURE_FORMAT_VERSION = 1;
const MAX_FIGURE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

interface StoredFigure {
  data: unknown;
  fetchedAt: number;
}

export function buildFigureQueryKey(figureKey: string): string[] {
  return ['figure', figureKey];
}

export function storeFigure(storage: KeyValueStorage, figureKey: string, data: unknown): Promise<void> {
  return writeJson(storage, figureKey, { data, fetchedAt: Date.now() } satisfies StoredFigure);
}

/**
 * Fetch every active query again. A response on its way may be older than the change, so a second request
 * follows it. Cancelling it instead would show nothing while changes come faster than responses.
 */
export async function refetchQueries(queryClient: QueryClient): Promise<void> {
  const refetches = queryClient
    .getQueryCache()
    .getAll()
    .map(async ({ queryKey, state, promise }) => {
      if (state.fetchStatus === 'fetching') await promise?.catch(() => undefined);
      await queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    });
  await Promise.all(refetches);
}

export async function createQueryClient(figureStorage: KeyValueStorage): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: 10_000, gcTime: 0 } },
  });
  queryClient.setQueryDefaults(['figure'], { gcTime: Infinity });
  const expiredKeys: string[] = [];
  for (const [figureKey, json] of await readAllEntries(figureStorage)) {
    const { data, fetchedAt } = JSON.parse(json) as StoredFigure;
    if (Date.now() - fetchedAt > MAX_FIGURE_AGE_MS) expiredKeys.push(figureKey);
    else queryClient.setQueryData(buildFigureQueryKey(figureKey), data, { updatedAt: fetchedAt });
  }
  // However recent a stored figure is, a change may have outdated it before the app stopped.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await figureStorage.removeKeys(expiredKeys);
  return queryClient;
}
