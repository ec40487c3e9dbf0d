import {
  type AgreementStatus,
  isAgreementInEscrow,
  type MilestoneStatus,
  type Role,
} from './agreement-status.ts';
import { addDays, type Instant, toEpochSeconds } from './time.ts';

/** Equals the escrow contract's grace period. */
export const GRACE_PERIOD_DAYS = 7;

export const MILESTONE_ACTIONS = [
  'recordDelivery',
  'approve',
  'release',
  'openDispute',
  'resolve',
  'refund',
  'reclaim',
] as const;
export type MilestoneAction = (typeof MILESTONE_ACTIONS)[number];
export type AgreementAction = 'accept' | 'cancel' | 'fund';
/** null is anyone who is neither a party nor the arbiter. */
export type Actor = Role | 'arbiter' | null;

export interface MilestoneState {
  status: MilestoneStatus;
  deadline: Instant;
  reviewEndsAt: Instant | null;
}

export interface AgreementState {
  status: AgreementStatus;
  creatorRole: Role;
  autoRelease: boolean;
  milestones: readonly MilestoneState[];
}

export function addGracePeriod(instant: Instant): Date {
  return addDays(instant, GRACE_PERIOD_DAYS);
}

function hasPassed(instant: Instant, now: Instant): boolean {
  return toEpochSeconds(now) >= toEpochSeconds(instant);
}

/** True once the first deadline has passed, after which the contract refuses the deposit. */
export function isFundingExpired(milestones: readonly { deadline: Instant }[], now: Instant): boolean {
  return milestones.some((milestone) => hasPassed(milestone.deadline, now));
}

/** Returns what `viewerRole` can do before funding. A null `viewerRole` holds the share link. */
export function getAgreementActions(
  agreement: AgreementState,
  viewerRole: Role | null,
  now: Instant,
): AgreementAction[] {
  if (agreement.status === 'Draft' && viewerRole === agreement.creatorRole) return ['cancel'];
  if (isFundingExpired(agreement.milestones, now)) return [];
  if (agreement.status === 'Draft' && viewerRole === null) return ['accept'];
  return agreement.status === 'Accepted' && viewerRole === 'client' ? ['fund'] : [];
}

/** Returns exactly the calls that the escrow contract accepts from `actor` at network time `now`. */
export function getMilestoneActions(
  agreement: Pick<AgreementState, 'status' | 'autoRelease'>,
  milestone: MilestoneState,
  actor: Actor,
  now: Instant,
): MilestoneAction[] {
  if (!isAgreementInEscrow(agreement.status)) return [];

  const { status, deadline, reviewEndsAt } = milestone;
  const isPending = status === 'Pending';
  const isDelivered = status === 'Delivered' && reviewEndsAt !== null;
  const isDisputed = status === 'Disputed';
  const isDeliveryOverdue = isPending && hasPassed(addGracePeriod(deadline), now);
  const hasReviewEnded = isDelivered && hasPassed(reviewEndsAt, now);
  const isReviewOverdue =
    isDelivered && !agreement.autoRelease && hasPassed(addGracePeriod(reviewEndsAt), now);
  const isParty = actor === 'client' || actor === 'provider';

  const isAllowed: Record<MilestoneAction, boolean> = {
    recordDelivery: actor === 'provider' && isPending && !isDeliveryOverdue,
    approve: actor === 'client' && (isDelivered || isDisputed || isDeliveryOverdue),
    release: agreement.autoRelease && hasReviewEnded,
    openDispute: isParty && isDelivered && !hasReviewEnded,
    resolve: actor === 'arbiter' && (isDisputed || isReviewOverdue),
    refund: actor === 'provider' && (isPending || isDelivered || isDisputed),
    reclaim: actor === 'client' && isDeliveryOverdue,
  };
  return MILESTONE_ACTIONS.filter((action) => isAllowed[action]);
}
