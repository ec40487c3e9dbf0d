import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { Keypair } from '@stellar/stellar-sdk';
import { type LocalNetwork, startNetwork } from '@tramo/dev-network';
import { ESCROW_WASM } from '@tramo/dev-stack';
import { NATIVE_ASSET_ID, toStroops } from '@tramo/domain';
import { getAssetContractId } from '@tramo/stellar';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  type NetworkSetupOptions,
  prepareNetwork,
} from '../../apps/server/src/network-setup/prepare-network.ts';
import { deriveChannelKeypairs } from '../../apps/server/src/stellar/channel-keys.ts';
import { LedgerReader } from '../../apps/server/src/stellar/ledger-reader.ts';
import { RpcClient } from '../../apps/server/src/stellar/rpc-client.ts';

const passphrase = 'Tramo setup test network';

let network: LocalNetwork;
let ledger: LedgerReader;
let options: NetworkSetupOptions;

beforeEach(async () => {
  network = await startNetwork({ passphrase, ledgerIntervalMs: 50 });
  ledger = new LedgerReader(new RpcClient(network.url), passphrase);
  const feeAccount = Keypair.random().publicKey();
  const feeSigner = Keypair.random();
  network.fundAccount(feeAccount, toStroops('500'));
  network.addSigner(feeAccount, feeSigner.publicKey());
  network.closeLedger();
  options = {
    rpcUrl: network.url,
    passphrase,
    wasm: ESCROW_WASM,
    feeAccount,
    feeSignerSecret: feeSigner.secret(),
    channelSecret: Keypair.random().secret(),
    channelCount: 3,
  };
});
afterEach(() => network.stop());

describe('prepareNetwork', () => {
  it('uploads the code, deploys the XLM contract and creates the channels', async () => {
    const { wasmHash } = await prepareNetwork(options);

    const channels = deriveChannelKeypairs(options.channelSecret, 3).map((keypair) => keypair.publicKey());
    expect(await ledger.getCodeTtl(wasmHash)).toMatchObject({ isArchived: false });
    expect(await ledger.getInstanceTtl(getAssetContractId(NATIVE_ASSET_ID, passphrase))).toMatchObject({
      isArchived: false,
    });
    expect(await ledger.getAccounts(channels)).toMatchObject(Array(3).fill({ balance: toStroops('1') }));
  });

  it('spends nothing when it runs again', async () => {
    await prepareNetwork(options);
    const balance = network.getBalance(options.feeAccount, NATIVE_ASSET_ID);

    await prepareNetwork(options);

    expect(network.getBalance(options.feeAccount, NATIVE_ASSET_ID)).toBe(balance);
  });

  it('creates only the new channels when the count rises beyond one transaction', async () => {
    await prepareNetwork(options);

    const result = await prepareNetwork({ ...options, channelCount: 210 });

    const channels = deriveChannelKeypairs(options.channelSecret, 210).map((keypair) => keypair.publicKey());
    expect(result.createdChannelCount).toBe(207);
    expect(await ledger.getAccounts(channels)).not.toContain(null);
  });

  it('restores archived code', async () => {
    const { wasmHash } = await prepareNetwork(options);
    network.setCodeTtl(wasmHash, -1);

    await prepareNetwork(options);

    expect(await ledger.getCodeTtl(wasmHash)).toMatchObject({ isArchived: false });
  });

  it('refuses an RPC server of another network', async () => {
    await expect(prepareNetwork({ ...options, passphrase: 'Another network' })).rejects.toThrow(
      'STELLAR_NETWORK_PASSPHRASE',
    );
  });

  it('names a fee account that does not exist', async () => {
    const feeAccount = Keypair.random().publicKey();

    await expect(prepareNetwork({ ...options, feeAccount })).rejects.toThrow(
      `FEE_ACCOUNT ${feeAccount} does not exist`,
    );
  });

  it('names a secret that cannot sign for the fee account', async () => {
    await expect(prepareNetwork({ ...options, feeSignerSecret: Keypair.random().secret() })).rejects.toThrow(
      'FEE_SIGNER_SECRET',
    );
  });
});

describe('the network setup command', () => {
  function runCommand(overrides: NodeJS.ProcessEnv = {}) {
    const arbiterAccount = Keypair.random().publicKey();
    const arbiterSigner = Keypair.random();
    network.fundAccount(arbiterAccount, toStroops('2'));
    network.addSigner(arbiterAccount, arbiterSigner.publicKey());
    const env = {
      PUBLIC_URL: 'https://tramo.example',
      STELLAR_RPC_URL: network.url,
      STELLAR_NETWORK_PASSPHRASE: passphrase,
      ARBITER_ACCOUNT: arbiterAccount,
      ARBITER_SIGNER_SECRET: arbiterSigner.secret(),
      FEE_ACCOUNT: options.feeAccount,
      FEE_SIGNER_SECRET: options.feeSignerSecret,
      CHANNEL_SECRET: options.channelSecret,
      ...overrides,
    };
    const commandArguments = [
      '--import',
      'tsx',
      'apps/server/src/network-setup/main.ts',
      'contracts/escrow/escrow.wasm',
    ];
    return promisify(execFile)(process.execPath, commandArguments, {
      env,
      cwd: new URL('../..', import.meta.url),
    });
  }

  it('prints the settings of the server and the app', async () => {
    const { stdout } = await runCommand();

    const { wasmHash } = await prepareNetwork(options);
    expect(stdout.split('\n')).toEqual(
      expect.arrayContaining([
        `ESCROW_WASM_HASH=${wasmHash}`,
        `EXPO_PUBLIC_ESCROW_WASM_HASH=${wasmHash}`,
        `EXPO_PUBLIC_FEE_ACCOUNT=${options.feeAccount}`,
        'EXPO_PUBLIC_API_URL=https://tramo.example',
      ]),
    );
  });

  it('names a secret that cannot sign for the arbiter account', async () => {
    await expect(runCommand({ ARBITER_SIGNER_SECRET: Keypair.random().secret() })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('ARBITER_SIGNER_SECRET cannot sign for ARBITER_ACCOUNT'),
    });
  });

  it('names a missing setting', async () => {
    await expect(runCommand({ CHANNEL_SECRET: undefined })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('CHANNEL_SECRET is required'),
    });
  });
});
