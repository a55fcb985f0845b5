import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { readJson, writeJson } from '@/services/scopedStorage';

import { useServices } from './useApp';

const QUERY_KEY = ['notificationPermission'];
// Android reports "denied" before the first request too, so the app remembers that it asked.
const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';

export interface NotificationPermission {
  /** Undefined until it has been read. It is read again on each return to the foreground. */
  status: 'granted' | 'denied' | 'undetermined' | undefined;
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifier, storage } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    async queryFn(): Promise<NotificationPermission['status']> {
      if (await notifier.hasPermission()) return 'granted';
      return (await readJson<boolean>(storage, HAS_REQUESTED_KEY)) ? 'denied' : 'undetermined';
    },
  });
  const requestPermission = useCallback(async () => {
    await notifier.requestPermission();
    await writeJson(storage, HAS_REQUESTED_KEY, true);
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }, [notifier, storage, queryClient]);
  return { status, requestPermission };
}
