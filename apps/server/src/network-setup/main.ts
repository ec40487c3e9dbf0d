import { readFile } from 'node:fs/promises';
import { toDecimal } from '@tramo/domain';
import { configSchema, parseSettings } from '../config/config.ts';
import { assertOperatorSigners } from './operator-signers.ts';
import { prepareNetwork } from './prepare-network.ts';

const settingsSchema = configSchema.pick({
  PUBLIC_URL: true,
  STELLAR_RPC_URL: true,
  STELLAR_NETWORK_PASSPHRASE: true,
  ARBITER_ACCOUNT: true,
  ARBITER_SIGNER_SECRET: true,
  FEE_ACCOUNT: true,
  FEE_SIGNER_SECRET: true,
  CHANNEL_SECRET: true,
  CHANNEL_COUNT: true,
  MAX_NETWORK_FEE: true,
});

async function runCommand(wasmPath: string | undefined): Promise<void> {
  if (!wasmPath) throw new Error('Pass the path of escrow.wasm as the first argument');
  const settings = parseSettings(settingsSchema, process.env);

  const result = await prepareNetwork({
    rpcUrl: settings.STELLAR_RPC_URL,
    passphrase: settings.STELLAR_NETWORK_PASSPHRASE,
    wasm: await readFile(wasmPath),
    feeAccount: settings.FEE_ACCOUNT,
    feeSignerSecret: settings.FEE_SIGNER_SECRET,
    channelSecret: settings.CHANNEL_SECRET,
    channelCount: settings.CHANNEL_COUNT,
  });
  await assertOperatorSigners(settings);

  console.log(`# Escrow code: ${result.wasWasmUploaded ? 'uploaded' : 'already present'}
# XLM asset contract: ${result.wasNativeContractDeployed ? 'deployed' : 'already present'}
# Channel accounts: ${settings.CHANNEL_COUNT} (${result.createdChannelCount} new)

# Server setting
ESCROW_WASM_HASH=${result.wasmHash}

# App build settings
EXPO_PUBLIC_API_URL=${settings.PUBLIC_URL}
EXPO_PUBLIC_NETWORK_PASSPHRASE="${settings.STELLAR_NETWORK_PASSPHRASE}"
EXPO_PUBLIC_ESCROW_WASM_HASH=${result.wasmHash}
EXPO_PUBLIC_ARBITER_ACCOUNT=${settings.ARBITER_ACCOUNT}
EXPO_PUBLIC_FEE_ACCOUNT=${settings.FEE_ACCOUNT}
EXPO_PUBLIC_MAX_NETWORK_FEE=${toDecimal(settings.MAX_NETWORK_FEE)}`);
}

await runCommand(process.argv[2]).catch((error: Error) => {
  console.error(`The network was not prepared:\n${error.message}`);
  process.exitCode = 1;
});
