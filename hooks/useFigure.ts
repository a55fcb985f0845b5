import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/context/WorkspaceContext';
import { isRefusal } from '@/services/api/ApiError';
import type { CrmApi } from '@/services/api/CrmApi';
import { buildFigureQueryKey, storeFigure } from '@/stores/figures';

import { useIsOnline } from './useApp';
import { useFocusedQuery } from './useFocusedQuery';

interface FigureOptions {
  isEnabled?: boolean;
  pollIntervalMs?: number;
  /** False keeps the response in memory only, and only while the screen is open. */
  isStored?: boolean;
}

export interface Figure<Data> {
  data: Data | undefined;
  /** Milliseconds since the epoch, or null unless there is stale data. */
  fetchedAt: number | null;
  /** True when `data` may be out of date because the server is unreachable. */
  isStale: boolean;
  error: unknown;
  refetch(): void;
}

/**
 * A response that only the server can compute. The stored copy shows at once. While the screen has focus,
 * it is fetched again after a pull with changes, on foreground, on reconnection and on pull to refresh.
 * `figureKey` must name every input of `fetchFigure`.
 */
export function useFigure<Data>(
  figureKey: string,
  fetchFigure: (api: CrmApi) => Promise<Data>,
  { isEnabled = true, pollIntervalMs, isStored = true }: FigureOptions = {},
): Figure<Data> {
  const { api, figureStorage } = useWorkspace();
  const isOnline = useIsOnline();
  const queryKey = isStored ? buildFigureQueryKey(figureKey) : ['response', figureKey];
  const query = useQuery({
    ...useFocusedQuery(queryKey, { isEnabled, pollIntervalMs }),
    async queryFn({ signal }) {
      const response = await fetchFigure(api).catch(async (failure: unknown) => {
        if (isRefusal(failure)) await figureStorage.removeKeys([figureKey]);
        throw failure;
      });
      // A figure that cannot be stored is still shown. After sign-out, the signal is aborted.
      if (isStored && !signal.aborted) storeFigure(figureStorage, figureKey, response).catch(() => undefined);
      return response;
    },
  });
  const { data, error, refetch } = query;
  const isStale = !isOnline || error !== null;
  const visibleData = isRefusal(error) ? undefined : data;
  return {
    data: visibleData,
    // Reading `dataUpdatedAt` subscribes to it, and each poll would then render the screen and its charts.
    fetchedAt: isStale && visibleData !== undefined ? query.dataUpdatedAt : null,
    isStale,
    error,
    refetch: () => void refetch(),
  };
}
