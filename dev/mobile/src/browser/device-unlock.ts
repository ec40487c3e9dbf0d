import type { DeviceUnlock } from '@tramo/mobile/src/services/device/types';
import { APP_UNLOCK_REASON } from '@tramo/mobile/src/services/vault/unlock';

import { getControls, phoneLog } from './phone-state';
import { showSystemDialog } from './system-dialog';

export const deviceUnlock: DeviceUnlock = {
  getType: async () => getControls().unlockType,

  async authenticate(reason) {
    const { unlockType, skipsLockScreen } = getControls();
    if (unlockType === 'none') return false;
    if (skipsLockScreen && reason === APP_UNLOCK_REASON) return true;
    phoneLog.unlockPrompts.push(reason);
    return showSystemDialog({ title: 'Device unlock', message: reason, confirmLabel: 'Approve' });
  },
};
