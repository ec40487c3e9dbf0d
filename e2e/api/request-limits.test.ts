import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { createHttpClient, type HttpClient, startTestStack, type TestStack } from '@tramo/dev-stack';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const GENERAL_LIMIT = 150;
const SIGN_IN_LIMIT = 10;

let stack: TestStack;
let clients: HttpClient[];

beforeAll(async () => {
  stack = await startTestStack({
    environment: {
      TRUST_PROXY_HOPS: '1',
      RATE_LIMIT_PER_MINUTE: String(GENERAL_LIMIT),
      SIGN_IN_RATE_LIMIT_PER_MINUTE: String(SIGN_IN_LIMIT),
    },
  });
  clients = [stack.http, createHttpClient((await stack.addServer()).url)];
});
afterAll(() => stack.stop());

const SIGN_IN_REQUEST = { method: 'POST', url: '/auth/verify', data: {} };
const GENERAL_REQUEST = { method: 'GET', url: '/profile' };

/** Alternates between the two server processes, and returns how many requests were within the limit. */
async function countAdmitted(
  request: object,
  requestCount: number,
  getForwardedFor: (index: number) => string,
) {
  let admittedCount = 0;
  for (let index = 0; index < requestCount; index++) {
    const { status } = await clients[index % 2]!.request({
      ...request,
      headers: { 'X-Forwarded-For': getForwardedFor(index) },
    });
    if (status !== 429) admittedCount++;
  }
  return admittedCount;
}

describe('rate limits', () => {
  it('shares the sign-in limit exactly between processes', async () => {
    expect(await countAdmitted(SIGN_IN_REQUEST, 20, () => '192.0.2.1')).toBe(SIGN_IN_LIMIT);
  });

  it('shares the general limit between processes, within 2% each', async () => {
    const admittedCount = await countAdmitted(GENERAL_REQUEST, 200, () => '192.0.2.2');

    expect(admittedCount).toBeGreaterThanOrEqual(GENERAL_LIMIT);
    expect(admittedCount).toBeLessThanOrEqual(GENERAL_LIMIT * 1.04);
  });

  it('counts each client behind the proxy separately', async () => {
    expect(await countAdmitted(SIGN_IN_REQUEST, 20, (index) => `198.51.100.${index}`)).toBe(20);
  });

  it('ignores the addresses that a client itself puts in X-Forwarded-For', async () => {
    expect(await countAdmitted(SIGN_IN_REQUEST, 20, (index) => `203.0.113.${index}, 192.0.2.3`)).toBe(
      SIGN_IN_LIMIT,
    );
  });

  it('counts an IPv6 /64 as one client', async () => {
    expect(await countAdmitted(SIGN_IN_REQUEST, 20, (index) => `2001:db8::${index + 1}`)).toBe(SIGN_IN_LIMIT);
  });

  it('tells a limited client when to retry', async () => {
    await countAdmitted(SIGN_IN_REQUEST, SIGN_IN_LIMIT, () => '192.0.2.4');

    const response = await stack.http.request({
      ...SIGN_IN_REQUEST,
      headers: { 'X-Forwarded-For': '192.0.2.4' },
    });

    expect(response.data).toMatchObject({ statusCode: 429, code: 'rate_limited' });
    expect(response.headers['retry-after']).toMatch(/^\d\d?$/);
  });
});

describe('size limits', () => {
  it('refuses a JSON body over 256 KB', async () => {
    const response = await stack.http.post('/auth/request', { email: 'a'.repeat(256 * 1024) });

    expect(response.data).toMatchObject({ statusCode: 413, code: 'too_large' });
  });

  it('refuses an oversized upload before its body is sent', async ({ onTestFinished }) => {
    const { token } = await stack.createUser();
    const request = createRequest(`${stack.apiUrl}/milestones/${crypto.randomUUID()}/evidence`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'multipart/form-data; boundary=x',
        'Content-Length': 1e9,
      },
    });
    onTestFinished(() => void request.destroy());

    request.flushHeaders();

    const [response] = await once(request, 'response');
    expect(response.statusCode).toBe(413);
  });
});
