import { useEffect } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { startLiveUpdates } from '@/services/sync/liveUpdates';

import { useIsOnline } from './useApp';
import { useIsForeground } from './useIsForeground';

/** While the app is online and in the foreground, each signal from the server causes a pull. */
export function useLiveUpdates(): void {
  const { api, sync, queryClient } = useWorkspace();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    async function refreshAll(): Promise<void> {
      const signalTime = Date.now();
      await sync.syncNow();
      // A figure also depends on records outside the cache. A pull with changes has already refetched it.
      await queryClient.invalidateQueries(
        { predicate: (query) => query.state.dataUpdatedAt <= signalTime },
        { cancelRefetch: false },
      );
    }
    return startLiveUpdates({ api, onResume: () => void sync.syncNow(), onChange: () => void refreshAll() });
  }, [api, sync, queryClient, isOnline, isForeground]);
}
