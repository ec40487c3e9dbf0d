import { Injectable } from '@nestjs/common';
import { getAssetCode } from '@tramo/domain';
import type {
  AuditEntry,
  CaseDetail,
  CodeRequestResult,
  DecisionDraft,
  DecisionInput,
  Outcome,
} from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { MilestoneEntity } from '../../agreements/milestone.entity.ts';
import { type CodeContext, OneTimeCodesService } from '../../auth/one-time-codes.service.ts';
import { PayoutRetryEntity } from '../../payouts/payout-retry.entity.ts';
import { NetworkClock } from '../../stellar/network-clock.ts';
import {
  type NewOperatorJob,
  OperatorJobsService,
} from '../../transactions/operator/operator-jobs.service.ts';
import { AuditService } from '../audit/audit.service.ts';
import { assertCanDecide, createAlreadyDecidedError, getDecisionJobKey } from './case-rules.ts';
import { CasesService } from './cases.service.ts';
import { DecisionEntity } from './decision.entity.ts';

function buildCodeContext(email: string, milestoneId: string, outcome: Outcome): CodeContext {
  return { email, purpose: 'admin_decision', scope: `${milestoneId}:${outcome}` };
}

function describeAmount({ agreement, milestone }: CaseDetail): string {
  return `${milestone.amount} ${getAssetCode(agreement.assetId)}`;
}

function toAuditTarget({ agreement, milestone }: CaseDetail): Pick<AuditEntry, 'targetId' | 'targetName'> {
  return { targetId: milestone.id, targetName: `${agreement.title}, milestone ${milestone.index + 1}` };
}

function buildResolveJob({ agreement, milestone }: CaseDetail, outcome: Outcome): NewOperatorJob {
  const { id: agreementId, contractId } = agreement;
  if (contractId === null) throw new Error(`Agreement ${agreementId} has a case but no contractId`);
  return {
    key: getDecisionJobKey(milestone.id),
    request: {
      type: 'resolve',
      agreementId,
      contractId,
      milestoneId: milestone.id,
      milestoneIndex: milestone.index,
      outcome,
    },
  };
}

@Injectable()
export class DecisionsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly cases: CasesService,
    private readonly codes: OneTimeCodesService,
    private readonly clock: NetworkClock,
    private readonly operatorJobs: OperatorJobsService,
    private readonly audit: AuditService,
  ) {}

  /** Emails a code that confirms `outcome` for this milestone and nothing else. */
  async requestCode(adminEmail: string, milestoneId: string, outcome: Outcome): Promise<CodeRequestResult> {
    const detail = await this.getDecidableCase(adminEmail, milestoneId);
    const result = await this.codes.sendCode(buildCodeContext(adminEmail, milestoneId, outcome), [
      { label: 'Decision', value: `${outcome} ${describeAmount(detail)}` },
      { label: 'Agreement', value: detail.agreement.title },
      { label: `Milestone ${detail.milestone.index + 1}`, value: detail.milestone.title },
    ]);
    await this.audit.recordAction(this.manager, {
      actor: adminEmail,
      action: 'decision.codeRequested',
      ...toAuditTarget(detail),
      newValues: { outcome },
    });
    return result;
  }

  /** Queues the arbiter's transaction. The milestone changes only when the indexer sees its event. */
  async submitDecision(
    adminEmail: string,
    milestoneId: string,
    { code, ...draft }: DecisionInput,
  ): Promise<void> {
    const detail = await this.getDecidableCase(adminEmail, milestoneId);
    await this.codes.consumeCode(buildCodeContext(adminEmail, milestoneId, draft.outcome), code);
    await this.storeDecision(adminEmail, detail, draft);
  }

  private async getDecidableCase(adminEmail: string, milestoneId: string): Promise<CaseDetail> {
    const detail = await this.cases.getCase(adminEmail, milestoneId);
    assertCanDecide(detail, await this.clock.fetchTime());
    return detail;
  }

  private async storeDecision(
    adminEmail: string,
    detail: CaseDetail,
    { outcome, note }: DecisionDraft,
  ): Promise<void> {
    const milestoneId = detail.milestone.id;
    const job = buildResolveJob(detail, outcome);
    await this.manager.transaction(async (transaction) => {
      // Of two concurrent decisions, the second waits here and then finds the first one's job.
      const latestJob = await this.operatorJobs.lockLatestJob(transaction, job.key);
      if (latestJob && latestJob.status !== 'Failed') throw createAlreadyDecidedError();

      await this.operatorJobs.enqueueJobs([job], transaction);
      await transaction.upsert(DecisionEntity, { milestoneId, outcome, adminEmail }, ['milestoneId']);
      await transaction.update(
        MilestoneEntity,
        { id: milestoneId },
        { adminNote: note, payoutProblem: null, payoutRecipient: null },
      );
      await transaction.delete(PayoutRetryEntity, { milestoneId });
      await this.audit.recordAction(transaction, {
        actor: adminEmail,
        action: 'decision.submitted',
        ...toAuditTarget(detail),
        newValues: { outcome, amount: describeAmount(detail), note },
      });
    });
  }
}
