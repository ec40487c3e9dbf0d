import { xdr } from '@stellar/stellar-sdk';
import type { Operation, Transaction } from './transaction.ts';

// Results are written in XDR's JSON form (SEP-51), in which a result code is its snake-case name.

export type OperationResult =
  'op_bad_auth' | 'op_no_account' | 'op_not_supported' | { op_inner: Record<string, OperationCode> };

/** A successful invocation carries the hash of its return value and events. */
export type OperationCode = string | { success: string };

export type TransactionCode =
  | 'tx_too_early'
  | 'tx_too_late'
  | 'tx_missing_operation'
  | 'tx_bad_seq'
  | 'tx_bad_auth'
  | 'tx_bad_auth_extra'
  | 'tx_insufficient_balance'
  | 'tx_insufficient_fee'
  | 'tx_no_account'
  | 'tx_internal_error'
  | 'tx_not_supported'
  | 'tx_bad_sponsorship'
  | 'tx_malformed'
  | 'tx_soroban_invalid';

export type InnerResult =
  TransactionCode | { tx_success: OperationResult[] } | { tx_failed: OperationResult[] };

/** A fee bump reports an `outerError` as it is, and wraps the result of its inner transaction. */
export type TransactionResult = { outerError: TransactionCode } | { inner: InnerResult };

export function buildOperationResult(operation: Operation, code: OperationCode): OperationResult {
  const name = operation.body.type.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  return { op_inner: { [name]: code } };
}

export function isSuccess(result: InnerResult): boolean {
  return typeof result === 'object' && 'tx_success' in result;
}

/** Returns a base64 `TransactionResult`. */
export function encodeResult(
  transaction: Transaction,
  result: TransactionResult,
  feeCharged: bigint,
): string {
  const outerResult = 'outerError' in result ? result.outerError : wrapInnerResult(transaction, result.inner);
  const json = { fee_charged: String(feeCharged), result: outerResult, ext: 'v0' };
  return xdr.TransactionResult.fromJson(json).toXdr('base64');
}

function wrapInnerResult(transaction: Transaction, result: InnerResult): xdr.JsonValue {
  if (!transaction.isFeeBump) return result;
  const code = isSuccess(result) ? 'tx_fee_bump_inner_success' : 'tx_fee_bump_inner_failed';
  return {
    [code]: { transaction_hash: transaction.inner.hash, result: { fee_charged: '0', result, ext: 'v0' } },
  };
}
