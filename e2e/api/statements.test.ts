import {
  type ApiUser,
  createDeliveredAgreement,
  createDisputedAgreement,
  createFundedAgreement,
  createSampleImage,
  createSamplePdf,
  getMilestone,
  readBody,
  startTestStack,
  type TestStack,
} from '@tramo/dev-stack';
import { type Agreement, agreementSchema } from '@tramo/domain/schemas';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let stack: TestStack;

beforeAll(async () => {
  stack = await startTestStack();
});
afterAll(() => stack.stop());

function postToMilestone(user: ApiUser, agreement: Agreement, route: string, body: object) {
  return user.http.post(`/milestones/${getMilestone(agreement).id}/${route}`, body);
}

async function readMilestone(user: ApiUser, agreement: Agreement) {
  return getMilestone(await user.getAgreement(agreement.id));
}

describe('a delivery', () => {
  it('shows its note and files to the client once it is on the network', async () => {
    const { client, provider, agreement } = await createFundedAgreement(stack);
    const files = [await createSampleImage('logo.png'), await createSamplePdf('guide.pdf')];

    await provider.performAction('recordDelivery', agreement, { text: ' First line\r\nSecond ', files });

    const { delivery } = await readMilestone(client, agreement);
    expect(delivery).toMatchObject({
      text: 'First line\nSecond',
      evidence: [{ fileName: 'logo.png' }, { fileName: 'guide.pdf' }],
    });
    expect((await client.http.get(delivery!.evidence[0]!.fileUrl)).status).toBe(200);
  });

  it('stays hidden while it is only prepared', async () => {
    const { client, provider, agreement } = await createFundedAgreement(stack);

    await provider.signMilestoneAction('recordDelivery', agreement);

    expect(await readMilestone(client, agreement)).toMatchObject({ status: 'Pending', delivery: null });
  });

  it('shows the version that was signed, not the one that was prepared last', async () => {
    const { client, provider, agreement } = await createFundedAgreement(stack);
    await provider.signMilestoneAction('recordDelivery', agreement, { text: 'Signed' });
    const signed = await provider.signMilestoneAction('recordDelivery', agreement, { text: 'Signed' });
    await provider.signMilestoneAction('recordDelivery', agreement, { text: 'Abandoned' });

    await provider.confirmTransaction(signed);

    await expect.poll(async () => (await readMilestone(client, agreement)).delivery?.text).toBe('Signed');
  });

  it('keeps a file that the provider deletes between signing and confirmation', async () => {
    const { client, provider, agreement } = await createFundedAgreement(stack);
    const signed = await provider.signMilestoneAction('recordDelivery', agreement, {
      files: [await createSamplePdf()],
    });
    const { rows } = await stack.database.query('SELECT id FROM evidence WHERE uploader_pub_key = $1', [
      provider.publicKey,
    ]);
    const fileUrl = `/evidence/${rows[0].id}`;

    await readBody(provider.http.delete(fileUrl));
    await provider.confirmTransaction(signed);

    await expect.poll(async () => (await client.http.get(fileUrl)).status).toBe(200);
  });

  it('stores nothing when the client attempts it', async () => {
    const { client, agreement } = await createFundedAgreement(stack);

    const response = await postToMilestone(client, agreement, 'delivery', { note: 'From the client' });

    expect(response.status).toBe(403);
    expect(
      (await stack.database.query(`SELECT FROM statements WHERE text = 'From the client'`)).rowCount,
    ).toBe(0);
  });

  it('cannot cite a file of another milestone', async () => {
    const { provider, agreement } = await createFundedAgreement(stack);
    const { id } = await provider.uploadEvidence(getMilestone(agreement, 1).id, await createSamplePdf());

    const response = await postToMilestone(provider, agreement, 'delivery', {
      note: 'Done.',
      evidenceIds: [id],
    });

    expect(response.data).toMatchObject({ statusCode: 422, fields: { evidenceIds: expect.any(String) } });
  });
});

describe('a dispute', () => {
  it('cannot cite the other party’s file', async () => {
    const { client, provider, agreement } = await createDeliveredAgreement(stack);
    const { id } = await provider.uploadEvidence(getMilestone(agreement).id, await createSamplePdf());

    const response = await postToMilestone(client, agreement, 'dispute', {
      reason: 'Late.',
      evidenceIds: [id],
    });

    expect(response.status).toBe(422);
  });

  it('shows each party the other’s statements, starting with the reason', async () => {
    const { client, provider, agreement } = await createDeliveredAgreement(stack);
    await client.performAction('openDispute', agreement, { text: 'Two files are missing.' });
    const evidence = await provider.uploadEvidence(getMilestone(agreement).id, await createSamplePdf());

    await readBody(
      postToMilestone(provider, agreement, 'statements', {
        text: 'Here they are.',
        evidenceIds: [evidence.id],
      }),
    );

    const disputed = await client.getAgreement(agreement.id);
    expect(disputed).toEqual(agreementSchema.parse(disputed));
    expect(getMilestone(disputed).dispute?.statements).toMatchObject([
      { authorRole: 'client', text: 'Two files are missing.', evidence: [] },
      { authorRole: 'provider', text: 'Here they are.', evidence: [evidence] },
    ]);
  });

  it('records a repeated statement once', async () => {
    const { provider, agreement } = await createDisputedAgreement(stack);

    await Promise.all(
      [1, 2].map(() => readBody(postToMilestone(provider, agreement, 'statements', { text: 'No.' }))),
    );

    expect((await readMilestone(provider, agreement)).dispute?.statements).toHaveLength(2);
  });

  it('takes at most 20 later statements from a party', async () => {
    const { provider, agreement } = await createDisputedAgreement(stack);

    const responses = await Promise.all(
      Array.from({ length: 21 }, (_, index) =>
        postToMilestone(provider, agreement, 'statements', { text: `Point ${index}` }),
      ),
    );

    expect(responses.flatMap(({ data }) => data.code ?? [])).toEqual(['statement_limit_reached']);
  });

  it('takes no statement once it is closed', async () => {
    const { client, provider, agreement } = await createDisputedAgreement(stack);
    await client.performAction('approve', agreement);

    const response = await postToMilestone(provider, agreement, 'statements', { text: 'Thanks.' });

    expect(response.data).toMatchObject({ statusCode: 409, code: 'dispute_not_open' });
  });
});
