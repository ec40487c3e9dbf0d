import { waitFor } from '@testing-library/react-native';

import { MNEMONIC, PUBLIC_KEY, registerFakeServices, type FakeServices } from '../../../test/fake-services';
import { lockApp, useLockStore } from '../../stores/lock-store';
import { useWalletStore } from '../../stores/wallet-store';
import { changeUnlockMethod, installWallet } from '../wallet-lifecycle';
import { unlockKeypair } from './unlock';

let services: FakeServices;

beforeEach(async () => {
  services = registerFakeServices();
  await installWallet({ origin: 'restored', mnemonic: MNEMONIC, backupConfirmed: true }, { type: 'device' });
});

it('returns the keypair after the device prompt', async () => {
  const keypair = await unlockKeypair('Send 5 XLM');

  expect(services.deviceUnlock.authenticate).toHaveBeenCalledWith('Send 5 XLM');
  expect(keypair?.publicKey).toBe(PUBLIC_KEY);
});

it('does not read the encryption key if the prompt is cancelled', async () => {
  services.deviceUnlock.authenticate.mockResolvedValue(false);

  expect(await unlockKeypair('Send')).toBeNull();
  expect(services.secureStorage.getItem).not.toHaveBeenCalledWith('tramo.device-key');
});

it('does not start recovery if the prompt cannot be shown', async () => {
  services.deviceUnlock.authenticate.mockRejectedValue(new Error('The current activity is not available'));

  expect(await unlockKeypair('Send')).toBeNull();
  expect(useWalletStore.getState().recoveryReason).toBeNull();
});

it('stays closed when a removed device lock is replaced by a new one', async () => {
  services.deviceUnlock.getType.mockResolvedValueOnce('none');
  await unlockKeypair('Send');

  expect(await unlockKeypair('Send')).toBeNull();
  expect(useWalletStore.getState().recoveryReason).toBe('deviceLockRemoved');
});

it.each(['tramo.wallet', 'tramo.device-key'])('starts recovery if %s is missing', async (key) => {
  services.secureStorage.items.delete(key);

  expect(await unlockKeypair('Send')).toBeNull();
  expect(useWalletStore.getState().recoveryReason).toBe('keyUnreadable');
});

it('cancels an open PIN prompt when the app locks', async () => {
  await changeUnlockMethod(MNEMONIC, { type: 'pin', pin: '482913' });
  const keypair = unlockKeypair('Send');
  await waitFor(() => expect(useLockStore.getState().pinRequest).not.toBeNull());

  lockApp();

  expect(await keypair).toBeNull();
});
