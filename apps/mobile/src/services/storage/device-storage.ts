import type { StateStorage } from 'zustand/middleware';

import { getServices } from '../registry';

/** Storage for state that belongs to no wallet. Stores are created before the services are registered. */
export const deviceStorage: StateStorage = {
  getItem: (key) => getServices().storage.getItem(key),
  setItem: (key, value) => getServices().storage.setItem(key, value),
  removeItem: (key) => getServices().storage.removeItem(key),
};
