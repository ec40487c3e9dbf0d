import { randomUUID } from 'node:crypto';
import {
  type ApiUser,
  buildAgreementInput,
  createDraftAgreement,
  createSamplePdf,
  startTestStack,
  type TestStack,
} from '@tramo/dev-stack';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let stack: TestStack;
let user: ApiUser;

beforeAll(async () => {
  stack = await startTestStack();
  user = await stack.createUser();
});
afterAll(() => stack.stop());

async function createForm(...fieldNames: string[]) {
  const form = new FormData();
  for (const name of fieldNames) form.append(name, await createSamplePdf());
  return form;
}

describe('a wrong content type', () => {
  it('asks for JSON when the body is form-encoded, as curl -d sends it', async () => {
    const { data } = await stack.http.post('/auth/request', '{"email":"ana@tramo.test"}');

    expect(data).toMatchObject({ statusCode: 415, message: expect.stringContaining('application/json') });
  });

  it.each(['delivery', 'dispute', 'statements'])(
    'points a multipart %s to the upload route',
    async (route) => {
      const { data } = await user.http.post(
        `/milestones/${randomUUID()}/${route}`,
        await createForm('files'),
      );

      expect(data).toMatchObject({
        statusCode: 415,
        message: expect.stringMatching(/evidence.*evidenceIds/),
      });
    },
  );

  it.each([[['files']], [['file', 'file']]])(
    'names the upload field for the parts %j',
    async (fieldNames) => {
      const form = await createForm(...fieldNames);

      const { data } = await user.http.post(`/milestones/${randomUUID()}/evidence`, form);

      expect(data).toMatchObject({ statusCode: 400, message: expect.stringContaining('named “file”') });
    },
  );
});

describe('a validation message', () => {
  it.each([
    ['a missing field', { autoRelease: undefined }, /^autoRelease is required\.$/],
    ['a wrong type', { reviewDays: '3' }, /^reviewDays: .*number/],
    ['a wrong option', { role: 'payer' }, /^role: .*"client"/],
  ])('names the field of %s', async (_description, overrides, expectedMessage) => {
    const { data } = await user.http.post('/agreements', { ...buildAgreementInput(stack), ...overrides });

    expect(data.message).toMatch(expectedMessage);
  });

  it('names a repeated query parameter', async () => {
    expect((await user.http.get('/agreements?cursor=a&cursor=b')).data.message).toMatch(/^cursor: /);
  });

  it.each(['2031-03-01', '2031-03-01T18:00:00'])(
    'asks for the time zone of the deadline %s',
    async (deadline) => {
      const input = buildAgreementInput(stack, { milestones: [{ deadline }] });

      expect((await user.http.post('/agreements', input)).data.message).toContain('time zone');
    },
  );
});

describe('input as people type it', () => {
  it('stores a deadline with an offset as its instant', async () => {
    const year = stack.network.getTime().getUTCFullYear() + 1;

    const { agreement } = await createDraftAgreement(stack, {
      milestones: [{ deadline: `${year}-03-01T23:59:59+05:45` }],
    });

    expect(agreement.milestones).toMatchObject([{ deadline: `${year}-03-01T18:14:59.000Z` }]);
  });

  it('accepts a Draft with its share code in lowercase and with a dash', async () => {
    const { provider, agreement } = await createDraftAgreement(stack);
    const shareCode = agreement.shareCode.toLowerCase().replace(/^.{5}/, '$&-');

    expect((await provider.acceptAgreement({ ...agreement, shareCode })).status).toBe('Accepted');
  });

  it('opens a share page whose link ends with the sentence’s punctuation', async () => {
    expect((await stack.http.get('/a/ABCDE12345).')).data).toContain('href="tramo://a/ABCDE12345"');
  });

  it('registers a wallet whose platform header is "iOS"', async () => {
    const { http } = await stack.createUser({ platform: 'iOS' as 'ios' });

    expect((await http.get('/profile')).status).toBe(200);
  });

  it.each(['r&d@tramo.test', 'ana@müller.test'])('emails a code to %s', async (email) => {
    await stack.http.post('/auth/request', { email });

    expect(stack.mail.listEmails(email)).toHaveLength(1);
  });
});
