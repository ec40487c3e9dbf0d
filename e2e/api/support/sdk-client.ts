import {
  type Keypair,
  Memo,
  rpc,
  type Transaction,
  TransactionBuilder,
  type xdr,
} from '@stellar/stellar-sdk';
import type { LocalNetwork } from '@tramo/dev-network';

/** Reaches the network as another wallet would: with the unmodified SDK, and without Tramo's server. */
export class SdkClient {
  private readonly server: rpc.Server;

  constructor(private readonly network: LocalNetwork) {
    this.server = new rpc.Server(network.url, { allowHttp: true });
  }

  async submitOperations(signer: Keypair, operations: xdr.Operation[], memo?: Memo) {
    return this.submitTransaction(signer, await this.buildTransaction(signer, operations, memo));
  }

  async invokeHostFunction(signer: Keypair, operation: xdr.Operation) {
    const transaction = await this.buildTransaction(signer, [operation]);
    return this.submitTransaction(signer, await this.server.prepareTransaction(transaction));
  }

  /** Returns whether the call succeeds in simulation and needs no signature but that of `signer`. */
  async canInvokeAlone(signer: Keypair, operation: xdr.Operation) {
    const simulation = await this.server.simulateTransaction(
      await this.buildTransaction(signer, [operation]),
    );
    if (rpc.Api.isSimulationSuccess(simulation)) {
      return simulation.result!.auth.every(
        ({ credentials }) => credentials.type === 'sorobanCredentialsSourceAccount',
      );
    }
    if (/Error\(Contract, #1\d\d\)/.test(simulation.error)) return false;
    throw new Error(`Expected an escrow error, got: ${simulation.error}`);
  }

  private async buildTransaction(signer: Keypair, operations: xdr.Operation[], memo: Memo = Memo.none()) {
    const [account, { passphrase }] = await Promise.all([
      this.server.getAccount(signer.publicKey()),
      this.server.getNetwork(),
    ]);
    const builder = new TransactionBuilder(account, { fee: '100', networkPassphrase: passphrase, memo });
    for (const operation of operations) builder.addOperation(operation);
    return builder.setTimeout(0).build();
  }

  private async submitTransaction(signer: Keypair, transaction: Transaction) {
    transaction.sign(signer);
    const { hash, status, errorResult } = await this.server.sendTransaction(transaction);
    if (status !== 'PENDING')
      throw new Error(`sendTransaction returned ${status}: ${JSON.stringify(errorResult)}`);
    this.network.closeLedger();
    const result = await this.server.getTransaction(hash);
    if (result.status !== rpc.Api.GetTransactionStatus.SUCCESS)
      throw new Error(`Transaction ${hash} is ${result.status}`);
    return { hash, feeCharged: result.resultXdr.feeCharged, returnValue: result.returnValue };
  }
}
