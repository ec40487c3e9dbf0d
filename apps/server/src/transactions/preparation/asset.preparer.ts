import { Injectable } from '@nestjs/common';
import { getAssetCode, NATIVE_ASSET_ID } from '@tramo/domain';
import type { PreparedTransaction } from '@tramo/domain/schemas';
import { EntityManager, In } from 'typeorm';
import { fetchHolding } from '../../accounts/holding.ts';
import { AgreementEntity } from '../../agreements/agreement.entity.ts';
import type { Caller } from '../../auth/access.decorator.ts';
import { AvailabilityService } from '../../availability/availability.service.ts';
import { ApiException } from '../../common/api.exception.ts';
import { SponsorshipService } from '../../sponsorship/sponsorship.service.ts';
import { LedgerReader } from '../../stellar/ledger-reader.ts';
import { TransactionAssemblerService } from './transaction-assembler.service.ts';

/** Prepares the two ways in which a wallet becomes able to hold an asset: at its own cost, or the operator's. */
@Injectable()
export class AssetPreparer {
  constructor(
    private readonly manager: EntityManager,
    private readonly ledger: LedgerReader,
    private readonly availability: AvailabilityService,
    private readonly sponsorship: SponsorshipService,
    private readonly assembler: TransactionAssemblerService,
  ) {}

  async prepareAddAsset(caller: Caller, assetId: string): Promise<PreparedTransaction> {
    const signer = caller.publicKey;
    // Availability never affects a funded agreement, whose payout needs this trustline.
    if (!(await this.hasFundedAgreement(signer, assetId)))
      await this.availability.assertOffered([{ assetId }], caller);

    const wallet = await fetchHolding(this.ledger, signer, assetId);
    if (wallet.holding || assetId === NATIVE_ASSET_ID) throw createAlreadyAddedError(assetId);
    return this.assembler.assembleTransaction({
      signer,
      action: { type: 'addAsset', assetId },
      assetId,
      wallet,
    });
  }

  async prepareActivation(signer: string, assetId: string): Promise<PreparedTransaction> {
    const wallet = await fetchHolding(this.ledger, signer, assetId);
    if (wallet.holding) throw createAlreadyAddedError(assetId);
    const createsAccount = wallet.account === null;
    if ((await this.sponsorship.findSponsoredAssetId(signer, createsAccount)) !== assetId) {
      const message =
        'Tramo activates a wallet once, for the provider of a funded agreement. Add this asset from Home instead.';
      throw new ApiException(403, 'not_sponsored', message);
    }
    const action = { type: 'activate', assetId, createsAccount } as const;
    return this.assembler.assembleTransaction({ signer, action, assetId, wallet });
  }

  private hasFundedAgreement(publicKey: string, assetId: string): Promise<boolean> {
    const condition = { assetId, status: In(['Protected', 'Disputed']) };
    return this.manager.existsBy(AgreementEntity, [
      { ...condition, providerPubKey: publicKey },
      { ...condition, clientPubKey: publicKey },
    ]);
  }
}

function createAlreadyAddedError(assetId: string): ApiException {
  return new ApiException(409, 'asset_already_added', `${getAssetCode(assetId)} is already in your wallet.`);
}
