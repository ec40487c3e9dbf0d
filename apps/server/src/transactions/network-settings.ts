import type { NetworkSettings } from '@tramo/stellar';
import type { Config } from '../config/config.ts';

/** These values must equal the app's build settings, or the app refuses to sign. */
export function getNetworkSettings(config: Config): NetworkSettings {
  return {
    passphrase: config.STELLAR_NETWORK_PASSPHRASE,
    escrowWasmHash: config.ESCROW_WASM_HASH,
    arbiterAccount: config.ARBITER_ACCOUNT,
    feeAccount: config.FEE_ACCOUNT,
    maxNetworkFee: config.MAX_NETWORK_FEE,
  };
}
