import {
  Asset,
  type FeeBumpTransaction,
  Keypair,
  type Memo,
  Networks,
  Operation,
  rpc,
  type Transaction,
  TransactionBuilder,
  type xdr,
} from '@stellar/stellar-sdk';
import { toStroops } from '@tramo/domain';
import { onTestFinished } from 'vitest';
import { type LocalNetwork, type NetworkOptions, startNetwork } from '../src/index.ts';

export const PASSPHRASE = Networks.STANDALONE;
export const USDC = new Asset('USDC', Keypair.random().publicKey());
export const USDC_ID = USDC.toString();

type AnyTransaction = Transaction | FeeBumpTransaction;

interface BuildOptions {
  signers?: Keypair[];
  fee?: string;
  memo?: Memo;
  timebounds?: { minTime: number; maxTime: number };
  networkPassphrase?: string;
  sorobanData?: xdr.SorobanTransactionData;
}

/** Starts a network whose ledgers close only on request. The caller stops it. */
export async function connectClient(options: Partial<NetworkOptions> = {}) {
  const network = await startNetwork({ passphrase: PASSPHRASE, ledgerIntervalMs: 20, ...options });
  network.pauseLedgers();
  network.closeLedger();
  return new NetworkClient(network);
}

/** Starts a network that stops with the current test. */
export async function startClient(options: Partial<NetworkOptions> = {}) {
  const client = await connectClient(options);
  onTestFinished(() => client.network.stop());
  return client;
}

export function buildPayment(destination: Keypair, amount: string, asset = Asset.native()) {
  return Operation.payment({ destination: destination.publicKey(), asset, amount });
}

export function wrapInFeeBump(payer: Keypair, inner: Transaction, bid = '100') {
  const feeBump = TransactionBuilder.buildFeeBumpTransaction(payer, bid, inner, PASSPHRASE);
  feeBump.sign(payer);
  return feeBump;
}

/** Uses the network through the unmodified Stellar SDK. */
export class NetworkClient {
  readonly rpc: rpc.Server;

  constructor(readonly network: LocalNetwork) {
    this.rpc = new rpc.Server(network.url, { allowHttp: true });
  }

  getUnixTime() {
    return this.network.getTime().getTime() / 1000;
  }

  createAccount({ xlm = '100', usdc }: { xlm?: string; usdc?: string } = {}) {
    const keypair = Keypair.random();
    this.network.fundAccount(keypair.publicKey(), toStroops(xlm));
    if (usdc) this.network.issueAsset(keypair.publicKey(), USDC_ID, toStroops(usdc));
    return keypair;
  }

  getBalance(account: Keypair, assetId = 'native') {
    return this.network.getBalance(account.publicKey(), assetId);
  }

  async buildTransaction(
    source: Keypair,
    operations: xdr.Operation[],
    { signers = [source], ...options }: BuildOptions = {},
  ) {
    const builder = new TransactionBuilder(await this.rpc.getAccount(source.publicKey()), {
      fee: '100',
      networkPassphrase: PASSPHRASE,
      timebounds: { minTime: 0, maxTime: 0 },
      ...options,
    });
    for (const operation of operations) builder.addOperation(operation);
    const transaction = builder.build();
    transaction.sign(...signers);
    return transaction;
  }

  async prepareCall(
    source: Keypair,
    operation: xdr.Operation,
    { signers = [source], ...options }: BuildOptions = {},
  ) {
    const unsigned = await this.buildTransaction(source, [operation], { ...options, signers: [] });
    const transaction = await this.rpc.prepareTransaction(unsigned);
    transaction.sign(...signers);
    return transaction;
  }

  /** Returns the submission status, or the result code of a refusal. */
  async sendTransaction(transaction: AnyTransaction) {
    const { status, errorResult } = await this.rpc.sendTransaction(transaction);
    return errorResult?.result.toJson() ?? status;
  }

  async getStatus(transaction: AnyTransaction) {
    return (await this.rpc.getTransaction(Buffer.from(transaction.hash()).toString('hex'))).status;
  }

  /** Submits `transaction`, closes a ledger and returns its record. */
  async applyTransaction(transaction: AnyTransaction) {
    const { hash, errorResult } = await this.rpc.sendTransaction(transaction);
    this.network.closeLedger();
    const record = await this.rpc.getTransaction(hash);
    if (record.status === rpc.Api.GetTransactionStatus.NOT_FOUND) {
      throw new Error(`transaction ${hash} was not applied: ${JSON.stringify(errorResult)}`);
    }
    return { ...record, result: record.resultXdr.result.toJson(), feeCharged: record.resultXdr.feeCharged };
  }

  async applyOperations(source: Keypair, operations: xdr.Operation[], options?: BuildOptions) {
    return this.applyTransaction(await this.buildTransaction(source, operations, options));
  }

  async applyCall(source: Keypair, operation: xdr.Operation, options?: BuildOptions) {
    return this.applyTransaction(await this.prepareCall(source, operation, options));
  }
}
