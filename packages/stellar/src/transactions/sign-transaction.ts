import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { Keypair } from '../keypair.ts';
import { decodeStrKey } from '../strkey.ts';
import { EnvelopeType, Signatures } from '../xdr/transaction.ts';
import type { UnsignedTransaction } from './build-transaction.ts';

const SIGNATURE_HINT_LENGTH = 4;

/** Returns the `TransactionEnvelope` in base64. Without keypairs it is unsigned, as simulation takes it. */
export function signTransaction(transaction: UnsignedTransaction, ...keypairs: Keypair[]): string {
  const signatures = keypairs.map((keypair) => ({
    hint: decodeStrKey('account', keypair.publicKey).slice(-SIGNATURE_HINT_LENGTH),
    signature: keypair.sign(hexToBytes(transaction.hash)),
  }));
  const envelopeType = EnvelopeType.encode(EnvelopeType.transaction);
  return base64.encode(concatBytes(envelopeType, transaction.bytes, Signatures.encode(signatures)));
}
