import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Infer } from '@stellar/js-xdr';
import { EnvelopeType } from './xdr/transaction.ts';

/** The protocol prefixes what it hashes with the network id and a type tag, so a hash has one meaning on one network. */
export function hashForNetwork(
  passphrase: string,
  type: Infer<typeof EnvelopeType>,
  payload: Uint8Array,
): Uint8Array {
  return sha256(concatBytes(sha256(utf8ToBytes(passphrase)), EnvelopeType.encode(type), payload));
}
