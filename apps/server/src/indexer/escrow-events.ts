import { scValToNative } from '@stellar/stellar-sdk';
import { z } from 'zod';
import type { RawEvent } from '../stellar/rpc-types.ts';
import { decodeScVal, encodeSymbolTopic, type EventOrigin, getEventOrigin } from './raw-events.ts';

export const ESCROW_TOPIC = encodeSymbolTopic('tramo');
export const ESCROW_TOPIC_PATTERNS = [[ESCROW_TOPIC, '*']];

/** Indexed by the discriminants of `Outcome` and `Cause` in contracts/escrow/src/events.rs. */
const OUTCOMES = ['Released', 'Refunded'] as const;
const CAUSES = ['approve', 'release', 'resolve', 'refund', 'reclaim'] as const;

const hashSchema = z.instanceof(Uint8Array).transform((bytes) => Buffer.from(bytes).toString('hex'));

const payloadSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('funded') }),
  z.object({ name: z.literal('delivered'), index: z.int(), evidence_hash: hashSchema }),
  z.object({ name: z.literal('disputed'), index: z.int(), evidence_hash: hashSchema, party: z.string() }),
  z.object({
    name: z.literal('settled'),
    index: z.int(),
    outcome: z.literal([0, 1]).transform((discriminant) => OUTCOMES[discriminant]),
    cause: z.literal([0, 1, 2, 3, 4]).transform((discriminant) => CAUSES[discriminant]),
  }),
]);

export type EscrowEvent = z.output<typeof payloadSchema> & EventOrigin & { contractId: string };

/** Checks the shape only: the event means nothing until its contract's deployment is verified. */
export function decodeEscrowEvent(event: RawEvent): EscrowEvent {
  const name: unknown = scValToNative(decodeScVal(event.topic?.[1]));
  const payload = payloadSchema.parse({ ...scValToNative(decodeScVal(event.value)), name });
  return { ...payload, ...getEventOrigin(event), contractId: event.contractId };
}
