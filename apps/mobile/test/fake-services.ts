import { AxiosError } from 'axios';

import { api } from '../src/services/api/client';
import type { DeviceUnlockType, PermissionStatus, Services } from '../src/services/device/types';
import { registerServices } from '../src/services/registry';

// SEP-5 tests 1 and 5.
export const MNEMONIC = 'illness spike retreat truth genius clock brain pass fit cave bargain toe';
export const PUBLIC_KEY = 'GDRXE2BQUC3AZNPVFSCEZ76NJ3WWL25FYFK6RGZGIEKWE4SOOHSUJUJ6';
export const OTHER_MNEMONIC = `${'abandon '.repeat(11)}about`;
export const OTHER_PUBLIC_KEY = 'GB3JDWCQJCWMJ3IILWIGDTQJJC5567PGVEVXSCVPEQOTDN64VJBDQBYX';

function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    removeItem: async (key: string) => void items.delete(key),
  };
}

/** Answers each path of `responses` with its body, and every other path with a refusal. Nothing is sent. */
export function stubApi(
  responses: Record<string, unknown>,
  refusal = { status: 404, data: { code: 'not_found', message: 'Not found.' } as unknown },
) {
  api.defaults.adapter = async (config) => {
    const data = responses[config.url!];
    const response = { config, headers: {}, statusText: '', status: 200, data };
    if (data !== undefined) return response;
    throw new AxiosError('Refused', undefined, config, undefined, { ...response, ...refusal });
  };
}

/** Registers the services of an empty, online phone that approves every prompt. */
export function registerFakeServices() {
  const services = {
    config: {
      apiUrl: 'https://api.tramo.test',
      platform: 'ios',
      networkPassphrase: 'Test',
      escrowWasmHash: '00'.repeat(32),
      arbiterAccount: OTHER_PUBLIC_KEY,
      feeAccount: OTHER_PUBLIC_KEY,
      maxNetworkFee: 100_000_000n,
    },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    deviceUnlock: {
      getType: jest.fn(async (): Promise<DeviceUnlockType> => 'face'),
      authenticate: jest.fn(async (): Promise<boolean> => true),
    },
    random: {
      getBytes: (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount)),
      createUuid: () => crypto.randomUUID(),
    },
    connectivity: { subscribe: () => jest.fn() },
    camera: {
      requestPermission: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
      QrScanner: () => null,
    },
    filePicker: { pick: jest.fn(), compressImage: jest.fn() },
    files: {
      appendToForm: jest.fn(),
      download: async ({ url, name, mimeType }) => ({ uri: url, name, mimeType }),
      clearCache: jest.fn(),
    },
    sharing: {
      shareText: jest.fn(),
      shareFile: jest.fn(),
      openFile: jest.fn(),
      shareContent: jest.fn(),
      sharePdf: jest.fn(),
    },
    DatePicker: () => null,
    push: {
      getPermission: async () => 'granted',
      register: async () => null,
      onMessage: () => jest.fn(),
      showLocalAlert: jest.fn(),
    },
    screenCapture: { prevent: jest.fn(), allow: jest.fn() },
    setColorScheme: jest.fn(),
    openSystemSettings: jest.fn(),
  } satisfies Services;
  registerServices(services);
  stubApi({});
  return services;
}

export type FakeServices = ReturnType<typeof registerFakeServices>;
