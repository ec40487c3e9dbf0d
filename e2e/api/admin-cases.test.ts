import { randomUUID } from 'node:crypto';
import {
  type ApiAdmin,
  createDeliveredAgreement,
  createDisputedAgreement,
  createFundedAgreement,
  createSampleImage,
  createSamplePdf,
  getMilestone,
  readBody,
  type Scenario,
  startTestStack,
  type TestStack,
} from '@tramo/dev-stack';
import { addGracePeriod } from '@tramo/domain';
import { caseDetailSchema, type CasePage, type StatementCheck } from '@tramo/domain/schemas';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

let stack: TestStack;
let admin: ApiAdmin;

beforeAll(async () => {
  stack = await startTestStack();
  admin = await stack.createAdmin();
});
afterAll(() => stack.stop());

function readQueue(params: object) {
  return readBody(admin.http.get<CasePage>('/admin/cases', { params }));
}

async function listTitles(params: object) {
  return (await readQueue(params)).items.map(({ agreementTitle }) => agreementTitle);
}

describe('the dispute queue', () => {
  const title = 'Café 100% rye';
  let scenario: Scenario;

  beforeAll(async () => {
    const provider = await stack.createUser({ displayName: 'Amara Okafor' });
    scenario = await createDisputedAgreement(stack, { title, provider });
    stack.network.advanceTime(60);
    await Promise.all(Array.from({ length: 22 }, () => createDisputedAgreement(stack)));
  });

  it('pages through every dispute once, oldest first', async () => {
    const firstPage = await readQueue({});
    const secondPage = await readQueue({ cursor: firstPage.nextCursor });

    const cases = [...firstPage.items, ...secondPage.items];
    const times = cases.map(({ queuedAt }) => queuedAt);
    expect([cases.length, new Set(cases.map(({ milestoneId }) => milestoneId)).size]).toEqual([23, 23]);
    expect(times).toEqual(times.toSorted());
  });

  it('counts the disputes beyond the first page', async () => {
    expect(await readBody(admin.http.get('/admin/cases/counts'))).toEqual({ open: 23, overdue: 0 });
  });

  it.each([
    ['part of the title in another case', () => ' 100% RYE '],
    ['a literal percent sign', () => '%'],
    ['a party’s name', () => 'okafor'],
    ['a party’s email', () => scenario.client.email],
    ['a party’s address', () => scenario.provider.publicKey],
    ['the agreement’s code', () => scenario.agreement.shareCode],
    ['text with a NUL byte', () => 'Caf\0é'],
  ])('finds a case by %s', async (_name, getSearch) => {
    expect(await listTitles({ search: getSearch() })).toEqual([title]);
  });

  it.each([{ cursor: 'abc' }, { queue: 'all' }, { search: 'a'.repeat(101) }])(
    'refuses the query %j',
    async (params) => {
      expect((await admin.http.get('/admin/cases', { params })).status).toBe(422);
    },
  );

  it('moves a dispute that the provider concedes to the resolved queue', async () => {
    const { provider, agreement } = await createDisputedAgreement(stack, { title: 'Conceded' });

    await provider.performAction('refund', agreement);

    expect(await listTitles({ search: 'Conceded' })).toEqual([]);
    expect(await listTitles({ queue: 'resolved' })).toEqual(['Conceded']);
  });
});

describe('the overdue review queue', () => {
  it('gains an unanswered delivery exactly when its grace period ends', async () => {
    const { agreement } = await createDeliveredAgreement(stack, { title: 'Unanswered', autoRelease: false });
    const overdueAt = addGracePeriod(getMilestone(agreement).reviewEndsAt!);
    const previousSecond = new Date(overdueAt.getTime() - 1000);
    stack.network.pauseLedgers();
    onTestFinished(() => stack.network.resumeLedgers());

    async function listOverdueAt(time: Date) {
      stack.network.advanceTimeTo(time);
      stack.network.closeLedger();
      await expect
        .poll(async () => (await stack.http.get('/health')).headers['x-network-time'])
        .toBe(time.toISOString());
      return (await readQueue({ queue: 'overdue' })).items;
    }

    expect(await listOverdueAt(previousSecond)).toEqual([]);
    expect(await listOverdueAt(overdueAt)).toMatchObject([
      { agreementTitle: 'Unanswered', queuedAt: overdueAt.toISOString() },
    ]);
  });
});

describe('a case', () => {
  async function createCase() {
    const { client, provider, agreement } = await createFundedAgreement(stack);
    const { id } = getMilestone(agreement);
    await provider.performAction('recordDelivery', agreement, {
      text: 'Done.',
      files: [await createSamplePdf()],
    });
    await client.performAction('openDispute', agreement, {
      text: 'Cropped.',
      files: [await createSampleImage()],
    });
    await readBody(provider.http.post(`/milestones/${id}/statements`, { text: 'It is not cropped.' }));
    const detail = caseDetailSchema.parse(await readBody(admin.http.get(`/admin/cases/${id}`)));
    return { client, ...detail };
  }

  async function listChecks(milestoneId: string) {
    const checks = await readBody(admin.http.get<StatementCheck[]>(`/admin/cases/${milestoneId}/integrity`));
    return checks.map(
      ({ isSigned, isIntact }) => `${isSigned ? 'signed' : 'unsigned'} ${isIntact ? 'intact' : 'altered'}`,
    );
  }

  it('has both sides’ statements and the timeline', async () => {
    const { agreement, milestone } = await createCase();

    expect(milestone.delivery).toMatchObject({ text: 'Done.', evidence: [{ fileName: 'guide.pdf' }] });
    expect(milestone.dispute?.statements.map(({ text }) => text)).toEqual(['Cropped.', 'It is not cropped.']);
    expect(agreement.events.at(-1)).toMatchObject({ type: 'disputed', actorRole: 'client' });
  });

  it('reports that untouched evidence matches its hashes', async () => {
    const { milestone } = await createCase();

    expect(await listChecks(milestone.id)).toEqual(['signed intact', 'signed intact', 'unsigned intact']);
  });

  it('reports a file whose stored bytes changed', async () => {
    const { milestone } = await createCase();

    await stack.database.query(`UPDATE evidence_chunks SET bytes = bytes || ' ' WHERE evidence_id = $1`, [
      milestone.delivery!.evidence[0]!.id,
    ]);

    expect(await listChecks(milestone.id)).toEqual(['signed altered', 'signed intact', 'unsigned intact']);
  });

  it('reports a reason whose stored text changed', async () => {
    const { milestone } = await createCase();

    await stack.database.query(`UPDATE statements SET text = 'Fine.' WHERE id = $1`, [
      milestone.dispute!.statements[0]!.id,
    ]);

    expect(await listChecks(milestone.id)).toEqual(['signed intact', 'signed altered', 'unsigned intact']);
  });

  it('serves a cited file but not a staged one', async () => {
    const { client, milestone } = await createCase();
    const staged = await client.uploadEvidence(milestone.id, await createSamplePdf('draft.pdf', 'Draft'));

    expect((await admin.http.get(`/admin/evidence/${milestone.delivery!.evidence[0]!.id}`)).data).toMatch(
      /^%PDF/,
    );
    expect((await admin.http.get(`/admin/evidence/${staged.id}`)).status).toBe(404);
  });

  it.each([
    ['an unknown', 404, randomUUID()],
    ['a malformed', 422, 'not-an-id'],
  ])('answers %s id with %i', async (_name, status, id) => {
    expect((await admin.http.get(`/admin/cases/${id}`)).status).toBe(status);
  });
});
