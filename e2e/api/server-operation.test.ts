import {
  createAcceptedAgreement,
  createDraftAgreement,
  createHttpClient,
  DEV_KEYS,
  findCode,
  OPERATOR_API_TOKEN,
  readBody,
  ServerProcess,
  findFreePort,
  startTestStack,
  type TestStack,
  createFundedAgreement,
} from '@tramo/dev-stack';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const ALLOWED_ORIGIN = 'https://app.tramo.test';
const FINGERPRINT = Array(32).fill('AB').join(':');

let stack: TestStack;

beforeAll(async () => {
  stack = await startTestStack({
    environment: {
      LOG_LEVEL: 'trace',
      CORS_ORIGINS: ALLOWED_ORIGIN,
      IOS_APP_ID: 'ABCDE12345.test.tramo',
      ANDROID_PACKAGE: 'test.tramo',
      ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
      APP_STORE_URL: 'https://store.tramo.test/ios',
    },
  });
});
afterAll(() => stack.stop());

describe('the share page', () => {
  it('links to the app and the store, and reveals no terms', async () => {
    const { agreement } = await createDraftAgreement(stack, { title: 'Confidential title' });

    const { data } = await stack.http.get(`/a/${agreement.shareCode}`);

    expect(data).toContain(`href="tramo://a/${agreement.shareCode}"`);
    expect(data).toContain('href="https://store.tramo.test/ios"');
    expect(data).not.toContain('Confidential');
  });

  it('does not echo a malformed code', async () => {
    const { status, data } = await stack.http.get(`/a/${encodeURIComponent('"><script>')}`);

    expect(status).toBe(404);
    expect(data).not.toMatch(/<script/i);
  });

  it('associates share links with the iOS app', async () => {
    const { data } = await stack.http.get('/.well-known/apple-app-site-association');

    expect(data.applinks.details).toEqual([
      { appIDs: ['ABCDE12345.test.tramo'], components: [{ '/': '/a/*' }] },
    ]);
  });

  it('associates share links with the Android app', async () => {
    const { data } = await stack.http.get('/.well-known/assetlinks.json');

    expect(data).toMatchObject([
      { target: { package_name: 'test.tramo', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });
});

describe('responses', () => {
  it('carry network time, also on an error', async () => {
    stack.network.advanceTime(86_400);
    const advancedMs = stack.network.getTime().getTime();

    await expect
      .poll(async () => Date.parse((await stack.http.get('/profile')).headers['x-network-time']))
      .toBeGreaterThanOrEqual(advancedMs);
  });

  it.each([
    [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
    ['https://other.test', undefined],
  ])('to %s allow the origin %s', async (origin, expected) => {
    const { headers } = await stack.http.get('/health', { headers: { Origin: origin } });

    expect(headers['access-control-allow-origin']).toBe(expected);
  });

  it('use the error shape for an unknown route', async () => {
    expect((await stack.http.get('/missing')).data).toEqual({
      statusCode: 404,
      code: 'not_found',
      message: expect.any(String),
    });
  });
});

describe('monitoring', () => {
  it('exports request and task metrics', async () => {
    const metrics = await readBody(createHttpClient(stack.apiUrl, OPERATOR_API_TOKEN).get('/metrics'));

    expect(metrics).toContain(
      'tramo_http_request_duration_seconds_count{method="HEAD",route="/ready",status="200"}',
    );
    expect(metrics).toContain('tramo_task_last_success_timestamp_seconds{task="network-clock"}');
  });

  it('logs a failed query without its parameters, and hides its cause from the client', async () => {
    const { http } = await stack.createUser();
    await stack.database.query(
      `ALTER TABLE profiles ADD CONSTRAINT injected_fault CHECK (push_token <> 'private-value')`,
    );

    const { data } = await http.patch('/profile', { pushToken: 'private-value' });

    expect(data).toEqual({
      statusCode: 500,
      code: 'internal_error',
      message: expect.not.stringContaining('injected_fault'),
    });
    await expect.poll(() => stack.server.outputLines.join('\n')).toContain('injected_fault');
    expect(stack.server.outputLines.join('\n')).not.toContain('private-value');
  });

  it('logs no code, token, key or share link', async () => {
    const { client, agreement } = await createFundedAgreement(stack);
    await readBody(client.http.get(`/agreements/by-code/${agreement.shareCode}`));
    await expect.poll(() => stack.server.outputLines.join('\n')).toContain('/agreements/by-code/:shareCode');

    const loggedWords = new Set(stack.server.outputLines.join('\n').split(/[^\w-]/));
    const secrets = [
      client.token,
      agreement.shareCode,
      OPERATOR_API_TOKEN,
      ...stack.mail.inbox.flatMap((email) => findCode(email) ?? []),
      ...Object.values(DEV_KEYS).map((keypair) => keypair.secret()),
    ];
    expect(secrets.filter((secret) => loggedWords.has(secret))).toEqual([]);
  });
});

describe('the process', () => {
  async function startServer(overrides: Record<string, string>) {
    await new ServerProcess({ ...stack.environment, PORT: String(await findFreePort()) }, {}).start(
      overrides,
    );
  }

  it('refuses to start without a required setting, and names it', async () => {
    await expect(startServer({ AUTH_SECRET: '' })).rejects.toThrow('AUTH_SECRET is required');
  });

  it('names DATABASE_URL when it cannot connect', async () => {
    const url = new URL(stack.environment.DATABASE_URL!);
    url.pathname += '_missing';

    await expect(startServer({ DATABASE_URL: url.href })).rejects.toThrow('DATABASE_URL is not usable');
  });

  it('refuses an RPC server of another network', async () => {
    await expect(startServer({ STELLAR_NETWORK_PASSPHRASE: 'Another network' })).rejects.toThrow(
      'STELLAR_NETWORK_PASSPHRASE differs',
    );
  });

  it.each([
    ['ESCROW_WASM_HASH', 'ab'.repeat(32)],
    ['ARBITER_ACCOUNT', DEV_KEYS.issuer.publicKey()],
  ])('refuses another %s while an accepted agreement is open', async (name, value) => {
    await createAcceptedAgreement(stack);

    await expect(startServer({ [name]: value })).rejects.toThrow(new RegExp(`${name}.* was accepted`));
  });

  it('leaves a task to the process that holds its lock, and takes over when that one ends', async () => {
    const { client, agreement } = await createAcceptedAgreement(stack);
    const lockHolder = await stack.database.connect();
    await lockHolder.query(`SELECT pg_advisory_lock(hashtextextended('task:indexer', 0))`);
    await client.confirmTransaction(await client.signFunding(agreement));
    const laterLedger = stack.network.getLedgerSequence() + 5;
    await expect.poll(() => stack.network.getLedgerSequence()).toBeGreaterThan(laterLedger);
    const whileLocked = await client.getAgreement(agreement.id);

    lockHolder.release(true);

    expect(whileLocked.status).toBe('Funding');
    await expect.poll(async () => (await client.getAgreement(agreement.id)).status).toBe('Protected');
  });

  it('keeps serving and indexing after its database connections are dropped', async () => {
    await stack.database.query(
      `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = current_database() AND application_name LIKE 'tramo%'`,
    );
    await expect.poll(async () => (await stack.http.get('/ready')).status).toBe(200);

    expect((await createFundedAgreement(stack)).agreement.status).toBe('Protected');
  });

  it('finishes a request in progress after SIGTERM', async () => {
    const { http, publicKey } = await stack.createUser();
    const lockHolder = await stack.database.connect();
    await lockHolder.query('BEGIN');
    await lockHolder.query('SELECT FROM profiles WHERE public_key = $1 FOR NO KEY UPDATE', [publicKey]);
    const update = http.patch('/profile', { displayName: 'Ana' });
    const waitingQuery = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`;
    await expect.poll(async () => (await stack.database.query(waitingQuery)).rowCount).toBe(1);

    const stopped = stack.server.stop('SIGTERM');
    await expect.poll(() => stack.http.get('/health').catch((error) => error.code)).toBe('ECONNREFUSED');
    lockHolder.release(true);

    expect((await update).data.displayName).toBe('Ana');
    await stopped;
  });
});
