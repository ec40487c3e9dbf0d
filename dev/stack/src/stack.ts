import { MailServer } from '@tramo/dev-mail';
import { type LocalNetwork, type NetworkOptions, startNetwork } from '@tramo/dev-network';
import { toStroops } from '@tramo/domain';
import { prepareNetwork } from '../../../apps/server/src/network-setup/prepare-network.ts';
import { createDatabaseIfMissing, getDatabaseUrl } from './database.ts';
import { DEV_KEYS, ESCROW_WASM, NETWORK_SETTINGS, XLM } from './dev-keys.ts';
import { BASE_ENVIRONMENT } from './server-environment.ts';
import { type Environment, findFreePort, type ServerOptions, ServerProcess } from './server-process.ts';

const OPERATOR_STARTING_BALANCE = toStroops('100000');

export interface StackOptions extends ServerOptions, Omit<NetworkOptions, 'passphrase' | 'port'> {
  databaseName: string;
  /** Server settings that replace the defaults. */
  environment?: Environment;
}

/** The local network, the SMTP server, and the production server configured with their addresses. */
export interface Stack {
  apiUrl: string;
  network: LocalNetwork;
  mail: MailServer;
  server: ServerProcess;
  environment: Environment;
  stop(): Promise<void>;
}

/** Does on the local network what an operator does on a public one before the first start. */
async function prepareOperatorAccounts(network: LocalNetwork, channelCount: number): Promise<void> {
  const { passphrase, arbiterAccount, feeAccount } = NETWORK_SETTINGS;
  for (const publicKey of [arbiterAccount, feeAccount, DEV_KEYS.issuer.publicKey()]) {
    if (network.getBalance(publicKey, XLM) === 0n) network.fundAccount(publicKey, OPERATOR_STARTING_BALANCE);
  }
  network.addSigner(arbiterAccount, DEV_KEYS.arbiterSigner.publicKey());
  await prepareNetwork({
    rpcUrl: network.url,
    passphrase,
    wasm: ESCROW_WASM,
    feeAccount,
    feeSignerSecret: BASE_ENVIRONMENT.FEE_SIGNER_SECRET,
    channelSecret: BASE_ENVIRONMENT.CHANNEL_SECRET,
    channelCount,
  });
}

export async function startStack(options: StackOptions): Promise<Stack> {
  await createDatabaseIfMissing(options.databaseName);
  const network = await startNetwork({ ...options, passphrase: NETWORK_SETTINGS.passphrase });
  const mail = await MailServer.start();
  const port = await findFreePort();
  const environment = {
    ...BASE_ENVIRONMENT,
    DATABASE_URL: getDatabaseUrl(options.databaseName),
    STELLAR_RPC_URL: network.url,
    SMTP_URL: mail.url,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    ...options.environment,
  };
  const server = new ServerProcess(environment, options);

  async function stop(): Promise<void> {
    await server.stop();
    await Promise.all([network.stop(), mail.stop()]);
  }

  try {
    await prepareOperatorAccounts(network, Number(environment.CHANNEL_COUNT));
    await server.start();
  } catch (error) {
    await stop();
    throw error;
  }
  return { apiUrl: server.url, network, mail, server, environment, stop };
}
