import { parseConfig, readBuildSettings } from '@tramo/mobile/src/services/device/config';
import { random } from '@tramo/mobile/src/services/device/random';
import type { Connectivity, ScreenCapture, Services } from '@tramo/mobile/src/services/device/types';

import { createScriptedPush } from '../scripted-push';
import { camera } from './camera';
import { DatePicker } from './date-picker';
import { deviceUnlock } from './device-unlock';
import { filePicker, files } from './files';
import { getControls, phoneLog } from './phone-state';
import { sharing } from './sharing';
import { secureStorage, storage } from './storage';
import { showToast } from './toast';

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

const screenCapture: ScreenCapture = {
  async prevent(key) {
    phoneLog.screenCaptureBlocks.push(key);
  },
  async allow(key) {
    phoneLog.screenCaptureBlocks = phoneLog.screenCaptureBlocks.filter((blockKey) => blockKey !== key);
  },
};

export const push = createScriptedPush({
  isAllowed: () => getControls().areNotificationsAllowed,
  presentAlert({ title, body }) {
    phoneLog.alerts.push({ title, body });
    showToast(`${title}: ${body}`);
  },
});

export function createBrowserServices(): Services {
  const config = parseConfig(window.phoneSetup?.settings ?? readBuildSettings());
  return {
    config: { ...config, platform: getControls().platform },
    storage,
    secureStorage,
    deviceUnlock,
    random,
    connectivity,
    camera,
    filePicker,
    files,
    sharing,
    DatePicker,
    push,
    screenCapture,
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
    openSystemSettings: async () => showToast('On a phone, this opens the system settings.'),
  };
}
