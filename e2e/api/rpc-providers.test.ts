import {
  createAcceptedAgreement,
  createFundedAgreement,
  getMilestone,
  startTestStack,
  type TestStack,
} from '@tramo/dev-stack';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import {
  blockIndexer,
  callContract,
  deployContract,
  getAgreedDeployment,
  waitForIndexer,
} from './support/direct-calls.ts';
import { type RpcCall, startRpcProxy } from './support/rpc-proxy.ts';

let stack: TestStack;
let proxy: Awaited<ReturnType<typeof startRpcProxy>>;
let rewriters: Record<string, (params: RpcCall['params']) => RpcCall['params']> = {};

beforeAll(async () => {
  stack = await startTestStack();
  proxy = await startRpcProxy(stack.network.url, (call) => ({
    ...call,
    params: rewriters[call.method]?.(call.params) ?? call.params,
  }));
  await stack.server.stop();
  await stack.server.start({ STELLAR_RPC_URL: proxy.url });
});
afterEach(() => {
  rewriters = {};
});
afterAll(async () => {
  await stack.stop();
  proxy.stop();
});

describe('an RPC server that limits the size of a response', () => {
  it('loses no settlement to a short page that ends inside its transaction', async () => {
    const { provider, agreement } = await createFundedAgreement(stack);
    blockIndexer(stack);
    // Each refund emits two events.
    rewriters.getEvents = (params) => ({ ...params, pagination: { ...params.pagination, limit: 3 } });
    const hashes = [
      await callContract(stack, provider, 'refund', agreement, 0),
      await callContract(stack, provider, 'refund', agreement, 1),
    ];

    await waitForIndexer(stack);

    const { milestones } = await provider.getAgreement(agreement.id);
    expect(milestones.map(({ releaseTxHash }) => releaseTxHash)).toEqual(hashes);
  });

  it('is asked for smaller pages when it refuses a large one', async () => {
    const { provider, agreement } = await createFundedAgreement(stack);
    rewriters.getEvents = (params) => (params.pagination!.limit > 1_000 ? {} : params);

    await callContract(stack, provider, 'refund', agreement);
    await waitForIndexer(stack);

    expect(getMilestone(await provider.getAgreement(agreement.id)).status).toBe('Refunded');
  });
});

describe('RPC nodes behind a load balancer', () => {
  it('protect a deposit whose transaction the first node does not find', async () => {
    const { client, agreement } = await createAcceptedAgreement(stack);
    let lookupCount = 0;
    rewriters.getTransaction = (params) => (++lookupCount === 1 ? { hash: '0'.repeat(64) } : params);

    await deployContract(stack, client, getAgreedDeployment(agreement));
    await waitForIndexer(stack);

    expect((await client.getAgreement(agreement.id)).isProtected).toBe(true);
  });
});
