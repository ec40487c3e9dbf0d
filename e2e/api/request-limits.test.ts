import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { request as createRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createHttpClient, type HttpClient, startTestStack, type TestStack } from '@tramo/dev-stack';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

const GENERAL_LIMIT = 150;
const SIGN_IN_LIMIT = 10;

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'tramo-uploads-'));
let stack: TestStack;
let token: string;
let clients: HttpClient[];

beforeAll(async () => {
  stack = await startTestStack({
    environment: {
      TMPDIR: temporaryDirectory,
      TRUST_PROXY_HOPS: '1',
      RATE_LIMIT_PER_MINUTE: String(GENERAL_LIMIT),
      SIGN_IN_RATE_LIMIT_PER_MINUTE: String(SIGN_IN_LIMIT),
    },
  });
  ({ token } = await stack.createUser());
  clients = [stack.http, createHttpClient((await stack.addServer()).url)];
});
afterAll(async () => {
  await stack.stop();
  rmSync(temporaryDirectory, { recursive: true });
});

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
});

describe('uploads', () => {
  const PART_HEADER = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';

  function listTemporaryFiles() {
    return readdirSync(temporaryDirectory, { withFileTypes: true }).filter((entry) => entry.isFile());
  }

  function startUpload(headers: object = {}) {
    const request = createRequest(`${stack.apiUrl}/milestones/${crypto.randomUUID()}/evidence`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'multipart/form-data; boundary=x',
        ...headers,
      },
    });
    onTestFinished(() => void request.destroy());
    return { request, status: once(request, 'response').then(([response]) => response.statusCode) };
  }

  it('refuses a declared excess before the body is sent', async () => {
    const { request, status } = startUpload({ 'Content-Length': 1e9 });

    request.flushHeaders();

    expect(await status).toBe(413);
  });

  it('refuses a truncated multipart body', async () => {
    const { request, status } = startUpload();

    request.end(`${PART_HEADER}%PDF`);

    expect(await status).toBe(400);
  });

  it('deletes the temporary file of a refused upload', async () => {
    const { request, status } = startUpload();

    request.end(`${PART_HEADER}%PDF\r\n--x--\r\n`);

    expect(await status).toBe(404);
    await expect.poll(listTemporaryFiles).toEqual([]);
  });

  it('deletes the temporary file of an interrupted upload', async () => {
    const { request, status } = startUpload();
    request.write(PART_HEADER.padEnd(1000));
    await expect.poll(listTemporaryFiles).toHaveLength(1);

    request.destroy();

    await expect(status).rejects.toThrow();
    await expect.poll(listTemporaryFiles).toEqual([]);
  });
});
