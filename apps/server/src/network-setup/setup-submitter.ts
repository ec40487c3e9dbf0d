import { setTimeout as sleep } from 'node:timers/promises';
import {
  Account,
  type Keypair,
  rpc,
  type Transaction,
  TransactionBuilder,
  type xdr,
} from '@stellar/stellar-sdk';
import type { LedgerReader } from '../stellar/ledger-reader.ts';
import type { RpcClient } from '../stellar/rpc-client.ts';

/** Stroops per operation. The network charges only the minimum unless surge pricing applies. */
const INCLUSION_FEE_BID = '10000';
const VALIDITY_SECONDS = 120;
const POLL_INTERVAL_MS = 100;

const REJECTION_CAUSES: Partial<Record<string, string>> = {
  txBadAuth: 'FEE_SIGNER_SECRET cannot sign for FEE_ACCOUNT',
  txInsufficientBalance: 'FEE_ACCOUNT holds too little XLM',
  TRY_AGAIN_LATER: 'the network is busy; run the command again',
};

interface SubmitterOptions {
  rpcClient: RpcClient;
  ledger: LedgerReader;
  passphrase: string;
  feeAccount: string;
  feeSigner: Keypair;
}

/** Submits one transaction at a time from the fee account, and waits until it is applied. */
export class SetupSubmitter {
  constructor(private readonly options: SubmitterOptions) {}

  async submitClassicOperations(operations: xdr.Operation[]): Promise<void> {
    await this.submitTransaction(await this.buildTransaction(operations));
  }

  async submitHostFunction(operation: xdr.Operation): Promise<void> {
    const transaction = await this.buildTransaction([operation]);
    const simulation = await this.options.rpcClient.simulateTransaction(transaction.toXdr());
    if (rpc.Api.isSimulationError(simulation)) throw new Error(`Simulation failed: ${simulation.error}`);
    await this.submitTransaction(rpc.assembleTransaction(transaction, simulation).build());
  }

  private async buildTransaction(operations: xdr.Operation[]): Promise<Transaction> {
    const { rpcClient, ledger, passphrase, feeAccount } = this.options;
    const [account, { latest }] = await Promise.all([
      ledger.getAccount(feeAccount),
      rpcClient.getLedgerRange(),
    ]);
    if (!account) throw new Error(`FEE_ACCOUNT ${feeAccount} does not exist on the network; fund it first`);

    const builder = new TransactionBuilder(new Account(feeAccount, account.sequence.toString()), {
      fee: INCLUSION_FEE_BID,
      networkPassphrase: passphrase,
      timebounds: { minTime: 0, maxTime: latest.closeTime.getTime() / 1000 + VALIDITY_SECONDS },
    });
    for (const operation of operations) builder.addOperation(operation);
    return builder.build();
  }

  private async submitTransaction(transaction: Transaction): Promise<void> {
    const { rpcClient, feeSigner } = this.options;
    const hash = Buffer.from(transaction.hash()).toString('hex');
    const expiresAt = new Date(Number(transaction.timeBounds?.maxTime) * 1000);
    transaction.sign(feeSigner);

    const { status, errorResult } = await rpcClient.sendTransaction(transaction.toXdr());
    if (status === 'ERROR' || status === 'TRY_AGAIN_LATER') {
      const code = errorResult?.result.type ?? status;
      throw new Error(`Transaction ${hash} was rejected: ${REJECTION_CAUSES[code] ?? code}`);
    }

    let lookup = await rpcClient.getTransaction(hash);
    while (lookup.status === 'NOT_FOUND') {
      if (lookup.latest.closeTime > expiresAt) throw new Error(`Transaction ${hash} expired`);
      await sleep(POLL_INTERVAL_MS);
      lookup = await rpcClient.getTransaction(hash);
    }
    if (lookup.status === 'FAILED') {
      throw new Error(`Transaction ${hash} failed: ${JSON.stringify(lookup.result.result)}`);
    }
  }
}
