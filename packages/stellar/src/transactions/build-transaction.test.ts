import { SorobanDataBuilder, xdr } from '@stellar/stellar-sdk';
import { describe, expect, it } from 'vitest';
import { buildEnvelope, CHANNEL, NETWORK, USDC } from '../../test/fixtures.ts';
import { UnsafeParametersError } from './build-transaction.ts';

const assetId = USDC.toString();
const sorobanBytes = new SorobanDataBuilder().build().toXdr();

describe('buildTransaction with parameters from a compromised server', () => {
  it.each([
    ['a fee above maxNetworkFee', { fee: String(NETWORK.maxNetworkFee + 1n) }],
    ['a negative fee', { fee: '-1' }],
    ['a fee in exponent notation', { fee: '4e9' }],
    ['another source account', { source: CHANNEL, fee: '0' }],
    ['a transaction that never expires', { expiresAt: 0 }],
    ['Soroban data on a classic transaction', { sorobanData: Buffer.from(sorobanBytes).toString('base64') }],
  ])('refuses %s', (_description, parameters) => {
    expect(() => buildEnvelope({ type: 'addAsset', assetId }, parameters)).toThrow(UnsafeParametersError);
  });

  it('refuses an activation that charges its source account', () => {
    expect(() =>
      buildEnvelope({ type: 'activate', assetId, createsAccount: true }, { source: CHANNEL, fee: '400' }),
    ).toThrow(UnsafeParametersError);
  });

  it('yields no valid envelope when bytes follow the Soroban data', () => {
    const action = {
      type: 'approve',
      contractId: USDC.contractId(NETWORK.passphrase),
      milestoneIndex: 0,
    } as const;
    const sorobanData = Buffer.concat([sorobanBytes, Buffer.alloc(4)]).toString('base64');

    expect(xdr.TransactionEnvelope.validateXdr(buildEnvelope(action, { sorobanData }), 'base64')).toBe(false);
  });
});
