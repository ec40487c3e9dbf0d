import type { Escrow } from './schemas/index.ts';

/** True while the escrow cannot release or refund `amount`. An unverified contract can still be settled. */
export function isPayoutBlocked(
  escrow: { problem: Escrow['problem']; balance: bigint },
  amount: bigint,
): boolean {
  return escrow.problem === 'frozen' || (escrow.problem === 'shortfall' && escrow.balance < amount);
}
