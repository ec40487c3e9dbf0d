import { getServices } from '../registry';

/** One wallet's non-secret data. Reads are synchronous, so that stores have their state at first render. */
export interface WalletStorage {
  getItem(name: string): string | null;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
  /** Deletes every item and ignores later writes, such as a throttled cache save. */
  destroy(): Promise<void>;
}

export async function openWalletStorage(publicKey: string): Promise<WalletStorage> {
  const { storage } = getServices();
  const prefix = `tramo.${publicKey}.`;
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  // Android cannot read a row over 2 MB; one such item must not keep the wallet from opening.
  const values = await Promise.all(keys.map((key) => storage.getItem(key).catch(() => null)));
  const items = new Map(keys.map((key, index) => [key, values[index]]));
  let isDestroyed = false;

  return {
    getItem: (name) => items.get(prefix + name) ?? null,
    async setItem(name, value) {
      if (isDestroyed) return;
      items.set(prefix + name, value);
      await storage.setItem(prefix + name, value);
    },
    async removeItem(name) {
      items.delete(prefix + name);
      await storage.removeItem(prefix + name);
    },
    async destroy() {
      isDestroyed = true;
      await Promise.all([...items.keys()].map((key) => storage.removeItem(key)));
      items.clear();
    },
  };
}
