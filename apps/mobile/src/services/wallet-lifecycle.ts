import { deriveKeypair } from '@tramo/stellar';

import { attachWalletStores } from '../stores/create-wallet-store';
import { lockApp, useLockStore } from '../stores/lock-store';
import { discardRestoredDraft, useOnboardingStore, type WalletDraft } from '../stores/onboarding-store';
import { clearSession, loadSession } from '../stores/session-store';
import { useWalletStore, type WalletState } from '../stores/wallet-store';
import { api, getRequestHeaders } from './api/client';
import { attachQueryCache } from './api/query-client';
import { getServices } from './registry';
import { openWalletStorage } from './storage/wallet-storage';
import { walletRecord } from './vault/records';
import { validateGuard } from './vault/unlock';
import { eraseVault, requireWallet, writeVault, type UnlockChoice } from './vault/vault';

/** Kept outside secure storage, so that a lost secret is never mistaken for a fresh install. */
const PUBLIC_KEY_ITEM = 'tramo.public-key.v1';

let destroyWalletData: (() => Promise<void>) | undefined;
let detachQueryCache: (() => void) | undefined;

async function openWalletData(publicKey: string): Promise<void> {
  detachQueryCache?.();
  const storage = await openWalletStorage(publicKey);
  destroyWalletData = storage.destroy;
  attachWalletStores(storage);
  detachQueryCache = await attachQueryCache(storage);
  await loadSession(publicKey);
  await getServices().storage.setItem(PUBLIC_KEY_ITEM, publicKey);
}

async function readWalletState(): Promise<Partial<WalletState>> {
  const cachedPublicKey = await getServices().storage.getItem(PUBLIC_KEY_ITEM);
  const unreadableState = { publicKey: cachedPublicKey, recoveryReason: 'keyUnreadable' } as const;
  try {
    const wallet = await walletRecord.read();
    if (!wallet) return cachedPublicKey ? unreadableState : {};
    const { publicKey, guard } = await validateGuard(wallet);
    if (guard.type === 'revoked') return { publicKey, recoveryReason: 'deviceLockRemoved' };
    return { publicKey, unlockMethod: guard.type, isReinstalled: cachedPublicKey === null };
  } catch {
    return unreadableState;
  }
}

/** Opens the stored wallet, locked. It makes no request and derives no key. */
export async function loadWallet(): Promise<void> {
  const state = await readWalletState();
  if (state.publicKey) await openWalletData(state.publicKey);
  discardRestoredDraft();
  lockApp();
  useWalletStore.setState({ ...useWalletStore.getInitialState(), ...state });
}

/** Stores a created or restored wallet. It refuses to replace a wallet that has another public key. */
export async function installWallet(draft: WalletDraft, choice: UnlockChoice): Promise<void> {
  const { mnemonic, backupConfirmed } = draft;
  if (!backupConfirmed) throw new Error('installWallet requires draft.backupConfirmed to be true');
  const keypair = deriveKeypair(mnemonic);
  const { publicKey } = keypair;
  const existingPublicKey = useWalletStore.getState().publicKey ?? (await walletRecord.read())?.publicKey;
  if (existingPublicKey && existingPublicKey !== publicKey) {
    throw new Error(`Wallet ${existingPublicKey} must be removed before ${publicKey} is installed`);
  }

  await writeVault({ publicKey, backupConfirmed, createdAt: new Date().toISOString() }, mnemonic, choice);
  await openWalletData(publicKey);
  useOnboardingStore.setState({ draft: null, keypair: existingPublicKey ? null : keypair });
  useLockStore.setState({ isLocked: false });
  useWalletStore.setState({ ...useWalletStore.getInitialState(), publicKey, unlockMethod: choice.type });
}

export async function changeUnlockMethod(mnemonic: string, choice: UnlockChoice): Promise<void> {
  await writeVault(await requireWallet(), mnemonic, choice);
  useWalletStore.setState({ unlockMethod: choice.type });
}

export async function removeWallet(): Promise<void> {
  await eraseVault();
  // Removal has to work offline; a token that is not revoked here expires on the server.
  void api.delete('/auth/session', { headers: getRequestHeaders() }).catch(() => undefined);
  useWalletStore.setState(useWalletStore.getInitialState());
  await Promise.all([
    clearSession(),
    destroyWalletData?.(),
    getServices().storage.removeItem(PUBLIC_KEY_ITEM),
  ]);
  detachQueryCache?.();
  attachWalletStores(null);
  getServices().files.clearCache();
}
