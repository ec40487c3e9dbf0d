import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '../services/storage/device-storage';

export type Appearance = 'system' | 'light' | 'dark';

interface Settings {
  appearance: Appearance;
  hideBalances: boolean;
  /** Time in the background after which the app locks. */
  autoLockSeconds: number;
}

export const useSettingsStore = create<Settings>()(
  persist((): Settings => ({ appearance: 'system', hideBalances: false, autoLockSeconds: 60 }), {
    name: 'tramo.settings',
    version: 1,
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
  }),
);
