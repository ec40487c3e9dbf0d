import { Injectable, Logger } from '@nestjs/common';
import { Transaction } from '@stellar/stellar-sdk';
import type { TransactionStatus } from '@tramo/domain/schemas';
import { EntityManager, Not, QueryFailedError } from 'typeorm';
import { ApiException } from '../common/api.exception.ts';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { NetworkClock } from '../stellar/network-clock.ts';
import { getFailureMessage } from './failure-codes.ts';
import { FeeCoverageService } from './fees/fee-coverage.service.ts';
import { OperatorSignerService } from './operator/operator-signer.service.ts';
import { type SignedHash, verifyEnvelope } from './submission/signed-envelope.ts';
import { TransactionSenderService } from './submission/transaction-sender.service.ts';
import { TransactionEntity } from './transaction.entity.ts';

const UNIQUE_VIOLATION = '23505';

@Injectable()
export class SubmissionService {
  private readonly logger = new Logger(SubmissionService.name);

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly clock: NetworkClock,
    private readonly coverage: FeeCoverageService,
    private readonly operatorSigner: OperatorSignerService,
    private readonly sender: TransactionSenderService,
  ) {}

  /** Idempotent. A 4xx refusal means that nothing was stored or sent. */
  async submitTransaction(signer: string, envelope: string): Promise<TransactionStatus> {
    const signedHash = verifyEnvelope(envelope, signer, this.config.STELLAR_NETWORK_PASSPHRASE);
    const isNew = await this.storeSignedTransaction(signer, signedHash).catch((error: unknown) => {
      const isConflict = error instanceof QueryFailedError && error.driverError.code === UNIQUE_VIOLATION;
      throw isConflict ? createPendingError() : error;
    });
    if (isNew) {
      // The bytes may have reached the network, so an error is no failure. The tracker resends them.
      await this.sender.sendTransaction(signedHash.hash).catch((error: unknown) => {
        this.logger.warn(`The first send of transaction ${signedHash.hash} has no result: ${String(error)}`);
      });
    }
    return this.getStatus(signer, signedHash.hash);
  }

  async getStatus(signer: string, hash: string): Promise<TransactionStatus> {
    const transaction = await this.manager.findOne(TransactionEntity, {
      select: { hash: true, status: true, failureCode: true },
      where: { hash, signer, status: Not('Prepared') },
    });
    if (!transaction)
      throw new ApiException(404, 'transaction_not_found', 'This transaction has not been submitted.');

    const { status, failureCode } = transaction;
    if (failureCode)
      return {
        hash,
        status: 'failed',
        failure: { code: failureCode, message: getFailureMessage(failureCode) },
      };
    return { hash, status: status === 'Confirmed' ? 'confirmed' : 'pending', failure: null };
  }

  /** Asks the network first, because the user can see an outcome in a balance before the tracker records it. */
  async assertNonePending(signer: string): Promise<void> {
    const pending = await this.manager.findOneBy(TransactionEntity, { signer, status: 'Pending' });
    if (pending && !(await this.sender.syncOutcome(pending))) throw createPendingError();
  }

  /** Moves the prepared transaction to Pending. Returns false if an earlier request already did. */
  private storeSignedTransaction(signer: string, { hash, signature }: SignedHash): Promise<boolean> {
    return this.manager.transaction(async (manager) => {
      const prepared = await manager.findOne(TransactionEntity, {
        where: { hash, signer },
        lock: { mode: 'pessimistic_write' },
      });
      if (!prepared) {
        const message =
          'This is not the transaction that was reviewed, or it is out of date. Nothing was sent. Start again.';
        throw new ApiException(422, 'transaction_not_prepared', message);
      }
      if (prepared.status !== 'Prepared') return false;

      const signed = this.completeEnvelope(prepared, signer, signature);
      if (prepared.feePayer === 'operator' && !(await this.coverage.reserveFee(manager, prepared)))
        throw createFeeNotCoveredError();
      await manager.update(TransactionEntity, hash, {
        ...signed,
        status: 'Pending',
        submittedAt: this.clock.getTime(),
      });
      return true;
    });
  }

  private completeEnvelope(
    prepared: TransactionEntity,
    signer: string,
    signature: string,
  ): Pick<TransactionEntity, 'signedEnvelope' | 'feeBumpHash'> {
    const transaction = new Transaction(prepared.envelope, this.config.STELLAR_NETWORK_PASSPHRASE);
    transaction.addSignature(signer, signature);
    return prepared.feePayer === 'operator'
      ? this.operatorSigner.signWithFeeBump(transaction, prepared.inclusionFee)
      : { signedEnvelope: transaction.toXdr(), feeBumpHash: null };
  }
}

function createPendingError(): ApiException {
  const message = 'Another transaction is still being confirmed. Wait a few seconds, then try again.';
  return new ApiException(409, 'transaction_pending', message);
}

function createFeeNotCoveredError(): ApiException {
  const message =
    'Tramo can’t cover the network fee right now. Nothing was sent. Review it again to see the fee.';
  return new ApiException(409, 'fee_not_covered', message);
}
