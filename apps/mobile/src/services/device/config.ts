import { toStroops } from '@tramo/domain';
import { Platform } from 'react-native';

import type { AppConfig } from './types';

export type BuildSettings = Record<string, string | undefined>;

export function readBuildSettings(): BuildSettings {
  // Expo inlines a variable only where its full name is written out.
  return {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_NETWORK_PASSPHRASE: process.env.EXPO_PUBLIC_NETWORK_PASSPHRASE,
    EXPO_PUBLIC_ESCROW_WASM_HASH: process.env.EXPO_PUBLIC_ESCROW_WASM_HASH,
    EXPO_PUBLIC_ARBITER_ACCOUNT: process.env.EXPO_PUBLIC_ARBITER_ACCOUNT,
    EXPO_PUBLIC_FEE_ACCOUNT: process.env.EXPO_PUBLIC_FEE_ACCOUNT,
    EXPO_PUBLIC_MAX_NETWORK_FEE: process.env.EXPO_PUBLIC_MAX_NETWORK_FEE,
  };
}

export function parseConfig(settings: BuildSettings): AppConfig {
  function requireSetting(name: string): string {
    const value = settings[name];
    if (!value) throw new Error(`Build setting ${name} is missing`);
    return value;
  }

  return {
    apiUrl: requireSetting('EXPO_PUBLIC_API_URL').replace(/\/+$/, ''),
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    networkPassphrase: requireSetting('EXPO_PUBLIC_NETWORK_PASSPHRASE'),
    escrowWasmHash: requireSetting('EXPO_PUBLIC_ESCROW_WASM_HASH'),
    arbiterAccount: requireSetting('EXPO_PUBLIC_ARBITER_ACCOUNT'),
    feeAccount: requireSetting('EXPO_PUBLIC_FEE_ACCOUNT'),
    maxNetworkFee: toStroops(requireSetting('EXPO_PUBLIC_MAX_NETWORK_FEE')),
  };
}
