import { type EntityManager, In } from 'typeorm';
import { ApiException } from '../common/api.exception.ts';
import { acquireTransactionLock } from '../database/advisory-lock.ts';
import { AgreementEntity } from './agreement.entity.ts';

/** The overview reads every open agreement of a wallet, and an unfunded one costs nothing to make. */
const MAX_UNFUNDED_COUNT = 500;

/** Throws 409 if `publicKey` may not create or accept another agreement. */
export async function assertBelowUnfundedLimit(transaction: EntityManager, publicKey: string): Promise<void> {
  await acquireTransactionLock(transaction, `unfunded-agreements:${publicKey}`);
  const unfundedCount = await transaction.countBy(AgreementEntity, [
    { status: In(['Draft', 'Accepted']), clientPubKey: publicKey },
    { status: In(['Draft', 'Accepted']), providerPubKey: publicKey },
  ]);
  if (unfundedCount >= MAX_UNFUNDED_COUNT) {
    throw new ApiException(
      409,
      'unfunded_limit_reached',
      `You have ${MAX_UNFUNDED_COUNT} agreements that aren’t funded. Cancel a draft, or wait until one is funded or expires.`,
    );
  }
}
