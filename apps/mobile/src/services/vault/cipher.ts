import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import { getServices } from '../registry';

export const KEY_BYTES = 32;
const NONCE_BYTES = 24;

export function encryptSecret(secret: Uint8Array, key: Uint8Array): string {
  const nonce = getServices().random.getBytes(NONCE_BYTES);
  return bytesToHex(concatBytes(nonce, xchacha20poly1305(key, nonce).encrypt(secret)));
}

/** Throws if `key` is wrong or `encryptedSecret` was altered. */
export function decryptSecret(encryptedSecret: string, key: Uint8Array): Uint8Array {
  const bytes = hexToBytes(encryptedSecret);
  return xchacha20poly1305(key, bytes.slice(0, NONCE_BYTES)).decrypt(bytes.slice(NONCE_BYTES));
}
