import {
  type AgreementStatus,
  isMilestoneSettled,
  type MilestoneAction,
  type MilestoneStatus,
  type StoredAgreementStatus,
  type StoredMilestoneStatus,
} from '@tramo/domain';
import { selectJsonArray } from '../database/sql.ts';
import { IS_IN_PROGRESS_SQL } from '../transactions/transaction.entity.ts';

/** A submitted transaction that the indexer has not applied yet. */
export type PendingAction =
  { type: 'fund'; milestoneIndex: null } | { type: MilestoneAction; milestoneIndex: number };

interface StoredMilestone {
  index: number;
  status: StoredMilestoneStatus;
}

/** Selects the PendingAction array of the agreement aliased as `a`. */
export const PENDING_ACTIONS_SQL = selectJsonArray(`
  SELECT type, (SELECT index FROM milestones WHERE id = milestone_id) AS "milestoneIndex"
  FROM transactions WHERE agreement_id = a.id AND ${IS_IN_PROGRESS_SQL}`);

export function deriveAgreementStatus(
  status: StoredAgreementStatus,
  actions: PendingAction[],
): AgreementStatus {
  return status === 'Accepted' && actions.some(({ type }) => type === 'fund') ? 'Funding' : status;
}

export function findPendingAction(
  milestone: StoredMilestone,
  actions: PendingAction[],
): MilestoneAction | null {
  if (isMilestoneSettled(milestone.status)) return null;
  const action = actions.find(({ milestoneIndex }) => milestoneIndex === milestone.index);
  return action && action.type !== 'fund' ? action.type : null;
}

export function deriveMilestoneStatus(milestone: StoredMilestone, actions: PendingAction[]): MilestoneStatus {
  return findPendingAction(milestone, actions) === 'approve' ? 'Approved' : milestone.status;
}
