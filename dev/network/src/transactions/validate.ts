import { findAccount, getSpendableBalance } from '../ledger/accounts.ts';
import type { Ledger } from '../ledger/ledger.ts';
import { validateOperation } from '../operations/operation.ts';
import { BASE_FEE } from '../settings/mainnet.ts';
import {
  buildOperationResult,
  type InnerResult,
  type TransactionCode,
  type TransactionResult,
} from './results.ts';
import { SignatureChecker } from './signature-checker.ts';
import { getInclusionBid, getResourceFee, type Transaction } from './transaction.ts';
import { validateSorobanRules } from './validate-soroban.ts';

/** Returns why `transaction` cannot enter a ledger that closes at `closeTime`. A refusal is free. */
export function validateTransaction(
  ledger: Ledger,
  transaction: Transaction,
  closeTime: number,
): TransactionResult | undefined {
  const inner = validateInnerTransaction(ledger, transaction, closeTime);
  const outerError = validateFee(ledger, transaction);
  if (outerError && (transaction.isFeeBump || !inner)) return { outerError };
  return inner && { inner };
}

function validateFee(ledger: Ledger, transaction: Transaction): TransactionCode | undefined {
  const { inner, outer, operations } = transaction;
  const bid = getInclusionBid(transaction);
  const innerBid = (inner.fee - getResourceFee(transaction)) / BigInt(Math.max(1, operations.length));
  if (bid < BASE_FEE || bid < innerBid) return 'tx_insufficient_fee';
  const payer = findAccount(ledger.entries, outer.source);
  if (!payer) return 'tx_no_account';
  if (transaction.isFeeBump) {
    const signatures = new SignatureChecker(ledger.entries, outer);
    if (!signatures.isSignedBy(outer.source)) return 'tx_bad_auth';
    if (signatures.hasUnusedSignature()) return 'tx_bad_auth_extra';
  }
  return getSpendableBalance(payer) < outer.fee ? 'tx_insufficient_balance' : undefined;
}

function validateInnerTransaction(
  ledger: Ledger,
  transaction: Transaction,
  closeTime: number,
): InnerResult | undefined {
  if (transaction.operations.length === 0) return 'tx_missing_operation';
  return (
    validateSorobanRules(ledger.contracts, transaction) ??
    validateTimeBounds(transaction, closeTime) ??
    validateSequence(ledger, transaction) ??
    validateOperations(ledger, transaction)
  );
}

function validateTimeBounds({ body: { cond } }: Transaction, closeTime: number): TransactionCode | undefined {
  if (cond.type === 'precondNone') return undefined;
  if (cond.type === 'precondV2') return 'tx_not_supported';
  const { minTime, maxTime } = cond.timeBounds;
  if (closeTime < minTime) return 'tx_too_early';
  return maxTime !== 0n && closeTime > maxTime ? 'tx_too_late' : undefined;
}

function validateSequence(ledger: Ledger, transaction: Transaction): TransactionCode | undefined {
  const account = findAccount(ledger.entries, transaction.inner.source);
  if (!account) return 'tx_no_account';
  return transaction.body.seqNum === account.sequence + 1n ? undefined : 'tx_bad_seq';
}

function validateOperations(ledger: Ledger, transaction: Transaction): InnerResult | undefined {
  const signatures = new SignatureChecker(ledger.entries, transaction.inner);
  if (!signatures.isSignedBy(transaction.inner.source)) return 'tx_bad_auth';
  const { operations } = transaction;
  const errors = operations.map((operation) =>
    signatures.isSignedBy(operation.source) ? validateOperation(transaction, operation) : 'op_bad_auth',
  );
  if (errors.some((error) => error !== undefined)) {
    return {
      tx_failed: operations.map(
        (operation, index) => errors[index] ?? buildOperationResult(operation, 'success'),
      ),
    };
  }
  return signatures.hasUnusedSignature() ? 'tx_bad_auth_extra' : undefined;
}
