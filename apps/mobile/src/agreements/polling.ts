import { isAgreementClosed } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';

export const LIST_POLL_INTERVAL_MS = 10_000;
const IDLE_POLL_INTERVAL_MS = 4_000;
const PENDING_POLL_INTERVAL_MS = 1_000;

/** Returns false for an agreement that can no longer change. */
export function getPollIntervalMs({ status, milestones }: Agreement): number | false {
  if (isAgreementClosed(status)) return false;
  const isChangeExpected =
    status === 'Accepted' || status === 'Funding' || milestones.some(({ pendingAction }) => pendingAction);
  return isChangeExpected ? PENDING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
}
