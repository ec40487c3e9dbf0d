import { xdr } from '@stellar/stellar-sdk';
import type { RawEvent } from '../stellar/rpc-types.ts';

export interface EventOrigin {
  /** The RPC server's event id, which sorts in ledger order. */
  eventId: string;
  /** For a fee bump, the hash of the outer transaction. */
  outerHash: string;
  at: Date;
}

export function encodeSymbolTopic(symbol: string): string {
  return xdr.ScVal.scvSymbol(symbol).toXdr('base64');
}

export function decodeScVal(base64: string | undefined): xdr.ScVal {
  return xdr.ScVal.fromXdr(base64 ?? '', 'base64');
}

export function getEventOrigin(event: RawEvent): EventOrigin {
  return { eventId: event.id, outerHash: event.txHash, at: new Date(event.ledgerClosedAt) };
}
