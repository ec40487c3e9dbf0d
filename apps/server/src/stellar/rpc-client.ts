import { rpc, xdr } from '@stellar/stellar-sdk';
import type {
  EventPage,
  EventQuery,
  LedgerRange,
  LedgerRead,
  SendResult,
  TransactionLookup,
} from './rpc-types.ts';

/** Below the app's 10 s timeout, so that a slow RPC server is reported as such. */
const REQUEST_TIMEOUT_MS = 8_000;
/** Above the 10 s that an RPC server allows `getEvents`; no user waits for this call. */
const EVENTS_TIMEOUT_MS = 15_000;
const MAX_KEYS_PER_REQUEST = 200;

interface RawLedgerRange {
  latestLedger: number;
  latestLedgerCloseTime: string | number;
  oldestLedger: number;
  oldestLedgerCloseTime: string | number;
}

type JsonRpcResponse<Result> = { result?: Result; error?: { code?: number; message?: string } } | null;

/** A request gave no result. `code` is the JSON-RPC error code, or null for any other cause. */
export class RpcError extends Error {
  override readonly name = 'RpcError';

  constructor(
    message: string,
    readonly code: number | null,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/**
 * Used instead of the SDK's `rpc.Server`, which in 17.2 ignores its `timeout` option and fails a whole
 * response when one event or the transaction meta holds a protocol 30 type. Envelopes are base64 XDR.
 */
export class RpcClient {
  constructor(private readonly url: string) {}

  async getPassphrase(): Promise<string> {
    return (await this.request<rpc.Api.GetNetworkResponse>('getNetwork')).passphrase;
  }

  async getLedgerRange(): Promise<LedgerRange> {
    return parseLedgerRange(await this.request<RawLedgerRange>('getHealth'));
  }

  getFeeStats(): Promise<rpc.Api.GetFeeStatsResponse> {
    return this.request('getFeeStats');
  }

  /** Returns one item per key, in the order of `keys`; null where no entry exists. */
  async getLedgerEntries(keys: xdr.LedgerKey[]): Promise<(LedgerRead | null)[]> {
    const reads: (LedgerRead | null)[] = [];
    for (let offset = 0; offset < keys.length; offset += MAX_KEYS_PER_REQUEST) {
      reads.push(...(await this.getLedgerEntryBatch(keys.slice(offset, offset + MAX_KEYS_PER_REQUEST))));
    }
    return reads;
  }

  async simulateTransaction(envelope: string): Promise<rpc.Api.SimulateTransactionResponse> {
    return rpc.parseRawSimulation(await this.request('simulateTransaction', { transaction: envelope }));
  }

  async sendTransaction(envelope: string): Promise<SendResult> {
    const { status, errorResultXdr } = await this.request<rpc.Api.RawSendTransactionResponse>(
      'sendTransaction',
      { transaction: envelope },
    );
    return {
      status,
      errorResult: errorResultXdr ? xdr.TransactionResult.fromXdr(errorResultXdr, 'base64') : null,
    };
  }

  /** Accepts the inner or the outer hash of a fee bump. */
  async getTransaction(hash: string): Promise<TransactionLookup> {
    const raw = await this.request<Required<rpc.Api.RawGetTransactionResponse>>('getTransaction', { hash });
    const range = parseLedgerRange(raw);
    if (raw.status === 'NOT_FOUND') return { status: 'NOT_FOUND', ...range };
    return {
      status: raw.status === 'SUCCESS' ? 'SUCCESS' : 'FAILED',
      ...range,
      ledger: { sequence: raw.ledger, closeTime: parseUnixTime(raw.createdAt) },
      envelope: raw.envelopeXdr,
      result: xdr.TransactionResult.fromXdr(raw.resultXdr, 'base64'),
    };
  }

  /** Topics and values stay base64, so that the caller decodes only the events that concern it. */
  async getEvents({ filters, startLedger, cursor, limit }: EventQuery): Promise<EventPage> {
    const params = { filters, startLedger, pagination: { cursor, limit } };
    const raw = await this.request<rpc.Api.RawGetEventsResponse>('getEvents', params, EVENTS_TIMEOUT_MS);
    return { ...parseLedgerRange(raw), events: raw.events, cursor: raw.cursor };
  }

  private async getLedgerEntryBatch(keys: xdr.LedgerKey[]): Promise<(LedgerRead | null)[]> {
    const encodedKeys = keys.map((key) => key.toXdr('base64'));
    const { entries, latestLedger } = await this.request<rpc.Api.RawGetLedgerEntriesResponse>(
      'getLedgerEntries',
      { keys: [...new Set(encodedKeys)] },
    );
    const entriesByKey = new Map(entries?.map((entry) => [entry.key, entry]));
    return encodedKeys.map((key) => {
      const entry = entriesByKey.get(key);
      if (!entry) return null;
      return {
        data: xdr.LedgerEntryData.fromXdr(entry.xdr, 'base64'),
        latestLedger,
        lastModifiedLedger: entry.lastModifiedLedgerSeq ?? 0,
        liveUntilLedger: entry.liveUntilLedgerSeq ?? null,
      };
    });
  }

  private async request<Result>(
    method: string,
    params?: object,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Result> {
    let body: JsonRpcResponse<Result>;
    try {
      const response = await fetch(this.url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ jsonrpc: '2.0', id: 1, method, params }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`HTTP status ${response.status}`);
      body = JSON.parse(text) as JsonRpcResponse<Result>;
    } catch (cause) {
      throw new RpcError(`RPC method ${method} got no response: ${String(cause)}`, null, { cause });
    }
    if (body?.result) return body.result;
    const { code = null, message = 'the response has no result' } = body?.error ?? {};
    throw new RpcError(`RPC method ${method} failed: ${message}`, code);
  }
}

/** Behind a load balancer, a response can come from a node that has not reached the previous response's ledger. */
export function assertLedgerReached(latestLedger: number, requiredLedger: number): void {
  if (latestLedger < requiredLedger) {
    throw new RpcError(
      `The RPC node is at ledger ${latestLedger}, expected at least ${requiredLedger}`,
      null,
    );
  }
}

export function parseUnixTime(seconds: string | number | bigint): Date {
  return new Date(Number(seconds) * 1000);
}

function parseLedgerRange(raw: RawLedgerRange): LedgerRange {
  return {
    latest: { sequence: raw.latestLedger, closeTime: parseUnixTime(raw.latestLedgerCloseTime) },
    oldest: { sequence: raw.oldestLedger, closeTime: parseUnixTime(raw.oldestLedgerCloseTime) },
  };
}
