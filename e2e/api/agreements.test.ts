import { randomUUID } from 'node:crypto';
import {
  type ApiUser,
  buildAgreementInput,
  createAcceptedAgreement,
  createDraftAgreement,
  readBody,
  startTestStack,
  type TermsOptions,
  type TestStack,
} from '@tramo/dev-stack';
import { type Agreement, agreementSchema } from '@tramo/domain/schemas';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let stack: TestStack;

beforeAll(async () => {
  stack = await startTestStack();
});
afterAll(() => stack.stop());

function postAgreement(user: ApiUser, terms: TermsOptions) {
  return user.http.post('/agreements', buildAgreementInput(stack, terms));
}

function postAcceptance(user: ApiUser, { id, shareCode }: Agreement) {
  return user.http.post(`/agreements/${id}/accept`, { shareCode });
}

describe('creating', () => {
  it('returns a Draft with its total and its share link', async () => {
    const { agreement } = await createDraftAgreement(stack, {
      milestones: [{ amount: '10' }, { amount: '15' }],
    });

    expect(agreement).toEqual(agreementSchema.parse(agreement));
    expect(agreement).toMatchObject({
      status: 'Draft',
      total: '25',
      isProtected: false,
      provider: null,
      shareUrl: `${stack.environment.PUBLIC_URL}/a/${agreement.shareCode}`,
      events: [{ type: 'created', actorRole: 'client' }],
    });
  });

  it('keeps the smallest amount and the largest total exact', async () => {
    const milestones = [{ amount: '0.0000001' }, { amount: '922337203685.4775806' }];

    const { agreement } = await createDraftAgreement(stack, { milestones });

    expect(agreement).toMatchObject({ milestones, total: '922337203685.4775807' });
  });

  it('accepts 20 milestones with the longest text', async () => {
    const milestones = Array(20).fill({ title: '🎨'.repeat(80), deliverables: '🎨'.repeat(2000) });

    const { agreement } = await createDraftAgreement(stack, { milestones });

    expect(agreement.milestones).toMatchObject(milestones);
  });

  it('stores markup and SQL as text, without control characters', async () => {
    const { agreement } = await createDraftAgreement(stack, { title: ` <b>Logo</b>\0'); --\n$1 ` });

    expect(agreement.title).toBe(`<b>Logo</b>'); -- $1`);
  });

  it.each<[string, TermsOptions]>([
    ['title', { title: '  ' }],
    ['reviewDays', { reviewDays: 31 }],
    ['milestones', { milestones: [] }],
    ['milestones', { milestones: Array(21).fill({}) }],
    ['milestones.0.amount', { milestones: [{ amount: '0' }] }],
    ['milestones.1.amount', { milestones: [{}, { amount: '1.00000001' }] }],
    ['milestones.0.deadline', { milestones: [{ deadline: '2020-01-01T00:00:00Z' }] }],
  ])('names an invalid %s and stores nothing', async (field, terms) => {
    const user = await stack.createUser();

    const response = await postAgreement(user, terms);

    expect(response.data).toMatchObject({ statusCode: 422, fields: { [field]: response.data.message } });
    expect((await user.http.get('/agreements')).data.items).toEqual([]);
  });

  it('creates one agreement for a repeated request', async () => {
    const user = await stack.createUser();
    const input = buildAgreementInput(stack, { id: randomUUID(), milestones: [{ amount: '10.50' }] });

    const [first, second] = await Promise.all([user.createAgreement(input), user.createAgreement(input)]);

    expect(second).toEqual(first);
  });

  it('refuses a repeated id with other terms', async () => {
    const { client, agreement } = await createDraftAgreement(stack);

    expect((await postAgreement(client, { id: agreement.id, title: 'Edited' })).data.code).toBe(
      'agreement_exists',
    );
  });

  it('reveals nothing to a stranger who reuses the id', async () => {
    const { agreement } = await createDraftAgreement(stack);

    expect((await postAgreement(await stack.createUser(), { id: agreement.id })).status).toBe(404);
  });

  it('refuses a country where agreements are not offered', async () => {
    const response = await postAgreement(await stack.createUser({ country: 'JP' }), {});

    expect(response.data).toMatchObject({ statusCode: 403, code: 'not_available' });
  });
});

describe('a wallet with 500 unfunded agreements', () => {
  let user: ApiUser;

  beforeAll(async () => {
    user = await stack.createUser();
    await stack.database.query(
      `INSERT INTO agreements (id, share_code, title, status, creator_role, provider_pub_key, asset_id, total,
         operator_fee_rate, review_days, auto_release, first_deadline, created_at)
       SELECT gen_random_uuid(), n, 'Logo', 'Accepted', 'client', $1, 'native', 1, 0, 1, true, 'infinity', now()
       FROM generate_series(1, 500) n`,
      [user.publicKey],
    );
  });

  it('cannot create another', async () => {
    expect((await postAgreement(user, {})).data.code).toBe('unfunded_limit_reached');
  });

  it('cannot accept another', async () => {
    const { agreement } = await createDraftAgreement(stack);

    expect((await postAcceptance(user, agreement)).data.code).toBe('unfunded_limit_reached');
  });
});

describe('opening a link', () => {
  it('shows a Draft to any signed-in holder, without the creator’s email', async () => {
    const { client, provider, agreement } = await createDraftAgreement(stack);

    const { data } = await provider.http.get(`/agreements/by-code/${agreement.shareCode.toLowerCase()}`);

    expect(data).toMatchObject({
      id: agreement.id,
      viewerRole: null,
      client: { publicKey: client.publicKey, email: null },
    });
  });

  it('opens only for the parties after acceptance', async () => {
    const { provider, agreement } = await createAcceptedAgreement(stack);
    const stranger = await stack.createUser();
    const path = `/agreements/by-code/${agreement.shareCode}`;

    expect((await provider.http.get(path)).status).toBe(200);
    expect((await stranger.http.get(path)).data).toMatchObject({
      statusCode: 403,
      code: 'agreement_private',
    });
  });

  it('says what is wrong with a mistyped code', async () => {
    const { http } = await stack.createUser();

    expect((await http.get('/agreements/by-code/ABC')).data).toMatchObject({
      statusCode: 422,
      message: 'A code has 10 characters, and this one has 3.',
    });
  });
});

describe('accepting', () => {
  it.each(['client', 'provider'] as const)(
    'shows both verified emails on a %s’s agreement, still unprotected',
    async (role) => {
      const { client, provider, agreement } = await createAcceptedAgreement(stack, { role });

      expect(agreement).toMatchObject({
        status: 'Accepted',
        isProtected: false,
        contractId: null,
        client: { publicKey: client.publicKey, email: client.email },
        provider: { publicKey: provider.publicKey, email: provider.email },
      });
    },
  );

  it('has one winner among simultaneous accepts', async () => {
    const { client, agreement } = await createDraftAgreement(stack);
    const candidates = await Promise.all([1, 2, 3, 4].map(() => stack.createUser()));

    const responses = await Promise.all(candidates.map((user) => postAcceptance(user, agreement)));

    const statuses = responses.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([200, 409, 409, 409]);
    expect((await client.getAgreement(agreement.id)).provider?.publicKey).toBe(
      candidates[statuses.indexOf(200)]!.publicKey,
    );
  });

  it('has one winner between an accept and a cancel', async () => {
    const { client, provider, agreement } = await createDraftAgreement(stack);

    const responses = await Promise.all([
      postAcceptance(provider, agreement),
      client.http.post(`/agreements/${agreement.id}/cancel`),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('changes nothing when the winner repeats the request', async () => {
    const { provider, agreement } = await createAcceptedAgreement(stack);

    expect(await provider.acceptAgreement(agreement)).toEqual(agreement);
  });

  it('refuses the creator', async () => {
    const { client, agreement } = await createDraftAgreement(stack);

    expect((await postAcceptance(client, agreement)).data).toMatchObject({
      statusCode: 403,
      code: 'own_agreement',
    });
  });

  it('refuses the id without the share code', async () => {
    const { provider, agreement } = await createDraftAgreement(stack);

    expect((await postAcceptance(provider, { ...agreement, shareCode: '0000000000' })).status).toBe(404);
  });

  it('refuses a share code with a NUL byte', async () => {
    const { provider, agreement } = await createDraftAgreement(stack);

    expect((await postAcceptance(provider, { ...agreement, shareCode: '\0'.repeat(10) })).status).toBe(422);
  });

  it('refuses a Draft whose first deadline has passed', async () => {
    const { provider, agreement } = await createDraftAgreement(stack);
    stack.network.advanceTimeTo(agreement.milestones[0]!.deadline);

    expect((await postAcceptance(provider, agreement)).data).toMatchObject({
      statusCode: 409,
      code: 'agreement_cancelled',
    });
  });
});

describe('cancelling', () => {
  it('closes a Draft and its link', async () => {
    const { client, provider, agreement } = await createDraftAgreement(stack);

    const cancelled = await readBody(client.http.post(`/agreements/${agreement.id}/cancel`));

    expect(cancelled).toMatchObject({
      status: 'Cancelled',
      events: [{ type: 'created' }, { type: 'cancelled' }],
    });
    expect((await provider.http.get(`/agreements/by-code/${agreement.shareCode}`)).data.code).toBe(
      'agreement_cancelled',
    );
  });

  it('is refused after acceptance', async () => {
    const { client, agreement } = await createAcceptedAgreement(stack);

    expect((await client.http.post(`/agreements/${agreement.id}/cancel`)).data).toMatchObject({
      statusCode: 409,
      code: 'already_accepted',
    });
  });
});
