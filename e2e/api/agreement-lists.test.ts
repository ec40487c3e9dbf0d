import {
  type ApiUser,
  createAcceptedAgreement,
  createDeliveredAgreement,
  createDisputedAgreement,
  createDraftAgreement,
  createFundedAgreement,
  getMilestone,
  readBody,
  startTestStack,
  type TestStack,
  USDC,
  XLM,
} from '@tramo/dev-stack';
import { addGracePeriod } from '@tramo/domain';
import { type AgreementFilter, type AgreementPage, agreementPageSchema } from '@tramo/domain/schemas';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

let stack: TestStack;

beforeAll(async () => {
  stack = await startTestStack();
});
afterEach(() => stack.network.resumeLedgers());
afterAll(() => stack.stop());

function getPage(user: ApiUser, filter: AgreementFilter, cursor?: string | null) {
  return readBody(user.http.get<AgreementPage>('/agreements', { params: { filter, cursor } }));
}

async function listIds(user: ApiUser, filter: AgreementFilter) {
  return (await getPage(user, filter)).items.map(({ id }) => id);
}

/** Alternates the user's role, and returns the ids newest first. */
async function createDrafts(user: ApiUser, draftCount: number) {
  const ids = [];
  for (let index = 0; index < draftCount; index++) {
    const role = index % 2 === 0 ? 'client' : 'provider';
    ids.unshift((await createDraftAgreement(stack, { client: user, provider: user, role })).agreement.id);
  }
  return ids;
}

describe('the list', () => {
  it('describes an agreement from the viewer’s side', async () => {
    const client = await stack.createUser({ displayName: 'Ana' });
    const { provider } = await createFundedAgreement(stack, { client });

    const page = await getPage(provider, 'active');

    expect(page).toEqual(agreementPageSchema.parse(page));
    expect(page.items).toMatchObject([
      {
        viewerRole: 'provider',
        counterparty: { publicKey: client.publicKey, displayName: 'Ana' },
        total: '25',
        isProtected: true,
        milestones: [{ amount: '10' }, { amount: '15' }],
      },
    ]);
  });

  it('keeps the largest amount exact', async () => {
    const amount = '922337203685.4775807';

    const { client } = await createDraftAgreement(stack, { milestones: [{ amount }] });

    expect((await getPage(client, 'active')).items).toMatchObject([
      { total: amount, milestones: [{ amount }] },
    ]);
  });

  it('moves a cancelled agreement from Active to Closed', async () => {
    const { client, agreement } = await createDraftAgreement(stack);

    await readBody(client.http.post(`/agreements/${agreement.id}/cancel`));

    expect(await listIds(client, 'active')).toEqual([]);
    expect(await listIds(client, 'closed')).toEqual([agreement.id]);
  });

  it('pages through both roles, newest first, while new agreements arrive', async () => {
    const user = await stack.createUser();
    const expectedIds = await createDrafts(user, 25);

    const firstPage = await getPage(user, 'active');
    await createDrafts(user, 2);
    const secondPage = await getPage(user, 'active', firstPage.nextCursor);

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('works while the RPC server is unavailable', async ({ onTestFinished }) => {
    const { client, agreement } = await createDraftAgreement(stack);
    stack.network.setRpcFault(() => 'unavailable');
    onTestFinished(() => stack.network.setRpcFault(null));

    expect(await listIds(client, 'active')).toEqual([agreement.id]);
  });
});

describe('Awaiting me', () => {
  it('lists an agreement only for the party whose turn it is', async () => {
    const { client, provider, agreement } = await createFundedAgreement(stack);

    expect(await listIds(provider, 'awaiting')).toEqual([agreement.id]);
    expect(await listIds(client, 'awaiting')).toEqual([]);
  });

  it('lists a dispute for the other party until they add a statement', async () => {
    const { client, provider, agreement } = await createDisputedAgreement(stack, { milestones: [{}] });
    const statementsPath = `/milestones/${getMilestone(agreement).id}/statements`;
    await readBody(client.http.post(statementsPath, { text: 'One more point.' }));
    expect(await listIds(provider, 'awaiting')).toEqual([agreement.id]);

    await readBody(provider.http.post(statementsPath, { text: 'It matches the brief.' }));

    expect(await listIds(provider, 'awaiting')).toEqual([]);
  });

  it('follows network time', async () => {
    const { client, agreement } = await createFundedAgreement(stack);

    stack.network.advanceTimeTo(addGracePeriod(agreement.milestones[0]!.deadline));

    await expect.poll(() => listIds(client, 'awaiting')).toEqual([agreement.id]);
  });

  it('finds an agreement behind more than a page of others', async () => {
    const { client, agreement } = await createAcceptedAgreement(stack);
    await createDrafts(client, 22);

    expect(await listIds(client, 'awaiting')).toEqual([agreement.id]);
  });
});

describe('a pending transaction', () => {
  it('shows a deposit as Funding, without protection', async () => {
    const { client, provider, agreement } = await createAcceptedAgreement(stack);
    stack.network.pauseLedgers();

    await client.submitTransaction(await client.signFunding(agreement));

    const expected = { status: 'Funding', isProtected: false };
    expect((await getPage(provider, 'active')).items).toMatchObject([expected]);
    expect(await provider.getAgreement(agreement.id)).toMatchObject(expected);
  });

  it('shows an approval as Approved, which no longer awaits the client', async () => {
    const { client, agreement } = await createDeliveredAgreement(stack);
    stack.network.pauseLedgers();

    await client.submitTransaction(await client.signMilestoneAction('approve', agreement));

    expect((await client.getAgreement(agreement.id)).milestones).toMatchObject([
      { status: 'Approved', pendingAction: 'approve' },
      { status: 'Pending', pendingAction: null },
    ]);
    expect(await listIds(client, 'awaiting')).toEqual([]);
  });
});

describe('the overview', () => {
  it('sums the unpaid milestones of protected agreements by asset', async () => {
    const { client, provider, agreement } = await createDeliveredAgreement(stack);
    await client.performAction('approve', agreement);
    await createFundedAgreement(stack, { client, provider });
    await createFundedAgreement(stack, { client, provider, assetId: USDC });
    await createAcceptedAgreement(stack, { client, provider });

    expect((await client.http.get('/agreements/overview')).data).toMatchObject({
      protectedCount: 3,
      heldAmounts: [
        { assetId: USDC, role: 'client', amount: '25' },
        { assetId: XLM, role: 'client', amount: '40' },
      ],
    });
  });

  it('puts the step that is due first at the top', async () => {
    const { client, provider, agreement: inReview } = await createDeliveredAgreement(stack);
    const { agreement: unfunded } = await createAcceptedAgreement(stack, { client, provider });

    expect((await client.http.get('/agreements/overview')).data).toMatchObject({
      awaitingCount: 2,
      awaiting: [{ id: inReview.id }, { id: unfunded.id }],
    });
  });
});
