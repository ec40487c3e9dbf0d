import pg from 'pg';

/** The address of the PostgreSQL server on which each stack creates a database of its own. */
const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://tramo:tramo@127.0.0.1:5432/postgres';
const CONNECT_TIMEOUT_MS = 10_000;

class DatabaseConnectionError extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    super(
      `Cannot connect to PostgreSQL: ${cause.message || cause.code}.\n` +
        'Start PostgreSQL and set DATABASE_URL to its address, with a role that may create databases, such as\n' +
        '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/postgres',
    );
  }
}

async function queryServer(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: SERVER_URL, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect().catch((error: Error) => {
    throw new DatabaseConnectionError(error);
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return rowCount === 1;
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  if (!(await hasDatabase(databaseName)))
    await queryServer(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}
