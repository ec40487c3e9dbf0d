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

/** A funded agreement whose balance the issuer froze or clawed back must not read as "Protected". */
export function getAgreementBadge({ status, isProtected }: Pick<Agreement, 'status' | 'isProtected'>): {
  label: string;
  tone: Tone;
} {
  if (isAgreementInEscrow(status) && !isProtected) return { label: 'Not protected', tone: 'danger' };
  return { label: status, tone: AGREEMENT_TONES[status] };
}
