import { Injectable } from '@nestjs/common';
import { Any, EntityManager } from 'typeorm';
import { acquireTransactionLock } from '../../database/advisory-lock.ts';
import { OperatorJobEntity } from './operator-job.entity.ts';

/** Precedes the milestone's id in the key of a decision's job. */
export const DECISION_JOB_PREFIX = 'resolve:';

export type NewOperatorJob = Pick<OperatorJobEntity, 'key' | 'request'>;

/** The queue of the operator's own transactions. OperatorDispatcherService consumes it. */
@Injectable()
export class OperatorJobsService {
  constructor(private readonly manager: EntityManager) {}

  /** Skips a job whose key is already Queued or Pending. A caller inside a database transaction passes its `manager`. */
  async enqueueJobs(jobs: NewOperatorJob[], manager: EntityManager = this.manager): Promise<void> {
    await manager.query(
      `INSERT INTO operator_jobs (key, request)
       SELECT key, request FROM jsonb_to_recordset($1) AS jobs (key text, request jsonb)
       ON CONFLICT DO NOTHING`,
      [JSON.stringify(jobs)],
    );
  }

  /** Queues the request of the job `failedJobId` again, unless a later job with its `key` has replaced it. */
  async retryJob(failedJobId: string, key: string): Promise<void> {
    await this.manager.transaction(async (transaction) => {
      const latestJob = await this.lockLatestJob(transaction, key);
      if (latestJob?.id === failedJobId) await this.enqueueJobs([latestJob], transaction);
    });
  }

  /** Returns the most recent job of `key`. Other callers with that key wait until `transaction` ends. */
  async lockLatestJob(transaction: EntityManager, key: string): Promise<OperatorJobEntity | undefined> {
    await acquireTransactionLock(transaction, key);
    return (await this.findLatestJobs([key], transaction)).get(key);
  }

  /** Returns the most recent job of each key that has one. */
  async findLatestJobs(
    keys: string[],
    manager: EntityManager = this.manager,
  ): Promise<Map<string, OperatorJobEntity>> {
    const jobs = await manager
      .createQueryBuilder(OperatorJobEntity, 'job')
      .distinctOn(['job.key'])
      .where({ key: Any(keys) })
      .orderBy({ 'job.key': 'DESC', 'job.id': 'DESC' })
      .getMany();
    return new Map(jobs.map((job) => [job.key, job]));
  }
}
