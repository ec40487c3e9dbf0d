import {
  type ApiUser,
  createAcceptedAgreement,
  createDeliveredAgreement,
  createDisputedAgreement,
  createDraftAgreement,
  createFundedAgreement,
  getMilestone,
  startTestStack,
  type TestStack,
} from '@tramo/dev-stack';
import { addDays, toEpochMs } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  blockIndexer,
  callContract,
  deployContract,
  getAgreedDeployment,
  waitForIndexer,
} from './support/direct-calls.ts';
import { listNotificationTypes } from './support/notifications.ts';

let stack: TestStack;
let client: ApiUser;
let provider: ApiUser;

beforeAll(async () => {
  stack = await startTestStack();
});
beforeEach(async () => {
  [client, provider] = await Promise.all([stack.createUser(), stack.createUser()]);
});
afterEach(() => {
  stack.network.setRpcFault(null);
  stack.network.resumeLedgers();
});
afterAll(() => stack.stop());

async function readIndexedAgreement({ id }: Agreement) {
  await waitForIndexer(stack);
  return client.getAgreement(id);
}

function listEventTypes({ events }: Agreement) {
  return events.map(({ type }) => type);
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
    blockIndexer(stack);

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
    blockIndexer(stack);
    stack.network.skipLedgers(12_000);
    const txHash = await callContract(stack, provider, 'refund', agreement);
    stack.network.skipLedgers(12_000);

    expect(getMilestone(await readIndexedAgreement(agreement))).toMatchObject({
      settledBy: 'refund',
      releaseTxHash: txHash,
    });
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
    blockIndexer(stack);
    advanceToFirstDeadline(agreement, -1);
    await deployContract(stack, client, getAgreedDeployment(agreement));

    advanceToFirstDeadline(agreement, 3_600);

    expect((await readIndexedAgreement(agreement)).status).toBe('Protected');
  });
});
