import { randomUUID } from 'node:crypto';
import {
  ADMIN_EMAILS,
  type ApiAdmin,
  createDeliveredAgreement,
  createHttpClient,
  getMilestone,
  NETWORK_SETTINGS,
  OPERATOR_API_TOKEN,
  readBody,
  receiveCode,
  startTestStack,
  type TestStack,
  USDC,
  XLM,
} from '@tramo/dev-stack';
import { isRateFresh, toStroops } from '@tramo/domain';
import type { AuditPage, OperationsReport, Partner, PartnerInput } from '@tramo/domain/schemas';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { listAuditEntries, readConfig } from './support/rules.ts';

let stack: TestStack;
let admin: ApiAdmin;

beforeAll(async () => {
  stack = await startTestStack();
  admin = await stack.createAdmin();
});
afterAll(() => stack.stop());

describe('console sign-in', () => {
  const postCodeRequest = (email: string) => stack.http.post('/admin/auth/request', { email });

  it('sends no code to an email outside ADMIN_EMAILS', async () => {
    await readBody(postCodeRequest('stranger@tramo.test'));
    await receiveCode(stack.mail, admin.email, () => postCodeRequest(admin.email));

    expect(stack.mail.listEmails('stranger@tramo.test')).toEqual([]);
  });

  it('answers an administrator like any other email, without waiting for SMTP to accept the code', async () => {
    stack.mail.selectFault = vi.fn().mockReturnValueOnce('timeout').mockReturnValue(null);

    const adminResponse = await postCodeRequest(ADMIN_EMAILS[1]);
    const response = await postCodeRequest('another.stranger@tramo.test');

    expect([adminResponse.status, adminResponse.data]).toEqual([response.status, response.data]);
    await expect.poll(() => stack.mail.selectFault, { timeout: 10_000 }).toHaveBeenCalledOnce();
  });

  it('refuses an administrator’s code for the app', async () => {
    const { email } = admin;
    const code = await receiveCode(stack.mail, email, () => stack.http.post('/auth/request', { email }));

    expect((await stack.http.post('/admin/auth/verify', { email, code })).status).toBe(401);
  });

  it('refuses an administrator’s app session', async () => {
    const user = await stack.createUser({ email: admin.email });

    expect((await user.http.get('/admin/cases')).status).toBe(403);
  });

  it('revokes the token at sign-out', async () => {
    const { http } = await stack.createAdmin();

    await http.delete('/admin/auth/session');

    expect((await http.get('/admin/auth/session')).status).toBe(401);
  });

  it('audits sign-in and sign-out', async () => {
    const { http, email } = await stack.createAdmin(ADMIN_EMAILS[1]);

    await http.delete('/admin/auth/session');

    expect(await listAuditEntries(admin, email)).toMatchObject([
      { action: 'session.revoked' },
      { action: 'session.created' },
    ]);
  });
});

describe('partners', () => {
  const usdcTerms = { assetId: USDC, minAmount: '5', maxAmount: '500', fixedFee: '1', feeRate: '0.02' };
  const input: PartnerInput = {
    name: 'Andes Cash',
    description: '',
    feature: 'cashWithdrawal',
    countries: ['CL', 'PE'],
    methods: ['Cash pickup'],
    assets: [usdcTerms],
    hasLiquidity: true,
    url: 'https://andes.example',
  };

  async function createPartner() {
    return (await readBody(admin.http.post<Partner>('/admin/partners', input))).id;
  }

  async function findPartner(partnerId: string) {
    return (await readConfig(admin)).partners.find(({ id }) => id === partnerId);
  }

  it('publishes a new partner', async () => {
    const id = await createPartner();

    expect(await findPartner(id)).toEqual({ ...input, id });
  });

  it('publishes a change of liquidity', async () => {
    const id = await createPartner();

    await admin.http.put(`/admin/partners/${id}`, { ...input, hasLiquidity: false });

    expect((await findPartner(id))?.hasLiquidity).toBe(false);
  });

  it('keeps a removed partner’s details in the audit log only', async () => {
    const id = await createPartner();

    await admin.http.delete(`/admin/partners/${id}`);

    expect(await findPartner(id)).toBeUndefined();
    expect((await listAuditEntries(admin, id))[0]).toMatchObject({
      action: 'partner.deleted',
      oldValues: { url: input.url },
    });
  });

  it('answers 404 for a partner that does not exist', async () => {
    expect((await admin.http.put(`/admin/partners/${randomUUID()}`, input)).status).toBe(404);
  });

  it.each([
    ['an http address', { url: 'http://andes.example' }, /https/],
    ['a script address', { url: 'javascript:alert(1)' }, /https/],
    ['a NUL byte in the address', { url: 'https://andes.example/a\0b' }, /without spaces/],
    ['no country', { countries: [] }, /country/],
    ['no asset', { assets: [] }, /at least one asset/],
    ['a repeated asset', { assets: [usdcTerms, usdcTerms] }, /once/],
    [
      'an asset that is not configured',
      { assets: [{ ...usdcTerms, assetId: USDC.replace('USDC', 'ABC') }] },
      /ABC/,
    ],
    ['a maximum below the minimum', { assets: [{ ...usdcTerms, maxAmount: '4' }] }, /below the minimum/],
    ['a limit that is not a number', { assets: [{ ...usdcTerms, minAmount: 'five' }] }, /number/],
    ['a fee rate above 1', { assets: [{ ...usdcTerms, feeRate: '2' }] }, /between 0 and 1/],
  ])('refuses %s', async (_name, overrides, message) => {
    const { data } = await admin.http.post('/admin/partners', { ...input, ...overrides });

    expect(data).toMatchObject({ statusCode: 422, message: expect.stringMatching(message) });
  });
});

describe('rates', () => {
  function putRates(...rates: object[]) {
    return createHttpClient(stack.apiUrl, OPERATOR_API_TOKEN).put('/operator/rates', { rates });
  }

  async function findRate(currency: string) {
    return (await readConfig(admin)).rates.find((rate) => rate.assetId === XLM && rate.currency === currency);
  }

  it('are set with the operator token, and audited as the operator’s', async () => {
    await putRates({ assetId: XLM, currency: 'usd', rate: '0.3100001' });

    expect((await findRate('USD'))?.rate).toBe('0.3100001');
    expect((await listAuditEntries(admin))[0]).toMatchObject({
      actor: 'operator-api',
      newValues: { 'XLM/USD': '0.3100001' },
    });
  });

  it('are removed by a null rate', async () => {
    await putRates({ assetId: XLM, currency: 'BRL', rate: null });

    expect(await findRate('BRL')).toBeUndefined();
  });

  it('age separately, by network time', async () => {
    stack.network.advanceTime(24 * 3600);

    await putRates({ assetId: XLM, currency: 'EUR', rate: '0.2' });

    const rates = [await findRate('EUR'), await findRate('MXN')];
    expect(rates.map((rate) => isRateFresh(rate!, stack.network.getTime()))).toEqual([true, false]);
  });

  it.each([
    ['a zero rate', { rate: '0' }],
    ['a negative rate', { rate: '-1' }],
    ['a JSON number', { rate: 1.5 }],
    ['an unknown currency', { currency: 'QQQ' }],
    ['a repeated pair', { currency: 'chf' }],
    ['an asset that is not configured', { assetId: USDC.replace('USDC', 'ABC') }],
  ])('are all refused beside %s', async (_name, overrides) => {
    const response = await putRates(
      { assetId: XLM, currency: 'CHF', rate: '1' },
      { assetId: XLM, currency: 'JPY', rate: '1', ...overrides },
    );

    expect(response.status).toBe(422);
    expect(await findRate('CHF')).toBeUndefined();
  });
});

describe('the audit log', () => {
  it('pages without repeating or skipping an entry while new ones arrive', async () => {
    const setRate = (rate: number) =>
      readBody(
        admin.http.put('/admin/rates', { rates: [{ assetId: XLM, currency: 'KES', rate: String(rate) }] }),
      );
    const readPage = (cursor?: string | null) =>
      readBody(admin.http.get<AuditPage>('/admin/audit', { params: { cursor } }));
    for (let rate = 1; rate <= 60; rate++) await setRate(rate);

    const firstPage = await readPage();
    await setRate(61);
    const secondPage = await readPage(firstPage.nextCursor);

    const rates = [...firstPage.items, ...secondPage.items].flatMap(
      ({ newValues }) => newValues['XLM/KES'] ?? [],
    );
    expect(rates).toEqual(Array.from({ length: 60 }, (_, index) => String(60 - index)));
  });

  it('refuses a malformed cursor', async () => {
    expect((await admin.http.get('/admin/audit?cursor=abc')).status).toBe(422);
  });
});

describe('the operations report', () => {
  const readReport = () => readBody(admin.http.get<OperationsReport>('/admin/operations'));
  const readNetwork = async () => (await readReport()).network!;

  afterEach(() => stack.network.setRpcFault(null));

  it('shows a growing lag while the indexer cannot read events', async () => {
    stack.network.setRpcFault((method) => (method === 'getEvents' ? 'unavailable' : undefined));

    await expect.poll(async () => (await readNetwork()).indexerLagLedgers).toBeGreaterThan(12);
  });

  it('follows the fee account’s balance', async () => {
    const balance = toStroops((await readNetwork()).feeAccountBalance);

    stack.network.fundAccount(NETWORK_SETTINGS.feeAccount, toStroops('5'));

    expect(toStroops((await readNetwork()).feeAccountBalance)).toBe(balance + toStroops('5'));
  });

  it('shows the remaining TTL of the contract code', async () => {
    stack.network.setCodeTtl(NETWORK_SETTINGS.escrowWasmHash, 3_000_000);

    expect((await readNetwork()).codeTtlLedgers).toBeCloseTo(3_000_000, -4);
  });

  it('lists a failing payout with its cause', async () => {
    const { provider, agreement } = await createDeliveredAgreement(stack, { assetId: USDC });
    stack.network.setAuthorized(provider.publicKey, USDC, false);

    stack.network.advanceTimeTo(getMilestone(agreement).reviewEndsAt!);

    await expect.poll(readReport).toMatchObject({
      failingPayoutCount: 1,
      failingPayouts: [{ milestoneId: getMilestone(agreement).id, amount: '10', problem: 'recipientFrozen' }],
    });
  });

  it('is exported as metrics', async () => {
    const metrics = await readBody(createHttpClient(stack.apiUrl, OPERATOR_API_TOKEN).get('/metrics'));

    expect(metrics).toMatch(/^tramo_fee_account_balance_xlm [1-9]/m);
  });

  it('exports an RPC outage as a metric', async () => {
    stack.network.setRpcFault(() => 'unavailable');

    const metrics = await readBody(createHttpClient(stack.apiUrl, OPERATOR_API_TOKEN).get('/metrics'));

    expect(metrics).toContain('\ntramo_rpc_up 0');
  });

  it('still answers while the RPC server is down', async () => {
    stack.network.setRpcFault(() => 'unavailable');

    expect(await readReport()).toMatchObject({ network: null, feeAccount: NETWORK_SETTINGS.feeAccount });
  });
});
