import { Injectable } from '@nestjs/common';
import { isMilestoneSettled } from '@tramo/domain';
import type { CaseDetail, Decision, Milestone } from '@tramo/domain/schemas';
import { EntityManager, IsNull, Not } from 'typeorm';
import { AgreementDetailService } from '../../agreements/agreement-detail.service.ts';
import { MilestoneEntity } from '../../agreements/milestone.entity.ts';
import { ApiException } from '../../common/api.exception.ts';
import { getFailureMessage } from '../../transactions/failure-codes.ts';
import type { OperatorJobEntity } from '../../transactions/operator/operator-job.entity.ts';
import { OperatorJobsService } from '../../transactions/operator/operator-jobs.service.ts';
import { getDecisionJobKey, isAdminParty } from './case-rules.ts';
import { DecisionEntity } from './decision.entity.ts';

/** A confirmed transaction counts as pending until the indexer has settled the milestone. */
function deriveDecisionStatus(job: OperatorJobEntity, milestone: Milestone): Decision['status'] {
  if (job.status === 'Failed') return 'Failed';
  return job.status === 'Confirmed' && isMilestoneSettled(milestone.status) ? 'Confirmed' : 'Pending';
}

@Injectable()
export class CasesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly agreements: AgreementDetailService,
    private readonly operatorJobs: OperatorJobsService,
  ) {}

  async getCase(adminEmail: string, milestoneId: string): Promise<CaseDetail> {
    const stored = await this.manager.findOneBy(MilestoneEntity, {
      id: milestoneId,
      deliveredAt: Not(IsNull()),
    });
    const agreement = stored && (await this.agreements.getAgreementAsAdmin(stored.agreementId));
    const milestone = agreement?.milestones.find(({ id }) => id === milestoneId);
    if (!agreement || !milestone) throw new ApiException(404, 'case_not_found', 'There is no such case.');

    return {
      agreement,
      milestone,
      decision: await this.findDecision(milestone),
      isParty: isAdminParty(agreement, adminEmail),
    };
  }

  private async findDecision(milestone: Milestone): Promise<Decision | null> {
    const [job] = (await this.operatorJobs.findLatestJobs([getDecisionJobKey(milestone.id)])).values();
    if (!job) return null;

    const { outcome, adminEmail } = await this.manager.findOneByOrFail(DecisionEntity, {
      milestoneId: milestone.id,
    });
    const { adminNote } = await this.manager.findOneByOrFail(MilestoneEntity, { id: milestone.id });
    return {
      id: job.id,
      outcome,
      note: adminNote ?? '',
      adminEmail,
      status: deriveDecisionStatus(job, milestone),
      failureMessage: job.status === 'Failed' ? getFailureMessage(job.failureCode ?? 'unknown') : null,
    };
  }
}
