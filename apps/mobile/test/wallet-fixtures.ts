import { FEATURES, PLATFORMS, toStroops } from '@tramo/domain';
import type { Asset, AvailabilityRule, PreparedTransaction, SendIntent } from '@tramo/domain/schemas';
import {
  buildTransaction,
  createKeypair,
  encodeStrKey,
  type NetworkSettings,
  type SendAction,
  type TransactionAction,
} from '@tramo/stellar';

import { createWalletData } from '../src/utils/holdings';
import { createMarketAvailability } from '../src/utils/market-availability';

export function buildAddress(byte: number) {
  return encodeStrKey('account', new Uint8Array(32).fill(byte));
}

export const KEYPAIR = createKeypair(new Uint8Array(32).fill(1));
export const USDC = `USDC:${buildAddress(2)}`;
export const EURC = `EURC:${buildAddress(3)}`;

export const NETWORK: NetworkSettings = {
  passphrase: 'Test SDF Network ; September 2015',
  escrowWasmHash: 'ab'.repeat(32),
  arbiterAccount: buildAddress(4),
  feeAccount: buildAddress(5),
  maxNetworkFee: toStroops('5'),
};

export const SEND_REQUEST: SendIntent = {
  type: 'send',
  destination: buildAddress(6),
  assetId: 'native',
  amount: '5',
  memo: { type: 'id', value: '123456' },
  isMoveOut: false,
};

export const SEND_ACTION: SendAction = {
  ...SEND_REQUEST,
  amount: toStroops('5'),
  operatorFee: toStroops('0.05'),
  createsAccount: false,
};

/** Returns what a server that builds `action` with `network` answers to a preparation request. */
export function buildPreparedTransaction(
  action: TransactionAction,
  network = NETWORK,
  expiresAt = 4_000_000_000,
): PreparedTransaction {
  const parameters = { source: KEYPAIR.publicKey, sequence: '7', fee: '200', expiresAt, sorobanData: null };
  return {
    hash: buildTransaction({ ...action, network, signer: KEYPAIR.publicKey }, parameters).hash,
    quote: { networkFee: '0.00002', operatorFeePct: '0.01', operatorFee: '0.05', total: '5.05002' },
    parameters,
    createsAccount: false,
  };
}

function buildRule(enabledCountries: string[]): AvailabilityRule {
  return { enabled: true, enabledCountries, enabledPlatforms: [...PLATFORMS] };
}

function buildAsset(id: string, enabledCountries: string[]): Asset {
  const [code = '', issuer = null] = id === 'native' ? ['XLM'] : id.split(':');
  return {
    ...buildRule(enabledCountries),
    id,
    code,
    issuer,
    name: code,
    decimals: 7,
    sponsorshipMinimum: null,
  };
}

/** A wallet in Mexico, where EURC is not offered and no partner operates. */
export function buildWalletData(amountsByAssetId: Record<string, string>) {
  const config = {
    operatorFeeRate: '0.01',
    assets: [buildAsset('native', ['MX']), buildAsset(USDC, ['MX']), buildAsset(EURC, ['DE'])],
    features: FEATURES.map((feature) => ({ feature, ...buildRule(['MX']) })),
    partners: [],
    rates: [],
  };
  const balances = Object.entries(amountsByAssetId).map(([assetId, balance]) => ({
    assetId,
    balance,
    available: balance,
    reserved: '0',
    isAuthorized: true,
  }));
  const account = { publicKey: KEYPAIR.publicKey, isActive: true, balances, sponsoredAssetIds: [] };
  return createWalletData(account, createMarketAvailability(config, { country: 'MX', platform: 'ios' }));
}
