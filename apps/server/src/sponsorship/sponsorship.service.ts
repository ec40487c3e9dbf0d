import { Injectable } from '@nestjs/common';
import { BASE_RESERVE, meetsSponsorshipMinimum, MIN_STARTING_BALANCE, NATIVE_ASSET_ID } from '@tramo/domain';
import { EntityManager, Not } from 'typeorm';
import { getSpendableXlm } from '../accounts/holding.ts';
import { AvailabilityService } from '../availability/availability.service.ts';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { acquireTransactionLock } from '../database/advisory-lock.ts';
import { LedgerReader } from '../stellar/ledger-reader.ts';
import { NetworkClock } from '../stellar/network-clock.ts';
import { TransactionEntity } from '../transactions/transaction.entity.ts';
import { SponsorshipEntity } from './sponsorship.entity.ts';
import { deleteObsoleteReservations, findUsableReservation, sumCosts } from './sponsorship.queries.ts';

export interface SponsorshipRequest {
  agreementId: string;
  client: string;
  provider: string;
  assetId: string;
  total: bigint;
  createsAccount: boolean;
}

/** Decides whose account and trustline reserves the fee account pays. */
@Injectable()
export class SponsorshipService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly ledger: LedgerReader,
    private readonly clock: NetworkClock,
    private readonly availability: AvailabilityService,
  ) {}

  /** Returns the asset that `publicKey` may activate at the operator's cost. */
  async findSponsoredAssetId(publicKey: string, createsAccount: boolean): Promise<string | null> {
    const reservation = await findUsableReservation(this.manager, publicKey);
    if (!reservation) return null;
    // A provider who deleted their account after the reservation would cost more than the budget granted.
    return calculateCost(reservation.assetId, createsAccount) <= reservation.cost
      ? reservation.assetId
      : null;
  }

  /**
   * Reserves the provider's activation, and returns false if a limit forbids it. The agreement's deposit
   * must already be prepared: the reservation lasts only while that deposit can succeed.
   */
  async reserveActivation(request: SponsorshipRequest): Promise<boolean> {
    const { agreementId, provider, assetId } = request;
    if (!meetsSponsorshipMinimum(await this.availability.findAsset(assetId), request.total)) return false;
    const cost = calculateCost(assetId, request.createsAccount);
    const feeAccountXlm = getSpendableXlm(await this.ledger.getAccount(this.config.FEE_ACCOUNT));
    const now = this.clock.getTime();

    return this.manager.transaction(async (transaction) => {
      await acquireTransactionLock(transaction, 'sponsorships');
      await deleteOtherUnsignedDeposits(transaction, request);
      await deleteObsoleteReservations(transaction, now);
      if (await hasOtherSponsorship(transaction, request)) return false;

      const { dailyCost, unusedCost } = await sumCosts(transaction, provider, now);
      if (dailyCost + cost > this.config.SPONSORSHIP_DAILY_BUDGET || unusedCost + cost >= feeAccountXlm)
        return false;
      await transaction.upsert(SponsorshipEntity, { agreementId, provider, assetId, cost, reservedAt: now }, [
        'agreementId',
      ]);
      return true;
    });
  }
}

function calculateCost(assetId: string, createsAccount: boolean): bigint {
  return (createsAccount ? MIN_STARTING_BALANCE : 0n) + (assetId === NATIVE_ASSET_ID ? 0n : BASE_RESERVE);
}

/** Otherwise one client could hold the whole budget by preparing deposits and never signing them. */
async function deleteOtherUnsignedDeposits(
  manager: EntityManager,
  request: SponsorshipRequest,
): Promise<void> {
  await manager.delete(TransactionEntity, {
    type: 'fund',
    status: 'Prepared',
    signer: request.client,
    agreementId: Not(request.agreementId),
  });
}

/** A key gets one activation, for one asset. */
async function hasOtherSponsorship(
  manager: EntityManager,
  { provider, assetId }: SponsorshipRequest,
): Promise<boolean> {
  return (
    (await manager.existsBy(TransactionEntity, {
      signer: provider,
      type: 'activate',
      status: 'Confirmed',
    })) || (await manager.existsBy(SponsorshipEntity, { provider, assetId: Not(assetId) }))
  );
}
