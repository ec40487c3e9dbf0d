import { getServices } from '../registry';

export interface SecureRecord<Value> {
  /** Rejects if the storage fails or the stored format has another version. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

interface SecureRecordOptions {
  key: string;
  version: number;
  requiresDeviceLock?: boolean;
}

/** Declares one versioned JSON item of secure storage. */
export function defineSecureRecord<Value>(options: SecureRecordOptions): SecureRecord<Value> {
  const { key, version, requiresDeviceLock = false } = options;
  return {
    async read() {
      const text = await getServices().secureStorage.getItem(key);
      if (text === null) return null;
      const stored = JSON.parse(text) as { version: number; value: Value };
      if (stored.version !== version) {
        throw new Error(`Secure item ${key} has format version ${stored.version}, expected ${version}`);
      }
      return stored.value;
    },
    write: (value) =>
      getServices().secureStorage.setItem(key, JSON.stringify({ version, value }), { requiresDeviceLock }),
    remove: () => getServices().secureStorage.removeItem(key),
  };
}
