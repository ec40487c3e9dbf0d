import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { RpcClient } from './rpc-client.ts';

async function createClient(respond: (response: ServerResponse) => void) {
  const server = createServer((_request, response) => respond(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return new RpcClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

describe('RpcClient', () => {
  it('throws a JSON-RPC error with its code', async () => {
    const client = await createClient((response) =>
      response.end('{"error":{"code":-32098,"message":"overloaded"}}'),
    );

    await expect(client.getLedgerRange()).rejects.toMatchObject({ name: 'RpcError', code: -32098 });
  });

  it.each<[string, (response: ServerResponse) => void]>([
    ['an HTTP error', (response) => response.writeHead(502).end('Bad gateway')],
    ['a body that is not JSON', (response) => response.end('<html>')],
    ['a body that is not JSON-RPC', (response) => response.end('{"message":"quota exceeded"}')],
    ['a closed connection', (response) => response.destroy()],
    ['a body that never ends', (response) => response.write('{')],
  ])('throws RpcError without a code for %s', async (_name, respond) => {
    const client = await createClient(respond);

    await expect(client.getLedgerRange()).rejects.toMatchObject({ name: 'RpcError', code: null });
  });
});
