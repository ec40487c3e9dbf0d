import {
  addGracePeriod,
  type AgreementState,
  getMilestoneActions,
  isFundingExpired,
  type MilestoneState,
} from './actions.ts';
import { getOtherRole, isAgreementClosed, isAgreementInEscrow, type Role } from './agreement-status.ts';
import { type Instant, toEpochMs } from './time.ts';

export type NextStepKind =
  | 'accept'
  | 'fund'
  | 'confirmFunding'
  | 'deliver'
  /** Past the deadline and within the grace period; `dueAt` is the end of that period. */
  | 'deliverLate'
  | 'reclaim'
  | 'review'
  /** The review ended with auto-release off; from `dueAt` an administrator can decide. */
  | 'reviewLate'
  | 'release'
  /** A dispute awaits the first statement of the party who did not open it. */
  | 'respond'
  | 'decide';

/** Whose turn it is, and by when. */
export interface NextStep {
  kind: NextStepKind;
  actor: Role | 'administrator' | 'network';
  dueAt: Date | null;
}

export interface AgreementNextStep extends NextStep {
  /** null before funding. */
  milestoneIndex: number | null;
}

interface MilestoneProgress extends MilestoneState {
  disputeRespondent: Role | null;
}

interface AgreementProgress extends AgreementState {
  milestones: readonly MilestoneProgress[];
}

const DELIVERY_STEP_KINDS: readonly NextStepKind[] = ['deliver', 'deliverLate'];

/** Returns null for a milestone that is unfunded or settled. */
export function getMilestoneNextStep(
  agreement: Pick<AgreementState, 'status' | 'autoRelease'>,
  milestone: MilestoneProgress,
  now: Instant,
): NextStep | null {
  if (!isAgreementInEscrow(agreement.status)) return null;

  const { status, deadline, reviewEndsAt, disputeRespondent } = milestone;
  const clientActions = getMilestoneActions(agreement, milestone, 'client', now);
  if (status === 'Disputed') {
    return disputeRespondent
      ? { kind: 'respond', actor: disputeRespondent, dueAt: null }
      : { kind: 'decide', actor: 'administrator', dueAt: null };
  }
  if (status === 'Approved' || clientActions.includes('release')) {
    return { kind: 'release', actor: 'network', dueAt: null };
  }
  if (clientActions.includes('reclaim')) return { kind: 'reclaim', actor: 'client', dueAt: null };
  if (status === 'Pending') {
    return toEpochMs(now) <= toEpochMs(deadline)
      ? { kind: 'deliver', actor: 'provider', dueAt: new Date(deadline) }
      : { kind: 'deliverLate', actor: 'provider', dueAt: addGracePeriod(deadline) };
  }
  if (status === 'Delivered' && reviewEndsAt !== null) {
    return clientActions.includes('openDispute')
      ? { kind: 'review', actor: 'client', dueAt: new Date(reviewEndsAt) }
      : { kind: 'reviewLate', actor: 'client', dueAt: addGracePeriod(reviewEndsAt) };
  }
  return null;
}

function getUnfundedNextStep(agreement: AgreementState, now: Instant): NextStep | null {
  if (agreement.status === 'Funding') return { kind: 'confirmFunding', actor: 'network', dueAt: null };

  const [firstMilestone] = agreement.milestones;
  if (!firstMilestone || isFundingExpired(agreement.milestones, now)) return null;
  const dueAt = new Date(firstMilestone.deadline);
  return agreement.status === 'Draft'
    ? { kind: 'accept', actor: getOtherRole(agreement.creatorRole), dueAt }
    : { kind: 'fund', actor: 'client', dueAt };
}

function getDueTime(step: NextStep): number {
  return step.dueAt?.getTime() ?? Number.MAX_SAFE_INTEGER;
}

/**
 * Returns the step that matters most to `viewerRole`: a decision or response that they owe, then a delivery
 * that they owe, then the step that is due first. Returns null for a closed or expired agreement.
 */
export function getNextStep(
  agreement: AgreementProgress,
  viewerRole: Role | null,
  now: Instant,
): AgreementNextStep | null {
  if (isAgreementClosed(agreement.status)) return null;
  if (!isAgreementInEscrow(agreement.status)) {
    const step = getUnfundedNextStep(agreement, now);
    return step && { ...step, milestoneIndex: null };
  }

  const steps = agreement.milestones
    .flatMap((milestone, milestoneIndex) => {
      const step = getMilestoneNextStep(agreement, milestone, now);
      return step ? [{ ...step, milestoneIndex }] : [];
    })
    .sort((first, second) => getDueTime(first) - getDueTime(second));
  const viewerSteps = steps.filter((step) => step.actor === viewerRole);
  const viewerDecision = viewerSteps.find((step) => !DELIVERY_STEP_KINDS.includes(step.kind));
  return viewerDecision ?? viewerSteps[0] ?? steps[0] ?? null;
}

/** The rule of the "Awaiting me" filter. */
export function isAwaitingRole(agreement: AgreementProgress, role: Role, now: Instant): boolean {
  return getNextStep(agreement, role, now)?.actor === role;
}
