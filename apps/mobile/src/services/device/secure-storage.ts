import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './types';

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  // Both THIS_DEVICE_ONLY classes keep the item from being restored to another device.
  setItem: (key, value, options) =>
    SecureStore.setItemAsync(key, value, {
      keychainAccessible: options?.requiresDeviceLock
        ? SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY
        : SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
