import { getMilestoneActions, isMilestoneSettled, ROLES } from '@tramo/domain';
import type { Agreement, CaseDetail } from '@tramo/domain/schemas';
import { ApiException } from '../../common/api.exception.ts';
import { DECISION_JOB_PREFIX } from '../../transactions/operator/operator-jobs.service.ts';

export function getDecisionJobKey(milestoneId: string): string {
  return DECISION_JOB_PREFIX + milestoneId;
}

/** Drops the subaddress: "ana+work@example.com" is delivered to "ana@example.com". */
function getMailbox(email: string): string {
  return email.replace(/\+[^@]*/, '');
}

export function isAdminParty(agreement: Pick<Agreement, 'client' | 'provider'>, adminEmail: string): boolean {
  return ROLES.some((role) => getMailbox(agreement[role]?.email ?? '') === getMailbox(adminEmail));
}

export function createAlreadyDecidedError(): ApiException {
  return new ApiException(409, 'already_decided', 'This case has already been decided.');
}

export function assertCanDecide({ agreement, milestone, decision, isParty }: CaseDetail, now: Date): void {
  if (isParty) {
    throw new ApiException(
      403,
      'admin_is_party',
      'You are a party to this case. Another administrator has to decide it.',
    );
  }
  if (decision && decision.status !== 'Failed') throw createAlreadyDecidedError();
  if (isMilestoneSettled(milestone.status)) {
    throw new ApiException(409, 'already_settled', 'This milestone has already been settled.');
  }
  if (!getMilestoneActions(agreement, milestone, 'arbiter', now).includes('resolve')) {
    throw new ApiException(409, 'not_decidable', 'This milestone has no open dispute or overdue review.');
  }
}
