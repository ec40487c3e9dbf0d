import { findAccount, updateAccount } from '../ledger/accounts.ts';
import type { LedgerHeader } from '../ledger/history.ts';
import type { Ledger } from '../ledger/ledger.ts';
import type { OperationContext, OperationEffects } from '../operations/context.ts';
import { applyOperation } from '../operations/operation.ts';
import { buildOperationResult, type InnerResult, type OperationResult } from './results.ts';
import { countChargedOperations, getResourceFee, type Transaction } from './transaction.ts';

export interface AppliedTransaction {
  transaction: Transaction;
  result: InnerResult;
  /** One item for each operation that ran. */
  effects: OperationEffects[];
  /** Charged before all transactions of the ledger. */
  initialFee: bigint;
  /** The unused refundable resource fee, returned after all transactions of the ledger. */
  refund: bigint;
}

export interface ApplyOptions {
  header: LedgerHeader;
  /** The inclusion fee charged per operation. */
  baseFee: bigint;
  /** Transactions that fail with `txInternalError` instead of running. */
  forcedFailures?: Transaction[];
}

/** Applies valid transactions to the open ledger. A failed one still uses its fee and sequence number. */
export function applyTransactions(
  ledger: Ledger,
  transactions: Transaction[],
  options: ApplyOptions,
): AppliedTransaction[] {
  const charged = transactions.map((transaction) => {
    const initialFee =
      getResourceFee(transaction) + options.baseFee * BigInt(countChargedOperations(transaction));
    updateAccount(ledger.entries, transaction.outer.source, (payer) => (payer.balance -= initialFee));
    return { transaction, initialFee };
  });
  const applied = charged.map((item) => ({ ...item, ...runTransaction(ledger, item.transaction, options) }));
  for (const { transaction, refund } of applied.filter((item) => item.refund > 0n)) {
    updateAccount(ledger.entries, transaction.outer.source, (payer) => (payer.balance += refund));
  }
  ledger.addTransactions(applied);
  return applied;
}

function runTransaction(
  ledger: Ledger,
  transaction: Transaction,
  { header, forcedFailures }: ApplyOptions,
): Pick<AppliedTransaction, 'result' | 'effects' | 'refund'> {
  const { inner, body, sorobanData: data, size } = transaction;
  updateAccount(ledger.entries, inner.source, (source) => (source.sequence = body.seqNum));
  const refundableFee = data ? data.resourceFee - ledger.contracts.computeNonRefundableFee(data, size) : 0n;
  if (forcedFailures?.includes(transaction)) {
    return { result: 'tx_internal_error', effects: [], refund: refundableFee };
  }
  const store = ledger.entries.createChild();
  const outcome = runOperations({ ledger, store, header, transaction, refundableFee, sponsors: new Map() });
  return { ...outcome, refund: refundableFee - (outcome.effects[0]?.soroban?.refundableFee ?? 0n) };
}

/** Runs every operation, as the network does, and commits their changes only if all succeed. */
function runOperations(context: OperationContext): Pick<AppliedTransaction, 'result' | 'effects'> {
  const results: OperationResult[] = [];
  const effects: OperationEffects[] = [];
  for (const operation of context.transaction.operations) {
    if (!findAccount(context.store, operation.source)) {
      results.push('op_no_account');
      continue;
    }
    const store = context.store.createChild();
    const effect = applyOperation({ ...context, store }, operation);
    if (hasSucceeded(effect)) store.commit();
    effects.push(effect);
    results.push(buildOperationResult(operation, effect.code));
  }
  if (effects.filter(hasSucceeded).length < results.length)
    return { result: { tx_failed: results }, effects };
  if (context.sponsors.size > 0) return { result: 'tx_bad_sponsorship', effects };
  context.store.commit();
  return { result: { tx_success: results }, effects };
}

function hasSucceeded({ code }: OperationEffects): boolean {
  return code === 'success' || typeof code === 'object';
}
