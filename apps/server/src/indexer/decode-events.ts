import type { RawEvent } from '../stellar/rpc-types.ts';
import { type AssetEvent, decodeAssetEvent } from './asset-events.ts';
import { decodeEscrowEvent, ESCROW_TOPIC, type EscrowEvent } from './escrow-events.ts';

export interface DecodedEvents {
  assetEvents: AssetEvent[];
  escrowEvents: EscrowEvent[];
  undecodableIds: string[];
}

/** Never throws: anyone can emit an event, and one that cannot be decoded must not stop the indexer. */
export function decodeEvents(events: RawEvent[], assetIdsByContract: Map<string, string>): DecodedEvents {
  const decoded: DecodedEvents = { assetEvents: [], escrowEvents: [], undecodableIds: [] };
  for (const event of events) {
    const assetId = assetIdsByContract.get(event.contractId);
    try {
      if (assetId !== undefined) decoded.assetEvents.push(decodeAssetEvent(event, assetId));
      else if (event.topic?.[0] === ESCROW_TOPIC) decoded.escrowEvents.push(decodeEscrowEvent(event));
    } catch {
      decoded.undecodableIds.push(event.id);
    }
  }
  return decoded;
}
