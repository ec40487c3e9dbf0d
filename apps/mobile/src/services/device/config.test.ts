import { Platform } from 'react-native';

import { parseConfig } from './config';

const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://tramo.test/',
  EXPO_PUBLIC_NETWORK_PASSPHRASE: 'Test',
  EXPO_PUBLIC_ESCROW_WASM_HASH: 'ab',
  EXPO_PUBLIC_ARBITER_ACCOUNT: 'GA',
  EXPO_PUBLIC_FEE_ACCOUNT: 'GB',
  EXPO_PUBLIC_MAX_NETWORK_FEE: '2.5',
};

it('parses the build settings', () => {
  expect(parseConfig(SETTINGS)).toMatchObject({
    apiUrl: 'https://tramo.test',
    platform: Platform.OS,
    maxNetworkFee: 25_000_000n,
  });
});

it.each(Object.keys(SETTINGS))('names %s when it is missing', (name) => {
  expect(() => parseConfig({ ...SETTINGS, [name]: '' })).toThrow(name);
});
