import { getAssetCode } from '@tramo/domain';
import type { EntityManager } from 'typeorm';
import { AssetEntity } from '../../availability/asset.entity.ts';
import { ApiException } from '../../common/api.exception.ts';

export function createUnknownAssetError(assetId: string): ApiException {
  return new ApiException(
    422,
    'unknown_asset',
    `${getAssetCode(assetId)} with this issuer is not one of your assets. Add it first.`,
  );
}

export async function assertAssetsConfigured(
  transaction: EntityManager,
  references: { assetId: string }[],
): Promise<void> {
  const assets = await transaction.find(AssetEntity, { select: { id: true } });
  const unknown = references.find(({ assetId }) => !assets.some((asset) => asset.id === assetId));
  if (unknown) throw createUnknownAssetError(unknown.assetId);
}
