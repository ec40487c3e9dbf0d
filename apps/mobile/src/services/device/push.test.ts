import * as Notifications from 'expo-notifications';

import { useLockStore } from '../../stores/lock-store';
import { push } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

it('returns the device token', async () => {
  expect(await push.register()).toBe('device-token');
});

it('returns null if permission is denied', async () => {
  notifications.requestPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  } as Notifications.NotificationPermissionsStatus);

  expect(await push.register()).toBeNull();
});

it('returns null if the build has no push credentials', async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('FirebaseApp is not initialized'));

  expect(await push.register()).toBeNull();
});

it('does not extend the auto-lock timeout while it waits for the token', async () => {
  let promptCount;
  notifications.getDevicePushTokenAsync.mockImplementationOnce(async () => {
    promptCount = useLockStore.getState().systemPromptCount;
    return { type: 'ios', data: 'device-token' };
  });

  await push.register();

  expect(promptCount).toBe(0);
});

it('reports the alert that launched the app', () => {
  const content = { title: 'Delivered', body: 'Review it', data: { agreementId: 'a1' } };
  notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  } as unknown as Notifications.NotificationResponse);
  const listener = jest.fn();

  push.onMessage(listener);

  expect(listener).toHaveBeenCalledWith({
    title: 'Delivered',
    body: 'Review it',
    agreementId: 'a1',
    isOpened: true,
  });
});
