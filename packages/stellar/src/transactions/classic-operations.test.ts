import { Account, Asset, Memo, MuxedAccount, Operation } from '@stellar/stellar-sdk';
import { describe, expect, it } from 'vitest';
import {
  buildEnvelope,
  buildSdkEnvelope,
  CHANNEL,
  NETWORK,
  RECIPIENT,
  SIGNER,
  USDC,
} from '../../test/fixtures.ts';
import type { SendAction } from './plan.ts';

const SEND: SendAction = {
  type: 'send',
  destination: RECIPIENT,
  assetId: USDC.toString(),
  amount: 50_000_000n,
  operatorFee: 0n,
  memo: null,
  createsAccount: false,
};
const payment = Operation.payment({ destination: RECIPIENT, asset: USDC, amount: '5' });

describe('send', () => {
  it('is one payment when the operator fee is zero', () => {
    expect(buildEnvelope(SEND)).toBe(buildSdkEnvelope([payment]));
  });

  it('pays the operator fee to the configured fee account', () => {
    const feePayment = Operation.payment({ destination: NETWORK.feeAccount, asset: USDC, amount: '0.05' });

    expect(buildEnvelope({ ...SEND, operatorFee: 500_000n })).toBe(buildSdkEnvelope([payment, feePayment]));
  });

  it.each([
    ['text', '123456'],
    ['text', 'Añadido 🙂'],
    ['id', '123456'],
    ['id', '18446744073709551615'],
  ] as const)('carries the %s memo %s', (type, value) => {
    expect(buildEnvelope({ ...SEND, memo: { type, value } })).toBe(
      buildSdkEnvelope([payment], {}, Memo[type](value)),
    );
  });

  it('keeps the id of a muxed destination', () => {
    const destination = new MuxedAccount(new Account(RECIPIENT, '0'), '987654321').accountId();

    expect(buildEnvelope({ ...SEND, destination })).toBe(
      buildSdkEnvelope([Operation.payment({ destination, asset: USDC, amount: '5' })]),
    );
  });

  it('creates an inactive destination with XLM', () => {
    expect(buildEnvelope({ ...SEND, assetId: 'native', createsAccount: true })).toBe(
      buildSdkEnvelope([Operation.createAccount({ destination: RECIPIENT, startingBalance: '5' })]),
    );
  });

  it('does not let createsAccount turn another asset into XLM', () => {
    expect(() => buildEnvelope({ ...SEND, createsAccount: true })).toThrow('requires the native asset');
  });
});

describe('addAsset', () => {
  it.each(['A', 'USDC', 'yUSDC', 'TWELVELETTER'])('creates a trustline for the code %s', (code) => {
    const asset = new Asset(code, RECIPIENT);

    expect(buildEnvelope({ type: 'addAsset', assetId: asset.toString() })).toBe(
      buildSdkEnvelope([Operation.changeTrust({ asset })]),
    );
  });
});

describe('activate', () => {
  const parameters = { source: CHANNEL, fee: '0' };
  const begin = Operation.beginSponsoringFutureReserves({ source: NETWORK.feeAccount, sponsoredId: SIGNER });
  const creation = Operation.createAccount({
    source: NETWORK.feeAccount,
    destination: SIGNER,
    startingBalance: '0',
  });
  const trustline = Operation.changeTrust({ source: SIGNER, asset: USDC });
  const end = Operation.endSponsoringFutureReserves({ source: SIGNER });

  it.each([
    ['an account and a trustline', USDC.toString(), true, [creation, trustline]],
    ['only a trustline', USDC.toString(), false, [trustline]],
    ['only an account', 'native', true, [creation]],
  ])('sponsors %s', (_description, assetId, createsAccount, operations) => {
    expect(buildEnvelope({ type: 'activate', assetId, createsAccount }, parameters)).toBe(
      buildSdkEnvelope([begin, ...operations, end], parameters),
    );
  });
});
