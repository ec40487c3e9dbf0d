import { AMOUNT_DECIMALS, getAssetCode, getAssetIssuer, normalizeRule, toDecimal } from '@tramo/domain';
import type { Asset, FiatRate } from '@tramo/domain/schemas';
import type { AssetEntity } from './asset.entity.ts';
import type { FiatRateEntity } from './fiat-rate.entity.ts';

export function toAsset(asset: AssetEntity): Asset {
  return {
    id: asset.id,
    code: getAssetCode(asset.id),
    issuer: getAssetIssuer(asset.id),
    name: asset.name,
    decimals: AMOUNT_DECIMALS,
    sponsorshipMinimum: asset.sponsorshipMinimum === null ? null : toDecimal(asset.sponsorshipMinimum),
    ...normalizeRule(asset),
  };
}

export function toFiatRate({ assetId, currency, rate, updatedAt }: FiatRateEntity): FiatRate {
  return { assetId, currency, rate, updatedAt: updatedAt.toISOString() };
}
