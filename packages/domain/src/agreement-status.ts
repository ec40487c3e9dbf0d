export const ROLES = ['client', 'provider'] as const;
export type Role = (typeof ROLES)[number];

export const AGREEMENT_STATUSES = [
  'Draft',
  'Accepted',
  'Funding',
  'Protected',
  'Disputed',
  'Completed',
  'Cancelled',
] as const;
export type AgreementStatus = (typeof AGREEMENT_STATUSES)[number];
/** Funding is Accepted with a pending deposit. */
export type StoredAgreementStatus = Exclude<AgreementStatus, 'Funding'>;

export const MILESTONE_STATUSES = [
  'Pending',
  'Delivered',
  'Approved',
  'Disputed',
  'Released',
  'Refunded',
] as const;
export type MilestoneStatus = (typeof MILESTONE_STATUSES)[number];
/** Approved is an unsettled milestone with a pending approval. */
export type StoredMilestoneStatus = Exclude<MilestoneStatus, 'Approved'>;

export function getOtherRole(role: Role): Role {
  return role === 'client' ? 'provider' : 'client';
}

export function isMilestoneSettled(status: MilestoneStatus): boolean {
  return status === 'Released' || status === 'Refunded';
}

export function isAgreementClosed(status: AgreementStatus): boolean {
  return status === 'Completed' || status === 'Cancelled';
}

/** True while the agreement's contract has unsettled milestones. */
export function isAgreementInEscrow(status: AgreementStatus): boolean {
  return status === 'Protected' || status === 'Disputed';
}

/** Returns the status of a funded agreement. */
export function deriveFundedStatus(milestoneStatuses: readonly MilestoneStatus[]): StoredAgreementStatus {
  if (milestoneStatuses.includes('Disputed')) return 'Disputed';
  return milestoneStatuses.every(isMilestoneSettled) ? 'Completed' : 'Protected';
}
