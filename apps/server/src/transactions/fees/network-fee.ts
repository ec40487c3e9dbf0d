import type { rpc } from '@stellar/stellar-sdk';
import type { FeePayer } from '../transaction.entity.ts';

const MIN_INCLUSION_FEE = 100n;
/** The network charges the market rate, not the bid, and a delivery or dispute must not miss its deadline. */
const MIN_OPERATOR_INCLUSION_FEE = 10_000n;
/** Headroom for a rate that keeps rising while the user reviews the transaction. */
const SURGE_BID_MULTIPLIER = 2n;
/** The network replaces a queued transaction only for this multiple of its bid. */
const REPLACEMENT_BID_MULTIPLIER = 10n;
const MAX_RAISED_INCLUSION_FEE = 1_000_000n;

export interface TransactionCost {
  operationCount: number;
  /** From simulation; null for a classic transaction. */
  resourceFee: bigint | null;
}

export interface NetworkFee {
  feePayer: FeePayer;
  /** The bid per operation. */
  inclusionFee: bigint;
  /** The most that the network can charge `feePayer`. */
  maxFee: bigint;
}

export type FeeStats = Record<
  'inclusionFee' | 'sorobanInclusionFee',
  Pick<rpc.Api.GetFeeStatsResponse['inclusionFee'], 'p90'>
>;

export function calculateNetworkFee(cost: TransactionCost, feePayer: FeePayer, stats: FeeStats): NetworkFee {
  // Classic and Soroban transactions compete for separate capacity.
  const recentRate = BigInt((cost.resourceFee === null ? stats.inclusionFee : stats.sorobanInclusionFee).p90);
  const surgeBid = recentRate > MIN_INCLUSION_FEE ? recentRate * SURGE_BID_MULTIPLIER : 0n;
  const minimumBid = feePayer === 'operator' ? MIN_OPERATOR_INCLUSION_FEE : MIN_INCLUSION_FEE;
  return buildNetworkFee(cost, feePayer, surgeBid > minimumBid ? surgeBid : minimumBid);
}

/** Returns the operator's next bid for a transaction that stalled at `inclusionFee`; null at the maximum. */
export function calculateRaisedFee(cost: TransactionCost, inclusionFee: bigint): NetworkFee | null {
  if (inclusionFee >= MAX_RAISED_INCLUSION_FEE) return null;
  let bid = inclusionFee * REPLACEMENT_BID_MULTIPLIER;
  if (bid < MIN_OPERATOR_INCLUSION_FEE) bid = MIN_OPERATOR_INCLUSION_FEE;
  if (bid > MAX_RAISED_INCLUSION_FEE) bid = MAX_RAISED_INCLUSION_FEE;
  return buildNetworkFee(cost, 'operator', bid);
}

function buildNetworkFee(cost: TransactionCost, feePayer: FeePayer, inclusionFee: bigint): NetworkFee {
  // A fee bump counts as one more operation.
  const operationCount = cost.operationCount + (feePayer === 'operator' ? 1 : 0);
  return { feePayer, inclusionFee, maxFee: inclusionFee * BigInt(operationCount) + (cost.resourceFee ?? 0n) };
}

/**
 * Returns the fee field of the transaction that the user signs. At zero it is valid only inside a fee bump,
 * so not even this server can make the user pay a fee that the review showed as covered.
 */
export function getUserFee({ feePayer, maxFee }: NetworkFee): bigint {
  return feePayer === 'user' ? maxFee : 0n;
}
