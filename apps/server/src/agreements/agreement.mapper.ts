import {
  type AgreementStatus,
  buildShareUrl,
  isAgreementInEscrow,
  type Role,
  toDecimal,
} from '@tramo/domain';
import type { Agreement, AgreementSummary, Escrow, Milestone, Statement } from '@tramo/domain/schemas';
import { toEvidence } from '../evidence/evidence.mapper.ts';
import type { DetailRow, MilestoneRow, StatementRow } from './agreement-detail.query.ts';
import type { SummaryRow } from './agreement-list.query.ts';
import {
  deriveAgreementStatus,
  deriveMilestoneStatus,
  findPendingAction,
  type PendingAction,
} from './pending-actions.ts';

export function toAgreement(row: DetailRow, viewerRole: Role | null, publicUrl: string): Agreement {
  const { clientPubKey, providerPubKey, pendingActions, ...agreement } = row;
  return {
    ...agreement,
    viewerRole,
    shareUrl: buildShareUrl(publicUrl, row.shareCode),
    status: deriveAgreementStatus(row.status, pendingActions),
    isProtected: isProtected(row.status, row.escrow?.problem),
    total: toDecimal(BigInt(row.total)),
    escrow: row.escrow && { ...row.escrow, balance: toDecimal(BigInt(row.escrow.balance)) },
    milestones: row.milestones.map((milestone) => toMilestone(milestone, pendingActions)),
  };
}

export function toAgreementSummary(row: SummaryRow): AgreementSummary {
  return {
    id: row.id,
    title: row.title,
    status: deriveAgreementStatus(row.status, row.pendingActions),
    isProtected: isProtected(row.status, row.escrowProblem),
    creatorRole: row.creatorRole,
    viewerRole: row.viewerRole,
    counterparty: row.counterpartyKey
      ? { publicKey: row.counterpartyKey, displayName: row.counterpartyName }
      : null,
    assetId: row.assetId,
    total: toDecimal(BigInt(row.total)),
    autoRelease: row.autoRelease,
    createdAt: row.createdAt,
    milestones: row.milestones.map(([amount, status, deadline, reviewEndsAt, disputeRespondent], index) => ({
      amount: toDecimal(BigInt(amount)),
      status: deriveMilestoneStatus({ index, status }, row.pendingActions),
      deadline,
      reviewEndsAt,
      disputeRespondent,
    })),
  };
}

function isProtected(status: AgreementStatus, escrowProblem: Escrow['problem'] | undefined): boolean {
  return isAgreementInEscrow(status) && escrowProblem === null;
}

function toMilestone(row: MilestoneRow, pendingActions: PendingAction[]): Milestone {
  const { statements, ...milestone } = row;
  const delivery = statements.find(({ kind }) => kind === 'delivery');
  return {
    ...milestone,
    amount: toDecimal(BigInt(row.amount)),
    status: deriveMilestoneStatus(row, pendingActions),
    pendingAction: findPendingAction(row, pendingActions),
    delivery: delivery ? toStatement(delivery) : null,
    dispute: row.dispute && {
      ...row.dispute,
      statements: statements.filter(({ kind }) => kind !== 'delivery').map(toStatement),
    },
  };
}

function toStatement({ id, authorRole, text, evidence, createdAt }: StatementRow): Statement {
  return { id, authorRole, text, evidence: evidence.map(toEvidence), createdAt };
}
