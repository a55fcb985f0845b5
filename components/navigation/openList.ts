import { router } from 'expo-router';

/** Open a list with preset filters. `openedAt` makes a tab that is already mounted apply them again. */
export function openList(pathname: string, filters: Record<string, string | undefined>): void {
  router.navigate({ pathname, params: { ...filters, openedAt: String(Date.now()) } });
}
