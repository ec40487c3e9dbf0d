import type { Notification } from '@tramo/domain/schemas';

import { createWalletStore } from './create-wallet-store';

const useAlertStore = createWalletStore<{ lastSeenId: string | null }>(
  { name: 'alerts', version: 1 },
  () => ({
    lastSeenId: null,
  }),
);

/**
 * Returns the unread items of `notifications` (newest first) that no earlier call has seen.
 * A wallet's first call returns none, so that restoring it does not replay its history.
 */
export function takeNewNotifications(notifications: Notification[]): Notification[] {
  const { lastSeenId } = useAlertStore.getState();
  const unseen = notifications.filter(({ id }) => BigInt(id) > BigInt(lastSeenId ?? 0));
  useAlertStore.setState({ lastSeenId: unseen[0]?.id ?? lastSeenId ?? '0' });
  return lastSeenId === null ? [] : unseen.filter(({ isRead }) => !isRead);
}
