import type { Memo } from '@stellar/stellar-sdk';
import type { ActivityEntity } from '../activity/activity.entity.ts';
import { decodeMemoText, type Transfer } from './asset-events.ts';
import type { EscrowEvent } from './escrow-events.ts';
import type { AgreementUpdate } from './sync-agreement.ts';
import { type DetailsByOuterHash, getInnerHash } from './transaction-details.ts';

export interface ActivityContext {
  /** The registered keys among the transfers' addresses. */
  wallets: Set<string>;
  updatesByContract: Map<string, AgreementUpdate>;
  escrowEvents: EscrowEvent[];
  details: DetailsByOuterHash;
  feeAccount: string;
}

/** Returns one row for each registered side of each transfer. An operator fee joins its payment's row. */
export function buildActivityRows(transfers: Transfer[], context: ActivityContext): ActivityEntity[] {
  const rows: ActivityEntity[] = [];
  const firstPayments = new Map<string, ActivityEntity>();

  for (const transfer of transfers) {
    if (context.wallets.has(transfer.to)) rows.push(buildIncomingRow(transfer, context));
    if (!context.wallets.has(transfer.from)) continue;

    const paymentKey = `${transfer.outerHash}:${transfer.from}`;
    const firstPayment = firstPayments.get(paymentKey);
    if (transfer.to === context.feeAccount && firstPayment?.assetId === transfer.assetId) {
      firstPayment.operatorFee += transfer.amount;
    } else {
      const row = buildOutgoingRow(transfer, context);
      // A transaction's network fee is counted once, with its first payment.
      if (firstPayment) row.networkFee = 0n;
      else firstPayments.set(paymentKey, row);
      rows.push(row);
    }
  }
  return rows;
}

function buildRow(
  transfer: Transfer,
  direction: ActivityEntity['direction'],
  details: DetailsByOuterHash,
): ActivityEntity {
  const isIncoming = direction === 'in';
  return {
    publicKey: isIncoming ? transfer.to : transfer.from,
    id: `${transfer.eventId}-${direction}`,
    txHash: getInnerHash(details, transfer.outerHash),
    kind: isIncoming ? 'received' : 'sent',
    direction,
    assetId: transfer.assetId,
    amount: transfer.amount,
    counterparty: isIncoming ? transfer.from : transfer.to,
    memo: transfer.memo,
    operatorFee: 0n,
    networkFee: 0n,
    agreementId: null,
    milestoneIndex: null,
    at: transfer.at,
  };
}

function buildIncomingRow(
  transfer: Transfer,
  { updatesByContract, escrowEvents, details }: ActivityContext,
): ActivityEntity {
  const row = buildRow(transfer, 'in', details);
  const agreement = updatesByContract.get(transfer.from)?.agreement;
  if (!agreement || transfer.type === 'clawback') return row;

  // The escrow emits `settled` directly after each payout.
  const settlement = escrowEvents.find(
    ({ contractId, eventId }) => contractId === transfer.from && eventId > transfer.eventId,
  );
  if (settlement?.name !== 'settled') return row;
  return {
    ...row,
    kind: settlement.outcome === 'Released' ? 'released' : 'refunded',
    networkFee: getPaidFee(transfer.to, transfer, details),
    agreementId: agreement.id,
    milestoneIndex: settlement.index,
  };
}

function buildOutgoingRow(
  transfer: Transfer,
  { updatesByContract, details }: ActivityContext,
): ActivityEntity {
  const row = {
    ...buildRow(transfer, 'out', details),
    networkFee: getPaidFee(transfer.from, transfer, details),
  };
  if (transfer.type === 'clawback') return { ...row, kind: 'clawedBack' };
  const update = updatesByContract.get(transfer.to);
  if (update?.funding?.txHash === row.txHash)
    return { ...row, kind: 'funded', agreementId: update.agreement.id };

  const transaction = details.get(transfer.outerHash)?.transaction;
  const operation = transaction?.operations[transfer.operationIndex];
  if (!transaction || operation?.type !== 'payment') return row;
  // The event has no M address, and no memo for a payment to an M address or to the issuer.
  return { ...row, counterparty: operation.destination, memo: formatMemo(transaction.memo) };
}

function getPaidFee(publicKey: string, { outerHash }: Transfer, details: DetailsByOuterHash): bigint {
  const transaction = details.get(outerHash);
  return transaction?.feePayer === publicKey ? transaction.feeCharged : 0n;
}

function formatMemo({ type, value }: Memo): string | null {
  if (value === null || typeof value === 'string') return value;
  return type === 'text' ? decodeMemoText(value) : Buffer.from(value).toString('hex');
}
