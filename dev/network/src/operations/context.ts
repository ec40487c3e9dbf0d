import type { xdr } from '@stellar/stellar-sdk';
import type { EntryStore } from '../ledger/entry-store.ts';
import type { LedgerHeader } from '../ledger/history.ts';
import type { Ledger } from '../ledger/ledger.ts';
import type { OperationCode } from '../transactions/results.ts';
import type { Transaction } from '../transactions/transaction.ts';

export interface OperationContext {
  ledger: Ledger;
  /** Discarded unless the operation succeeds, so an operation may write before its last check. */
  store: EntryStore;
  header: LedgerHeader;
  transaction: Transaction;
  /** The part of the resource fee that is available for rent and events. */
  refundableFee: bigint;
  /** The sponsor of each account whose future reserves are sponsored at this point of the transaction. */
  sponsors: Map<string, string>;
}

export interface OperationEffects {
  code: OperationCode;
  events?: xdr.ContractEvent[];
  diagnosticEvents?: xdr.DiagnosticEvent[];
  /** `refundableFee` is the amount consumed, which includes `rentFee`. */
  soroban?: { returnValue: xdr.ScVal | null; refundableFee: bigint; rentFee: bigint };
}
