/** On Android the sign-in redirect also arrives as a deep link. The auth session handles it, not the router. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith('quotaline://auth') ? null : path;
}
