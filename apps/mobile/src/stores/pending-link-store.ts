import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '../services/storage/device-storage';

interface PendingLink {
  shareCode: string | null;
}

/** Persisted, because the system can end the app while the user writes down the words or reads the email. */
export const usePendingLinkStore = create<PendingLink>()(
  persist((): PendingLink => ({ shareCode: null }), {
    name: 'tramo.pending-link',
    version: 1,
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
  }),
);
