import { Keypair, Transaction } from '@stellar/stellar-sdk';
import { ApiException } from '../../common/api.exception.ts';

/** All that the server takes from a submitted envelope; it sends its own copy of the transaction. */
export interface SignedHash {
  hash: string;
  /** Base64. */
  signature: string;
}

function decodeTransaction(envelope: string, passphrase: string): Transaction {
  try {
    return new Transaction(envelope, passphrase);
  } catch {
    throw new ApiException(
      422,
      'invalid_transaction',
      'This transaction could not be read. Nothing was sent.',
    );
  }
}

/** Throws 422 unless `envelope` is a transaction with exactly one signature, by `publicKey`. */
export function verifyEnvelope(envelope: string, publicKey: string, passphrase: string): SignedHash {
  const transaction = decodeTransaction(envelope, passphrase);
  const hash = Buffer.from(transaction.hash());
  const [signature, ...otherSignatures] = transaction.signatures.map((item) =>
    Buffer.from(item.signature.value),
  );
  if (!signature || otherSignatures.length > 0 || !Keypair.fromPublicKey(publicKey).verify(hash, signature)) {
    throw new ApiException(
      422,
      'invalid_signature',
      'This transaction was not signed by this wallet. Nothing was sent.',
    );
  }
  return { hash: hash.toString('hex'), signature: signature.toString('base64') };
}
