import { utf8ToBytes } from '@noble/hashes/utils.js';
import * as xdr from '@stellar/js-xdr';
import { MAX_MEMO_TEXT_BYTES, type Memo } from '../memo.ts';
import { MuxedAccount } from './basic-types.ts';
import { Operation } from './operations.ts';

const MAX_OPERATIONS = 100;
const MAX_SIGNATURES = 20;

export const EnvelopeType = xdr.enumType('EnvelopeType', { transaction: 2, contractId: 8 });

const MemoType = xdr.enumType('MemoType', { none: 0, text: 1, id: 2 });
const TransactionMemo = xdr.union('Memo', {
  switchOn: MemoType,
  cases: [
    xdr.unionCase('none', MemoType.none, xdr.voidType()),
    xdr.unionCase('text', MemoType.text, xdr.field('text', xdr.string(MAX_MEMO_TEXT_BYTES))),
    xdr.unionCase('id', MemoType.id, xdr.field('id', xdr.uint64())),
  ],
});

export const PreconditionType = xdr.enumType('PreconditionType', { time: 1 });
const TimeBounds = xdr.struct('TimeBounds', { minTime: xdr.uint64(), maxTime: xdr.uint64() });
const Preconditions = xdr.union('Preconditions', {
  switchOn: PreconditionType,
  cases: [xdr.unionCase('time', PreconditionType.time, xdr.field('timeBounds', TimeBounds))],
});

/** `Transaction` without its last field, the extension union that carries the Soroban resources. */
export const TransactionBody = xdr.struct('Transaction', {
  sourceAccount: MuxedAccount,
  fee: xdr.uint32(),
  sequence: xdr.int64(),
  preconditions: Preconditions,
  memo: TransactionMemo,
  operations: xdr.array(Operation, MAX_OPERATIONS),
});

export const ExtensionType = xdr.enumType('TransactionExt', { none: 0, sorobanData: 1 });

const DecoratedSignature = xdr.struct('DecoratedSignature', {
  hint: xdr.opaque(4),
  signature: xdr.varOpaque(64),
});
export const Signatures = xdr.array(DecoratedSignature, MAX_SIGNATURES);

export function toTransactionMemo(memo: Memo | null): xdr.Infer<typeof TransactionMemo> {
  if (memo === null) return { type: MemoType.none };
  return memo.type === 'text'
    ? { type: MemoType.text, text: utf8ToBytes(memo.value) }
    : { type: MemoType.id, id: BigInt(memo.value) };
}
