import { Injectable } from '@nestjs/common';
import { Keypair, type Transaction, TransactionBuilder } from '@stellar/stellar-sdk';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { deriveChannelKeypairs } from '../../stellar/channel-keys.ts';

export interface FeeBump {
  signedEnvelope: string;
  feeBumpHash: string;
}

/** The only holder of the operator's keys. */
@Injectable()
export class OperatorSignerService {
  readonly channels: string[];
  private readonly feeSigner: Keypair;
  private readonly signersByAccount: Map<string, Keypair>;

  constructor(@InjectConfig() private readonly config: Config) {
    const channelKeypairs = deriveChannelKeypairs(config.CHANNEL_SECRET, config.CHANNEL_COUNT);
    this.channels = channelKeypairs.map((keypair) => keypair.publicKey());
    this.feeSigner = Keypair.fromSecret(config.FEE_SIGNER_SECRET);
    this.signersByAccount = new Map(channelKeypairs.map((keypair) => [keypair.publicKey(), keypair]))
      .set(config.FEE_ACCOUNT, this.feeSigner)
      .set(config.ARBITER_ACCOUNT, Keypair.fromSecret(config.ARBITER_SIGNER_SECRET));
  }

  /**
   * Signs `transaction` for each operator account that is a source in it, and wraps it in a fee bump that
   * the fee account pays. `transaction` must be one that this server built, never one from a request.
   */
  signWithFeeBump(transaction: Transaction, inclusionFee: bigint): FeeBump {
    const operationSources = transaction.operations.flatMap((operation) => operation.source ?? []);
    const sources = new Set([transaction.source, ...operationSources]);
    transaction.sign(...[...sources].flatMap((source) => this.signersByAccount.get(source) ?? []));
    return this.wrapInFeeBump(transaction, inclusionFee);
  }

  /** `transaction` must be fully signed. `inclusionFee` is the bid per operation. */
  wrapInFeeBump(transaction: Transaction, inclusionFee: bigint): FeeBump {
    const feeBump = TransactionBuilder.buildFeeBumpTransaction(
      this.config.FEE_ACCOUNT,
      inclusionFee.toString(),
      transaction,
      this.config.STELLAR_NETWORK_PASSPHRASE,
    );
    feeBump.sign(this.feeSigner);
    return { signedEnvelope: feeBump.toXdr(), feeBumpHash: Buffer.from(feeBump.hash()).toString('hex') };
  }
}
