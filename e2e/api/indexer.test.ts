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
} from '@tramo/dev-stack';
import { addDays, toEpochMs } from '@tramo/domain';
import type { Agreement, NotificationPage } from '@tramo/domain/schemas';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { callContract, deployContract, getAgreedDeployment, waitForIndexer } from './support/direct-calls.ts';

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
afterEach(() => {
  stack.network.setRpcFault(null);
  stack.network.resumeLedgers();
});
afterAll(() => stack.stop());

function blockIndexer() {
  stack.network.setRpcFault((method) => (method === 'getEvents' ? 'unavailable' : undefined));
}

function discardEvents() {
  stack.network.skipLedgers(RETENTION_LEDGERS + 100);
}

async function readIndexedAgreement({ id }: Agreement) {
  stack.network.setRpcFault(null);
  await waitForIndexer(stack);
  return client.getAgreement(id);
}

function listEventTypes({ events }: Agreement) {
  return events.map(({ type }) => type);
}

/** Oldest first. */
async function listNotificationTypes(user: ApiUser) {
  const { items } = await readBody(user.http.get<NotificationPage>('/notifications'));
  return items.map(({ type }) => type).reverse();
}

describe('a direct contract call', () => {
  it('shows a delivery, with a review period that starts at its ledger', async () => {
    const { agreement } = await createFundedAgreement(stack, { client, provider, reviewDays: 2 });
    stack.network.pauseLedgers();

    const txHash = await callContract(stack, provider, 'recordDelivery', agreement, 1);

    const deliveredAt = stack.network.getTime().toISOString();
    const current = await readIndexedAgreement(agreement);
    expect(getMilestone(current, 1)).toMatchObject({
      status: 'Delivered',
      deliveredAt,
      reviewEndsAt: addDays(deliveredAt, 2).toISOString(),
    });
    expect(current.events.at(-1)).toMatchObject({ type: 'delivered', milestoneIndex: 1, txHash });
  });

  it('does not show a stored note whose hash differs from the signed one', async () => {
    const { agreement } = await createFundedAgreement(stack, { client, provider });
    await provider.signMilestoneAction('recordDelivery', agreement, { text: 'Never submitted.' });

    await callContract(stack, provider, 'recordDelivery', agreement);

    expect(getMilestone(await readIndexedAgreement(agreement))).toMatchObject({
      status: 'Delivered',
      delivery: null,
    });
  });

  it('opens a dispute and notifies the other party', async () => {
    const { agreement } = await createDeliveredAgreement(stack, { client, provider });

    await callContract(stack, client, 'openDispute', agreement);

    const current = await readIndexedAgreement(agreement);
    expect(current.status).toBe('Disputed');
    expect(getMilestone(current).dispute).toMatchObject({
      status: 'Open',
      openedBy: 'client',
      statements: [],
    });
    expect(await listNotificationTypes(provider)).toEqual(['funded', 'disputed']);
  });

  it('closes a dispute that the provider concedes', async () => {
    const { agreement } = await createDisputedAgreement(stack, { client, provider });

    const txHash = await callContract(stack, provider, 'refund', agreement);

    const current = await readIndexedAgreement(agreement);
    expect(current.status).toBe('Protected');
    expect(getMilestone(current)).toMatchObject({
      status: 'Refunded',
      settledBy: 'refund',
      releaseTxHash: txHash,
      dispute: { status: 'ResolvedRefund', txHash },
    });
  });

  it('gives a complete timeline for an agreement that is funded and settled within one batch', async () => {
    const { agreement } = await createAcceptedAgreement(stack, { client, provider });
    blockIndexer();

    const contract = await deployContract(stack, client, getAgreedDeployment(agreement));
    await callContract(stack, provider, 'recordDelivery', contract, 1);
    await callContract(stack, provider, 'refund', contract, 0);
    await callContract(stack, client, 'openDispute', contract, 1);
    await callContract(stack, client, 'approve', contract, 1);

    const current = await readIndexedAgreement(agreement);
    expect(current.status).toBe('Completed');
    expect(listEventTypes(current).slice(2)).toEqual([
      'funded',
      'delivered',
      'refunded',
      'disputed',
      'approved',
      'completed',
    ]);
  });
});

describe('an outage within retention', () => {
  it('loses no event, also across more ledgers than one request scans', async () => {
    const { agreement } = await createFundedAgreement(stack, { client, provider });
    blockIndexer();
    stack.network.skipLedgers(12_000);
    const txHash = await callContract(stack, provider, 'refund', agreement);
    stack.network.skipLedgers(12_000);

    expect(getMilestone(await readIndexedAgreement(agreement))).toMatchObject({
      settledBy: 'refund',
      releaseTxHash: txHash,
    });
  });
});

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
    blockIndexer();
    await callContract(stack, provider, 'recordDelivery', agreement);
    discardEvents();

    await readIndexedAgreement(agreement);

    expect(await listNotificationTypes(client)).toEqual(['accepted', 'delivered']);
  });

  it('combines a lost delivery with a retained approval', async () => {
    const { agreement } = await createFundedAgreement(stack, { client, provider });
    blockIndexer();
    await callContract(stack, provider, 'recordDelivery', agreement);
    discardEvents();
    const txHash = await callContract(stack, client, 'approve', agreement);

    const { events } = await readIndexedAgreement(agreement);

    expect(events.slice(-2)).toMatchObject([
      { type: 'delivered', txHash: null },
      { type: 'approved', txHash },
    ]);
  });

  it('reads storage that was archived meanwhile', async () => {
    const { agreement } = await createFundedAgreement(stack, { client, provider });
    blockIndexer();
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
    blockIndexer();
    const fundingTxHash = await client.confirmTransaction(await client.signFunding(agreement));
    discardEvents();

    expect(await readIndexedAgreement(agreement)).toMatchObject({
      isProtected: true,
      escrow: { fundingTxHash },
    });
  });

  it('does not protect a deployment that can no longer be verified', async () => {
    const { agreement } = await createAcceptedAgreement(stack, { client, provider });
    blockIndexer();
    await deployContract(stack, client, getAgreedDeployment(agreement));
    discardEvents();

    expect(await readIndexedAgreement(agreement)).toMatchObject({ status: 'Accepted', isProtected: false });
  });
});

describe('the first deadline', () => {
  function advanceToFirstDeadline(agreement: Agreement, offsetSeconds = 0) {
    stack.network.pauseLedgers();
    stack.network.advanceTimeTo(new Date(toEpochMs(getMilestone(agreement).deadline) + offsetSeconds * 1000));
  }

  it('does not cancel an unfunded agreement one second early', async () => {
    const { agreement } = await createAcceptedAgreement(stack, { client, provider });

    advanceToFirstDeadline(agreement, -1);

    expect((await readIndexedAgreement(agreement)).status).toBe('Accepted');
  });

  it('cancels an unfunded agreement and tells both parties', async () => {
    const { agreement } = await createAcceptedAgreement(stack, { client, provider });

    advanceToFirstDeadline(agreement);

    const current = await readIndexedAgreement(agreement);
    expect([current.status, listEventTypes(current).at(-1)]).toEqual(['Cancelled', 'expired']);
    expect(await listNotificationTypes(client)).toContain('expired');
    expect(await listNotificationTypes(provider)).toContain('expired');
  });

  it('cancels a draft', async () => {
    const { agreement } = await createDraftAgreement(stack, { client, provider });

    advanceToFirstDeadline(agreement);

    expect((await readIndexedAgreement(agreement)).status).toBe('Cancelled');
  });

  it('does not cancel a deposit made in the last second and indexed late', async () => {
    const { agreement } = await createAcceptedAgreement(stack, { client, provider });
    blockIndexer();
    advanceToFirstDeadline(agreement, -1);
    await deployContract(stack, client, getAgreedDeployment(agreement));

    advanceToFirstDeadline(agreement, 3_600);

    expect((await readIndexedAgreement(agreement)).status).toBe('Protected');
  });
});
