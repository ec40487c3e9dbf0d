import { Address, Keypair, nativeToScVal, StrKey, xdr } from '@stellar/stellar-sdk';
import { describe, expect, it } from 'vitest';
import type { RawEvent } from '../stellar/rpc-types.ts';
import { decodeEvents } from './decode-events.ts';
import { encodeSymbolTopic } from './raw-events.ts';

const issuer = Keypair.random().publicKey();
const holder = Keypair.random().publicKey();
const assetId = `USDC:${issuer}`;
const assetContract = StrKey.encodeContract(Buffer.alloc(32, 1));
const otherContract = StrKey.encodeContract(Buffer.alloc(32, 2));
const assets = new Map([[assetContract, assetId]]);

function buildAssetEvent(name: string, addresses: string[], overrides: Partial<RawEvent> = {}) {
  const addressTopics = addresses.map((address) => new Address(address).toScVal().toXdr('base64'));
  return {
    id: 'valid',
    contractId: assetContract,
    ledgerClosedAt: '2027-01-08T06:00:00Z',
    topic: [encodeSymbolTopic(name), ...addressTopics, xdr.ScVal.scvString(assetId).toXdr('base64')],
    value: nativeToScVal(5n, { type: 'i128' }).toXdr('base64'),
    ...overrides,
  } as RawEvent;
}

describe('decodeEvents', () => {
  it.each([
    ['mint', { from: issuer, to: holder }],
    ['burn', { from: holder, to: issuer }],
  ])('reads a %s as a transfer with the issuer', (name, expected) => {
    const { assetEvents } = decodeEvents([buildAssetEvent(name, [holder])], assets);

    expect(assetEvents).toMatchObject([{ type: 'transfer', assetId, amount: 5n, ...expected }]);
  });

  it('reads a transfer from a liquidity pool', () => {
    const pool = StrKey.encodeLiquidityPool(Buffer.alloc(32, 3));

    const { assetEvents } = decodeEvents([buildAssetEvent('transfer', [pool, holder])], assets);

    expect(assetEvents).toMatchObject([{ from: pool, to: holder }]);
  });

  it('ignores a transfer that names the asset but comes from another contract', () => {
    const event = buildAssetEvent('transfer', [issuer, holder], { contractId: otherContract });

    expect(decodeEvents([event], assets)).toEqual({ assetEvents: [], escrowEvents: [], undecodableIds: [] });
  });

  const unknownAddress = Buffer.concat([Buffer.from('0000001200000063', 'hex'), Buffer.alloc(40)]).toString(
    'base64',
  );
  const escrowEvent = { contractId: otherContract, topic: ['tramo', 'settled'].map(encodeSymbolTopic) };

  it.each<[string, Partial<RawEvent>]>([
    ['an address type of a later protocol', { topic: [encodeSymbolTopic('mint'), unknownAddress, ''] }],
    ['a value that is not XDR', { value: 'not XDR' }],
    ['a value that is not an amount', { value: xdr.ScVal.scvBool(true).toXdr('base64') }],
    ['escrow topics and other data', escrowEvent],
    ['an unknown escrow event name', { ...escrowEvent, topic: ['tramo', 'upgraded'].map(encodeSymbolTopic) }],
  ])('skips an event with %s, and continues', (_name, overrides) => {
    const events = [
      buildAssetEvent('mint', [holder], { ...overrides, id: 'invalid' }),
      buildAssetEvent('mint', [holder]),
    ];

    expect(decodeEvents(events, assets)).toMatchObject({
      assetEvents: [{ eventId: 'valid' }],
      escrowEvents: [],
      undecodableIds: ['invalid'],
    });
  });
});
