import { toStroops } from '@tramo/domain';
import type { Intent, PreparedTransaction, SendIntent, TransactionStatus } from '@tramo/domain/schemas';
import { buildTransaction, type Keypair, signTransaction, type TransactionAction } from '@tramo/stellar';
import { NETWORK_SETTINGS } from '../dev-keys.ts';
import { waitUntil } from '../wait-until.ts';
import { type HttpClient, readBody } from './http.ts';

export interface SignedTransaction extends PreparedTransaction {
  envelopeXdr: string;
}

export type Payment = Pick<SendIntent, 'destination' | 'assetId' | 'amount'> & Partial<SendIntent>;

/** Prepares, signs and submits transactions through the API, as the app does. */
export class ApiWallet {
  readonly publicKey: string;

  constructor(
    readonly http: HttpClient,
    readonly keypair: Keypair,
  ) {
    this.publicKey = keypair.publicKey;
  }

  prepareIntent(intent: Intent): Promise<PreparedTransaction> {
    return readBody(this.http.post('/tx/prepare', intent));
  }

  signAction(action: TransactionAction, prepared: PreparedTransaction): SignedTransaction {
    const plan = { ...action, network: NETWORK_SETTINGS, signer: this.publicKey };
    const transaction = buildTransaction(plan, prepared.parameters);
    if (transaction.hash !== prepared.hash) {
      throw new Error(
        `the ${action.type} transaction has hash ${transaction.hash}, expected ${prepared.hash}`,
      );
    }
    return { ...prepared, envelopeXdr: signTransaction(transaction, this.keypair) };
  }

  async signPayment(payment: Payment): Promise<SignedTransaction> {
    const intent: SendIntent = { type: 'send', memo: null, isMoveOut: false, ...payment };
    const prepared = await this.prepareIntent(intent);
    const amounts = { amount: toStroops(intent.amount), operatorFee: toStroops(prepared.quote.operatorFee) };
    return this.signAction({ ...intent, ...amounts, createsAccount: prepared.createsAccount }, prepared);
  }

  async signAssetSetup(type: 'addAsset' | 'activate', assetId: string): Promise<SignedTransaction> {
    const prepared = await this.prepareIntent({ type, assetId });
    return this.signAction({ type, assetId, createsAccount: prepared.createsAccount }, prepared);
  }

  submitTransaction({ envelopeXdr }: SignedTransaction): Promise<TransactionStatus> {
    return readBody(this.http.post('/tx/submit', { envelopeXdr }));
  }

  /** Returns the transaction's final status, confirmed or failed. */
  waitForTransaction(hash: string): Promise<TransactionStatus> {
    return waitUntil(`transaction ${hash} is final`, async () => {
      const transaction = await readBody(this.http.get<TransactionStatus>(`/tx/${hash}`));
      return transaction.status !== 'pending' && transaction;
    });
  }

  /** Submits `signed`, waits for its confirmation and returns its hash. Throws if it fails. */
  async confirmTransaction(signed: SignedTransaction): Promise<string> {
    await this.submitTransaction(signed);
    const { failure } = await this.waitForTransaction(signed.hash);
    if (failure) throw new Error(`transaction ${signed.hash} failed with ${failure.code}`);
    return signed.hash;
  }

  async sendPayment(payment: Payment): Promise<string> {
    return this.confirmTransaction(await this.signPayment(payment));
  }
}
