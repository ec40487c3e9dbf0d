import * as Crypto from 'expo-crypto';
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

import { deviceUnlock } from './device-unlock';
import { random } from './random';
import { secureStorage } from './secure-storage';

jest.mock('expo-local-authentication');
jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn((bytes: Uint8Array) => bytes.fill(7)) }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 1,
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 2,
}));

const { SecurityLevel, AuthenticationType } = LocalAuthentication;
const authentication = jest.mocked(LocalAuthentication);

it.each([
  [SecurityLevel.NONE, 'none'],
  [SecurityLevel.SECRET, 'passcode'],
  [SecurityLevel.BIOMETRIC_STRONG, 'face'],
])('reports security level %s on Face ID hardware as %s', async (level, expected) => {
  authentication.getEnrolledLevelAsync.mockResolvedValue(level);
  authentication.supportedAuthenticationTypesAsync.mockResolvedValue([AuthenticationType.FACIAL_RECOGNITION]);

  expect(await deviceUnlock.getType()).toBe(expected);
});

it.each(['user_cancel', 'not_enrolled', 'lockout'] as const)('does not unlock on %s', async (error) => {
  authentication.authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await deviceUnlock.authenticate('Send')).toBe(false);
});

it.each([
  [false, SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY],
  [true, SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY],
])(
  'binds a secure item to this device when requiresDeviceLock is %s',
  async (requiresDeviceLock, keychainAccessible) => {
    await secureStorage.setItem('key', 'value', { requiresDeviceLock });

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible });
  },
);

it('takes random bytes from the system generator', () => {
  expect(random.getBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
  expect(Crypto.getRandomValues).toHaveBeenCalledTimes(1);
});
