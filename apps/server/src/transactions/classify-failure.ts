import type { xdr } from '@stellar/stellar-sdk';
import type { FailureCode } from './failure-codes.ts';
import type { TransactionEntity } from './transaction.entity.ts';

const CODES_BY_RESULT: Record<string, FailureCode> = {
  txTooLate: 'expired',
  txBadSeq: 'stale_sequence',
  txBadAuth: 'bad_signature',
  txInsufficientBalance: 'insufficient_balance',
  txNoAccount: 'insufficient_balance',
  txInsufficientFee: 'network_busy',
  txFrozenKeyAccessed: 'account_frozen',
  opBadAuth: 'bad_signature',
  paymentUnderfunded: 'insufficient_balance',
  paymentSrcNoTrust: 'insufficient_balance',
  paymentSrcNotAuthorized: 'asset_frozen',
  paymentNoDestination: 'recipient_inactive',
  paymentNoTrust: 'recipient_no_trustline',
  paymentNotAuthorized: 'asset_frozen',
  paymentLineFull: 'recipient_limit',
  createAccountUnderfunded: 'insufficient_balance',
  createAccountAlreadyExist: 'account_exists',
  changeTrustLowReserve: 'insufficient_balance',
  invokeHostFunctionTrapped: 'contract_rejected',
};

const LOW_RESERVE_RESULTS = ['createAccountLowReserve', 'changeTrustLowReserve'];

/** Errors of the Stellar Asset Contract, which a failed transfer passes through the escrow contract. */
const CODES_BY_ASSET_ERROR: Record<number, FailureCode> = {
  6: 'recipient_inactive',
  10: 'recipient_limit',
  11: 'asset_frozen',
  13: 'recipient_no_trustline',
  14: 'recipient_inactive',
};
const FIRST_ESCROW_ERROR = 100;

function listResultNames(result: xdr.TransactionResultResult | xdr.InnerTransactionResultResult): string[] {
  if (result.type === 'txFeeBumpInnerFailed') return listResultNames(result.value.result.result);
  if (result.type !== 'txFailed') return [result.type];
  return result.value.map((operation) =>
    operation.type === 'opInner' ? operation.value.value.type : operation.type,
  );
}

export function classifyResult(
  { result }: xdr.TransactionResult,
  { type, feePayer }: Pick<TransactionEntity, 'type' | 'feePayer'>,
): FailureCode {
  const names = listResultNames(result);
  const lacksCoveredFee = feePayer === 'operator' && names.includes('txInsufficientBalance');
  const lacksSponsoredReserve =
    type === 'activate' && names.some((name) => LOW_RESERVE_RESULTS.includes(name));
  if (lacksCoveredFee || lacksSponsoredReserve) return 'fee_account_empty';
  const [code = 'unknown'] = names.flatMap((name) => CODES_BY_RESULT[name] ?? []);
  return code;
}

/** `error` is the host's text, such as "HostError: Error(Contract, #13)". */
export function classifySimulationError(error: string): FailureCode {
  // The agreement's contract address is already in use.
  if (error.includes('Error(Storage, ExistingValue)')) return 'state_changed';
  const errorNumber = Number(/Error\(Contract, #(\d+)\)/.exec(error)?.[1]);
  return errorNumber >= FIRST_ESCROW_ERROR
    ? 'state_changed'
    : (CODES_BY_ASSET_ERROR[errorNumber] ?? 'unknown');
}
