import { Injectable, Logger } from '@nestjs/common';
import { getAssetContractId } from '@tramo/stellar';
import { Any, EntityManager } from 'typeorm';
import type { ActivityEntity } from '../activity/activity.entity.ts';
import { AvailabilityService } from '../availability/availability.service.ts';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { ProfileEntity } from '../profiles/profile.entity.ts';
import { buildActivityRows } from './activity-rows.ts';
import { buildAgreementUpdate } from './agreement-updates.ts';
import { getEventAddresses } from './asset-events.ts';
import { type DecodedEvents, decodeEvents } from './decode-events.ts';
import type { IndexerPage } from './event-page.ts';
import { type AcceptedAgreement, findAcceptedAgreements } from './find-agreements.ts';
import type { AgreementUpdate } from './sync-agreement.ts';
import { TransactionDetailsService } from './transaction-details.service.ts';

export interface Batch {
  updates: AgreementUpdate[];
  activityRows: ActivityEntity[];
}

/** Reduces a page of the whole network's events to what concerns registered wallets and agreements. Writes nothing. */
@Injectable()
export class BatchLoaderService {
  private readonly logger = new Logger(BatchLoaderService.name);

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly availability: AvailabilityService,
    private readonly transactionDetails: TransactionDetailsService,
  ) {}

  async loadBatch(page: IndexerPage): Promise<Batch> {
    if (page.events.length === 0) return { updates: [], activityRows: [] };
    const decoded = await this.decodePage(page);
    const addresses = [
      ...new Set([
        ...decoded.assetEvents.flatMap(getEventAddresses),
        ...decoded.escrowEvents.map(({ contractId }) => contractId),
      ]),
    ];
    const [wallets, agreements] = await Promise.all([
      this.findWallets(addresses),
      this.findAgreements(addresses),
    ]);

    const contractIds = new Set(agreements.map(({ contractId }) => contractId));
    const escrowEvents = decoded.escrowEvents.filter(({ contractId }) => contractIds.has(contractId));
    // Anyone can send an amount of 0, which scammers use to plant a lookalike address in a history.
    const transfers = decoded.assetEvents
      .filter((event) => event.type !== 'authorization')
      .filter(({ amount }) => amount > 0n);

    const signedEvents = [...escrowEvents, ...transfers.filter(({ from }) => wallets.has(from))];
    const details = await this.transactionDetails.findDetails(
      new Set(signedEvents.map(({ outerHash }) => outerHash)),
    );

    const updates = agreements.flatMap(
      (agreement) => buildAgreementUpdate(agreement, escrowEvents, details, this.config) ?? [],
    );
    const updatesByContract = new Map(updates.map((update) => [update.agreement.contractId, update]));
    const context = {
      wallets,
      updatesByContract,
      escrowEvents,
      details,
      feeAccount: this.config.FEE_ACCOUNT,
    };
    return { updates, activityRows: buildActivityRows(transfers, context) };
  }

  private async decodePage({ events }: IndexerPage): Promise<DecodedEvents> {
    const assets = await this.availability.listAssets();
    const passphrase = this.config.STELLAR_NETWORK_PASSPHRASE;
    const decoded = decodeEvents(
      events,
      new Map(assets.map(({ id }) => [getAssetContractId(id, passphrase), id])),
    );
    const { undecodableIds } = decoded;
    if (undecodableIds.length > 0) {
      this.logger.warn(
        `Skipped ${undecodableIds.length} undecodable events, starting at ${undecodableIds[0]}`,
      );
    }
    return decoded;
  }

  private async findWallets(addresses: string[]): Promise<Set<string>> {
    const profiles = await this.manager.find(ProfileEntity, {
      select: { publicKey: true },
      where: { publicKey: Any(addresses.filter((address) => address.startsWith('G'))) },
    });
    return new Set(profiles.map(({ publicKey }) => publicKey));
  }

  private findAgreements(addresses: string[]): Promise<AcceptedAgreement[]> {
    const contractIds = addresses.filter((address) => address.startsWith('C'));
    return findAcceptedAgreements(this.manager, { contractId: Any(contractIds) });
  }
}
