import type { RpcClient } from '../stellar/rpc-client.ts';
import type { RawEvent } from '../stellar/rpc-types.ts';
import { ASSET_TOPIC_PATTERNS } from './asset-events.ts';
import { ESCROW_TOPIC_PATTERNS } from './escrow-events.ts';

// A filter takes at most 5 contract ids, so assets are selected after the request and their number is unlimited.
const FILTERS = [ESCROW_TOPIC_PATTERNS, ASSET_TOPIC_PATTERNS].map((topics) => ({
  type: 'contract' as const,
  topics,
}));

/** See `IndexerCursorEntity` for the fields. */
export interface IndexerPosition {
  eventCursor: string | null;
  ledger: number;
  indexedUntil: Date;
}

export interface IndexerPage {
  events: RawEvent[];
  nextPosition: IndexerPosition;
  isLastPage: boolean;
}

/** Returns the ledger that `position` points into, which a full page leaves partly indexed. */
export function getCursorLedger({ eventCursor, ledger }: IndexerPosition): number {
  return eventCursor === null ? ledger : Number(BigInt(eventCursor.slice(0, 19)) >> 32n);
}

/** Returns the events after `position`, without splitting a transaction across pages. */
export async function readEventPage(
  rpc: Pick<RpcClient, 'getEvents'>,
  position: IndexerPosition,
  limit: number,
): Promise<IndexerPage> {
  const start =
    position.eventCursor === null ? { startLedger: position.ledger + 1 } : { cursor: position.eventCursor };
  const page = await rpc.getEvents({ filters: FILTERS, limit, ...start });
  // The event count does not tell: an RPC server's response size limit can fill a page below `limit`.
  const isFull = page.cursor === page.events.at(-1)?.id;
  const events = isFull ? dropLastTransaction(page.events) : page.events;
  const lastEvent = events.at(-1);
  const lastEventTime = lastEvent ? new Date(lastEvent.ledgerClosedAt) : position.indexedUntil;

  if (isFull && lastEvent) {
    const nextPosition = {
      eventCursor: lastEvent.id,
      ledger: lastEvent.ledger - 1,
      indexedUntil: lastEventTime,
    };
    return { events, nextPosition, isLastPage: false };
  }
  // Any other page can still end before the latest ledger: one call scans at most 10,000 ledgers.
  const ledger = getCursorLedger({ ...position, eventCursor: page.cursor });
  const isLastPage = ledger >= page.latest.sequence;
  const indexedUntil = isLastPage ? page.latest.closeTime : lastEventTime;
  return { events, nextPosition: { eventCursor: page.cursor, ledger, indexedUntil }, isLastPage };
}

/** Keeps a page that holds a single transaction, so that the cursor always advances. */
function dropLastTransaction(events: RawEvent[]): RawEvent[] {
  const lastHash = events.at(-1)?.txHash;
  const firstIndex = events.findIndex(({ txHash }) => txHash === lastHash);
  return firstIndex > 0 ? events.slice(0, firstIndex) : events;
}
