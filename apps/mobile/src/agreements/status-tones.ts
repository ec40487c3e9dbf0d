import { isAgreementInEscrow, type AgreementStatus, type MilestoneStatus } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import type { Tone } from '../constants/theme';

const AGREEMENT_TONES: Record<AgreementStatus, Tone> = {
  Draft: 'neutral',
  Accepted: 'warning',
  Funding: 'warning',
  Protected: 'success',
  Disputed: 'danger',
  Completed: 'accent',
  Cancelled: 'neutral',
};

export const MILESTONE_TONES: Record<MilestoneStatus, Tone> = {
  Pending: 'neutral',
  Delivered: 'accent',
  Approved: 'accent',
  Disputed: 'danger',
  Released: 'success',
  Refunded: 'warning',
};

type ProtectionState = Pick<Agreement, 'status' | 'isProtected'>;

/** True for a funded agreement whose deposit is frozen, short or unverified. */
export function hasEscrowProblem({ status, isProtected }: ProtectionState): boolean {
  return isAgreementInEscrow(status) && !isProtected;
}

export function getAgreementBadge(agreement: ProtectionState): { label: string; tone: Tone } {
  if (hasEscrowProblem(agreement)) return { label: 'Not protected', tone: 'danger' };
  return { label: agreement.status, tone: AGREEMENT_TONES[agreement.status] };
}
