import { createHash } from 'node:crypto';
import { Asset, Keypair, Operation } from '@stellar/stellar-sdk';
import { deriveChannelKeypairs } from '../stellar/channel-keys.ts';
import { LedgerReader } from '../stellar/ledger-reader.ts';
import { RpcClient } from '../stellar/rpc-client.ts';
import { SetupSubmitter } from './setup-submitter.ts';

const MAX_OPERATIONS_PER_TRANSACTION = 100;
/** The minimum balance in XLM. A channel only supplies a sequence number; the fee account pays by fee bump. */
const CHANNEL_BALANCE = '1';

export interface NetworkSetupOptions {
  rpcUrl: string;
  passphrase: string;
  wasm: Uint8Array;
  feeAccount: string;
  feeSignerSecret: string;
  channelSecret: string;
  channelCount: number;
}

export interface NetworkSetupResult {
  /** Hexadecimal. */
  wasmHash: string;
  wasWasmUploaded: boolean;
  wasNativeContractDeployed: boolean;
  createdChannelCount: number;
}

/** Creates the ledger entries that the server needs and that are missing, at the fee account's expense. */
export async function prepareNetwork(options: NetworkSetupOptions): Promise<NetworkSetupResult> {
  const { passphrase, wasm, feeAccount } = options;
  const rpcClient = new RpcClient(options.rpcUrl);
  const actualPassphrase = await rpcClient.getPassphrase();
  if (actualPassphrase !== passphrase) {
    throw new Error(
      `STELLAR_NETWORK_PASSPHRASE is "${passphrase}", but STELLAR_RPC_URL serves "${actualPassphrase}"`,
    );
  }

  const ledger = new LedgerReader(rpcClient, passphrase);
  const feeSigner = Keypair.fromSecret(options.feeSignerSecret);
  const submitter = new SetupSubmitter({ rpcClient, ledger, passphrase, feeAccount, feeSigner });

  // Uploading archived code again restores it.
  const wasmHash = createHash('sha256').update(wasm).digest('hex');
  const isCodeMissing = (await ledger.getCodeTtl(wasmHash))?.isArchived ?? true;
  if (isCodeMissing) await submitter.submitHostFunction(Operation.uploadContractWasm({ wasm }));

  const asset = Asset.native();
  const isNativeContractMissing = (await ledger.getInstanceTtl(asset.contractId(passphrase))) === null;
  if (isNativeContractMissing)
    await submitter.submitHostFunction(Operation.createStellarAssetContract({ asset }));

  return {
    wasmHash,
    wasWasmUploaded: isCodeMissing,
    wasNativeContractDeployed: isNativeContractMissing,
    createdChannelCount: await createMissingChannels(ledger, submitter, options),
  };
}

async function createMissingChannels(
  ledger: LedgerReader,
  submitter: SetupSubmitter,
  { channelSecret, channelCount }: NetworkSetupOptions,
): Promise<number> {
  const publicKeys = deriveChannelKeypairs(channelSecret, channelCount).map((keypair) => keypair.publicKey());
  const accounts = await ledger.getAccounts(publicKeys);
  const operations = publicKeys
    .filter((_, index) => accounts[index] === null)
    .map((destination) => Operation.createAccount({ destination, startingBalance: CHANNEL_BALANCE }));

  for (let offset = 0; offset < operations.length; offset += MAX_OPERATIONS_PER_TRANSACTION) {
    await submitter.submitClassicOperations(
      operations.slice(offset, offset + MAX_OPERATIONS_PER_TRANSACTION),
    );
  }
  return operations.length;
}
