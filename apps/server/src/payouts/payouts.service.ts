import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import type { PayoutProblem } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { MilestoneEntity } from '../agreements/milestone.entity.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { LedgerReader } from '../stellar/ledger-reader.ts';
import { NetworkClock } from '../stellar/network-clock.ts';
import { TasksService } from '../tasks/tasks.service.ts';
import { OperatorJobsService } from '../transactions/operator/operator-jobs.service.ts';
import { type DuePayout, type FailedPayout, findDuePayouts, hasFailed } from './due-payouts.ts';
import { findPayoutProblem } from './payout-problem.ts';
import { PayoutRetryEntity } from './payout-retry.entity.ts';
import { getRetryDelayMs, shouldNotifyParties } from './retry-policy.ts';

/** Bounds the RPC requests of one run. The remaining failures are due again in the next. */
const MAX_RETRIES_PER_RUN = 20;

/**
 * Queues `release_milestone` for each milestone whose review has ended, and retries failed releases and
 * decisions. The job key prevents a second transaction, the contract prevents a second payment, and the
 * indexer records the result.
 */
@Injectable()
export class PayoutsService implements OnModuleInit {
  private readonly logger = new Logger(PayoutsService.name);

  constructor(
    private readonly manager: EntityManager,
    private readonly clock: NetworkClock,
    private readonly ledger: LedgerReader,
    private readonly jobs: OperatorJobsService,
    private readonly notifications: NotificationsService,
    private readonly tasks: TasksService,
  ) {}

  onModuleInit(): void {
    this.tasks.register({ name: 'payouts', run: () => this.startDuePayouts() });
  }

  private async startDuePayouts(): Promise<void> {
    const latestLedger = this.clock.getLatestLedger();
    if (!latestLedger) return;
    const payouts = await findDuePayouts(this.manager, latestLedger.closeTime);
    await this.enqueueReleases(payouts.filter((payout) => !hasFailed(payout)));
    const failedPayouts = payouts.filter(hasFailed).slice(0, MAX_RETRIES_PER_RUN);
    await Promise.all(failedPayouts.map((payout) => this.retryPayout(payout)));
  }

  private async enqueueReleases(payouts: DuePayout[]): Promise<void> {
    if (payouts.length === 0) return;
    await this.jobs.enqueueJobs(
      payouts.map(({ jobKey, agreementId, milestoneId, contractId, milestoneIndex }) => ({
        key: jobKey,
        request: { type: 'release', agreementId, milestoneId, contractId, milestoneIndex },
      })),
    );
  }

  /** While the ledger shows why the payout would fail, an attempt only reads it, which costs no fee. */
  private async retryPayout(payout: FailedPayout): Promise<void> {
    const problem = await findPayoutProblem(this.ledger, payout);
    if (problem === 'superseded') return this.recordFailure(payout, null);
    if (!problem && payout.isFailureRecorded) return this.jobs.retryJob(payout.failedJobId, payout.jobKey);
    if (!payout.isFailureRecorded) {
      this.logger.warn('Payout failed', { operatorJobId: payout.failedJobId, problem });
    }
    return this.recordFailure(payout, problem ?? 'networkFailure');
  }

  private async recordFailure(payout: FailedPayout, payoutProblem: PayoutProblem | null): Promise<void> {
    const { agreementId, milestoneId, failedJobId } = payout;
    const attemptCount = payout.attemptCount + 1;
    const nextAttemptAt = new Date(Date.now() + getRetryDelayMs(attemptCount, payoutProblem));
    await this.manager.transaction(async (transaction) => {
      const { affected } = await transaction.update(
        MilestoneEntity,
        { id: milestoneId, status: payout.milestoneStatus },
        { payoutProblem, payoutRecipient: payoutProblem && payout.recipient },
      );
      await transaction.upsert(PayoutRetryEntity, { milestoneId, failedJobId, attemptCount, nextAttemptAt }, [
        'milestoneId',
      ]);
      if (!affected || !shouldNotifyParties(attemptCount, payoutProblem)) return;
      const recipients = [payout.client, payout.provider];
      await this.notifications.notify(transaction, {
        type: 'payoutFailed',
        // A payout that goes on to fail for another reason or recipient is reported again.
        occurrenceId: `${payout.recipient}:${payoutProblem}`,
        agreementId,
        milestoneId,
        recipients,
      });
    });
  }
}
