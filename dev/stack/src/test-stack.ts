import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { ApiAdmin } from './clients/api-admin.ts';
import type { ApiUser } from './clients/api-user.ts';
import { createUser, type UserOptions } from './clients/create-user.ts';
import { createHttpClient, type HttpClient } from './clients/http.ts';
import { dropDatabase, getDatabaseUrl } from './database.ts';
import { configureSampleAvailability } from './sample-data/availability.ts';
import { findFreePort, ServerProcess } from './server-process.ts';
import { type Stack, type StackOptions, startStack } from './stack.ts';

const TEST_LEDGER_INTERVAL_MS = 200;

export interface TestStack extends Stack {
  database: pg.Pool;
  /** Sends no token. */
  http: HttpClient;
  createUser(options?: UserOptions): Promise<ApiUser>;
  createAdmin(email?: string): Promise<ApiAdmin>;
  /** Starts one more server process on the same database and network. */
  addServer(): Promise<ServerProcess>;
}

/** Starts a stack with the sample availability and a database that `stop` drops. */
export async function startTestStack(overrides: Partial<StackOptions> = {}): Promise<TestStack> {
  const options: StackOptions = {
    databaseName: `tramo_test_${randomBytes(8).toString('hex')}`,
    ledgerIntervalMs: TEST_LEDGER_INTERVAL_MS,
    onOutputLine: process.env.PRINT_SERVER_LOG ? console.log : undefined,
    ...overrides,
    environment: { TASK_INTERVAL_MS: String(TEST_LEDGER_INTERVAL_MS), ...overrides.environment },
  };
  const stack = await startStack(options);
  const database = new pg.Pool({ connectionString: getDatabaseUrl(options.databaseName), max: 2 });
  database.on('error', (error) => console.warn(`An idle test connection closed: ${error.message}`));
  const addedServers: ServerProcess[] = [];

  async function stop(): Promise<void> {
    await Promise.all([stack.server, ...addedServers].map((server) => server.stop('SIGKILL')));
    await Promise.all([stack.stop(), database.end()]);
    await dropDatabase(options.databaseName);
  }

  try {
    await configureSampleAvailability(await ApiAdmin.signIn(stack));
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    ...stack,
    database,
    http: createHttpClient(stack.apiUrl),
    createUser: (userOptions) => createUser(stack, userOptions),
    createAdmin: (email) => ApiAdmin.signIn(stack, email),
    async addServer() {
      const server = new ServerProcess({ ...stack.environment, PORT: String(await findFreePort()) }, options);
      addedServers.push(server);
      await server.start();
      return server;
    },
    stop,
  };
}
