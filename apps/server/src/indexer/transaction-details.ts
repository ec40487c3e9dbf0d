import { FeeBumpTransaction, type Transaction, TransactionBuilder } from '@stellar/stellar-sdk';
import { getAccountId } from '@tramo/stellar';

/** What the events of a transaction do not carry. */
export interface TransactionDetails {
  /** The inner transaction of a fee bump, which is what its user signed. */
  transaction: Transaction;
  hash: string;
  feePayer: string;
  feeCharged: bigint;
}

/** Keyed by the hash in the events. A transaction that cannot be decoded has no entry. */
export type DetailsByOuterHash = Map<string, TransactionDetails>;

export function parseTransactionDetails(
  envelope: string,
  feeCharged: bigint,
  passphrase: string,
): TransactionDetails {
  const outer = TransactionBuilder.fromXdr(envelope, passphrase);
  const isFeeBump = outer instanceof FeeBumpTransaction;
  const transaction = isFeeBump ? outer.innerTransaction : outer;
  return {
    transaction,
    hash: Buffer.from(transaction.hash()).toString('hex'),
    feePayer: getAccountId(isFeeBump ? outer.feeSource : outer.source),
    feeCharged,
  };
}

export function getInnerHash(details: DetailsByOuterHash, outerHash: string): string {
  return details.get(outerHash)?.hash ?? outerHash;
}
