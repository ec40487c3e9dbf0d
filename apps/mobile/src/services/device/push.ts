import * as Notifications from 'expo-notifications';

import { runSystemPrompt } from '../../stores/lock-store';
import type { PushEvent, PushService } from './types';

const CHANNEL_ID = 'agreements';

function parseNotification({ request }: Notifications.Notification, isOpened: boolean): PushEvent {
  const { title, body, data } = request.content;
  const agreementId = typeof data?.agreementId === 'string' ? data.agreementId : null;
  return { title: title ?? '', body: body ?? '', agreementId, isOpened };
}

export const push: PushService = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Agreements',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await runSystemPrompt(Notifications.requestPermissionsAsync);
    if (!granted) return null;
    try {
      return String((await Notifications.getDevicePushTokenAsync()).data);
    } catch {
      // A build without APNs or FCM credentials has no token; local alerts still work.
      return null;
    }
  },

  onMessage(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(parseNotification(response.notification, true));
    }

    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        listener(parseNotification(notification, false)),
      ),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    // The tap that launched the app precedes every listener.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async showLocalAlert({ title, body, agreementId }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { agreementId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
