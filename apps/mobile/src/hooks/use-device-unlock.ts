import { useQuery } from '@tanstack/react-query';

import type { IconName } from '../components/ui';
import type { DeviceUnlockType } from '../services/device/types';
import { getServices } from '../services/registry';

const NAMES = {
  ios: { passcode: 'passcode', fingerprint: 'Touch ID', face: 'Face ID' },
  android: { passcode: 'screen lock', fingerprint: 'fingerprint', face: 'face unlock' },
};
const ICONS = {
  passcode: 'keypad-outline',
  fingerprint: 'finger-print-outline',
  face: 'scan-outline',
} as const;

export interface DeviceUnlockMethod {
  name: string;
  icon: IconName;
}

function describeMethod(type: DeviceUnlockType): DeviceUnlockMethod | null {
  return type === 'none' ? null : { name: NAMES[getServices().config.platform][type], icon: ICONS[type] };
}

/** Returns null if the phone has no lock, and undefined until that is known. */
export function useDeviceUnlock(): DeviceUnlockMethod | null | undefined {
  return useQuery({
    queryKey: ['deviceUnlock'],
    queryFn: () => getServices().deviceUnlock.getType(),
    select: describeMethod,
    networkMode: 'always',
    gcTime: 0,
    meta: { persist: false },
  }).data;
}
