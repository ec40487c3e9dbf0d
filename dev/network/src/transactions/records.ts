import { StrKey, xdr } from '@stellar/stellar-sdk';
import { formatEventId, LAST_TRANSACTION_INDEX } from '../ledger/event-ids.ts';
import type { EventRecord, LedgerHeader, LedgerRecord, TransactionRecord } from '../ledger/history.ts';
import type { AppliedTransaction } from './apply.ts';
import { buildMeta, isRefundEvent } from './meta.ts';
import { encodeResult, isSuccess } from './results.ts';

interface OrderedTransaction extends AppliedTransaction {
  meta: xdr.TransactionMetaV4;
  /** Starts at 1. */
  applicationOrder: number;
}

interface LocatedEvent {
  event: xdr.ContractEvent;
  txHash: string;
  transactionIndex: number;
  operationIndex: number;
}

/** Converts a ledger's transactions to the records that the RPC methods return. */
export function buildLedgerRecord(
  passphrase: string,
  header: LedgerHeader,
  transactions: AppliedTransaction[],
): LedgerRecord {
  const ordered = transactions.map((applied, index) => ({
    ...applied,
    meta: buildMeta(passphrase, applied),
    applicationOrder: index + 1,
  }));
  const eventGroups = [
    listFeeEvents(ordered, 'charge'),
    ...ordered.flatMap(listOperationEvents),
    listFeeEvents(ordered, 'refund'),
  ];
  return {
    ...header,
    transactions: ordered.map((item) => ({
      hashes: [item.transaction.outer.hash, item.transaction.inner.hash],
      record: buildTransactionRecord(header, item),
    })),
    events: eventGroups.flatMap((group) =>
      group.map((event, index) => buildEventRecord(header, event, index)),
    ),
  };
}

function buildTransactionRecord(header: LedgerHeader, item: OrderedTransaction): TransactionRecord {
  const { transaction, result, meta } = item;
  return {
    status: isSuccess(result) ? 'SUCCESS' : 'FAILED',
    ledger: header.sequence,
    createdAt: String(header.closeTime),
    applicationOrder: item.applicationOrder,
    feeBump: transaction.isFeeBump,
    envelopeXdr: encodeXdr(transaction.envelope),
    resultXdr: encodeResult(transaction, { inner: result }, item.initialFee - item.refund),
    resultMetaXdr: encodeXdr(xdr.TransactionMeta.v4(meta)),
    diagnosticEventsXdr: meta.diagnosticEvents.map(encodeXdr),
    events: {
      transactionEventsXdr: meta.events.map(encodeXdr),
      contractEventsXdr: meta.operations.map(({ events }) => events.map(encodeXdr)),
    },
  };
}

/** Charges come before the first transaction of their ledger, and refunds after the last. */
function listFeeEvents(transactions: OrderedTransaction[], kind: 'charge' | 'refund'): LocatedEvent[] {
  const transactionIndex = kind === 'refund' ? LAST_TRANSACTION_INDEX : 0;
  return transactions.flatMap(({ transaction, meta }) =>
    meta.events
      .filter((event) => isRefundEvent(event) === (kind === 'refund'))
      .map(({ event }) => ({ event, txHash: transaction.outer.hash, transactionIndex, operationIndex: 0 })),
  );
}

function listOperationEvents({ transaction, meta, applicationOrder }: OrderedTransaction): LocatedEvent[][] {
  const txHash = transaction.outer.hash;
  return meta.operations.map(({ events }, operationIndex) =>
    events.map((event) => ({ event, txHash, transactionIndex: applicationOrder, operationIndex })),
  );
}

function buildEventRecord(
  header: LedgerHeader,
  { event, ...location }: LocatedEvent,
  eventIndex: number,
): EventRecord {
  return {
    id: formatEventId(header.sequence, location.transactionIndex, location.operationIndex, eventIndex),
    type: event.type.name,
    ledger: header.sequence,
    ledgerClosedAt: new Date(header.closeTime * 1000).toISOString().replace('.000Z', 'Z'),
    contractId: event.contractId ? StrKey.encodeContract(event.contractId.toBytes()) : '',
    ...location,
    topic: event.body.v0.topics.map(encodeXdr),
    value: encodeXdr(event.body.v0.data),
  };
}

function encodeXdr(value: { toXdr(format: 'base64'): string }): string {
  return value.toXdr('base64');
}
