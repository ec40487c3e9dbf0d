import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import type { WalletStorage } from '../services/storage/wallet-storage';

let walletStorage: WalletStorage | null = null;
let latestWrite: Promise<void> | undefined;
const rehydrateCallbacks: (() => unknown)[] = [];

const stateStorage: StateStorage = {
  getItem: (name) => walletStorage?.getItem(name) ?? null,
  setItem: (name, value) => (latestWrite = walletStorage?.setItem(name, value)),
  removeItem: (name) => walletStorage?.removeItem(name),
};

/** Switches every wallet store to the state in `storage`, or to its initial state if `storage` is null. */
export function attachWalletStores(storage: WalletStorage | null): void {
  walletStorage = storage;
  rehydrateCallbacks.forEach((rehydrate) => rehydrate());
}

/** Resolves once the latest change to a wallet store is on disk, and rejects if that write fails. */
export async function flushWalletStores(): Promise<void> {
  await latestWrite;
}

/** Creates a store that is persisted as JSON for each wallet. State of another `version` is discarded. */
export function createWalletStore<State extends object>(
  options: { name: string; version: number },
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>()(
    persist(initializer, {
      ...options,
      storage: createJSONStorage(() => stateStorage),
      skipHydration: true,
      // Merging into the current state would carry one wallet's values over to the next.
      merge: (storedState): State => ({ ...useStore.getInitialState(), ...(storedState as Partial<State>) }),
    }),
  );
  rehydrateCallbacks.push(useStore.persist.rehydrate);
  void useStore.persist.rehydrate();
  return useStore;
}
