import { DataSource, type DataSourceOptions, MigrationExecutor } from 'typeorm';
import { ConfigError } from '../config/config.ts';
import { acquireTransactionLock } from './advisory-lock.ts';
import { MIGRATIONS } from './migrations/index.ts';
import { SnakeCaseNamingStrategy } from './snake-case-naming.strategy.ts';

export const SCHEMA_OPTIONS = {
  type: 'postgres',
  // Selects gen_random_uuid(), which is built into PostgreSQL 13 and later.
  uuidExtension: 'pgcrypto',
  installExtensions: false,
  namingStrategy: new SnakeCaseNamingStrategy(),
  migrations: MIGRATIONS,
} satisfies DataSourceOptions;

/** Connects and applies pending migrations. */
export async function openDataSource(options: DataSourceOptions): Promise<DataSource> {
  const dataSource = new DataSource(options);
  await dataSource.initialize().catch((error: NodeJS.ErrnoException) => {
    // Socket and PostgreSQL errors have a `code`; TypeORM's errors about entity metadata do not.
    throw error.code
      ? new ConfigError([`DATABASE_URL is not usable: ${error.message || error.code}`])
      : error;
  });
  await runMigrations(dataSource);
  return dataSource;
}

async function runMigrations(dataSource: DataSource): Promise<void> {
  await dataSource.transaction(async (manager) => {
    // Processes that start together wait here, then find no pending migration.
    await acquireTransactionLock(manager, 'migrations');
    await new MigrationExecutor(dataSource, manager.queryRunner).executePendingMigrations();
  });
}
