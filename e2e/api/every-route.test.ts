import {
  type ApiUser,
  createFundedAgreement,
  createHttpClient,
  createSamplePdf,
  getMilestone,
  type HttpClient,
  OPERATOR_API_TOKEN,
  readBody,
  type Scenario,
  startTestStack,
  type TestStack,
  XLM,
} from '@tramo/dev-stack';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { type AccessLevel, type CallerName, CALLERS, REFUSALS, ROUTES } from './support/route-table.ts';

const PATH_PARAMETER = /\{(\w+)\}/g;
const SESSION_ENDING_ROUTE = /^DELETE .*sessions?$|\/sign-out$/;

let stack: TestStack;
let scenario: Scenario;
let clients: Record<CallerName, HttpClient>;
let pathValues: Record<string, string>;

beforeAll(async () => {
  stack = await startTestStack();
  scenario = await createFundedAgreement(stack, { milestones: [{}, {}, {}] });
  const { client, provider, agreement } = scenario;
  await provider.performAction('recordDelivery', agreement, { index: 0, files: [await createSamplePdf()] });
  await provider.performAction('recordDelivery', agreement, { index: 1 });
  const disputed = getMilestone(await client.performAction('openDispute', agreement));
  pathValues = {
    agreementId: agreement.id,
    shareCode: agreement.shareCode,
    fundingHash: agreement.escrow!.fundingTxHash,
    disputedMilestoneId: disputed.id,
    deliveredMilestoneId: getMilestone(agreement, 1).id,
    pendingMilestoneId: getMilestone(agreement, 2).id,
    evidenceId: disputed.delivery!.evidence[0]!.id,
    activityId: (await readBody(client.http.get('/activity'))).items[0].id,
    partnerId: (await readBody(client.http.get('/availability'))).partners[0].id,
    address: provider.publicKey,
    assetId: XLM,
  };
  await signInCallers();
});
afterAll(() => stack.stop());

async function signInCallers() {
  const signIn = async ({ mnemonic, email }: ApiUser) =>
    (await stack.createUser({ mnemonic, email, xlm: '0' })).http;
  const walletOnly = await readBody((await signIn(scenario.client)).post('/auth/sign-out'));
  clients = {
    anonymous: stack.http,
    signedOut: createHttpClient(stack.apiUrl, walletOnly.token),
    stranger: (await stack.createUser()).http,
    client: await signIn(scenario.client),
    provider: await signIn(scenario.provider),
    admin: (await stack.createAdmin()).http,
    operator: createHttpClient(stack.apiUrl, OPERATOR_API_TOKEN),
  };
}

async function buildBody(action: string): Promise<object> {
  const upload = new FormData();
  upload.append('file', await createSamplePdf());
  const bodies: Record<string, object> = {
    prepare: { type: 'approve', milestoneId: pathValues.deliveredMilestoneId },
    accept: { shareCode: pathValues.shareCode },
    delivery: { note: 'Done.' },
    dispute: { reason: 'Incomplete.' },
    statements: { text: 'One more point.' },
    evidence: upload,
  };
  return bodies[action] ?? {};
}

async function buildRequest(route: string, getPathValue = (name: string) => pathValues[name]!) {
  const [method, path] = route.split(' ') as [string, string];
  const url = path.replace(PATH_PARAMETER, (_match, name) => getPathValue(name));
  return { method, url, data: method === 'GET' ? undefined : await buildBody(path.split('/').at(-1)!) };
}

it('lists every route of the server in the table, with its access level', async () => {
  const { paths } = await readBody(
    stack.http.get<{ paths: Record<string, Record<string, { 'x-access': AccessLevel }>> }>(
      '/docs/openapi.json',
    ),
  );
  const describeRoute = (route: string, level: string) => `${route.replace(PATH_PARAMETER, '{}')} ${level}`;

  const servedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      describeRoute(`${method.toUpperCase()} ${path}`, operation['x-access']),
    ),
  );

  expect(servedRoutes.sort()).toEqual(ROUTES.map(([route, level]) => describeRoute(route, level)).sort());
});

it('lets a stranger who knows every id read and change nothing', async () => {
  const { client, agreement } = scenario;
  const before = await client.getAgreement(agreement.id);

  const bodies: unknown[] = [];
  for (const [route] of ROUTES.filter(([name]) => !SESSION_ENDING_ROUTE.test(name))) {
    bodies.push((await clients.stranger.request(await buildRequest(route))).data);
  }

  const privateValues = [agreement.title, agreement.contractId!, client.email, client.publicKey];
  expect(privateValues.filter((value) => JSON.stringify(bodies).includes(value))).toEqual([]);
  expect(await client.getAgreement(agreement.id)).toEqual(before);
});

describe('access', () => {
  it.for(ROUTES)('%s gives each caller the expected status', async ([route, level, status, exceptions]) => {
    const statuses: Record<string, number> = {};
    for (const caller of CALLERS)
      statuses[caller] = (await clients[caller].request(await buildRequest(route))).status;
    if (SESSION_ENDING_ROUTE.test(route)) await signInCallers();

    const admitted = Object.fromEntries(CALLERS.map((caller) => [caller, status]));
    expect(statuses).toEqual({ ...admitted, ...exceptions, ...REFUSALS[level] });
  });
});

describe('malformed input', () => {
  const routes = ROUTES.filter(([route]) => !SESSION_ENDING_ROUTE.test(route));
  const getClient = (level: AccessLevel) =>
    level === 'admin' || level === 'operator' ? clients[level] : clients.client;
  const isClientError = (status: number) => status >= 400 && status < 500;

  it.for(routes.filter(([route]) => route.includes('{')))(
    '%s refuses a bad path parameter',
    async ([route, level]) => {
      for (const value of ['%00', '%E0%A4%A', `'%20OR%201=1`, '9'.repeat(2000)]) {
        const { status } = await getClient(level).request(await buildRequest(route, () => value));
        expect(status, value).toSatisfy(isClientError);
      }
    },
  );

  it.for(routes.filter(([route]) => /^(POST|PUT|PATCH)/.test(route)))(
    '%s refuses a bad body',
    async ([route, level]) => {
      for (const body of ['{"a":', 'null', '[]', `${'['.repeat(50_000)}${']'.repeat(50_000)}`]) {
        const request = {
          ...(await buildRequest(route)),
          data: Buffer.from(body),
          headers: { 'Content-Type': 'application/json' },
        };
        expect((await getClient(level).request(request)).status, body.slice(0, 10)).toSatisfy(isClientError);
      }
    },
  );

  it.for(routes.filter(([route]) => route.startsWith('GET')))(
    '%s survives a bad query',
    async ([route, level]) => {
      const request = await buildRequest(route);
      const cursors = ['[1e99]', '["\\u0000"]', `["${'9'.repeat(30)}"]`].map(
        (json) => `cursor=${Buffer.from(json).toString('base64url')}`,
      );
      for (const query of [...cursors, 'cursor=%00', 'cursor=a&cursor=b', 'filter=%00', 'search=%00']) {
        expect((await getClient(level).get(`${request.url}?${query}`)).status, query).toBeLessThan(500);
      }
    },
  );
});
