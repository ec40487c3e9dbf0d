import { Address, scValToBigInt, type xdr } from '@stellar/stellar-sdk';
import { getAssetIssuer } from '@tramo/domain';
import type { RawEvent } from '../stellar/rpc-types.ts';
import { decodeScVal, encodeSymbolTopic, type EventOrigin, getEventOrigin } from './raw-events.ts';

const TRANSFER = encodeSymbolTopic('transfer');
const MINT = encodeSymbolTopic('mint');
const BURN = encodeSymbolTopic('burn');
const CLAWBACK = encodeSymbolTopic('clawback');
const SET_AUTHORIZED = encodeSymbolTopic('set_authorized');

/** The CAP-67 events, which classic operations emit too. The last topic names the asset. */
export const ASSET_TOPIC_PATTERNS = [
  [TRANSFER, '*', '*', '*'],
  ...[MINT, BURN, CLAWBACK, SET_AUTHORIZED].map((name) => [name, '*', '*']),
];

/** A mint is a transfer from the issuer, and a burn is one to the issuer. */
export interface Transfer extends EventOrigin {
  type: 'transfer' | 'clawback';
  operationIndex: number;
  assetId: string;
  from: string;
  to: string;
  amount: bigint;
  /** The destination's muxed id if it has one, otherwise the transaction's memo. */
  memo: string | null;
}

export type AssetEvent = Transfer | { type: 'authorization'; holder: string };

/** `event` must come from the asset contract of `assetId`: any contract can emit these topics. */
export function decodeAssetEvent(event: RawEvent, assetId: string): AssetEvent {
  const [name, firstTopic, secondTopic] = event.topic ?? [];
  const address = decodeAddress(firstTopic);
  if (name === SET_AUTHORIZED) return { type: 'authorization', holder: address };

  const otherAddress =
    name === TRANSFER ? decodeAddress(secondTopic) : (getAssetIssuer(assetId) ?? event.contractId);
  const [from, to] = name === MINT ? [otherAddress, address] : [address, otherAddress];
  return {
    type: name === CLAWBACK ? 'clawback' : 'transfer',
    operationIndex: event.operationIndex,
    assetId,
    from,
    to,
    ...getEventOrigin(event),
    ...decodeTransferData(decodeScVal(event.value)),
  };
}

export function getEventAddresses(event: AssetEvent): string[] {
  return event.type === 'authorization' ? [event.holder] : [event.from, event.to];
}

/** A text memo is arbitrary bytes, and PostgreSQL cannot store NUL in text. */
export function decodeMemoText(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('utf8').replaceAll('\0', '\uFFFD');
}

function decodeAddress(topic: string | undefined): string {
  return Address.fromScVal(decodeScVal(topic)).toString();
}

function decodeTransferData(data: xdr.ScVal): Pick<Transfer, 'amount' | 'memo'> {
  if (data.type !== 'scvMap') return { amount: scValToBigInt(data), memo: null };
  const fields = new Map(data.value?.map(({ key, val }) => [String(key.value), val]));
  const amount = fields.get('amount');
  if (!amount) throw new TypeError('The event data has no "amount" field');
  return { amount: scValToBigInt(amount), memo: decodeMuxedId(fields.get('to_muxed_id')) };
}

function decodeMuxedId(value: xdr.ScVal | undefined): string | null {
  switch (value?.type) {
    case 'scvU64':
      return value.value.toString();
    case 'scvString':
      return decodeMemoText(value.str.bytes);
    case 'scvBytes':
      return Buffer.from(value.value.value).toString('hex');
    default:
      return null;
  }
}
