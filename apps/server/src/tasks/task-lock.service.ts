import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { Pool } from 'pg';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { createPool } from '../database/create-pool.ts';
import { CONNECTION_TIMEOUT_MS } from '../database/database.module.ts';

/**
 * Session-level advisory locks. A pool of one connection holds them all: it takes no connection
 * from requests, and it reconnects by itself. PostgreSQL releases the locks if the process dies.
 */
@Injectable()
export class TaskLockService implements OnApplicationShutdown {
  private readonly pool: Pool;

  constructor(@InjectConfig() config: Config) {
    this.pool = createPool(config, 'tramo-task-locks', {
      max: 1,
      idleTimeoutMillis: 0,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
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
