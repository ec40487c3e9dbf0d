import { Keypair } from '@stellar/stellar-sdk';
import type { Config } from '../config/config.ts';
import { LedgerReader } from '../stellar/ledger-reader.ts';
import { RpcClient } from '../stellar/rpc-client.ts';

const SIGNER_SETTINGS = [
  ['ARBITER_ACCOUNT', 'ARBITER_SIGNER_SECRET'],
  ['FEE_ACCOUNT', 'FEE_SIGNER_SECRET'],
] as const;

type SettingName =
  'STELLAR_RPC_URL' | 'STELLAR_NETWORK_PASSPHRASE' | (typeof SIGNER_SETTINGS)[number][number];

/** Without this check, a wrong arbiter key would first show when an administrator decides a dispute. */
export async function assertOperatorSigners(settings: Pick<Config, SettingName>): Promise<void> {
  const rpcClient = new RpcClient(settings.STELLAR_RPC_URL);
  const ledger = new LedgerReader(rpcClient, settings.STELLAR_NETWORK_PASSPHRASE);
  for (const [accountName, secretName] of SIGNER_SETTINGS) {
    const signers = await ledger.getSigners(settings[accountName]);
    if (!signers) {
      throw new Error(`${accountName} ${settings[accountName]} does not exist on the network; fund it first`);
    }
    const publicKey = Keypair.fromSecret(settings[secretName]).publicKey();
    if (!signers.includes(publicKey)) {
      throw new Error(
        `${secretName} cannot sign for ${accountName}; add ${publicKey} as a signer that meets the medium threshold`,
      );
    }
  }
}
