import { setTimeout as sleep } from 'node:timers/promises';
import {
  type ApiUser,
  type HttpClient,
  readBody,
  type ServerProcess,
  type SignedTransaction,
} from '@tramo/dev-stack';
import type { TransactionStatus } from '@tramo/domain/schemas';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_INTERVAL_MS = 500;
const STEP_TIMEOUT_MS = 300_000;

/** Sends requests to `servers[firstIndex]`, and moves to the next server whenever one gets no response. */
export function addFailover(http: HttpClient, servers: ServerProcess[], firstIndex: number) {
  let index = firstIndex;
  http.interceptors.request.use((request) =>
    Object.assign(request, { baseURL: servers[index % servers.length]!.url, timeout: REQUEST_TIMEOUT_MS }),
  );
  http.interceptors.response.use(null, (error) => {
    index += 1;
    throw error;
  });
}

/** Repeats `attempt` until it resolves with something other than `false`. */
export async function retryUntil<Value>(description: string, attempt: () => Promise<Value | false>) {
  const deadline = Date.now() + STEP_TIMEOUT_MS;
  let lastError = 'none';
  while (Date.now() < deadline) {
    try {
      const value = await attempt();
      if (value !== false) return value;
    } catch (error) {
      lastError = String(error);
    }
    await sleep(RETRY_INTERVAL_MS);
  }
  throw new Error(`Timed out waiting until ${description}; last error: ${lastError}`);
}

/**
 * Acts as the app does: it resubmits the same envelope until the server answers, and signs again only
 * after a refusal or a reported failure. A wrongly reported failure therefore repeats the action.
 */
export async function confirmAction(
  user: ApiUser,
  description: string,
  sign: () => Promise<SignedTransaction>,
) {
  await retryUntil(`${description} is confirmed`, async () => {
    const { hash, envelopeXdr } = await sign();
    const submission = await retryUntil(`transaction ${hash} is submitted`, async () => {
      const response = await user.http.post('/tx/submit', { envelopeXdr });
      return response.status < 500 && response;
    });
    await readBody(Promise.resolve(submission));
    const { failure } = await retryUntil(`transaction ${hash} is final`, async () => {
      const transaction = await readBody(user.http.get<TransactionStatus>(`/tx/${hash}`));
      return transaction.status !== 'pending' && transaction;
    });
    if (failure) throw new Error(`transaction ${hash} failed with ${failure.code}`);
  });
}
