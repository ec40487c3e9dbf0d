import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import type { DeviceUnlock } from './types';

export const deviceUnlock: DeviceUnlock = {
  async getType() {
    // isEnrolledAsync covers biometrics only, so it would miss a phone that has just a passcode.
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    if (level === SecurityLevel.SECRET) return 'passcode';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  async authenticate(reason) {
    const result = await authenticateAsync({ promptMessage: reason, disableDeviceFallback: false });
    return result.success;
  },
};
