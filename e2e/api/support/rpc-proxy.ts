import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface RpcCall {
  method: string;
  params: { hash?: string; pagination?: { limit: number } };
}

/** Forwards JSON-RPC calls to `targetUrl`, each as `rewriteCall` returns it. */
export async function startRpcProxy(targetUrl: string, rewriteCall: (call: RpcCall) => RpcCall) {
  async function forwardCall(call: unknown) {
    const body = JSON.stringify(rewriteCall(call as RpcCall));
    const headers = { 'content-type': 'application/json' };
    return (await fetch(targetUrl, { method: 'POST', headers, body })).text();
  }

  const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    json(request)
      .then(forwardCall)
      .then(
        (body) => response.end(body),
        () => response.destroy(),
      );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
