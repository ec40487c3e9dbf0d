import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Keypair, Networks } from '@stellar/stellar-sdk';
import { NATIVE_ASSET_ID, toDecimal, toStroops } from '@tramo/domain';
import type { NetworkSettings } from '@tramo/stellar';
import { resolveProjectPath } from './paths.ts';

/** These keys are public. They are fixed so that one app build works with every local stack. */
function deriveDevKeypair(name: string): Keypair {
  return Keypair.fromRawEd25519Seed(hash('sha256', `tramo-dev:${name}`, 'buffer'));
}

export const DEV_KEYS = {
  arbiter: deriveDevKeypair('arbiter'),
  arbiterSigner: deriveDevKeypair('arbiter-signer'),
  feeAccount: deriveDevKeypair('fee-account'),
  channels: deriveDevKeypair('channels'),
  issuer: deriveDevKeypair('issuer'),
};

export const XLM = NATIVE_ASSET_ID;
export const USDC = `USDC:${DEV_KEYS.issuer.publicKey()}`;
export const EURC = `EURC:${DEV_KEYS.issuer.publicKey()}`;

const ESCROW_WASM_PATH = resolveProjectPath('contracts/escrow/escrow.wasm');
export const ESCROW_WASM = readFileSync(ESCROW_WASM_PATH);

export const NETWORK_SETTINGS: NetworkSettings = {
  passphrase: Networks.STANDALONE,
  escrowWasmHash: hash('sha256', ESCROW_WASM),
  arbiterAccount: DEV_KEYS.arbiter.publicKey(),
  feeAccount: DEV_KEYS.feeAccount.publicKey(),
  maxNetworkFee: toStroops('10'),
};

/** Returns the app's build settings for a local stack. */
export function getAppEnvironment(apiUrl: string): Record<string, string> {
  return {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_NETWORK_PASSPHRASE: NETWORK_SETTINGS.passphrase,
    EXPO_PUBLIC_ESCROW_WASM_HASH: NETWORK_SETTINGS.escrowWasmHash,
    EXPO_PUBLIC_ARBITER_ACCOUNT: NETWORK_SETTINGS.arbiterAccount,
    EXPO_PUBLIC_FEE_ACCOUNT: NETWORK_SETTINGS.feeAccount,
    EXPO_PUBLIC_MAX_NETWORK_FEE: toDecimal(NETWORK_SETTINGS.maxNetworkFee),
  };
}
