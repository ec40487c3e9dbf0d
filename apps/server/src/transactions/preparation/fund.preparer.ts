import { Injectable } from '@nestjs/common';
import {
  calculateOperatorFee,
  FEATURE_NAMES,
  findUnavailableSubject,
  getAgreementActions,
  getAssetCode,
  listAgreementSubjects,
  toEpochSeconds,
} from '@tramo/domain';
import type { PreparedTransaction } from '@tramo/domain/schemas';
import type { FundAction } from '@tramo/stellar';
import { EntityManager } from 'typeorm';
import { describeReceiveProblem, fetchHolding, findReceiveProblem } from '../../accounts/holding.ts';
import { createNotFoundError, getPartyRole } from '../../agreements/agreement-access.ts';
import { AgreementEntity } from '../../agreements/agreement.entity.ts';
import type { Caller } from '../../auth/access.decorator.ts';
import { AvailabilityService } from '../../availability/availability.service.ts';
import { ApiException } from '../../common/api.exception.ts';
import { ProfileEntity } from '../../profiles/profile.entity.ts';
import { SponsorshipService } from '../../sponsorship/sponsorship.service.ts';
import { LedgerReader } from '../../stellar/ledger-reader.ts';
import { NetworkClock } from '../../stellar/network-clock.ts';
import { TransactionEntity } from '../transaction.entity.ts';
import { createFundingRefusal } from './action-refusals.ts';
import { RecipientChecksService } from './recipient-checks.service.ts';
import { TransactionAssemblerService } from './transaction-assembler.service.ts';

@Injectable()
export class FundPreparer {
  constructor(
    private readonly manager: EntityManager,
    private readonly ledger: LedgerReader,
    private readonly clock: NetworkClock,
    private readonly availability: AvailabilityService,
    private readonly sponsorship: SponsorshipService,
    private readonly recipientChecks: RecipientChecksService,
    private readonly assembler: TransactionAssemblerService,
  ) {}

  async prepareFunding(caller: Caller, agreementId: string): Promise<PreparedTransaction> {
    const signer = caller.publicKey;
    const agreement = await this.getFundableAgreement(agreementId, signer);
    const action = toFundAction(agreement);
    await this.availability.assertOffered(listAgreementSubjects(agreement), caller);
    await this.assertOfferedToProvider(action);

    const { assetId } = action;
    const [wallet] = await Promise.all([
      fetchHolding(this.ledger, signer, assetId),
      this.recipientChecks.assertFeeReceivable(assetId, action.operatorFee),
    ]);
    const payment = { amount: agreement.total, feeRate: agreement.operatorFeeRate };
    const prepared = await this.assembler.assembleTransaction({
      signer,
      action,
      assetId,
      wallet,
      payment,
      agreementId,
    });
    // Last, so that only a client who can pay the deposit reserves sponsorship budget.
    try {
      await this.ensureProviderCanReceive(agreement, signer, action.provider);
    } catch (error) {
      await this.manager.delete(TransactionEntity, { hash: prepared.hash, status: 'Prepared' });
      throw error;
    }
    return prepared;
  }

  private async getFundableAgreement(id: string, publicKey: string): Promise<AgreementEntity> {
    const agreement = await this.manager.findOne(AgreementEntity, {
      where: { id },
      relations: { milestones: true },
      order: { milestones: { index: 'ASC' } },
    });
    const role = agreement && getPartyRole(agreement, publicKey);
    if (!agreement || !role) throw createNotFoundError();
    const actions = getAgreementActions(agreement, role, await this.clock.fetchTime());
    if (!actions.includes('fund')) throw createFundingRefusal(agreement.status, role);
    return agreement;
  }

  /** The message leaves out the reason, which would reveal the provider's country or device. */
  private async assertOfferedToProvider(action: FundAction): Promise<void> {
    const profile = await this.manager.findOneByOrFail(ProfileEntity, { publicKey: action.provider });
    const unavailable = findUnavailableSubject(
      await this.availability.getRules(),
      listAgreementSubjects(action),
      profile,
    );
    if (!unavailable) return;
    const { subject } = unavailable;
    const subjectName = 'feature' in subject ? FEATURE_NAMES[subject.feature] : getAssetCode(subject.assetId);
    const message = `${subjectName}: No longer offered to the provider, so this agreement can’t be funded.`;
    throw new ApiException(403, 'not_available', message);
  }

  private async ensureProviderCanReceive(
    agreement: AgreementEntity,
    client: string,
    provider: string,
  ): Promise<void> {
    const { id: agreementId, assetId, total } = agreement;
    const wallet = await fetchHolding(this.ledger, provider, assetId);
    const problem = findReceiveProblem(wallet, total);
    if (!problem) return;

    const request = {
      agreementId,
      client,
      provider,
      assetId,
      total,
      createsAccount: wallet.account === null,
    };
    if (wallet.holding === null && (await this.sponsorship.reserveActivation(request))) return;
    const message = `${describeReceiveProblem(problem, 'The provider’s wallet', assetId)} You can fund the agreement after that is fixed.`;
    throw new ApiException(409, 'provider_cannot_receive', message);
  }
}

function toFundAction(agreement: AgreementEntity): FundAction {
  const { termsHash, providerPubKey: provider, assetId, reviewDays, autoRelease } = agreement;
  if (!termsHash || !provider)
    throw new Error(`Accepted agreement ${agreement.id} lacks termsHash or providerPubKey`);
  return {
    type: 'fund',
    termsHash,
    provider,
    assetId,
    reviewDays,
    autoRelease,
    milestones: agreement.milestones.map(({ amount, deadline }) => ({
      amount,
      deadline: toEpochSeconds(deadline),
    })),
    operatorFee: calculateOperatorFee(agreement.total, agreement.operatorFeeRate),
  };
}
