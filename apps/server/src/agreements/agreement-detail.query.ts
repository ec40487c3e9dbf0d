import type { StoredAgreementStatus, StoredMilestoneStatus } from '@tramo/domain';
import type { Agreement, Dispute, Evidence, Milestone, Statement } from '@tramo/domain/schemas';
import type { PreparedQuery } from '../database/prepared-queries.service.ts';
import { selectIsoTime, selectJsonArray, selectJsonObject } from '../database/sql.ts';
import type { StatementKind } from '../disputes/statement.entity.ts';
import type { AgreementParties } from './agreement-access.ts';
import { PENDING_ACTIONS_SQL, type PendingAction } from './pending-actions.ts';

export interface StatementRow extends Omit<Statement, 'evidence'> {
  kind: StatementKind;
  evidence: Omit<Evidence, 'fileUrl'>[];
}

/** `amount` is in stroops. */
export interface MilestoneRow extends Omit<Milestone, 'pendingAction' | 'delivery' | 'dispute'> {
  status: StoredMilestoneStatus;
  statements: StatementRow[];
  dispute: Omit<Dispute, 'statements'> | null;
}

/** `total` and `escrow.balance` are in stroops. */
export interface DetailRow
  extends Omit<Agreement, 'shareUrl' | 'isProtected' | 'viewerRole' | 'milestones'>, AgreementParties {
  status: StoredAgreementStatus;
  milestones: MilestoneRow[];
  pendingActions: PendingAction[];
}

const EVIDENCE_SQL = selectJsonArray(`
  SELECT id, file_name AS "fileName", mime, size_bytes AS "sizeBytes", sha256
  FROM evidence WHERE id = ANY (s.evidence_ids) ORDER BY array_position(s.evidence_ids, id)`);

const STATEMENTS_SQL = selectJsonArray(`
  SELECT id, kind, author_role AS "authorRole", text, ${selectIsoTime('confirmed_at')} AS "createdAt",
    ${EVIDENCE_SQL} AS evidence
  FROM statements s WHERE milestone_id = m.id AND confirmed_at IS NOT NULL
  ORDER BY kind = 'followUp', created_at`);

const DISPUTE_SQL = selectJsonObject(`
  SELECT id, status, opened_by AS "openedBy", tx_hash AS "txHash",
    CASE WHEN m.settled_by = 'resolve' THEN m.admin_note END AS "adminNote",
    ${selectIsoTime('opened_at')} AS "openedAt",
    ${selectIsoTime('resolved_at')} AS "resolvedAt"
  FROM disputes WHERE milestone_id = m.id`);

const MILESTONES_SQL = selectJsonArray(`
  SELECT id, index, title, deliverables, amount::text, status, payout_problem AS "payoutProblem",
    settled_by AS "settledBy", release_tx_hash AS "releaseTxHash",
    payout_recipient AS "payoutRecipient", dispute_respondent AS "disputeRespondent",
    ${selectIsoTime('deadline')} AS deadline,
    ${selectIsoTime('delivered_at')} AS "deliveredAt",
    ${selectIsoTime('review_ends_at')} AS "reviewEndsAt",
    ${selectIsoTime('settled_at')} AS "settledAt",
    ${STATEMENTS_SQL} AS statements,
    ${DISPUTE_SQL} AS dispute
  FROM milestones m WHERE agreement_id = a.id ORDER BY index`);

const EVENTS_SQL = selectJsonArray(`
  SELECT id::text, type, actor_role AS "actorRole", milestone_index AS "milestoneIndex", tx_hash AS "txHash",
    ${selectIsoTime('at')} AS at
  FROM agreement_events e WHERE agreement_id = a.id ORDER BY e.id`);

const ESCROW_SQL = selectJsonObject(`
  SELECT ${selectIsoTime('a.funded_at')} AS "fundedAt", a.funding_tx_hash AS "fundingTxHash",
    a.escrow_balance::text AS balance, a.escrow_problem AS problem
  WHERE a.funded_at IS NOT NULL`);

function selectParty(keyColumn: string): string {
  return selectJsonObject(`
    SELECT public_key AS "publicKey", display_name AS "displayName",
      CASE WHEN a.accepted_at IS NOT NULL THEN email END AS email
    FROM profiles WHERE public_key = ${keyColumn}`);
}

/** One statement, so that the result is a consistent snapshot while the indexer writes. */
const DETAIL_SQL = `
  SELECT id, share_code AS "shareCode", title, status, creator_role AS "creatorRole",
    client_pub_key AS "clientPubKey", provider_pub_key AS "providerPubKey", asset_id AS "assetId", total,
    operator_fee_rate AS "operatorFeeRate", review_days AS "reviewDays", auto_release AS "autoRelease",
    CASE WHEN funded_at IS NOT NULL THEN contract_id END AS "contractId",
    ${selectIsoTime('created_at')} AS "createdAt",
    ${selectIsoTime('accepted_at')} AS "acceptedAt",
    ${selectParty('a.client_pub_key')} AS client,
    ${selectParty('a.provider_pub_key')} AS provider,
    ${ESCROW_SQL} AS escrow,
    ${MILESTONES_SQL} AS milestones,
    ${EVENTS_SQL} AS events,
    ${PENDING_ACTIONS_SQL} AS "pendingActions"
  FROM agreements a`;

export const DETAIL_BY_ID_QUERY: PreparedQuery = {
  name: 'agreement-by-id',
  text: `${DETAIL_SQL} WHERE id = $1`,
};
export const DETAIL_BY_CODE_QUERY: PreparedQuery = {
  name: 'agreement-by-code',
  text: `${DETAIL_SQL} WHERE share_code = $1`,
};
