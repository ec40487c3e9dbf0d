import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { queryClient } from '../services/api/query-client';
import type { PushEvent } from '../services/device/types';
import { getServices } from '../services/registry';
import { takeNewNotifications } from '../stores/alert-store';
import { useLockStore } from '../stores/lock-store';
import { useLatestNotificationsQuery } from './use-notifications';
import { useProfileMutation, useProfileQuery } from './use-profile';
import { useSession } from './use-session';

const MAX_ALERTS_PER_POLL = 3;

function handlePushEvent({ isOpened, agreementId }: PushEvent): void {
  for (const name of ['notifications', 'agreements', 'account']) {
    void queryClient.invalidateQueries({ queryKey: [name] });
  }
  if (isOpened && agreementId) router.navigate({ pathname: '/agreement/[id]', params: { id: agreementId } });
}

/** Registers the device, shows a local alert for each new notification and opens the alert that is tapped. */
export function usePush(): void {
  const { isSignedIn } = useSession();
  const preferences = useProfileQuery().data?.notificationPreferences;
  const notifications = useLatestNotificationsQuery().data?.items;
  const { mutate: updateProfile } = useProfileMutation();
  const isLocked = useLockStore((state) => state.isLocked);
  const isRegisteredRef = useRef(false);
  const areAlertsEnabled = isSignedIn && preferences?.alerts === true;

  useEffect(() => getServices().push.onMessage(handlePushEvent), []);

  useEffect(() => {
    // The permission prompt waits for the unlock, because on Android it would cancel the unlock prompt.
    if (isLocked || isRegisteredRef.current === areAlertsEnabled) return;
    isRegisteredRef.current = areAlertsEnabled;
    if (!areAlertsEnabled) return;
    void getServices()
      .push.register()
      .then((pushToken) => {
        if (pushToken) updateProfile({ pushToken });
      });
  }, [areAlertsEnabled, isLocked, updateProfile]);

  useEffect(() => {
    const newNotifications = notifications ? takeNewNotifications(notifications) : [];
    if (!areAlertsEnabled) return;
    for (const notification of newNotifications.slice(0, MAX_ALERTS_PER_POLL).reverse()) {
      void getServices().push.showLocalAlert(notification);
    }
  }, [areAlertsEnabled, notifications]);
}
