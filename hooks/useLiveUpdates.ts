import { useEffect } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { startLiveUpdates } from '@/services/sync/liveUpdates';

import { useIsOnline } from './useApp';
import { useIsForeground } from './useIsForeground';

/** While the app is online and in the foreground, each signal from the server causes a pull. */
export function useLiveUpdates(): void {
  const { api, sync, refresh } = useWorkspace();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    return startLiveUpdates({
      api,
      onResume: () => void sync.syncNow(),
      onChange: (mode) => void refresh(mode),
    });
  }, [api, sync, refresh, isOnline, isForeground]);
}
