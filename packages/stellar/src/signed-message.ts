import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { Keypair } from './keypair.ts';
import { decodeStrKey } from './strkey.ts';

/** The SEP-53 prefix keeps a signed message from ever being a valid transaction signature. */
function hashMessage(message: string): Uint8Array {
  return sha256(utf8ToBytes(`Stellar Signed Message:\n${message}`));
}

/** Returns the SEP-53 signature in base64. */
export function signMessage(keypair: Keypair, message: string): string {
  return base64.encode(keypair.sign(hashMessage(message)));
}

/** Returns false for a malformed `publicKey` or `signature` too. */
export function verifyMessage(publicKey: string, message: string, signature: string): boolean {
  try {
    const keyBytes = decodeStrKey('account', publicKey);
    // ZIP-215 rules accept small-order keys, for which anyone can forge a signature.
    return ed25519.verify(base64.decode(signature), hashMessage(message), keyBytes, { zip215: false });
  } catch {
    return false;
  }
}
