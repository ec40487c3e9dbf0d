import { createHash } from 'node:crypto';
import { xdr } from '@stellar/stellar-sdk';
import { toAddress } from '../ledger/addresses.ts';

export interface Operation {
  source: string;
  body: xdr.OperationBody;
}

/** What an ordinary envelope and a fee bump have in common. */
export interface SignedPart {
  hash: string;
  source: string;
  fee: bigint;
  signatures: xdr.DecoratedSignature[];
}

export interface Transaction {
  envelope: xdr.TransactionEnvelope;
  body: xdr.Transaction;
  inner: SignedPart;
  /** The part that pays the fee: the fee bump, or else `inner`. */
  outer: SignedPart;
  isFeeBump: boolean;
  operations: Operation[];
  sorobanData: xdr.SorobanTransactionData | undefined;
  /** The inner envelope's size in bytes, which resource fees and limits apply to. */
  size: number;
}

export function parseTransaction(passphrase: string, envelope: xdr.TransactionEnvelope): Transaction {
  if (envelope.type === 'envelopeTypeTxV0') throw new Error('envelopeTypeTxV0 is not supported');
  const feeBump = envelope.type === 'envelopeTypeTxFeeBump' ? envelope.feeBump : undefined;
  const innerEnvelope = envelope.type === 'envelopeTypeTx' ? envelope.v1 : envelope.feeBump.tx.innerTx.v1;
  const body = innerEnvelope.tx;
  const inner = {
    hash: computeHash(passphrase, xdr.EnvelopeType.envelopeTypeTx, body),
    source: toAddress(body.sourceAccount),
    fee: BigInt(body.fee),
    signatures: innerEnvelope.signatures,
  };
  const outer = feeBump && {
    hash: computeHash(passphrase, xdr.EnvelopeType.envelopeTypeTxFeeBump, feeBump.tx),
    source: toAddress(feeBump.tx.feeSource),
    fee: feeBump.tx.fee,
    signatures: feeBump.signatures,
  };
  return {
    envelope,
    body,
    inner,
    outer: outer ?? inner,
    isFeeBump: outer !== undefined,
    operations: body.operations.map((operation) => ({
      source: operation.sourceAccount ? toAddress(operation.sourceAccount) : inner.source,
      body: operation.body,
    })),
    sorobanData: body.ext.type === 'sorobanData' ? body.ext.sorobanData : undefined,
    size: xdr.TransactionEnvelope.envelopeTypeTx(innerEnvelope).toXdr().length,
  };
}

export function isSorobanOperation({ body }: Operation): boolean {
  return ['invokeHostFunction', 'extendFootprintTtl', 'restoreFootprint'].includes(body.type);
}

export function getResourceFee(transaction: Transaction): bigint {
  return transaction.sorobanData?.resourceFee ?? 0n;
}

/** A fee bump pays for one more operation than it contains. */
export function countChargedOperations(transaction: Transaction): number {
  return Math.max(1, transaction.operations.length) + (transaction.isFeeBump ? 1 : 0);
}

/** Returns the inclusion fee that `transaction` offers per operation, in stroops. */
export function getInclusionBid(transaction: Transaction): bigint {
  return (transaction.outer.fee - getResourceFee(transaction)) / BigInt(countChargedOperations(transaction));
}

function computeHash(
  passphrase: string,
  type: xdr.EnvelopeType,
  body: xdr.Transaction | xdr.FeeBumpTransaction,
): string {
  const networkId = createHash('sha256').update(passphrase).digest();
  return createHash('sha256').update(networkId).update(type.toXdr()).update(body.toXdr()).digest('hex');
}
