import { xdr } from '@stellar/stellar-sdk';
import { z } from 'zod';
import type { Ledger } from '../ledger/ledger.ts';
import { decodeParameter, INVALID_PARAMS, RpcError } from './rpc-error.ts';

const paramsSchema = z.object({ keys: z.array(z.string()).max(200) });

export function getLedgerEntries(ledger: Ledger, params: unknown): object {
  const latestLedger = ledger.history.latest.sequence;
  const entries = paramsSchema.parse(params).keys.flatMap((key) => {
    const { type } = decodeParameter(
      () => xdr.LedgerKey.fromXdr(key, 'base64'),
      `cannot unmarshal key value ${key}`,
    );
    if (type === 'ttl') throw new RpcError(INVALID_PARAMS, 'ledger ttl entries cannot be queried directly');
    const entry = ledger.entries.get(key);
    if (!entry) return [];
    const isArchived = entry.liveUntilLedgerSeq !== undefined && entry.liveUntilLedgerSeq < latestLedger;
    return [{ key, ...entry, ...(isArchived && { liveUntilLedgerSeq: 0 }) }];
  });
  return { entries, latestLedger };
}
