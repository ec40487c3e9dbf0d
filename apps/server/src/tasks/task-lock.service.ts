import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Pool } from 'pg';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { CONNECTION_TIMEOUT_MS } from '../database/database.module.ts';

/**
 * Session-level advisory locks. A pool of one connection holds them all: it takes no connection
 * from requests, and it reconnects by itself. PostgreSQL releases the locks if the process dies.
 */
@Injectable()
export class TaskLockService implements OnApplicationShutdown {
  private readonly logger = new Logger(TaskLockService.name);
  private readonly pool: Pool;

  constructor(@InjectConfig() config: Config) {
    this.pool = new Pool({
      connectionString: config.DATABASE_URL,
      application_name: 'tramo-task-locks',
      max: 1,
      idleTimeoutMillis: 0,
      keepAlive: true,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    this.pool.on('error', (error) => this.logger.warn(`Lock connection lost: ${error.message}`));
  }

  /** Runs `action` unless another process holds the lock of `taskName`. */
  async runIfUnlocked(taskName: string, action: () => Promise<void>): Promise<void> {
    const parameters = [`task:${taskName}`];
    const { rows } = await this.pool.query<{ isAcquired: boolean }>(
      'SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS "isAcquired"',
      parameters,
    );
    if (!rows[0]?.isAcquired) return;
    try {
      await action();
    } finally {
      await this.pool.query('SELECT pg_advisory_unlock(hashtextextended($1, 0))', parameters);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
