import {
  type ApiUser,
  createAcceptedAgreement,
  createDraftAgreement,
  createFundedAgreement,
  EURC,
  readBody,
  startTestStack,
  type TestStack,
  USDC,
  XLM,
} from '@tramo/dev-stack';
import type { Agreement } from '@tramo/domain/schemas';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { trackBalance } from './support/balances.ts';

// Without auto-release, advancing time starts no operator transaction that a fault could hit instead.
const TERMS = { autoRelease: false };

let stack: TestStack;

beforeAll(async () => {
  stack = await startTestStack();
});
afterAll(() => stack.stop());

async function prepareFunding(user: ApiUser, agreement: Agreement) {
  return (await user.http.post('/tx/prepare', { type: 'fund', agreementId: agreement.id })).data;
}

describe('funding', () => {
  it('locks 20 milestones for no more than the quoted network fee', async () => {
    const milestones = Array.from({ length: 20 }, () => ({ amount: '1' }));
    const { client, agreement } = await createAcceptedAgreement(stack, {
      ...TERMS,
      assetId: USDC,
      milestones,
    });
    const getChange = trackBalance(stack, client.publicKey, XLM);
    const deposit = await client.signFunding(agreement);

    await client.confirmTransaction(deposit);

    expect(-Number(getChange())).toBeLessThanOrEqual(Number(deposit.quote.networkFee));
  });

  it('needs more than 26 XLM for 25 plus the fee', async () => {
    const client = await stack.createUser({ xlm: '26' });
    const { agreement } = await createAcceptedAgreement(stack, { client });

    expect((await prepareFunding(client, agreement)).message).toMatch(/^Insufficient balance/);
  });

  it('needs XLM for the network fee of a USDC deposit', async () => {
    const client = await stack.createUser({ xlm: '1.5', usdc: '100' });
    const { agreement } = await createAcceptedAgreement(stack, { client, assetId: USDC });

    expect((await prepareFunding(client, agreement)).message).toMatch(/XLM for the network/);
  });

  it('is only for the client', async () => {
    const { provider, agreement } = await createAcceptedAgreement(stack);

    expect((await prepareFunding(provider, agreement)).statusCode).toBe(403);
    expect((await prepareFunding(await stack.createUser(), agreement)).statusCode).toBe(404);
  });

  it.each([
    ['a draft', createDraftAgreement, 'has to accept'],
    ['a funded agreement', createFundedAgreement, 'already funded'],
  ])('is refused for %s', async (_description, createScenario, expectedText) => {
    const { client, agreement } = await createScenario(stack, TERMS);

    expect(await prepareFunding(client, agreement)).toMatchObject({
      statusCode: 409,
      message: expect.stringContaining(expectedText),
    });
  });

  it.each(['client', 'provider'] as const)('checks availability again for the %s', async (role) => {
    const parties = {
      client: await stack.createUser({ eurc: '100' }),
      provider: await stack.createUser({ eurc: '0' }),
    };
    const { agreement } = await createAcceptedAgreement(stack, { ...parties, assetId: EURC });

    await readBody(parties[role].http.patch('/profile', { country: 'MX' }));

    expect(await prepareFunding(parties.client, agreement)).toMatchObject({
      statusCode: 403,
      code: 'not_available',
    });
  });

  it('returns to Accepted when the deposit fails, and can be repeated', async () => {
    const { client, agreement } = await createAcceptedAgreement(stack, TERMS);
    const deposit = await client.signFunding(agreement);
    stack.network.failNextTransaction();

    await client.submitTransaction(deposit);

    expect((await client.waitForTransaction(deposit.hash)).status).toBe('failed');
    expect((await client.getAgreement(agreement.id)).status).toBe('Accepted');
    expect((await client.fundAgreement(agreement)).status).toBe('Protected');
  });

  it('is Funding while a dropped deposit is valid, and Accepted once it expires', async () => {
    const { client, agreement } = await createAcceptedAgreement(stack, TERMS);
    const deposit = await client.signFunding(agreement);
    stack.network.dropNextTransaction();
    await client.submitTransaction(deposit);
    stack.network.closeLedger();
    expect((await client.getAgreement(agreement.id)).status).toBe('Funding');

    stack.network.advanceTimeTo(new Date((deposit.parameters.expiresAt + 1) * 1000));

    expect((await client.waitForTransaction(deposit.hash)).failure?.code).toBe('expired');
    expect((await client.getAgreement(agreement.id)).status).toBe('Accepted');
  });
});
