import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type Request, type Response } from 'express';
import { z } from 'zod';
import type { Ledger } from '../ledger/ledger.ts';
import type { TransactionQueue } from '../transactions/queue.ts';
import { callMethod } from './methods.ts';
import { INTERNAL_ERROR, INVALID_PARAMS, INVALID_REQUEST, RpcError } from './rpc-error.ts';

/**
 * - `timeout`: the request is neither processed nor answered.
 * - `unavailable`: HTTP 503.
 * - `lost_response`: the request is processed, then the connection is reset.
 * - `try_again_later`: `sendTransaction` answers TRY_AGAIN_LATER; other methods are unaffected.
 */
export type RpcFault = 'timeout' | 'unavailable' | 'lost_response' | 'try_again_later';

export type RpcFaultSelector = (method: string) => RpcFault | undefined;

const requestSchema = z.object({
  jsonrpc: z.literal('2.0'),
  id: z.union([z.string(), z.number()]),
  method: z.string(),
  params: z.unknown().optional(),
});

/** Serves the Stellar RPC methods as JSON-RPC 2.0 on the loopback interface. */
export class RpcServer {
  selectFault: RpcFaultSelector | undefined;
  private readonly server = createServer(
    // Closing an idle connection could race with a client's next request and look like a fault.
    { keepAliveTimeout: 0 },
    express()
      .set('etag', false)
      .post('/', express.json({ limit: '512kb' }), (request, response) =>
        this.handleRequest(request, response),
      ),
  );

  constructor(
    private readonly ledger: Ledger,
    private readonly queue: TransactionQueue,
  ) {}

  /** Returns the server's URL. Port 0 selects a free port. */
  async listen(port: number): Promise<string> {
    await once(this.server.listen(port, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async close(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  private handleRequest(request: Request, response: Response): void {
    const call = requestSchema.safeParse(request.body).data;
    if (!call) {
      response.json({
        jsonrpc: '2.0',
        id: null,
        error: { code: INVALID_REQUEST, message: 'invalid request' },
      });
      return;
    }
    const fault = this.selectFault?.(call.method);
    if (fault === 'timeout') return;
    if (fault === 'unavailable') {
      response.sendStatus(503);
      return;
    }
    const outcome = this.runCall(call, fault === 'try_again_later');
    if (fault === 'lost_response') response.destroy();
    else response.json({ jsonrpc: '2.0', id: call.id, ...outcome });
  }

  private runCall({ method, params }: z.infer<typeof requestSchema>, isQueueFull: boolean): object {
    try {
      return { result: callMethod({ ledger: this.ledger, queue: this.queue, isQueueFull }, method, params) };
    } catch (error) {
      return { error: describeError(error) };
    }
  }
}

function describeError(error: unknown): { code: number; message: string } {
  if (error instanceof RpcError) return { code: error.code, message: error.message };
  if (error instanceof z.ZodError) return { code: INVALID_PARAMS, message: z.prettifyError(error) };
  return { code: INTERNAL_ERROR, message: String(error) };
}
