import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useStableCallback } from './useStableCallback';

interface FocusOptions {
  isEnabled: boolean;
  pollIntervalMs?: number;
}

/**
 * Options for a query that fetches only while its screen has focus, and on focus when it is stale.
 * `useIsFocused` would render two whole screens in each navigation.
 */
export function useFocusedQuery(
  queryKey: QueryKey,
  { isEnabled, pollIntervalMs }: FocusOptions,
): { queryKey: QueryKey; enabled: () => boolean } {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isActive = () => isEnabled && navigation.isFocused();

  const refetchIfOlderThan = useStableCallback((maxAgeMs: number) => {
    if (!isActive()) return;
    void queryClient.refetchQueries(
      { queryKey, exact: true, predicate: (query) => query.isStaleByTime(maxAgeMs) },
      { cancelRefetch: false },
    );
  });
  useEffect(() => {
    const staleTimeMs = Number(queryClient.getDefaultOptions().queries?.staleTime);
    return navigation.addListener('focus', () => refetchIfOlderThan(staleTimeMs));
  }, [navigation, queryClient, refetchIfOlderThan]);
  useEffect(() => {
    if (pollIntervalMs === undefined) return;
    const timer = setInterval(() => refetchIfOlderThan(0), pollIntervalMs);
    return () => clearInterval(timer);
  }, [pollIntervalMs, refetchIfOlderThan]);

  return { queryKey, enabled: isActive };
}
