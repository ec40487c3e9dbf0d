import type { PayoutProblem } from '@tramo/domain/schemas';

const FIRST_DELAY_MS = 1_000;
/** Reading the ledger is free, and a provider who has just fixed their wallet is waiting. */
const MAX_RECHECK_DELAY_MS = 60_000;
/** A failure with no visible cause may be charged each time. */
const MAX_RESUBMIT_DELAY_MS = 15 * 60_000;
const MAX_UNREPORTED_NETWORK_FAILURES = 2;

/** `attemptCount` includes the attempt that has just failed. */
export function getRetryDelayMs(attemptCount: number, problem: PayoutProblem | null): number {
  const maxDelayMs = problem === 'networkFailure' ? MAX_RESUBMIT_DELAY_MS : MAX_RECHECK_DELAY_MS;
  return Math.min(FIRST_DELAY_MS * 2 ** (attemptCount - 1), maxDelayMs);
}

/** A network failure that the next attempts repair is over before anyone could read about it. */
export function shouldNotifyParties(attemptCount: number, problem: PayoutProblem | null): boolean {
  return problem === 'networkFailure' ? attemptCount > MAX_UNREPORTED_NETWORK_FAILURES : problem !== null;
}
