import {
  type ApiUser,
  createAcceptedAgreement,
  createDeliveredAgreement,
  createFundedAgreement,
  createSamplePdf,
  getMilestone,
  startTestStack,
  type TestStack,
} from '@tramo/dev-stack';
import { addGracePeriod } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { trackBalance } from './support/balances.ts';
import {
  blockIndexer,
  callContract,
  deployContract,
  getAgreedDeployment,
  waitForIndexer,
} from './support/direct-calls.ts';
import type { EscrowDeployment } from './support/escrow-operations.ts';
import { deployAndUpgrade, deployHostProxy } from './support/forged-deployments.ts';
import { listNotificationTypes } from './support/notifications.ts';

const RETENTION_LEDGERS = 30_000;

let stack: TestStack;
let client: ApiUser;
let provider: ApiUser;

beforeAll(async () => {
  stack = await startTestStack({ retentionLedgers: RETENTION_LEDGERS });
});
beforeEach(async () => {
  [client, provider] = await Promise.all([stack.createUser(), stack.createUser()]);
});
afterEach(() => stack.network.setRpcFault(null));
afterAll(() => stack.stop());

function discardEvents() {
  stack.network.skipLedgers(RETENTION_LEDGERS + 100);
}

async function readIndexedAgreement({ id }: Agreement) {
  await waitForIndexer(stack);
  return client.getAgreement(id);
}

describe('an outage longer than retention', () => {
  it('copies every milestone from contract storage after a restart', async () => {
    const milestones = [{ amount: '1' }, { amount: '2' }, { amount: '3' }, { amount: '4' }, { amount: '5' }];
    const { agreement } = await createFundedAgreement(stack, { client, provider, milestones });
    await stack.server.stop();
    for (const index of [0, 1, 2]) await callContract(stack, provider, 'recordDelivery', agreement, index);
    await callContract(stack, client, 'approve', agreement, 0);
    await callContract(stack, client, 'openDispute', agreement, 1);
    await callContract(stack, provider, 'refund', agreement, 3);
    discardEvents();

    await stack.server.start();

    expect(await readIndexedAgreement(agreement)).toMatchObject({
      status: 'Disputed',
      escrow: { balance: '10' },
      milestones: [
        { status: 'Released', settledBy: null, releaseTxHash: null },
        { status: 'Disputed', dispute: { status: 'Open', openedBy: null } },
        { status: 'Delivered', reviewEndsAt: expect.any(String) },
        { status: 'Refunded', deliveredAt: null },
        { status: 'Pending' },
      ],
    });
  });

  it('tells the client about a delivery whose event was lost', async () => {
    const { agreement } = await createFundedAgreement(stack, { client, provider });
    blockIndexer(stack);
    await callContract(stack, provider, 'recordDelivery', agreement);
    discardEvents();

    await readIndexedAgreement(agreement);

    expect(await listNotificationTypes(client)).toEqual(['accepted', 'delivered']);
  });

  it('combines a lost delivery with a retained approval', async () => {
    const { agreement } = await createFundedAgreement(stack, { client, provider });
    blockIndexer(stack);
    await callContract(stack, provider, 'recordDelivery', agreement);
    discardEvents();
    const txHash = await callContract(stack, client, 'approve', agreement);

    const { events } = await readIndexedAgreement(agreement);

    expect(events.slice(-2)).toMatchObject([
      { type: 'delivered', txHash: null },
      { type: 'approved', txHash },
    ]);
  });

  it('shows the files of a delivery that the server saw confirmed', async () => {
    const { agreement } = await createFundedAgreement(stack, { client, provider });
    const files = [await createSamplePdf('guide.pdf')];
    blockIndexer(stack);
    await provider.confirmTransaction(
      await provider.signMilestoneAction('recordDelivery', agreement, { files }),
    );
    discardEvents();

    const { delivery } = getMilestone(await readIndexedAgreement(agreement));

    expect(delivery?.evidence).toMatchObject([{ fileName: 'guide.pdf' }]);
  });

  it('shows the opener and the reason of a dispute that the server saw confirmed', async () => {
    const { agreement } = await createDeliveredAgreement(stack, { client, provider });
    const text = 'Two colors are missing.';
    blockIndexer(stack);
    await client.confirmTransaction(await client.signMilestoneAction('openDispute', agreement, { text }));
    discardEvents();

    const { dispute } = getMilestone(await readIndexedAgreement(agreement));

    expect(dispute).toMatchObject({ openedBy: 'client', statements: [{ text }] });
  });

  it('reads storage that was archived meanwhile', async () => {
    const { agreement } = await createFundedAgreement(stack, { client, provider });
    blockIndexer(stack);
    await callContract(stack, provider, 'refund', agreement);
    stack.network.archiveContract(agreement.contractId!);
    discardEvents();

    const current = await readIndexedAgreement(agreement);

    expect(current).toMatchObject({
      isProtected: true,
      milestones: [{ status: 'Refunded' }, { status: 'Pending' }],
    });
  });

  it('protects a deposit that the server saw confirmed', async () => {
    const { agreement } = await createAcceptedAgreement(stack, { client, provider });
    blockIndexer(stack);
    const fundingTxHash = await client.confirmTransaction(await client.signFunding(agreement));
    discardEvents();

    expect(await readIndexedAgreement(agreement)).toMatchObject({
      isProtected: true,
      escrow: { fundingTxHash },
    });
  });
});

describe('a deposit whose transaction left retention unverified', () => {
  const UNVERIFIED = {
    isProtected: false,
    escrow: { balance: '25', problem: 'unverified', fundingTxHash: null },
  };

  /** The outage starts before the deposit is confirmed, and outlasts the first deadline. */
  async function createUnverifiedDeposit() {
    const { agreement } = await createAcceptedAgreement(stack, { client, provider });
    const deposit = await client.signFunding(agreement);
    stack.network.setRpcFault((method) => (method === 'sendTransaction' ? undefined : 'unavailable'));
    await client.submitTransaction(deposit);
    stack.network.closeLedger();
    stack.network.advanceTimeTo(addGracePeriod(getMilestone(agreement).deadline));
    discardEvents();
    return readIndexedAgreement(agreement);
  }

  it('shows its balance without the badge', async () => {
    expect(await createUnverifiedDeposit()).toMatchObject(UNVERIFIED);
  });

  it('is reported to both parties, and not as expired', async () => {
    await createUnverifiedDeposit();

    expect(await listNotificationTypes(client)).toEqual(['accepted', 'protectionLost']);
    expect(await listNotificationTypes(provider)).toEqual(['protectionLost']);
  });

  it('can be reclaimed through the API, and still has no badge afterwards', async () => {
    const agreement = await createUnverifiedDeposit();
    const getChange = trackBalance(stack, client.publicKey);

    const { isProtected } = await client.performAction('reclaim', agreement);

    expect(getChange()).toBe('10');
    expect(isProtected).toBe(false);
  });

  it('has no badge when other code upgraded to the escrow', async () => {
    const { agreement } = await createAcceptedAgreement(stack, { client, provider });
    blockIndexer(stack);
    await deployAndUpgrade(stack, client, getAgreedDeployment(agreement));
    discardEvents();

    expect(await readIndexedAgreement(agreement)).toMatchObject(UNVERIFIED);
  });

  it.each<[string, (agreed: EscrowDeployment) => Promise<unknown>]>([
    ['other terms', (agreed) => deployContract(stack, client, { ...agreed, reviewDays: 30 })],
    ['other code', (agreed) => deployHostProxy(stack, client, agreed.salt)],
    ['an impossible delivery time', (agreed) => deployAndUpgrade(stack, client, agreed, 2n ** 64n - 1n)],
  ])('is ignored when its contract has %s', async (_name, deployEscrow) => {
    const { agreement } = await createAcceptedAgreement(stack, { client, provider });
    blockIndexer(stack);
    await deployEscrow(getAgreedDeployment(agreement));
    discardEvents();

    expect(await readIndexedAgreement(agreement)).toMatchObject({ status: 'Accepted', escrow: null });
  });
});
