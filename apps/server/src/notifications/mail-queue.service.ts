import { type BeforeApplicationShutdown, Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { run, runMigrations, type Runner, type RunnerOptions, Logger as WorkerLogger } from 'graphile-worker';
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

/** Delivers emails at least once, as graphile-worker jobs. */
@Injectable()
export class MailQueueService implements OnModuleInit, BeforeApplicationShutdown {
  private readonly logger = new Logger(MailQueueService.name);
  /** graphile-worker's own pool loses its error listener when a runner stops, while connections are still open. */
  private readonly pool: Pool;
  private runner: Runner | undefined;

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly mail: MailService,
    private readonly tasks: TasksService,
  ) {
    // One connection listens for new jobs.
    this.pool = createPool(config, 'tramo-mail', { max: CONCURRENCY + 1 });
  }

  async onModuleInit(): Promise<void> {
    await this.manager.transaction(async (transaction) => {
      await acquireTransactionLock(transaction, 'mail-queue-migrations');
      await runMigrations(this.getWorkerOptions());
    });
    this.tasks.register({ name: 'mail-worker', isPerProcess: true, run: () => this.startWorkerIfStopped() });
    this.tasks.register({
      name: 'mail-recovery',
      intervalMs: RECOVERY_INTERVAL_MS,
      run: () => this.unlockAbandonedJobs(),
    });
  }

  /** Runs after the tasks have stopped, so none of them restarts the worker. */
  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
    await this.pool.end();
  }

  /** The emails are sent only if `transaction` commits. */
  async enqueueMails(transaction: EntityManager, mails: Mail[]): Promise<void> {
    await transaction.query(
      `SELECT FROM json_array_elements($1) AS mail, graphile_worker.add_job($2, mail, max_attempts => $3)`,
      [JSON.stringify(mails), JOB_NAME, MAX_ATTEMPTS],
    );
  }

  /** graphile-worker stops when it cannot store a job's result, as during a database outage. */
  private async startWorkerIfStopped(): Promise<void> {
    if (this.runner) return;
    this.runner = await run(this.getWorkerOptions());
    this.runner.events.once('stop', () => (this.runner = undefined));
  }

  /** graphile-worker itself waits 4 hours, which is a sixth of the shortest review period. */
  private async unlockAbandonedJobs(): Promise<void> {
    await this.manager.query(
      `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
       FROM graphile_worker.jobs WHERE locked_at < now() - make_interval(secs => $1)`,
      [LOCK_TIMEOUT_SECONDS],
    );
  }

  private getWorkerOptions(): RunnerOptions {
    return {
      pgPool: this.pool,
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      parsedCronItems: [],
      taskList: { [JOB_NAME]: (payload) => this.mail.sendMail(payload as Mail) },
      // Without batching, a database error while a job's result is stored is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new WorkerLogger(() => (level, message) => {
        if (['error', 'warning'].includes(level)) this.logger.warn(message);
      }),
    };
  }
}
