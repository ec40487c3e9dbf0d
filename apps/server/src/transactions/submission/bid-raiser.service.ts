import { Injectable } from '@nestjs/common';
import { FeeBumpTransaction, type Transaction, TransactionBuilder } from '@stellar/stellar-sdk';
import { EntityManager } from 'typeorm';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { FeeCoverageService } from '../fees/fee-coverage.service.ts';
import { calculateRaisedFee, type TransactionCost } from '../fees/network-fee.ts';
import { OperatorSignerService } from '../operator/operator-signer.service.ts';
import { TransactionEntity } from '../transaction.entity.ts';

/**
 * A stalled transaction blocks its signer until it expires, which could cost them a deadline. A new fee bump
 * raises its bid and escapes the ban on a dropped hash. The inner transaction is the same, so it applies once.
 */
@Injectable()
export class BidRaiserService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly coverage: FeeCoverageService,
    private readonly operatorSigner: OperatorSignerService,
  ) {}

  /** Replaces the stored envelope of a user's transaction, unless the operator cannot cover the new fee. */
  async raiseBid(pending: TransactionEntity, now: Date): Promise<void> {
    const { hash, signer, signedEnvelope } = pending;
    if (!signer || !signedEnvelope) return;
    const outer = TransactionBuilder.fromXdr(signedEnvelope, this.config.STELLAR_NETWORK_PASSPHRASE);
    const inner = outer instanceof FeeBumpTransaction ? outer.innerTransaction : outer;
    const fee = calculateRaisedFee(getTransactionCost(inner), pending.inclusionFee);
    if (!fee || !(await this.coverage.canCoverFee({ ...pending, ...fee }))) return;

    await this.manager.transaction(async (transaction) => {
      if (!(await this.coverage.reserveFee(transaction, { ...pending, ...fee }))) return;
      await transaction.update(
        TransactionEntity,
        { hash, signedEnvelope, status: 'Pending' },
        { ...fee, ...this.operatorSigner.wrapInFeeBump(inner, fee.inclusionFee), submittedAt: now },
      );
    });
  }
}

function getTransactionCost(transaction: Transaction): TransactionCost {
  const envelope = transaction.toEnvelope();
  const sorobanData = envelope.type === 'envelopeTypeTx' ? envelope.value.tx.ext.value : null;
  return { operationCount: transaction.operations.length, resourceFee: sorobanData?.resourceFee ?? null };
}
