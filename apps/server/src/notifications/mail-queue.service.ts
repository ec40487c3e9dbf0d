import { EventEmitter } from 'node:events';
import { Injectable, Logger, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import {
  runMigrations,
  type RunOnceOptions,
  runTaskListOnce,
  type WorkerEvents,
  Logger as WorkerLogger,
} from 'graphile-worker';
import pMap from 'p-map';
import type { Pool } from 'pg';
import { EntityManager } from 'typeorm';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { acquireTransactionLock } from '../database/advisory-lock.ts';
import { createPool } from '../database/create-pool.ts';
import { type Mail, MailService } from '../mail/mail.service.ts';
import { TasksService } from '../tasks/tasks.service.ts';

const JOB_NAME = 'send_mail';
const CONCURRENCY = 4;
/** The backoff grows from 3 seconds to 6 hours, so the attempts span three weeks. */
const MAX_ATTEMPTS = 100;
/** Well above the SMTP timeouts: a job locked for longer belongs to a process that died. */
const LOCK_TIMEOUT_SECONDS = 45;
const RECOVERY_INTERVAL_MS = 5_000;

/**
 * Delivers emails at least once, as graphile-worker jobs. A repeating task runs them, because the
 * library's continuous runner (0.17) can stall or end the process when database connections are lost.
 */
@Injectable()
export class MailQueueService implements OnModuleInit, OnApplicationShutdown {
  private readonly logger = new Logger(MailQueueService.name);
  private readonly pool: Pool;
  private workerOptions = this.createWorkerOptions();

  constructor(
    @InjectConfig() config: Config,
    private readonly manager: EntityManager,
    private readonly mail: MailService,
    private readonly tasks: TasksService,
  ) {
    this.pool = createPool(config, 'tramo-mail', { max: CONCURRENCY });
  }

  async onModuleInit(): Promise<void> {
    await this.manager.transaction(async (transaction) => {
      await acquireTransactionLock(transaction, 'mail-queue-migrations');
      await runMigrations({ ...this.workerOptions, pgPool: this.pool });
    });
    this.tasks.register({
      name: 'mail-worker',
      isPerProcess: true,
      run: (signal) => this.sendDueMails(signal),
    });
    this.tasks.register({
      name: 'mail-recovery',
      intervalMs: RECOVERY_INTERVAL_MS,
      run: () => this.unlockAbandonedJobs(),
    });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  /** The emails are sent only if `transaction` commits. */
  async enqueueMails(transaction: EntityManager, mails: Mail[]): Promise<void> {
    await transaction.query(
      `SELECT FROM json_array_elements($1) AS mail, graphile_worker.add_job($2, mail, max_attempts => $3)`,
      [JSON.stringify(mails), JOB_NAME, MAX_ATTEMPTS],
    );
  }

  /** Starts one worker per due job, up to CONCURRENCY. */
  private async sendDueMails(signal: AbortSignal): Promise<void> {
    const dueJobs = await this.manager.query<unknown[]>(
      `SELECT FROM graphile_worker.jobs
       WHERE run_at <= now() AND locked_at IS NULL AND attempts < max_attempts LIMIT $1`,
      [CONCURRENCY],
    );
    await pMap(dueJobs, () => this.runWorker(signal), { stopOnError: false });
  }

  /** Sends emails until none is due or `signal` aborts. */
  private async runWorker(signal: AbortSignal): Promise<void> {
    const client = await this.pool.connect();
    const taskList = { [JOB_NAME]: (payload: unknown) => this.mail.sendMail(payload as Mail) };
    const worker = runTaskListOnce(this.workerOptions, taskList, client);
    const stopWorker = (): void => void worker.gracefulShutdown();
    signal.addEventListener('abort', stopWorker);
    try {
      await worker.promise;
    } finally {
      signal.removeEventListener('abort', stopWorker);
      client.release();
    }
  }

  /** graphile-worker itself waits 4 hours, which is a sixth of the shortest review period. */
  private async unlockAbandonedJobs(): Promise<void> {
    await this.manager.query(
      `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
       FROM graphile_worker.jobs WHERE locked_at < now() - make_interval(secs => $1)`,
      [LOCK_TIMEOUT_SECONDS],
    );
  }

  private createWorkerOptions(): RunOnceOptions {
    const events: WorkerEvents = new EventEmitter();
    // graphile-worker caches its first query per options object, even if that query failed.
    events.once('worker:getJob:error', () => (this.workerOptions = this.createWorkerOptions()));
    return {
      events,
      noHandleSignals: true,
      // Without batching, a database error while a job's result is stored is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new WorkerLogger(() => (level, message) => {
        if (['error', 'warning'].includes(level)) this.logger.warn(message);
      }),
    };
  }
}
