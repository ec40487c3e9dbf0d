import { Injectable, type OnModuleInit } from '@nestjs/common';
import pMap from 'p-map';
import { EntityManager } from 'typeorm';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { NetworkClock } from '../../stellar/network-clock.ts';
import { RpcClient } from '../../stellar/rpc-client.ts';
import { TasksService } from '../../tasks/tasks.service.ts';
import type { FailureCode } from '../failure-codes.ts';
import { SimulationError } from '../simulation.ts';
import { TransactionSenderService } from '../submission/transaction-sender.service.ts';
import { TransactionEntity } from '../transaction.entity.ts';
import { ChannelPoolService, type TransactionSource } from './channel-pool.service.ts';
import { OperatorJobEntity } from './operator-job.entity.ts';
import {
  type NetworkConditions,
  OperatorTransactionFactory,
  type PendingTransactionRow,
} from './operator-transaction.factory.ts';

const CONCURRENCY = 25;
const MAX_ATTEMPTS = 3;
/** Failures that say nothing about the request, so that a rebuilt transaction can succeed. */
const TRANSIENT_FAILURES: FailureCode[] = ['expired', 'stale_sequence', 'network_busy'];

/** Submits queued operator jobs, one per free channel, and copies each transaction's outcome to its job. */
@Injectable()
export class OperatorDispatcherService implements OnModuleInit {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly tasks: TasksService,
    private readonly rpc: RpcClient,
    private readonly clock: NetworkClock,
    private readonly channelPool: ChannelPoolService,
    private readonly factory: OperatorTransactionFactory,
    private readonly sender: TransactionSenderService,
  ) {}

  onModuleInit(): void {
    this.tasks.register({
      name: 'operator-jobs',
      run: async () => {
        await this.copyOutcomes();
        await this.dispatchQueuedJobs();
      },
    });
  }

  private async copyOutcomes(): Promise<void> {
    await this.manager.query(
      `WITH outcomes AS (
         SELECT jobs.id, transactions.hash, transactions.status, transactions.failure_code,
           (transactions.failure_code = ANY($1) AND jobs.attempt_count < $2) IS NOT TRUE AS is_final
         FROM operator_jobs AS jobs JOIN transactions ON transactions.hash = jobs.transaction_hash
         WHERE jobs.status = 'Pending' AND transactions.status <> 'Pending'
       )
       UPDATE operator_jobs SET
         status = CASE WHEN is_final THEN outcomes.status ELSE 'Queued' END,
         failure_code = CASE WHEN is_final THEN outcomes.failure_code END,
         finished_at = CASE WHEN is_final THEN now() END
       FROM outcomes
       WHERE operator_jobs.id = outcomes.id AND operator_jobs.status = 'Pending'
         AND operator_jobs.transaction_hash = outcomes.hash`,
      [TRANSIENT_FAILURES, MAX_ATTEMPTS],
    );
  }

  private async dispatchQueuedJobs(): Promise<void> {
    const jobs = await this.manager.find(OperatorJobEntity, {
      where: { status: 'Queued' },
      order: { id: 'ASC' },
      take: this.config.CHANNEL_COUNT,
    });
    if (jobs.length === 0) return;
    const channels = await this.channelPool.findFreeChannels(jobs.length);
    if (channels.length === 0) return;

    const [now, feeStats] = await Promise.all([this.clock.fetchTime(), this.rpc.getFeeStats()]);
    await pMap(
      jobs,
      async (job, index) => {
        const channel = channels[index];
        if (channel) await this.dispatchJob(job, channel, { now, feeStats });
      },
      { concurrency: CONCURRENCY, stopOnError: false },
    );
  }

  /** An RPC or database error leaves the job Queued for the next run. */
  private async dispatchJob(
    job: OperatorJobEntity,
    channel: TransactionSource,
    conditions: NetworkConditions,
  ): Promise<void> {
    try {
      const row = await this.factory.createPendingRow(job.request, channel, conditions);
      if (await this.storeAttempt(job, row)) await this.sender.sendTransaction(row.hash);
    } catch (error) {
      if (!(error instanceof SimulationError)) throw error;
      await this.manager.update(
        OperatorJobEntity,
        { id: job.id, status: 'Queued' },
        { status: 'Failed', failureCode: error.failureCode, finishedAt: () => 'now()' },
      );
    }
  }

  /** Returns false if the job or the channel was taken meanwhile, or an identical transaction already failed. */
  private storeAttempt(job: OperatorJobEntity, row: PendingTransactionRow): Promise<boolean> {
    return this.manager.transaction(async (transaction) => {
      const queuedJob = await transaction.findOne(OperatorJobEntity, {
        where: { id: job.id, status: 'Queued' },
        lock: { mode: 'pessimistic_write' },
      });
      if (!queuedJob) return false;

      const insert = transaction.createQueryBuilder().insert().into(TransactionEntity).values(row);
      const { raw: insertedRows } = await insert.orIgnore().returning('hash').updateEntity(false).execute();
      if (insertedRows.length === 0) return false;

      const attemptCount = queuedJob.attemptCount + 1;
      await transaction.update(OperatorJobEntity, job.id, {
        status: 'Pending',
        transactionHash: row.hash,
        attemptCount,
      });
      return true;
    });
  }
}
