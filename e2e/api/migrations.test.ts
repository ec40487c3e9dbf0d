import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl, resolveProjectPath } from '@tramo/dev-stack';
import { type DataSource, getMetadataArgsStorage } from 'typeorm';
import { afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { openDataSource, SCHEMA_OPTIONS } from '../../apps/server/src/database/data-source.ts';

const SOURCE_DIRECTORY = resolveProjectPath('apps/server/src');
const DATABASE_NAME = `tramo_test_${randomBytes(8).toString('hex')}`;
const dataSources: DataSource[] = [];

beforeAll(async () => {
  const paths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' });
  for (const path of paths.filter((name) => name.endsWith('.entity.ts')))
    await import(join(SOURCE_DIRECTORY, path));
});
beforeEach(() => createDatabaseIfMissing(DATABASE_NAME));
afterEach(async () => {
  await Promise.all(dataSources.splice(0).map((dataSource) => dataSource.destroy()));
  await dropDatabase(DATABASE_NAME);
});

async function migrateDatabase() {
  const entities = getMetadataArgsStorage().tables.map(({ target }) => target);
  const dataSource = await openDataSource({
    ...SCHEMA_OPTIONS,
    url: getDatabaseUrl(DATABASE_NAME),
    entities,
  });
  dataSources.push(dataSource);
  return dataSource;
}

it('creates the schema that the entities describe', async () => {
  const dataSource = await migrateDatabase();

  const { upQueries } = await dataSource.driver.createSchemaBuilder().log();

  expect(dataSource.entityMetadatas.map(({ tableName }) => tableName)).toContain('agreements');
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

it('applies each migration once when processes start together', async () => {
  const [dataSource] = await Promise.all([migrateDatabase(), migrateDatabase(), migrateDatabase()]);

  expect(await dataSource.query('SELECT name FROM migrations')).toHaveLength(
    SCHEMA_OPTIONS.migrations.length,
  );
});

it('leaves no table when every migration is reverted', async () => {
  const dataSource = await migrateDatabase();

  for (let index = 0; index < SCHEMA_OPTIONS.migrations.length; index++) await dataSource.undoLastMigration();

  expect(await dataSource.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)).toEqual([
    { tablename: 'migrations' },
  ]);
});
