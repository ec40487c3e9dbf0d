import { Logger } from '@nestjs/common';
import { Pool, type PoolConfig } from 'pg';
import type { Config } from '../config/config.ts';
import { CONNECTION_TIMEOUT_MS } from './database.module.ts';

/** Creates a pool beside TypeORM's. Without both listeners, a lost connection ends the process. */
export function createPool(config: Config, name: string, options: PoolConfig): Pool {
  const logger = new Logger('Database');
  return new Pool({
    connectionString: config.DATABASE_URL,
    application_name: name,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  })
    .on('error', (error) => logger.warn(`Idle connection of ${name} lost: ${error.message}`))
    .on('connect', (client) => client.on('error', (error) => logger.debug(error.message)));
}
