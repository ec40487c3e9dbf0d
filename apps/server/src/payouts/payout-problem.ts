import { MIN_STARTING_BALANCE, NATIVE_ASSET_ID } from '@tramo/domain';
import type { PayoutProblem } from '@tramo/domain/schemas';
import { fetchHolding, findReceiveProblem, type ReceiveProblem } from '../accounts/holding.ts';
import type { LedgerReader } from '../stellar/ledger-reader.ts';
import type { DuePayout } from './due-payouts.ts';

const PAYOUT_PROBLEMS: Record<ReceiveProblem, PayoutProblem> = {
  recipient_inactive: 'accountMissing',
  recipient_no_trustline: 'trustlineMissing',
  recipient_frozen: 'recipientFrozen',
  recipient_limit: 'trustlineFull',
};

/**
 * Returns what, in the latest ledger, stops the recipient from being paid; null if nothing does.
 * "superseded" means that another call settled or disputed the milestone, and the indexer is behind.
 */
export async function findPayoutProblem(
  ledger: LedgerReader,
  payout: DuePayout,
): Promise<PayoutProblem | 'superseded' | null> {
  const amount = BigInt(payout.amount);
  const [[escrow], holding] = await Promise.all([
    ledger.getEscrowSnapshots([payout]),
    fetchHolding(ledger, payout[payout.recipient], payout.assetId),
  ]);
  if (escrow?.storage.milestones[payout.milestoneIndex]?.status !== payout.milestoneStatus)
    return 'superseded';
  if (!escrow.balance.isAuthorized || escrow.balance.amount < amount) return 'escrowFrozen';
  // Such a transfer creates a missing account.
  if (payout.assetId === NATIVE_ASSET_ID && amount >= MIN_STARTING_BALANCE) return null;
  const problem = findReceiveProblem(holding, amount);
  return problem && PAYOUT_PROBLEMS[problem];
}
