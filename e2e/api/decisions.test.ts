import {
  ADMIN_EMAILS,
  type ApiAdmin,
  createDeliveredAgreement,
  createDisputedAgreement,
  createHttpClient,
  getMilestone,
  type HttpClient,
  readBody,
  type ScenarioOptions,
  startTestStack,
  type TestStack,
  USDC,
} from '@tramo/dev-stack';
import { addGracePeriod, toStroops } from '@tramo/domain';
import type { CaseDetail, Decision } from '@tramo/domain/schemas';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { waitForNotification } from './support/notifications.ts';
import { listAuditEntries } from './support/rules.ts';

const NOTE = 'The guide lacks two colors.';

let stack: TestStack;
let admin: ApiAdmin;
let secondAdmin: ApiAdmin;

beforeAll(async () => {
  stack = await startTestStack();
  admin = await stack.createAdmin();
  secondAdmin = await stack.createAdmin(ADMIN_EMAILS[1]);
});
afterEach(() => stack.network.resumeLedgers());
afterAll(() => stack.stop());

/** Disputes a milestone of 10 USDC. */
async function createCase(options?: ScenarioOptions) {
  const scenario = await createDisputedAgreement(stack, { assetId: USDC, ...options });
  return { ...scenario, caseId: getMilestone(scenario.agreement).id };
}

function readCase(caseId: string) {
  return readBody(admin.http.get<CaseDetail>(`/admin/cases/${caseId}`));
}

async function waitForDecision(caseId: string, status: Decision['status']) {
  await expect.poll(async () => (await readCase(caseId)).decision?.status).toBe(status);
  return readCase(caseId);
}

function postDecision(caseId: string, body: object, http: HttpClient = admin.http) {
  return http.post(`/admin/cases/${caseId}/decision`, {
    outcome: 'Refund',
    note: NOTE,
    code: '000000',
    ...body,
  });
}

describe('a decision', () => {
  it.each([
    ['Release', 'provider', 'Released'],
    ['Refund', 'client', 'Refunded'],
  ] as const)('to %s pays the %s', async (outcome, role, expectedStatus) => {
    const { caseId, [role]: recipient } = await createCase();
    const balance = stack.network.getBalance(recipient.publicKey, USDC);

    await admin.decideCase(caseId, outcome);

    expect((await waitForDecision(caseId, 'Confirmed')).milestone.status).toBe(expectedStatus);
    expect(stack.network.getBalance(recipient.publicKey, USDC)).toBe(balance + toStroops('10'));
  });

  it('shows its note and transaction hash to both parties', async () => {
    const { client, provider, agreement, caseId } = await createCase();

    await admin.decideCase(caseId, 'Refund', NOTE);

    const { releaseTxHash } = (await waitForDecision(caseId, 'Confirmed')).milestone;
    for (const party of [client, provider]) {
      const { dispute } = getMilestone(await party.getAgreement(agreement.id));
      expect(dispute).toMatchObject({ status: 'ResolvedRefund', adminNote: NOTE, txHash: releaseTxHash });
    }
  });

  it('is pending, and hidden from the parties, until the network confirms it', async () => {
    const { client, agreement, caseId } = await createCase();
    stack.network.pauseLedgers();

    await admin.decideCase(caseId, 'Refund', NOTE);

    expect((await readCase(caseId)).decision).toMatchObject({
      status: 'Pending',
      note: NOTE,
      adminEmail: admin.email,
    });
    expect(getMilestone(await client.getAgreement(agreement.id)).dispute).toMatchObject({
      status: 'Open',
      adminNote: null,
    });
  });

  it('is audited with its outcome, amount and note', async () => {
    const { caseId } = await createCase();

    await admin.decideCase(caseId, 'Refund', NOTE);

    expect(await listAuditEntries(admin, caseId)).toMatchObject([
      {
        actor: admin.email,
        action: 'decision.submitted',
        newValues: { outcome: 'Refund', amount: '10 USDC', note: NOTE },
      },
      { actor: admin.email, action: 'decision.codeRequested' },
    ]);
  });

  it('fails with the cause when the recipient is frozen, and can then be replaced', async () => {
    const { provider, caseId } = await createCase();
    stack.network.setAuthorized(provider.publicKey, USDC, false);
    await admin.decideCase(caseId, 'Release');
    expect((await waitForDecision(caseId, 'Failed')).decision?.failureMessage).toMatch(/frozen/);

    await secondAdmin.decideCase(caseId, 'Refund', NOTE);

    expect((await waitForDecision(caseId, 'Confirmed')).milestone).toMatchObject({
      status: 'Refunded',
      dispute: { adminNote: NOTE },
    });
  });

  it.each([
    ['Release', 'provider', 'client'],
    ['Refund', 'client', 'provider'],
  ] as const)(
    'to %s that the %s cannot receive is explained to both, and paid once afterwards',
    async (outcome, role, otherRole) => {
      const { caseId, [role]: recipient, [otherRole]: otherParty } = await createCase();
      const balance = stack.network.getBalance(recipient.publicKey, USDC);
      stack.network.setAuthorized(recipient.publicKey, USDC, false);

      await admin.decideCase(caseId, outcome);

      expect((await waitForNotification(recipient, 'payoutFailed')).body).toContain('Your wallet is frozen');
      expect((await waitForNotification(otherParty, 'payoutFailed')).body).toContain(`Your ${role}’s wallet`);
      stack.network.setAuthorized(recipient.publicKey, USDC, true);
      await waitForDecision(caseId, 'Confirmed');
      expect(stack.network.getBalance(recipient.publicKey, USDC)).toBe(balance + toStroops('10'));
    },
  );

  it('completes after the server is killed while it is pending', async () => {
    const { caseId } = await createCase();
    stack.network.pauseLedgers();
    await admin.decideCase(caseId, 'Release');

    await stack.server.stop('SIGKILL');
    stack.network.resumeLedgers();
    await stack.server.start();

    expect((await waitForDecision(caseId, 'Confirmed')).milestone.status).toBe('Released');
  });
});

describe('a decision is refused', () => {
  let caseId: string;

  beforeAll(async () => {
    ({ caseId } = await createCase());
  });

  it.each([
    ['a blank note', { note: ' \n ' }],
    ['a note of 2,001 characters', { note: 'a'.repeat(2001) }],
    ['an unknown outcome', { outcome: 'Split' }],
    ['no code', { code: undefined }],
  ])('with %s', async (_name, body) => {
    expect((await postDecision(caseId, body)).status).toBe(422);
  });

  it.each([
    ['the other outcome', () => admin.requestDecisionCode(caseId, 'Release')],
    ['another case', async () => admin.requestDecisionCode((await createCase()).caseId, 'Refund')],
    ['another administrator', () => secondAdmin.requestDecisionCode(caseId, 'Refund')],
  ])('with a code that was sent for %s', async (_name, requestCode) => {
    const response = await postDecision(caseId, { code: await requestCode() });

    expect(response.data.code).toBe('code_invalid');
    expect((await readCase(caseId)).decision).toBeNull();
  });

  it.each([
    ['client', 'admin@tramo.test'],
    ['provider', 'admin+work@tramo.test'],
  ])('from an administrator who is the %s, as %s', async (role, email) => {
    const ownCase = await createCase({ [role]: await stack.createUser({ email, usdc: '100' }) });

    const codeResponse = await admin.http.post(`/admin/cases/${ownCase.caseId}/code`, { outcome: 'Refund' });
    const decisionResponse = await postDecision(ownCase.caseId, {});

    expect([codeResponse.data.code, decisionResponse.data.code]).toEqual([
      'admin_is_party',
      'admin_is_party',
    ]);
  });

  it('once the client has approved the delivery', async () => {
    const approvedCase = await createCase();
    const code = await admin.requestDecisionCode(approvedCase.caseId, 'Refund');

    await approvedCase.client.performAction('approve', approvedCase.agreement);

    expect((await postDecision(approvedCase.caseId, { code })).data.code).toBe('already_settled');
  });
});

describe('a race', () => {
  it('between a decision and the client’s approval pays the milestone once', async () => {
    const { client, agreement, caseId } = await createCase();
    const approval = await client.signMilestoneAction('approve', agreement);
    stack.network.pauseLedgers();
    await admin.decideCase(caseId, 'Refund');
    await client.submitTransaction(approval);
    await expect.poll(() => stack.network.countPendingTransactions()).toBe(2);

    stack.network.resumeLedgers();

    const isApproved = (await client.waitForTransaction(approval.hash)).status === 'confirmed';
    await expect
      .poll(() => readCase(caseId))
      .toMatchObject({
        milestone: { status: isApproved ? 'Released' : 'Refunded' },
        decision: { status: isApproved ? 'Failed' : 'Confirmed' },
      });
    expect(stack.network.getBalance(agreement.contractId!, USDC)).toBe(toStroops('15'));
  });

  it('between two administrators on two server processes produces one decision', async () => {
    const { caseId } = await createCase();
    const secondHttp = createHttpClient((await stack.addServer()).url, secondAdmin.token);
    const refund = {
      outcome: 'Refund',
      note: 'Refund it.',
      code: await admin.requestDecisionCode(caseId, 'Refund'),
    };
    const release = {
      outcome: 'Release',
      note: 'Release it.',
      code: await secondAdmin.requestDecisionCode(caseId, 'Release'),
    };

    const responses = await Promise.all([
      postDecision(caseId, refund),
      postDecision(caseId, release, secondHttp),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([202, 409]);
    const { outcome, note } = responses[0].status === 202 ? refund : release;
    const { milestone } = await waitForDecision(caseId, 'Confirmed');
    expect(milestone.dispute).toMatchObject({ status: `Resolved${outcome}`, adminNote: note });
    expect(await listAuditEntries(admin, `decision.submitted ${caseId}`)).toHaveLength(1);
  });
});

describe('an unanswered delivery without automatic release', () => {
  it('cannot be decided during the grace period', async () => {
    const { id, reviewEndsAt } = getMilestone(
      (await createDeliveredAgreement(stack, { autoRelease: false })).agreement,
    );

    stack.network.advanceTimeTo(reviewEndsAt!);

    expect((await postDecision(id, {})).data.code).toBe('not_decidable');
  });

  it('can be decided after the grace period', async () => {
    const { id, reviewEndsAt } = getMilestone(
      (await createDeliveredAgreement(stack, { autoRelease: false })).agreement,
    );
    stack.network.advanceTimeTo(addGracePeriod(reviewEndsAt!));

    await admin.decideCase(id, 'Release', NOTE);

    expect((await waitForDecision(id, 'Confirmed')).milestone).toMatchObject({
      status: 'Released',
      dispute: { openedBy: null, adminNote: NOTE },
    });
  });
});
