import { AMOUNT_DECIMALS, getAssetCode, getAssetIssuer, toDecimal } from '@tramo/domain';
import type { Asset, AvailabilityRule, FiatRate } from '@tramo/domain/schemas';
import type { AssetEntity } from './asset.entity.ts';
import type { FiatRateEntity } from './fiat-rate.entity.ts';

export function mapRule({ enabled, enabledCountries, enabledPlatforms }: AvailabilityRule): AvailabilityRule {
  return { enabled, enabledCountries, enabledPlatforms };
}

export function mapAsset(asset: AssetEntity): Asset {
  return {
    id: asset.id,
    code: getAssetCode(asset.id),
    issuer: getAssetIssuer(asset.id),
    name: asset.name,
    decimals: AMOUNT_DECIMALS,
    sponsorshipMinimum: asset.sponsorshipMinimum === null ? null : toDecimal(asset.sponsorshipMinimum),
    ...mapRule(asset),
  };
}

export function mapFiatRate({ assetId, currency, rate, updatedAt }: FiatRateEntity): FiatRate {
  return { assetId, currency, rate, updatedAt: updatedAt.toISOString() };
}
