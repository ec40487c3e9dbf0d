import type { KeyValueStorage, SecureStorage } from '@tramo/mobile/src/services/device/types';

import { launchParameters } from './launch-parameters';
import { getControls } from './phone-state';

function createStorage(area: string): KeyValueStorage {
  const prefix = `${launchParameters.phoneName}/${area}/`;
  return {
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}

function openKeychain(): KeyValueStorage {
  if (getControls().secureStorage === 'failing') throw new Error('Simulated secure storage failure');
  return createStorage('secure');
}

export const storage = createStorage('data');

export const secureStorage: SecureStorage = {
  getItem: async (key) => (getControls().secureStorage === 'empty' ? null : openKeychain().getItem(key)),
  setItem: async (key, value) => openKeychain().setItem(key, value),
  removeItem: async (key) => openKeychain().removeItem(key),
};
