import { NETWORK_SETTINGS, startTestStack, USDC, XLM } from '@tramo/dev-stack';
import { addDays, addGracePeriod, sumAmounts, toStroops } from '@tramo/domain';
import pMap from 'p-map';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readEscrowStorage } from '../api/support/escrow-storage.ts';
import {
  countQueuedEmails,
  getNotificationPage,
  listNotificationTypes,
} from '../api/support/notifications.ts';
import {
  type AgreementRun,
  type DecideCase,
  performSteps,
  type PlannedRun,
  startAgreement,
} from './agreement-run.ts';
import { getExpectedChanges, listExpectedNotifications, sumNetworkFees } from './expected-state.ts';
import { FaultInjector } from './fault-injector.ts';
import { type AgreementPlan, generatePlans, getFinalStatus } from './plans.ts';
import { addFailover } from './retrying-client.ts';

// The seed fixes the plans and the sequence of faults. Which request meets a fault depends on timing.
const SEED = Number(process.env.FAULT_SEED ?? 1);
const AGREEMENT_COUNT = Number(process.env.FAULT_AGREEMENT_COUNT ?? 200);
const CONCURRENT_AGREEMENTS = 100;
const CONCURRENT_SIGN_INS = 10;
const STARTING_BALANCE = '1000';
const ROLES = ['client', 'provider'] as const;

const stack = await startTestStack();
const { network } = stack;
const { feeAccount } = NETWORK_SETTINGS;
const servers = [stack.server, await stack.addServer()];
const faults = new FaultInjector(stack, servers, SEED);
const startLedger = network.getLedgerSequence() + 1;
const feeAccountBalances = [XLM, USDC].map((assetId) => ({
  assetId,
  initial: network.getBalance(feeAccount, assetId),
}));
let runs: AgreementRun[] = [];

async function createParties(plan: AgreementPlan) {
  const client = await stack.createUser({ xlm: STARTING_BALANCE, usdc: STARTING_BALANCE });
  const provider = await stack.createUser({ xlm: STARTING_BALANCE, usdc: STARTING_BALANCE });
  addFailover(client.http, servers, 0);
  addFailover(provider.http, servers, 1);
  return { plan, client, provider };
}

/** Decides one case at a time, because an administrator's next code replaces the previous one. */
async function createCaseDecider(): Promise<DecideCase> {
  const admin = await stack.createAdmin();
  addFailover(admin.http, servers, 0);
  let lastDecision = Promise.resolve();
  return (milestoneId, outcome) => {
    const decide = () => admin.decideCase(milestoneId, outcome);
    lastDecision = lastDecision.then(decide, decide);
    return lastDecision;
  };
}

beforeAll(async () => {
  const plannedRuns = await pMap(generatePlans(SEED, AGREEMENT_COUNT), createParties, {
    concurrency: CONCURRENT_SIGN_INS,
  });
  const decideCase = await createCaseDecider();
  const deadline = addDays(network.getTime(), 10).toISOString();
  const runEarlySteps = async (plannedRun: PlannedRun) => {
    const run = await startAgreement(stack, plannedRun, deadline);
    await performSteps(run, 'early', decideCase);
    return run;
  };

  faults.start();
  try {
    runs = await pMap(plannedRuns, runEarlySteps, { concurrency: CONCURRENT_AGREEMENTS });
    network.advanceTimeTo(addGracePeriod(deadline));
    await pMap(runs, (run) => performSteps(run, 'late', decideCase), { concurrency: CONCURRENT_AGREEMENTS });
  } finally {
    await faults.stop();
    console.log('Injected faults:', faults.faultCounts);
  }
});

afterAll(() => stack.stop());

describe(`${AGREEMENT_COUNT} agreements on two servers under random faults, seed ${SEED}`, () => {
  it('crashes no server process', () => {
    expect(faults.crashLogs).toEqual([]);
  });

  it('ends every milestone as planned, in the contract and in the API', async () => {
    for (const { plan, client, agreement } of runs) {
      const milestones = plan.milestones.map(({ path }) => ({ status: getFinalStatus(path) }));

      expect(await readEscrowStorage(network.url, agreement.contractId!)).toMatchObject({ milestones });
      expect(await client.getAgreement(agreement.id)).toMatchObject({ status: 'Completed', milestones });
    }
  });

  it('pays each party exactly once, to the stroop', async () => {
    const networkFees = await sumNetworkFees(network, startLedger);
    for (const run of runs) {
      const { assetId } = run.plan;
      expect(network.getBalance(run.agreement.contractId!, assetId)).toBe(0n);
      for (const role of ROLES) {
        const { publicKey } = run[role];
        const fee = assetId === XLM ? (networkFees.get(publicKey) ?? 0n) : 0n;

        expect(network.getBalance(publicKey, assetId)).toBe(
          toStroops(STARTING_BALANCE) + getExpectedChanges(run.plan)[role] - fee,
        );
      }
    }
  });

  it('accounts for every stroop of the fee account', async () => {
    const networkFees = await sumNetworkFees(network, startLedger);
    for (const { assetId, initial } of feeAccountBalances) {
      const plans = runs.map(({ plan }) => plan).filter((plan) => plan.assetId === assetId);
      const income = sumAmounts(plans.map((plan) => getExpectedChanges(plan).operator));
      const fee = assetId === XLM ? networkFees.get(feeAccount)! : 0n;

      expect(network.getBalance(feeAccount, assetId)).toBe(initial + income - fee);
    }
  });

  it('leaves no transaction or operator job pending', async () => {
    const sql = `SELECT hash FROM transactions WHERE status = 'Pending'
      UNION ALL SELECT key FROM operator_jobs WHERE status IN ('Queued', 'Pending')`;

    await expect.poll(async () => (await stack.database.query(sql)).rows).toEqual([]);
  });

  it('notifies each party of each event once', async () => {
    for (const run of runs) {
      for (const role of ROLES) {
        expect((await listNotificationTypes(run[role])).sort()).toEqual(
          listExpectedNotifications(run.plan, role).sort(),
        );
      }
    }
  });

  it('emails every notification', async () => {
    await expect.poll(() => countQueuedEmails(stack), { timeout: 300_000 }).toBe(0);

    for (const user of runs.flatMap(({ client, provider }) => [client, provider])) {
      const receivedText = stack.mail
        .listEmails(user.email)
        .map(({ text }) => text)
        .join('\n');
      for (const { body } of (await getNotificationPage(user)).items) expect(receivedText).toContain(body);
    }
  });
});
