import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { decodeMnemonic, encodeMnemonic } from '@tramo/stellar';

import { getServices } from '../registry';
import { decryptSecret, encryptSecret, KEY_BYTES } from './cipher';
import { createPinGuard } from './pin';
import { deviceKeyRecord, pinAttemptsRecord, walletRecord, type Guard, type LocalWallet } from './records';

export type UnlockChoice = { type: 'device' } | { type: 'pin'; pin: string };
type WalletDetails = Omit<LocalWallet, 'encryptedSecret' | 'guard'>;

async function createDeviceGuard(): Promise<{ guard: Guard; key: Uint8Array }> {
  const key = getServices().random.getBytes(KEY_BYTES);
  await deviceKeyRecord.write(bytesToHex(key));
  return { guard: { type: 'device' }, key };
}

/** Encrypts `mnemonic` under a new key and replaces the stored wallet. */
export async function writeVault(
  details: WalletDetails,
  mnemonic: string,
  choice: UnlockChoice,
): Promise<void> {
  const { guard, key } = choice.type === 'pin' ? await createPinGuard(choice.pin) : await createDeviceGuard();
  await walletRecord.write({
    ...details,
    guard,
    encryptedSecret: encryptSecret(decodeMnemonic(mnemonic), key),
  });
  await pinAttemptsRecord.remove();
  if (choice.type === 'pin') await deviceKeyRecord.remove();
}

export async function requireWallet(): Promise<LocalWallet> {
  const wallet = await walletRecord.read();
  if (!wallet) throw new Error('Secure storage holds no wallet record');
  return wallet;
}

export async function requireDeviceKey(): Promise<Uint8Array> {
  const key = await deviceKeyRecord.read();
  if (!key) throw new Error('Secure storage holds no device key');
  return hexToBytes(key);
}

export function decryptMnemonic(wallet: LocalWallet, key: Uint8Array): string {
  return encodeMnemonic(decryptSecret(wallet.encryptedSecret, key));
}

export async function eraseVault(): Promise<void> {
  await walletRecord.remove();
  await Promise.all([deviceKeyRecord.remove(), pinAttemptsRecord.remove()]);
}
