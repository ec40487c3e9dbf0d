import { randomBytes, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  calculateTotal,
  encodeShareCode,
  listAgreementSubjects,
  type Role,
  SHARE_CODE_LENGTH,
  toEpochSeconds,
  toStroops,
  validateTerms,
} from '@tramo/domain';
import type { Agreement, AgreementInput } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import type { Caller } from '../auth/access.decorator.ts';
import { AvailabilityService } from '../availability/availability.service.ts';
import { ApiException } from '../common/api.exception.ts';
import { createValidationError } from '../common/validation.ts';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { acquireTransactionLock } from '../database/advisory-lock.ts';
import { NetworkClock } from '../stellar/network-clock.ts';
import { PARTY_KEY_PROPERTIES } from './agreement-access.ts';
import { AgreementDetailService } from './agreement-detail.service.ts';
import { AgreementEventEntity } from './agreement-event.entity.ts';
import { AgreementEntity } from './agreement.entity.ts';
import { MilestoneEntity } from './milestone.entity.ts';
import { assertBelowUnfundedLimit } from './unfunded-limit.ts';

@Injectable()
export class AgreementCreationService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly clock: NetworkClock,
    private readonly availability: AvailabilityService,
    private readonly details: AgreementDetailService,
  ) {}

  /** Repeating a request with the same `id` and terms returns the agreement that the first one created. */
  async createAgreement(caller: Caller, input: AgreementInput): Promise<Agreement> {
    const now = await this.clock.fetchTime();
    const fieldErrors = validateTerms(input, now);
    if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
    await this.availability.assertOffered(listAgreementSubjects(input), caller);

    const id = input.id ?? randomUUID();
    await this.manager.transaction(async (transaction) => {
      await acquireTransactionLock(transaction, `agreement-creation:${id}`);
      if (await transaction.existsBy(AgreementEntity, { id })) return;
      await assertBelowUnfundedLimit(transaction, caller.publicKey);
      await this.insertDraft(transaction, caller.publicKey, { ...input, id }, now);
    });

    const agreement = await this.details.getAgreement(caller.publicKey, id);
    if (serializeTerms(agreement, agreement.viewerRole) !== serializeTerms(input, input.role)) {
      throw new ApiException(
        409,
        'agreement_exists',
        'An earlier version of this agreement was already saved. You’ll find it in Agreements.',
      );
    }
    return agreement;
  }

  private async insertDraft(
    transaction: EntityManager,
    publicKey: string,
    input: Required<AgreementInput>,
    now: Date,
  ): Promise<void> {
    const { role, milestones, ...terms } = input;
    const milestoneRows = milestones.map((milestone, index) => ({
      ...milestone,
      agreementId: input.id,
      index,
      amount: toStroops(milestone.amount),
      deadline: new Date(toEpochSeconds(milestone.deadline) * 1000),
    }));
    await transaction.insert(AgreementEntity, {
      ...terms,
      shareCode: encodeShareCode(randomBytes(SHARE_CODE_LENGTH)),
      status: 'Draft',
      creatorRole: role,
      [PARTY_KEY_PROPERTIES[role]]: publicKey,
      total: calculateTotal(milestones),
      operatorFeeRate: this.config.OPERATOR_FEE_RATE,
      firstDeadline: milestoneRows[0]?.deadline,
      createdAt: now,
    });
    await transaction.insert(MilestoneEntity, milestoneRows);
    await transaction.insert(AgreementEventEntity, {
      agreementId: input.id,
      type: 'created',
      actorRole: role,
      at: now,
    });
  }
}

function serializeTerms(terms: Omit<AgreementInput, 'role'>, role: Role | null): string {
  const milestones = terms.milestones.map(({ title, deliverables, amount, deadline }) => [
    title,
    deliverables,
    toStroops(amount).toString(),
    toEpochSeconds(deadline),
  ]);
  return JSON.stringify([role, terms.title, terms.assetId, terms.reviewDays, terms.autoRelease, milestones]);
}
