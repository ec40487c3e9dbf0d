import { randomBytes, randomUUID } from 'node:crypto';
import {
  ADMIN_EMAILS,
  createHttpClient,
  readBody,
  receiveCode,
  startTestStack,
  type TestStack,
  verifyEmail,
} from '@tramo/dev-stack';
import { buildChallengeMessage } from '@tramo/domain';
import { createKeypair, signMessage } from '@tramo/stellar';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let stack: TestStack;

beforeAll(async () => {
  stack = await startTestStack({ environment: { CODE_RESEND_SECONDS: '300', CODE_HOURLY_LIMIT: '3' } });
});
afterAll(() => stack.stop());

const createEmail = () => `${randomUUID()}@tramo.test`;
const postCodeRequest = (email: string) => stack.http.post('/auth/request', { email });
const postCode = (email: string, code: string) => stack.http.post('/auth/verify', { email, code });
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');
const createClient = (token: string) => createHttpClient(stack.apiUrl, token);

async function requestCode(email = createEmail()) {
  return { email, code: await receiveCode(stack.mail, email, () => readBody(postCodeRequest(email))) };
}

async function backdateCodes(email: string, interval: string) {
  await stack.database.query('UPDATE one_time_codes SET sent_at = sent_at - $2::interval WHERE email = $1', [
    email,
    interval,
  ]);
}

async function signChallenge(keypair = createKeypair(randomBytes(32)), signer = keypair) {
  const { publicKey } = keypair;
  const { nonce } = await readBody(stack.http.post('/auth/challenge', { publicKey }));
  return {
    publicKey,
    nonce,
    signature: signMessage(signer, buildChallengeMessage(publicKey, nonce)),
    country: 'US',
  };
}

describe('one-time codes', () => {
  it('accepts an email and a code as people paste them', async () => {
    const { email, code } = await requestCode();

    const response = await postCode(` ${email.toUpperCase()} `, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(200);
  });

  it('refuses a wrong code', async () => {
    const { email, code } = await requestCode();

    expect((await postCode(email, getWrongCode(code))).data).toMatchObject({
      statusCode: 401,
      code: 'code_invalid',
    });
  });

  it('accepts a code once, also when it is sent concurrently', async () => {
    const { email, code } = await requestCode();

    const responses = await Promise.all([1, 2, 3].map(() => postCode(email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('refuses a code after 10 minutes', async () => {
    const { email, code } = await requestCode();
    await backdateCodes(email, '10 minutes');

    expect((await postCode(email, code)).status).toBe(401);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i concurrent wrong attempts, answers the correct code with %i',
    async (attemptCount, expectedStatus) => {
      const { email, code } = await requestCode();
      await Promise.all(Array.from({ length: attemptCount }, () => postCode(email, getWrongCode(code))));

      expect((await postCode(email, code)).status).toBe(expectedStatus);
    },
  );

  it('voids a code when the next one is sent', async () => {
    const { email, code } = await requestCode();
    await backdateCodes(email, '5 minutes');
    await requestCode(email);

    expect((await postCode(email, code)).status).toBe(401);
  });

  it('sends one email for concurrent requests', async () => {
    const email = createEmail();

    const responses = await Promise.all([1, 2, 3].map(() => postCodeRequest(email)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 429, 429]);
    expect(stack.mail.listEmails(email)).toHaveLength(1);
  });

  it('refuses more than CODE_HOURLY_LIMIT codes', async () => {
    const email = createEmail();
    for (let index = 0; index < 3; index++) {
      await requestCode(email);
      await backdateCodes(email, '5 minutes');
    }

    expect((await postCodeRequest(email)).data).toMatchObject({
      statusCode: 429,
      code: 'code_limit_reached',
    });
  });

  it.each([ADMIN_EMAILS[1], 'stranger@tramo.test'])(
    'limits console codes for %s, so that the limit does not reveal an administrator',
    async (email) => {
      await readBody(stack.http.post('/admin/auth/request', { email }));

      expect((await stack.http.post('/admin/auth/request', { email })).data.code).toBe('code_recently_sent');
    },
  );

  it('reports an SMTP failure and allows an immediate retry', async () => {
    const email = createEmail();
    stack.mail.selectFault = () => 'reject';
    const failure = await postCodeRequest(email);
    stack.mail.selectFault = () => null;

    expect(failure.data).toMatchObject({ statusCode: 503, code: 'mail_unavailable' });
    expect((await postCodeRequest(email)).status).toBe(200);
  });
});

describe('wallet challenges', () => {
  it('refuses the signature of another key', async () => {
    const proof = await signChallenge(createKeypair(randomBytes(32)), createKeypair(randomBytes(32)));

    expect((await stack.http.post('/auth/wallet', proof)).data.code).toBe('challenge_invalid');
  });

  it('refuses a replayed proof', async () => {
    const proof = await signChallenge();
    await readBody(stack.http.post('/auth/wallet', proof));

    expect((await stack.http.post('/auth/wallet', proof)).data.code).toBe('challenge_invalid');
  });

  it('refuses an expired challenge', async () => {
    const proof = await signChallenge();
    await stack.database.query(`UPDATE challenges SET expires_at = 'yesterday' WHERE nonce = $1`, [
      proof.nonce,
    ]);

    expect((await stack.http.post('/auth/wallet', proof)).data.code).toBe('challenge_invalid');
  });

  it('asks for the country of a new key, and keeps the email token usable', async () => {
    const http = createClient(await verifyEmail(stack, createEmail()));

    const refusal = await http.post('/auth/wallet', { ...(await signChallenge()), country: undefined });

    expect(refusal.data.fields).toEqual({ country: 'Choose your country.' });
    expect((await http.post('/auth/wallet', await signChallenge())).status).toBe(200);
  });
});

describe('sessions', () => {
  it('reveals nothing to an email token', async () => {
    const user = await stack.createUser();
    const http = createClient(await verifyEmail(stack, user.email));

    expect((await http.get('/profile')).data).toMatchObject({ statusCode: 401, code: 'session_invalid' });
  });

  it('binds an email token to one wallet only', async () => {
    const http = createClient(await verifyEmail(stack, createEmail()));
    await readBody(http.post('/auth/wallet', await signChallenge()));

    expect((await http.post('/auth/wallet', await signChallenge())).data.code).toBe('session_invalid');
  });

  it('replaces the token with a wallet-only one at sign-out', async () => {
    const user = await stack.createUser();

    const { token } = await readBody(user.http.post('/auth/sign-out'));

    expect((await user.http.get('/profile')).status).toBe(401);
    expect((await createClient(token).get('/profile')).data).toMatchObject({
      publicKey: user.publicKey,
      email: null,
    });
  });

  it('gives each of many concurrent requests its own session', async () => {
    const users = [
      await stack.createUser(),
      { http: createClient('unknown'), publicKey: undefined },
      await stack.createUser(),
    ];
    const callers = Array.from({ length: 10 }, () => users).flat();

    const responses = await Promise.all(callers.map(({ http }) => http.get('/profile')));

    expect(responses.map(({ data }) => data.publicKey)).toEqual(callers.map(({ publicKey }) => publicKey));
  });

  it('revokes a deleted session', async () => {
    const { http } = await stack.createUser();

    await readBody(http.delete('/auth/session'));

    expect((await http.get('/profile')).status).toBe(401);
  });

  it('revokes the other sessions of the same wallet, and no others', async () => {
    const lostPhone = await stack.createUser();
    const newPhone = await stack.createUser({ mnemonic: lostPhone.mnemonic, xlm: '0' });
    const stranger = await stack.createUser({ email: newPhone.email });

    await readBody(newPhone.http.delete('/auth/other-sessions'));

    const responses = await Promise.all(
      [lostPhone, newPhone, stranger].map(({ http }) => http.get('/profile')),
    );
    expect(responses.map(({ status }) => status)).toEqual([401, 200, 200]);
  });

  it('refuses an expired session', async () => {
    const { http, publicKey } = await stack.createUser();
    await stack.database.query(`UPDATE sessions SET expires_at = 'yesterday' WHERE public_key = $1`, [
      publicKey,
    ]);

    expect((await http.get('/profile')).status).toBe(401);
  });

  it('renews a session that is in use', async () => {
    const { http, publicKey } = await stack.createUser();
    await stack.database.query(`UPDATE sessions SET expires_at = now() + '1 day' WHERE public_key = $1`, [
      publicKey,
    ]);

    await readBody(http.get('/profile'));

    const renewed = await stack.database.query(
      `SELECT FROM sessions WHERE public_key = $1 AND expires_at > now() + '89 days'`,
      [publicKey],
    );
    expect(renewed.rowCount).toBe(1);
  });

  it('stores the SHA-256 of a token', async () => {
    const { token } = await stack.createUser();

    const { rows } = await stack.database.query('SELECT kind FROM sessions WHERE token_hash = sha256($1)', [
      Buffer.from(token),
    ]);

    expect(rows).toEqual([{ kind: 'wallet' }]);
  });
});
