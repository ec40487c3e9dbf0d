import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

/** Transaction hashes and contract addresses include this id, so each is valid on one network only. */
export function getNetworkId(passphrase: string): Uint8Array {
  return sha256(utf8ToBytes(passphrase));
}
