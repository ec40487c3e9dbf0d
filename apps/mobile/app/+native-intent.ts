const SHARE_LINK_PATH = /\/a\/([\w-]+)/i;

/**
 * Admits only share links from outside the app. Any other route would open behind the lock screen,
 * where it could start the camera or raise the keyboard. Returning null ignores the link.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const shareCode = SHARE_LINK_PATH.exec(path)?.[1];
  if (shareCode) return `/a/${shareCode}`;
  return initial ? '/' : null;
}
