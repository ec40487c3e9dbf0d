// Imported first: it removes the login from the address before the router reads that address.
import { launchParameters } from './launch-parameters';

import '@expo/metro-runtime';
import { registerApp } from '@tramo/mobile/src/register-app';
import { registerServices } from '@tramo/mobile/src/services/registry';
import { eraseVault } from '@tramo/mobile/src/services/vault/vault';
import { installWallet } from '@tramo/mobile/src/services/wallet-lifecycle';
import { saveSession } from '@tramo/mobile/src/stores/session-store';
import { useWalletStore } from '@tramo/mobile/src/stores/wallet-store';

import { applyFontScale } from './font-scale';
import { getControls, phoneLog, setControls } from './phone-state';
import { createBrowserServices, push } from './services';

/** Stores what onboarding and sign-in would have stored. */
async function installLogin(): Promise<void> {
  const { mnemonic, token, pin } = launchParameters;
  if (!mnemonic || !token) return;
  await eraseVault();
  await installWallet(
    { origin: 'restored', mnemonic, backupConfirmed: true },
    pin ? { type: 'pin', pin } : { type: 'device' },
  );
  await saveSession({ level: 'user', token, publicKey: useWalletStore.getState().publicKey });
}

const { fontScale } = getControls();
if (fontScale !== 1) applyFontScale(fontScale);

const services = createBrowserServices();
window.phone = { log: phoneLog, setControls, emitPush: push.emit };
registerServices(services);
void installLogin().then(() => registerApp(services));
