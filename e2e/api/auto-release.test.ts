import { Asset, Operation, rpc, xdr } from '@stellar/stellar-sdk';
import {
  type ApiUser,
  createDeliveredAgreement,
  createDisputedAgreement,
  DEV_KEYS,
  getMilestone,
  NETWORK_SETTINGS,
  type Scenario,
  startTestStack,
  USDC,
  waitUntil,
  XLM,
} from '@tramo/dev-stack';
import { toStroops } from '@tramo/domain';
import { afterAll, afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { getSdkKeypair } from './support/direct-calls.ts';
import { buildCallOperation } from './support/escrow-operations.ts';
import { listNotificationTypes, waitForNotification } from './support/notifications.ts';
import { SdkClient } from './support/sdk-client.ts';

const LEDGERS_PER_DAY = 17_280;

const stack = await startTestStack();
const { network } = stack;
const { feeAccount, escrowWasmHash } = NETWORK_SETTINGS;
afterAll(() => stack.stop());
afterEach(() => {
  network.resumeLedgers();
  network.setRpcFault(null);
});

function createDelivery() {
  return createDeliveredAgreement(stack, { assetId: USDC, reviewDays: 1 });
}

function advanceToReviewEnd({ agreement }: Scenario, offsetSeconds = 0) {
  network.advanceTimeTo(new Date(Date.parse(getMilestone(agreement).reviewEndsAt!) + offsetSeconds * 1000));
}

async function readMilestone({ client, agreement }: Scenario) {
  return getMilestone(await client.getAgreement(agreement.id));
}

async function expectSinglePayout(scenario: Scenario) {
  await expect
    .poll(() => readMilestone(scenario))
    .toMatchObject({ status: 'Released', settledBy: 'release', payoutProblem: null });
  expect(network.getBalance(scenario.provider.publicKey, USDC)).toBe(toStroops('10'));
}

async function listReleaseStatuses({ agreement }: Scenario) {
  const { rows } = await stack.database.query(
    `SELECT status FROM transactions WHERE type = 'release' AND agreement_id = $1 ORDER BY created_at`,
    [agreement.id],
  );
  return rows.map(({ status }) => status);
}

function waitForAttempts({ agreement }: Scenario, attemptCount: number) {
  const sql = 'SELECT FROM payout_retries WHERE milestone_id = $1 AND attempt_count >= $2';
  const values = [getMilestone(agreement).id, attemptCount];
  return expect.poll(async () => (await stack.database.query(sql, values)).rowCount).toBe(1);
}

/** Changes the trustline from another wallet; a limit of 0 removes it. */
function setTrustlineLimit(user: ApiUser, limit: string) {
  const operation = Operation.changeTrust({ asset: new Asset('USDC', DEV_KEYS.issuer.publicKey()), limit });
  return new SdkClient(network).submitOperations(getSdkKeypair(user), [operation]);
}

describe('automatic release', () => {
  it('pays the provider at reviewEndsAt, at no cost to either party', async () => {
    const scenario = await createDelivery();
    const getXlmBalances = () =>
      [scenario.client, scenario.provider].map(({ publicKey }) => network.getBalance(publicKey, XLM));
    const expectedBalances = getXlmBalances();

    advanceToReviewEnd(scenario);

    await expectSinglePayout(scenario);
    expect(getXlmBalances()).toEqual(expectedBalances);
  });

  it('leaves milestones that are in review, disputed or without auto-release', async () => {
    const ineligible = await Promise.all([
      createDeliveredAgreement(stack, { reviewDays: 2 }),
      createDisputedAgreement(stack, { reviewDays: 1 }),
      createDeliveredAgreement(stack, { reviewDays: 1, autoRelease: false }),
    ]);
    onTestFinished(
      async () => void (await ineligible[0].client.performAction('approve', ineligible[0].agreement)),
    );
    const due = await createDelivery();

    advanceToReviewEnd(due);
    await expectSinglePayout(due);

    expect(await Promise.all(ineligible.map(listReleaseStatuses))).toEqual([[], [], []]);
  });

  it('submits one transaction per milestone when two processes start after downtime', async () => {
    const scenarios = await Promise.all(Array.from({ length: 12 }, createDelivery));
    await stack.server.stop('SIGKILL');
    network.advanceTime(86_400);

    const [secondServer] = await Promise.all([stack.addServer(), stack.server.start()]);
    onTestFinished(() => secondServer.stop());

    for (const scenario of scenarios) {
      await expectSinglePayout(scenario);
      await expect.poll(() => listReleaseStatuses(scenario)).toEqual(['Confirmed']);
    }
  });

  it('retries a release that failed in a ledger, without alarming the parties', async () => {
    const scenario = await createDelivery();
    network.failNextTransaction();

    advanceToReviewEnd(scenario);

    await expectSinglePayout(scenario);
    await expect.poll(() => listReleaseStatuses(scenario)).toEqual(['Failed', 'Confirmed']);
    expect(await listNotificationTypes(scenario.provider)).toEqual(['funded', 'released']);
  });

  it('reports no problem when a direct call paid the milestone and the indexer is behind', async () => {
    const scenario = await createDeliveredAgreement(stack, { assetId: USDC, milestones: [{ amount: '10' }] });
    const { client, provider, agreement } = scenario;
    network.setRpcFault((method) => (method === 'getEvents' ? 'unavailable' : undefined));
    const approval = buildCallOperation(agreement.contractId!, 'approve', 0, client.publicKey);
    await new SdkClient(network).invokeHostFunction(getSdkKeypair(client), approval);

    advanceToReviewEnd(scenario);
    await waitForAttempts(scenario, 1);

    expect(await listNotificationTypes(provider)).toEqual(['funded']);
    expect((await readMilestone(scenario)).payoutProblem).toBeNull();
  });

  it('restores archived contract storage and pays once', async () => {
    const scenario = await createDelivery();
    network.archiveContract(scenario.agreement.contractId!);

    advanceToReviewEnd(scenario);

    await expectSinglePayout(scenario);
  });

  it('outbids surge pricing', async () => {
    const scenario = await createDelivery();
    network.setSurgeFee(50_000n);
    onTestFinished(() => network.setSurgeFee(null));

    advanceToReviewEnd(scenario);

    await expectSinglePayout(scenario);
  });
});

describe('a dispute that races automatic release', () => {
  /** Leaves the dispute pending, with ledgers paused one second before reviewEndsAt. */
  async function submitLateDispute() {
    const scenario = await createDelivery();
    network.pauseLedgers();
    advanceToReviewEnd(scenario, -1);
    network.closeLedger();
    const dispute = await scenario.client.signMilestoneAction('openDispute', scenario.agreement);
    await scenario.client.submitTransaction(dispute);
    await waitUntil('the dispute is pending', () => network.countPendingTransactions() === 1);
    return { scenario, disputeHash: dispute.hash };
  }

  it('wins in the last ledger before reviewEndsAt', async () => {
    const { scenario } = await submitLateDispute();

    network.closeLedger();
    advanceToReviewEnd(scenario);
    network.closeLedger();

    await expect
      .poll(() => readMilestone(scenario))
      .toMatchObject({ status: 'Disputed', payoutProblem: null });
    expect(await listNotificationTypes(scenario.provider)).toEqual(['funded', 'disputed']);
    expect(await listReleaseStatuses(scenario)).toEqual([]);
  });

  it('loses in a ledger that closes at reviewEndsAt', async () => {
    const { scenario, disputeHash } = await submitLateDispute();

    advanceToReviewEnd(scenario);
    network.closeLedger();
    network.resumeLedgers();

    expect(await scenario.client.waitForTransaction(disputeHash)).toMatchObject({ status: 'failed' });
    await expectSinglePayout(scenario);
    expect((await readMilestone(scenario)).dispute).toBeNull();
  });
});

describe('a payout that cannot succeed', () => {
  it.each([
    {
      problem: 'trustlineMissing',
      explanation: 'can’t receive USDC',
      setBlocked: ({ provider }: Scenario, isBlocked: boolean) =>
        setTrustlineLimit(provider, isBlocked ? '0' : '1000'),
    },
    {
      problem: 'trustlineFull',
      explanation: 'is at its USDC limit',
      setBlocked: ({ provider }: Scenario, isBlocked: boolean) =>
        setTrustlineLimit(provider, isBlocked ? '9' : '10'),
    },
    {
      problem: 'recipientFrozen',
      explanation: 'is frozen by the issuer',
      setBlocked: ({ provider }: Scenario, isBlocked: boolean) =>
        network.setAuthorized(provider.publicKey, USDC, !isBlocked),
    },
    {
      problem: 'escrowFrozen',
      explanation: 'froze or took back the locked funds',
      setBlocked: (scenario: Scenario, isBlocked: boolean) =>
        network.setAuthorized(scenario.agreement.contractId!, USDC, !isBlocked),
    },
  ])(
    'is explained to both parties as $problem, and paid once afterwards',
    async ({ problem, explanation, setBlocked }) => {
      const scenario = await createDelivery();
      await setBlocked(scenario, true);

      advanceToReviewEnd(scenario);

      for (const party of [scenario.client, scenario.provider]) {
        expect((await waitForNotification(party, 'payoutFailed')).body).toContain(explanation);
        expect(getMilestone(await party.getAgreement(scenario.agreement.id)).payoutProblem).toBe(problem);
      }
      await setBlocked(scenario, false);
      await expectSinglePayout(scenario);
    },
  );

  it('delays no other payout, submits nothing and notifies once while it is retried', async () => {
    const blocked = await createDelivery();
    const other = await createDelivery();
    await setTrustlineLimit(blocked.provider, '0');

    advanceToReviewEnd(other);

    await expectSinglePayout(other);
    await waitForAttempts(blocked, 3);
    expect(await listReleaseStatuses(blocked)).toEqual([]);
    expect(await listNotificationTypes(blocked.provider)).toEqual(['funded', 'payoutFailed']);
  });

  it('is paid once an empty fee account is refilled', async () => {
    const scenario = await createDelivery();
    const feeBalance = network.getBalance(feeAccount, XLM);
    network.setBalance(feeAccount, XLM, 0n);

    advanceToReviewEnd(scenario);

    expect((await waitForNotification(scenario.provider, 'payoutFailed')).body).toContain(
      'Tramo keeps trying',
    );
    network.setBalance(feeAccount, XLM, feeBalance);
    await expectSinglePayout(scenario);
  });
});

describe('the TTL of the escrow code', () => {
  async function getRemainingDays() {
    const key = xdr.LedgerKey.contractCode(new xdr.LedgerKeyContractCode({ hash: escrowWasmHash }));
    const { entries, latestLedger } = await new rpc.Server(network.url, { allowHttp: true }).getLedgerEntries(
      key,
    );
    return (entries[0]!.liveUntilLedgerSeq! - latestLedger) / LEDGERS_PER_DAY;
  }

  it.each([
    ['extended below 30 days', 29 * LEDGERS_PER_DAY],
    ['restored after archival', -1],
  ])('is %s', async (_, ledgerCount) => {
    network.setCodeTtl(escrowWasmHash, ledgerCount);

    await expect.poll(getRemainingDays).toBeGreaterThan(34);
  });
});
