import { Injectable } from '@nestjs/common';
import { getAssetCode, PLATFORMS, toStroops } from '@tramo/domain';
import type { Asset, AssetInput, AssetStatus, AssetUpdate, AuditEntry } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { AssetEntity } from '../../availability/asset.entity.ts';
import { toAsset } from '../../availability/availability.mapper.ts';
import { PartnerEntity } from '../../availability/partner.entity.ts';
import { ApiException } from '../../common/api.exception.ts';
import { AuditService } from '../audit/audit.service.ts';
import { editAvailability } from '../edit-availability.ts';
import { AssetSetupService } from './asset-setup.service.ts';

function toColumns({ name, sponsorshipMinimum }: AssetUpdate): Pick<AssetEntity, keyof AssetUpdate> {
  return { name, sponsorshipMinimum: sponsorshipMinimum === null ? null : toStroops(sponsorshipMinimum) };
}

function toAuditValues(asset: AssetEntity): AssetUpdate {
  const { name, sponsorshipMinimum } = toAsset(asset);
  return { name, sponsorshipMinimum };
}

function toAuditTarget(assetId: string): Pick<AuditEntry, 'targetId' | 'targetName'> {
  return { targetId: assetId, targetName: getAssetCode(assetId) };
}

async function getAsset(transaction: EntityManager, id: string): Promise<AssetEntity> {
  const asset = await transaction.findOneBy(AssetEntity, { id });
  if (!asset) throw new ApiException(404, 'asset_not_found', 'This asset does not exist, or was removed.');
  return asset;
}

@Injectable()
export class AssetsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly setup: AssetSetupService,
    private readonly audit: AuditService,
  ) {}

  async listStatuses(): Promise<AssetStatus[]> {
    const assets = await this.manager.find(AssetEntity);
    return Promise.all(
      assets.map(async ({ id, hasBeenEnabled }) => ({
        assetId: id,
        isRemovable: !hasBeenEnabled,
        ...(await this.setup.inspectAsset(id)),
      })),
    );
  }

  /** The new asset is disabled and offered in no country. */
  async createAsset(actor: string, { id, ...details }: AssetInput): Promise<Asset> {
    await this.setup.assertUsable(id);
    return editAvailability(this.manager, async (transaction) => {
      if (await transaction.existsBy(AssetEntity, { id })) {
        throw new ApiException(409, 'asset_exists', `${getAssetCode(id)} is already one of your assets.`);
      }
      const asset = await transaction.save(AssetEntity, {
        id,
        ...toColumns(details),
        enabled: false,
        enabledCountries: [],
        enabledPlatforms: [...PLATFORMS],
        hasBeenEnabled: false,
      });
      await this.audit.recordAction(transaction, {
        actor,
        action: 'asset.created',
        ...toAuditTarget(id),
        newValues: details,
      });
      return toAsset(asset);
    });
  }

  async updateAsset(actor: string, id: string, details: AssetUpdate): Promise<void> {
    await editAvailability(this.manager, async (transaction) => {
      const oldValues = toAuditValues(await getAsset(transaction, id));
      await transaction.update(AssetEntity, { id }, toColumns(details));
      await this.audit.recordAction(transaction, {
        actor,
        action: 'asset.updated',
        ...toAuditTarget(id),
        oldValues,
        newValues: details,
      });
    });
  }

  async deleteAsset(actor: string, id: string): Promise<void> {
    await editAvailability(this.manager, async (transaction) => {
      const asset = await getAsset(transaction, id);
      if (asset.hasBeenEnabled) {
        throw new ApiException(
          409,
          'asset_in_use',
          'Users may hold this asset, so it can only be turned off.',
        );
      }
      const partners = await transaction.find(PartnerEntity);
      const partner = partners.find(({ assets }) => assets.some(({ assetId }) => assetId === id));
      if (partner)
        throw new ApiException(409, 'asset_in_use', `Remove this asset from ${partner.name} first.`);

      await transaction.delete(AssetEntity, { id });
      await this.audit.recordAction(transaction, {
        actor,
        action: 'asset.deleted',
        ...toAuditTarget(id),
        oldValues: toAuditValues(asset),
      });
    });
  }
}
