import { screen, type renderRouter } from 'expo-router/testing-library';

/** `renderRouter` adds this method to `screen`, whose declared type lacks it. */
export function getPathname(): string {
  return (screen as ReturnType<typeof renderRouter>).getPathname();
}
