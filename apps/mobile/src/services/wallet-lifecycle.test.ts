import {
  MNEMONIC,
  OTHER_MNEMONIC,
  PUBLIC_KEY,
  registerFakeServices,
  type FakeServices,
} from '../../test/fake-services';
import { createWalletStore } from '../stores/create-wallet-store';
import { useLockStore } from '../stores/lock-store';
import { restoreWalletDraft, useOnboardingStore } from '../stores/onboarding-store';
import { useWalletStore } from '../stores/wallet-store';
import { queryClient } from './api/query-client';
import { installWallet, loadWallet, removeWallet } from './wallet-lifecycle';

const useNoteStore = createWalletStore({ name: 'note', version: 1 }, () => ({ note: '' }));
let services: FakeServices;

function install(mnemonic: string, backupConfirmed = true) {
  return installWallet({ origin: 'created', mnemonic, backupConfirmed }, { type: 'device' });
}

beforeEach(async () => {
  services = registerFakeServices();
  await loadWallet();
});

it('stores nothing while backupConfirmed is false', async () => {
  await expect(install(MNEMONIC, false)).rejects.toThrow('backupConfirmed');

  expect(services.secureStorage.items.size).toBe(0);
});

it('loads a stored wallet locked, without reading its encryption key', async () => {
  await install(MNEMONIC);

  await loadWallet();

  expect(useWalletStore.getState().publicKey).toBe(PUBLIC_KEY);
  expect(useLockStore.getState().isLocked).toBe(true);
  expect(services.secureStorage.getItem).not.toHaveBeenCalledWith('tramo.device-key');
});

it('forgets the words of an abandoned recovery', async () => {
  await install(MNEMONIC);
  restoreWalletDraft(MNEMONIC);

  await loadWallet();

  expect(useOnboardingStore.getState().draft).toBeNull();
});

it('does not overwrite a secret that was unavailable at launch', async () => {
  await install(MNEMONIC);
  const storedItems = new Map(services.secureStorage.items);
  services.storage.items.clear();
  services.secureStorage.getItem.mockResolvedValueOnce(null);
  await loadWallet();

  await expect(install(OTHER_MNEMONIC)).rejects.toThrow('must be removed');

  expect(services.secureStorage.items).toEqual(storedItems);
});

it('starts recovery for a wallet record of an unknown format version', async () => {
  services.secureStorage.items.set('tramo.wallet', JSON.stringify({ version: 2, value: {} }));

  await loadWallet();

  expect(useWalletStore.getState().recoveryReason).toBe('keyUnreadable');
});

it('hydrates a wallet store synchronously when it is created after launch', async () => {
  await install(MNEMONIC);
  useNoteStore.setState({ note: 'saved' });
  await loadWallet();

  const useLateStore = createWalletStore({ name: 'note', version: 1 }, () => ({ note: '' }));

  expect(useLateStore.getState().note).toBe('saved');
});

it('gives the next wallet none of the stores or queries of a removed one', async () => {
  await install(MNEMONIC);
  useNoteStore.setState({ note: 'private' });
  queryClient.setQueryData(['account'], { balance: '5' });

  await removeWallet();
  await install(OTHER_MNEMONIC);

  expect(useNoteStore.getState().note).toBe('');
  expect(queryClient.getQueryData(['account'])).toBeUndefined();
});
