import type { Role, StoredMilestoneStatus } from '@tramo/domain';
import type { PreparedQuery } from '../database/prepared-queries.service.ts';
import { selectIsoTime, selectJsonArray } from '../database/sql.ts';
import { type AgreementEntity, IS_CLOSED_SQL, IS_OPEN_SQL } from './agreement.entity.ts';
import { PENDING_ACTIONS_SQL, type PendingAction } from './pending-actions.ts';

export const PAGE_SIZE = 20;

/** Amounts are in stroops. */
export interface SummaryRow extends Pick<
  AgreementEntity,
  'id' | 'title' | 'status' | 'creatorRole' | 'assetId' | 'autoRelease' | 'escrowProblem'
> {
  sequence: number;
  createdAt: string;
  total: string;
  viewerRole: Role;
  counterpartyKey: string | null;
  counterpartyName: string | null;
  milestones: [
    amount: string,
    status: StoredMilestoneStatus,
    deadline: string,
    reviewEndsAt: string | null,
    disputeRespondent: Role | null,
  ][];
  pendingActions: PendingAction[];
}

// Milestones are half of the list's cost, and tuples are cheaper than objects to build and to parse.
const MILESTONES_SQL = `to_json(ARRAY(
  SELECT ARRAY[amount::text, status, ${selectIsoTime('deadline')}, ${selectIsoTime('review_ends_at')},
    dispute_respondent]
  FROM milestones WHERE agreement_id = a.id ORDER BY index))`;

/**
 * Parameters: the viewer's key, and the exclusive upper bound of `sequence`.
 * Each role has its own ordered index scan; an OR would read and sort all of the viewer's agreements.
 */
function buildListSql(statusPredicate: string, limit: number | 'ALL' = PAGE_SIZE + 1): string {
  const selectAs = (role: Role, otherRole: Role): string => `
    SELECT id, sequence, title, status, creator_role, asset_id, total, auto_release, escrow_problem, created_at,
      '${role}' AS viewer_role, ${otherRole}_pub_key AS counterparty_key
    FROM agreements WHERE ${role}_pub_key = $1 AND sequence < $2 AND ${statusPredicate}
    ORDER BY sequence DESC LIMIT ${limit}`;
  const rowsSql = `
    SELECT a.id, a.sequence, a.title, a.status, a.creator_role AS "creatorRole", a.asset_id AS "assetId",
      a.total::text, a.auto_release AS "autoRelease", a.escrow_problem AS "escrowProblem",
      ${selectIsoTime('a.created_at')} AS "createdAt",
      a.viewer_role AS "viewerRole", a.counterparty_key AS "counterpartyKey",
      (SELECT display_name FROM profiles WHERE public_key = a.counterparty_key) AS "counterpartyName",
      ${MILESTONES_SQL} AS milestones,
      ${PENDING_ACTIONS_SQL} AS "pendingActions"
    FROM ((${selectAs('client', 'provider')}) UNION ALL (${selectAs('provider', 'client')})) a
    ORDER BY a.sequence DESC LIMIT ${limit}`;
  // One JSON value takes Node less time to parse than the same rows field by field.
  return `SELECT ${selectJsonArray(rowsSql)} AS rows`;
}

export const OPEN_LIST_QUERY: PreparedQuery = { name: 'open-agreements', text: buildListSql(IS_OPEN_SQL) };
export const CLOSED_LIST_QUERY: PreparedQuery = {
  name: 'closed-agreements',
  text: buildListSql(IS_CLOSED_SQL),
};
export const ALL_OPEN_QUERY: PreparedQuery = {
  name: 'all-open-agreements',
  text: buildListSql(IS_OPEN_SQL, 'ALL'),
};
