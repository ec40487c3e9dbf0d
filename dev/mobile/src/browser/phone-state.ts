import { launchParameters } from './launch-parameters';
import type { PhoneControls, PhoneLog } from './phone-types';

const CONTROLS_KEY = `${launchParameters.phoneName}/controls`;
const DEFAULT_CONTROLS: PhoneControls = {
  platform: 'ios',
  unlockType: 'face',
  skipsLockScreen: true,
  secureStorage: 'working',
  fontScale: 1,
  isCameraAllowed: true,
  areNotificationsAllowed: true,
  scannedCode: null,
};

export const phoneLog: PhoneLog = { unlockPrompts: [], shares: [], alerts: [], screenCaptureBlocks: [] };

function readChangedControls(): Partial<PhoneControls> {
  return JSON.parse(localStorage.getItem(CONTROLS_KEY) ?? '{}');
}

export function getControls(): PhoneControls {
  return { ...DEFAULT_CONTROLS, ...window.phoneSetup?.controls, ...readChangedControls() };
}

export function setControls(changes: Partial<PhoneControls>): void {
  localStorage.setItem(CONTROLS_KEY, JSON.stringify({ ...readChangedControls(), ...changes }));
}
