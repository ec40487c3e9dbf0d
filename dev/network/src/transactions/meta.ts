import { xdr } from '@stellar/stellar-sdk';
import { buildFeeEvent } from '../ledger/events.ts';
import type { AppliedTransaction } from './apply.ts';
import { isSuccess } from './results.ts';

const { transactionEventStageBeforeAllTxs, transactionEventStageAfterAllTxs } = xdr.TransactionEventStage;

/** Builds a transaction's events, return value and fees. The lists of changed entries stay empty. */
export function buildMeta(passphrase: string, applied: AppliedTransaction): xdr.TransactionMetaV4 {
  const ext = xdr.ExtensionPoint.v0();
  const committedEffects = isSuccess(applied.result) ? applied.effects : [];
  return new xdr.TransactionMetaV4({
    ext,
    txChangesBefore: [],
    txChangesAfter: [],
    operations: committedEffects.map(
      ({ events = [] }) => new xdr.OperationMetaV2({ ext, changes: [], events }),
    ),
    sorobanMeta: buildSorobanMeta(applied),
    events: buildFeeEvents(passphrase, applied),
    diagnosticEvents: applied.effects.flatMap((effect) => effect.diagnosticEvents ?? []),
  });
}

export function isRefundEvent({ stage }: xdr.TransactionEvent): boolean {
  return stage === transactionEventStageAfterAllTxs;
}

function buildFeeEvents(
  passphrase: string,
  { transaction, initialFee, refund }: AppliedTransaction,
): xdr.TransactionEvent[] {
  return [
    { stage: transactionEventStageBeforeAllTxs, amount: initialFee },
    { stage: transactionEventStageAfterAllTxs, amount: -refund },
  ]
    .filter(({ amount }) => amount !== 0n)
    .map(({ stage, amount }) => {
      const event = buildFeeEvent(passphrase, transaction.outer.source, amount);
      return new xdr.TransactionEvent({ stage, event });
    });
}

function buildSorobanMeta({
  transaction,
  effects,
  refund,
}: AppliedTransaction): xdr.SorobanTransactionMetaV2 | null {
  if (!transaction.sorobanData) return null;
  const { returnValue = null, refundableFee = 0n, rentFee = 0n } = effects[0]?.soroban ?? {};
  const fees = new xdr.SorobanTransactionMetaExtV1({
    ext: xdr.ExtensionPoint.v0(),
    totalNonRefundableResourceFeeCharged: transaction.sorobanData.resourceFee - refund - refundableFee,
    totalRefundableResourceFeeCharged: refundableFee,
    rentFeeCharged: rentFee,
  });
  return new xdr.SorobanTransactionMetaV2({ ext: xdr.SorobanTransactionMetaExt.v1(fees), returnValue });
}
