import { Injectable } from '@nestjs/common';
import {
  getAgreementActions,
  getOtherRole,
  listAgreementSubjects,
  parseShareCode,
  type Role,
} from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import type { Caller } from '../auth/access.decorator.ts';
import { AvailabilityService } from '../availability/availability.service.ts';
import { ApiException } from '../common/api.exception.ts';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { NetworkClock } from '../stellar/network-clock.ts';
import {
  CANCELLED_MESSAGE,
  createNotFoundError,
  getPartyRole,
  listOtherParties,
  PARTY_KEY_PROPERTIES,
} from './agreement-access.ts';
import { AgreementDetailService } from './agreement-detail.service.ts';
import { AgreementEventEntity } from './agreement-event.entity.ts';
import { AgreementEntity } from './agreement.entity.ts';
import { deriveEscrowIdentity } from './escrow-identity.ts';
import { MilestoneEntity } from './milestone.entity.ts';
import { assertBelowUnfundedLimit } from './unfunded-limit.ts';

/** The two ways out of Draft. Both lock the row, so that concurrent requests have one winner. */
@Injectable()
export class DraftsService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly clock: NetworkClock,
    private readonly availability: AvailabilityService,
    private readonly details: AgreementDetailService,
    private readonly notifications: NotificationsService,
  ) {}

  async acceptDraft(caller: Caller, id: string, typedCode: string): Promise<Agreement> {
    const shareCode = parseShareCode(typedCode);
    const now = await this.clock.fetchTime();
    await this.manager.transaction(async (transaction) => {
      const agreement = await lockAgreement(transaction, id);
      if (agreement.shareCode !== shareCode) throw createNotFoundError();
      const callerRole = getPartyRole(agreement, caller.publicKey);
      const acceptingRole = getOtherRole(agreement.creatorRole);
      const isRepeatedRequest = callerRole === acceptingRole;
      if (isRepeatedRequest) return;
      if (!getAgreementActions(agreement, callerRole, now).includes('accept'))
        throw createAcceptError(agreement, callerRole);
      await this.availability.assertOffered(listAgreementSubjects(agreement), caller, transaction);
      await assertBelowUnfundedLimit(transaction, caller.publicKey);

      const party = { [PARTY_KEY_PROPERTIES[acceptingRole]]: caller.publicKey };
      const identity = deriveEscrowIdentity({ ...agreement, ...party }, this.config);
      await transaction.update(
        AgreementEntity,
        { id },
        { ...party, ...identity, status: 'Accepted', acceptedAt: now },
      );
      await transaction.insert(AgreementEventEntity, {
        agreementId: id,
        type: 'accepted',
        actorRole: acceptingRole,
        at: now,
      });
      const recipients = listOtherParties(agreement, caller.publicKey);
      await this.notifications.notify(transaction, { type: 'accepted', agreementId: id, recipients });
    });
    return this.details.getAgreement(caller.publicKey, id);
  }

  async cancelDraft(publicKey: string, id: string): Promise<Agreement> {
    const now = this.clock.getTime();
    await this.manager.transaction(async (transaction) => {
      const agreement = await lockAgreement(transaction, id);
      const role = getPartyRole(agreement, publicKey);
      if (!role) throw createNotFoundError();
      if (agreement.status === 'Cancelled') return;
      if (!getAgreementActions(agreement, role, now).includes('cancel')) {
        throw new ApiException(
          409,
          'already_accepted',
          'This agreement was already accepted, so it can’t be cancelled.',
        );
      }
      await transaction.update(AgreementEntity, { id }, { status: 'Cancelled' });
      await transaction.insert(AgreementEventEntity, {
        agreementId: id,
        type: 'cancelled',
        actorRole: role,
        at: now,
      });
    });
    return this.details.getAgreement(publicKey, id);
  }
}

async function lockAgreement(transaction: EntityManager, id: string): Promise<AgreementEntity> {
  const agreement = await transaction.findOne(AgreementEntity, {
    where: { id },
    lock: { mode: 'pessimistic_write' },
  });
  if (!agreement) throw createNotFoundError();
  agreement.milestones = await transaction.findBy(MilestoneEntity, { agreementId: agreement.id });
  return agreement;
}

function createAcceptError({ status }: AgreementEntity, callerRole: Role | null): ApiException {
  if (callerRole)
    return new ApiException(
      403,
      'own_agreement',
      'You can’t accept your own agreement. Share its link instead.',
    );
  if (status === 'Draft' || status === 'Cancelled') {
    return new ApiException(409, 'agreement_cancelled', CANCELLED_MESSAGE);
  }
  return new ApiException(409, 'already_accepted', 'Someone else already accepted this agreement.');
}
