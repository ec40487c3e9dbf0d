import { StrKey } from '@stellar/stellar-sdk';
import { z } from 'zod';
import { EVENT_ID_PATTERN, formatLedgerEndCursor, getCursorLedger } from '../ledger/event-ids.ts';
import type { EventRecord, History } from '../ledger/history.ts';
import { describeLedgerRange } from './ledger-range.ts';
import { INVALID_REQUEST, RpcError } from './rpc-error.ts';

const MAX_SCANNED_LEDGERS = 10_000;

const topicPatternSchema = z.array(z.string()).refine((pattern) => {
  const segments = getFixedSegments(pattern);
  return segments.length >= 1 && segments.length <= 4 && !segments.includes('**');
}, 'a topic pattern must have 1 to 4 segments, optionally followed by "**"');

const filterSchema = z.object({
  type: z.enum(['contract', 'system']).optional(),
  contractIds: z
    .array(z.string().refine(StrKey.isValidContract, 'contract ID is invalid'))
    .max(5)
    .default([]),
  topics: z.array(topicPatternSchema).max(5).default([]),
});

const paramsSchema = z
  .object({
    startLedger: z.int().positive().optional(),
    endLedger: z.int().positive().optional(),
    filters: z.array(filterSchema).max(5).default([]),
    pagination: z
      .object({
        cursor: z.string().regex(EVENT_ID_PATTERN).optional(),
        limit: z.int().min(1).max(10_000).default(100),
      })
      .prefault({}),
  })
  .refine(
    ({ startLedger, endLedger, pagination }) =>
      pagination.cursor ? !startLedger && !endLedger : startLedger,
    'exactly one of a ledger range and a cursor must be set',
  );

type Filter = z.infer<typeof filterSchema>;

export function getEvents(history: History, rawParams: unknown): object {
  const params = paramsSchema.parse(rawParams);
  const { cursor = '', limit } = params.pagination;
  const { oldest, latest } = history;
  const startLedger = params.startLedger ?? getCursorLedger(cursor);
  if (startLedger < oldest.sequence || startLedger > latest.sequence) {
    const range = `${oldest.sequence} - ${latest.sequence}`;
    throw new RpcError(INVALID_REQUEST, `startLedger must be within the ledger range: ${range}`);
  }
  const endLedger = Math.min(
    startLedger + MAX_SCANNED_LEDGERS,
    latest.sequence + 1,
    params.endLedger ?? Infinity,
  );

  const events: EventRecord[] = [];
  for (const event of history.scanEvents(startLedger, endLedger)) {
    if (event.id <= cursor || !matchesAny(params.filters, (filter) => matchesFilter(event, filter))) continue;
    events.push(event);
    if (events.length === limit) return { events, cursor: event.id, ...describeLedgerRange(history) };
  }
  return { events, cursor: formatLedgerEndCursor(endLedger - 1), ...describeLedgerRange(history) };
}

function matchesFilter(event: EventRecord, filter: Filter): boolean {
  return (
    (filter.type ?? event.type) === event.type &&
    matchesAny(filter.contractIds, (contractId) => contractId === event.contractId) &&
    matchesAny(filter.topics, (pattern) => matchesTopics(event.topic, pattern))
  );
}

function matchesTopics(topics: string[], pattern: string[]): boolean {
  const segments = getFixedSegments(pattern);
  const allowsRemainder = segments.length < pattern.length;
  if (allowsRemainder ? topics.length < segments.length : topics.length !== segments.length) return false;
  return segments.every((segment, index) => segment === '*' || segment === topics[index]);
}

function getFixedSegments(pattern: string[]): string[] {
  return pattern.at(-1) === '**' ? pattern.slice(0, -1) : pattern;
}

/** An empty list of conditions matches everything. */
function matchesAny<T>(conditions: T[], matches: (condition: T) => boolean): boolean {
  return conditions.length === 0 || conditions.some(matches);
}
