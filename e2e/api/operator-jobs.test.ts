import {
  createDeliveredAgreement,
  createFundedAgreement,
  getMilestone,
  startTestStack,
  type TestStack,
} from '@tramo/dev-stack';
import type { Agreement } from '@tramo/domain/schemas';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { trackBalance } from './support/balances.ts';

const CHANNEL_COUNT = 3;

let stack: TestStack;

beforeAll(async () => {
  stack = await startTestStack({ environment: { CHANNEL_COUNT: String(CHANNEL_COUNT) } });
  await stack.addServer();
});
afterEach(() => {
  stack.network.setRpcFault(null);
  stack.network.resumeLedgers();
});
afterAll(() => stack.stop());

async function listReleaseOutcomes(agreement: Agreement) {
  const { rows } = await stack.database.query(
    `SELECT COALESCE(failure_code, status) AS outcome FROM transactions
     WHERE agreement_id = $1 AND type = 'release' ORDER BY created_at`,
    [agreement.id],
  );
  return rows.map((row) => row.outcome);
}

describe('operator jobs with two server processes', () => {
  it('use every channel once per ledger', async () => {
    const milestones = Array.from({ length: 7 }, () => ({ amount: '1' }));
    const { provider, agreement } = await createFundedAgreement(stack, { milestones, reviewDays: 1 });
    for (const index of milestones.keys())
      await provider.performAction('recordDelivery', agreement, { index });
    const getPayout = trackBalance(stack, provider.publicKey);
    stack.network.pauseLedgers();
    stack.network.advanceTime(86_400);
    stack.network.closeLedger();

    for (const expectedCount of [CHANNEL_COUNT, CHANNEL_COUNT, 1]) {
      await expect.poll(() => stack.network.countPendingTransactions()).toBe(expectedCount);
      stack.network.closeLedger();
    }

    expect(getPayout()).toBe('7');
    expect(await listReleaseOutcomes(agreement)).toHaveLength(7);
  });

  it('rebuild a dropped transaction after it expires', async () => {
    const { agreement } = await createDeliveredAgreement(stack);
    stack.network.pauseLedgers();
    stack.network.dropNextTransaction();
    stack.network.advanceTimeTo(getMilestone(agreement).reviewEndsAt!);
    stack.network.closeLedger();
    await expect.poll(() => stack.network.countPendingTransactions()).toBe(1);
    stack.network.closeLedger();

    stack.network.resumeLedgers();
    stack.network.advanceTime(600);

    await expect.poll(() => listReleaseOutcomes(agreement)).toEqual(['expired', 'Confirmed']);
  });

  it('stay queued while simulation is unavailable', async () => {
    const { agreement } = await createDeliveredAgreement(stack);
    let simulationCount = 0;
    stack.network.setRpcFault((method) =>
      method === 'simulateTransaction' && ++simulationCount <= 5 ? 'unavailable' : undefined,
    );

    stack.network.advanceTimeTo(getMilestone(agreement).reviewEndsAt!);

    await expect.poll(() => listReleaseOutcomes(agreement)).toEqual(['Confirmed']);
    expect((await stack.database.query(`SELECT FROM operator_jobs WHERE status = 'Failed'`)).rowCount).toBe(
      0,
    );
  });
});
