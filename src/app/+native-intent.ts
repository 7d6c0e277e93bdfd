interface SystemPath {
  path: string;
  initial: boolean;
}

/**
 * The app has no deep links, so a URL from another app never selects a screen. The route that
 * launch restores also arrives here; it is the only value without a scheme.
 */
export function redirectSystemPath({ path, initial }: SystemPath): string | null {
  if (!initial) return null;
  return path.startsWith('/') ? path : '/';
}
