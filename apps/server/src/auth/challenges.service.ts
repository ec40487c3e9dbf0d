import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { buildChallengeMessage } from '@tramo/domain';
import type { Challenge, WalletProof } from '@tramo/domain/schemas';
import { isPublicKey, verifyMessage } from '@tramo/stellar';
import { EntityManager, LessThan, MoreThan } from 'typeorm';
import { ApiException } from '../common/api.exception.ts';
import { createValidationError } from '../common/validation.ts';
import { ChallengeEntity } from './challenge.entity.ts';

const CHALLENGE_LIFETIME_MS = 5 * 60_000;

@Injectable()
export class ChallengesService {
  constructor(private readonly manager: EntityManager) {}

  async createChallenge(publicKey: string): Promise<Challenge> {
    if (!isPublicKey(publicKey))
      throw createValidationError({ publicKey: 'This is not a Stellar account address.' });
    const nonce = randomBytes(32).toString('hex');
    await this.manager.insert(ChallengeEntity, {
      nonce,
      publicKey,
      expiresAt: new Date(Date.now() + CHALLENGE_LIFETIME_MS),
    });
    return { nonce };
  }

  /** Throws 401 unless `proof` signs an unexpired challenge issued to its key. A challenge allows one attempt. */
  async consumeChallenge({ publicKey, nonce, signature }: WalletProof): Promise<void> {
    const { affected } = await this.manager.delete(ChallengeEntity, {
      nonce,
      publicKey,
      expiresAt: MoreThan(new Date()),
    });
    if (!affected || !verifyMessage(publicKey, buildChallengeMessage(publicKey, nonce), signature)) {
      throw new ApiException(
        401,
        'challenge_invalid',
        'We couldn’t confirm that this wallet is yours. Try again.',
      );
    }
  }

  async deleteExpiredChallenges(): Promise<void> {
    await this.manager.delete(ChallengeEntity, { expiresAt: LessThan(new Date()) });
  }
}
