import { useIsOnline } from './use-is-online';

/** Returns the `disabledReason` of an action that needs the server, or null while online. */
export function useOfflineReason(): string | null {
  return useIsOnline() ? null : 'Available when you’re back online.';
}
