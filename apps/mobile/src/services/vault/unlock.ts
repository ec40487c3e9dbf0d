import { deriveKeypair, type Keypair } from '@tramo/stellar';

import { requestPin, runSystemPrompt, useLockStore } from '../../stores/lock-store';
import { startRecovery } from '../../stores/wallet-store';
import { getServices } from '../registry';
import { walletRecord, type LocalWallet } from './records';
import { decryptMnemonic, requireDeviceKey, requireWallet } from './vault';

export const APP_UNLOCK_REASON = 'Unlock Tramo';

/**
 * Revokes the device guard once the phone has no lock. The revocation is stored, because anyone
 * who holds a phone without a lock can enrol a new one.
 */
export async function validateGuard(wallet: LocalWallet): Promise<LocalWallet> {
  if (wallet.guard.type !== 'device' || (await getServices().deviceUnlock.getType()) !== 'none')
    return wallet;
  const revokedWallet: LocalWallet = { ...wallet, guard: { type: 'revoked' } };
  await walletRecord.write(revokedWallet);
  return revokedWallet;
}

export function authenticateOnDevice(reason: string): Promise<boolean> {
  // Android rejects if it has no activity to show the prompt in, which says nothing about the stored key.
  return runSystemPrompt(() => getServices().deviceUnlock.authenticate(reason)).catch(() => false);
}

async function requestKey({ guard }: LocalWallet, reason: string): Promise<Uint8Array | null> {
  switch (guard.type) {
    case 'pin':
      return requestPin(guard, reason);
    case 'device':
      return (await authenticateOnDevice(reason)) ? requireDeviceKey() : null;
    case 'revoked':
      startRecovery('deviceLockRemoved');
      return null;
  }
}

/** Resolves to null if the user cancels, or if the secret is unreadable and recovery has started. */
export async function unlockMnemonic(reason: string): Promise<string | null> {
  try {
    const wallet = await validateGuard(await requireWallet());
    const key = await requestKey(wallet, reason);
    return key && decryptMnemonic(wallet, key);
  } catch {
    startRecovery('keyUnreadable');
    return null;
  }
}

export async function unlockKeypair(reason: string): Promise<Keypair | null> {
  const mnemonic = await unlockMnemonic(reason);
  return mnemonic === null ? null : deriveKeypair(mnemonic);
}

export async function unlockApp(): Promise<void> {
  if (await unlockMnemonic(APP_UNLOCK_REASON)) useLockStore.setState({ isLocked: false });
}
