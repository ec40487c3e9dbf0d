import type { rpc, xdr } from '@stellar/stellar-sdk';

export interface LedgerHeader {
  sequence: number;
  closeTime: Date;
}

/** The ledgers for which the RPC server retains transactions and events. */
export interface LedgerRange {
  latest: LedgerHeader;
  oldest: LedgerHeader;
}

export interface LedgerRead {
  data: xdr.LedgerEntryData;
  /** The ledger at which the entry was read. */
  latestLedger: number;
  lastModifiedLedger: number;
  /** Null for classic entries, which have no TTL; 0 for an archived entry. */
  liveUntilLedger: number | null;
}

export interface SendResult {
  status: rpc.Api.SendTransactionStatus;
  /** Set when `status` is ERROR. */
  errorResult: xdr.TransactionResult | null;
}

export interface AppliedTransaction extends LedgerRange {
  status: 'SUCCESS' | 'FAILED';
  ledger: LedgerHeader;
  /** Base64 XDR; the outer envelope of a fee bump. */
  envelope: string;
  result: xdr.TransactionResult;
}

export type TransactionLookup = AppliedTransaction | ({ status: 'NOT_FOUND' } & LedgerRange);

/** Takes either `startLedger` (inclusive) or `cursor` (exclusive). */
export interface EventQuery {
  filters: rpc.Api.EventFilter[];
  startLedger?: number;
  cursor?: string;
  limit: number;
}

export type RawEvent = rpc.Api.RawEventResponse;

export interface EventPage extends LedgerRange {
  events: RawEvent[];
  /** The last event's id for a full page, otherwise the end of the scanned ledgers. */
  cursor: string;
}
