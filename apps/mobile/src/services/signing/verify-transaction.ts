import { buildFeeQuote, MAX_OPERATOR_FEE_RATE, toEpochSeconds, toStroops, type Instant } from '@tramo/domain';
import type { FeeQuote, PreparedTransaction } from '@tramo/domain/schemas';
import { buildTransaction, type NetworkSettings, type UnsignedTransaction } from '@tramo/stellar';

import { getRequestAmount, getRequestAssetId, type SigningRequest } from './signing-request';
import { buildTransactionAction } from './transaction-action';

/** Time for a signed transaction to reach a ledger. */
const EXPIRY_MARGIN_SECONDS = 20;

export interface VerifiedTransaction {
  transaction: UnsignedTransaction;
  /** Computed on the phone from the values in `transaction`. */
  quote: FeeQuote;
  createsAccount: boolean;
  /** Unix seconds. */
  expiresAt: number;
}

interface SigningContext {
  network: NetworkSettings;
  signer: string;
}

/** The server prepared something that the phone will not sign. */
export class VerificationError extends Error {
  override readonly name = 'VerificationError';
  readonly code: 'fee_too_high' | 'mismatch';

  constructor(code: VerificationError['code'], message: string) {
    super(message);
    this.code = code;
  }
}

function getFeeRate(request: SigningRequest, prepared: PreparedTransaction): string {
  if (request.type === 'fund') return request.agreement.operatorFeeRate;
  return request.type === 'send' && !request.isMoveOut ? prepared.quote.operatorFeePct : '0';
}

function assertFeeLimit(name: string, value: bigint | number, limit: bigint | number): void {
  if (value > limit) {
    throw new VerificationError('fee_too_high', `${name} must not exceed ${limit}, got ${value}`);
  }
}

function rebuildTransaction(
  request: SigningRequest,
  prepared: PreparedTransaction,
  { network, signer }: SigningContext,
): VerifiedTransaction {
  const { parameters, createsAccount } = prepared;
  const networkFee = BigInt(parameters.fee);
  const feeRate = getFeeRate(request, prepared);
  assertFeeLimit('networkFee', networkFee, network.maxNetworkFee);
  assertFeeLimit('feeRate', Number(feeRate), MAX_OPERATOR_FEE_RATE);
  const quote = buildFeeQuote({
    assetId: getRequestAssetId(request),
    amount: getRequestAmount(request),
    feeRate,
    networkFee,
  });
  const operatorFee = toStroops(quote.operatorFee);
  const action = buildTransactionAction(request, { network, operatorFee, createsAccount });
  const transaction = buildTransaction({ ...action, network, signer }, parameters);
  if (transaction.hash !== prepared.hash) {
    throw new VerificationError(
      'mismatch',
      `prepared hash must be ${transaction.hash}, got ${prepared.hash}`,
    );
  }
  return { transaction, quote, createsAccount, expiresAt: parameters.expiresAt };
}

/**
 * Builds the transaction for `request` and its fees without trusting the server's own totals.
 * @throws VerificationError if `prepared` is malformed, too expensive, or describes another transaction.
 */
export function verifyTransaction(
  request: SigningRequest,
  prepared: PreparedTransaction,
  context: SigningContext,
): VerifiedTransaction {
  try {
    return rebuildTransaction(request, prepared, context);
  } catch (error) {
    throw error instanceof VerificationError ? error : new VerificationError('mismatch', String(error));
  }
}

export function isQuoteExpired({ expiresAt }: VerifiedTransaction, now: Instant): boolean {
  return toEpochSeconds(now) >= expiresAt - EXPIRY_MARGIN_SECONDS;
}
