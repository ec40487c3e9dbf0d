import { describe, expect, it } from 'vitest';
import type { RawEvent } from '../stellar/rpc-types.ts';
import { readEventPage } from './event-page.ts';

const PAGE_SIZE = 10;
const position = { eventCursor: null, ledger: 99, indexedUntil: new Date('2027-01-01') };
const eventTime = new Date('2027-01-02');
const latest = { sequence: 50_000, closeTime: new Date('2027-01-03') };

function buildCursor(ledger: number, eventIndex: number) {
  return `${String(BigInt(ledger) << 32n).padStart(19, '0')}-${String(eventIndex).padStart(10, '0')}`;
}

function buildEvents(count: number, getTxHash: (index: number) => string = String) {
  return Array.from({ length: count }, (_, index) => ({
    id: buildCursor(100, index),
    ledger: 100,
    ledgerClosedAt: eventTime.toISOString(),
    txHash: getTxHash(index),
  })) as RawEvent[];
}

function readPage(events: RawEvent[], cursor = events.at(-1)!.id) {
  return readEventPage(
    { getEvents: async () => ({ events, cursor, latest, oldest: latest }) },
    position,
    PAGE_SIZE,
  );
}

describe('readEventPage', () => {
  it('reaches the latest close time with a short page that ends at the latest ledger', async () => {
    const page = await readPage(buildEvents(2), buildCursor(latest.sequence, 0));

    expect(page).toMatchObject({
      isLastPage: true,
      nextPosition: { ledger: 50_000, indexedUntil: latest.closeTime },
    });
  });

  it('keeps its time after an empty page that ends before the latest ledger', async () => {
    const page = await readPage([], buildCursor(10_099, 0));

    expect(page).toMatchObject({
      isLastPage: false,
      nextPosition: { ledger: 10_099, indexedUntil: position.indexedUntil },
    });
  });

  it('leaves the last transaction of a full page for the next page', async () => {
    const events = buildEvents(PAGE_SIZE, (index) => (index < PAGE_SIZE - 2 ? String(index) : 'last'));

    const page = await readPage(events);

    expect(page.events).toHaveLength(PAGE_SIZE - 2);
    expect(page.nextPosition).toEqual({
      eventCursor: events.at(-3)!.id,
      ledger: 99,
      indexedUntil: eventTime,
    });
  });

  it('advances through a transaction that fills a page', async () => {
    const events = buildEvents(PAGE_SIZE, () => 'only');

    expect((await readPage(events)).nextPosition.eventCursor).toBe(events.at(-1)!.id);
  });
});
