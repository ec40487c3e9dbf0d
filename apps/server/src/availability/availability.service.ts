import { Injectable } from '@nestjs/common';
import {
  type AvailabilityRules,
  type AvailabilitySubject,
  describeUnavailableSubject,
  FEATURES,
  findUnavailableSubject,
  type Market,
} from '@tramo/domain';
import type { Asset, AvailabilityConfig } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { ApiException } from '../common/api.exception.ts';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { AssetEntity } from './asset.entity.ts';
import { toAsset, toFiatRate } from './availability.mapper.ts';
import { FeatureRuleEntity } from './feature-rule.entity.ts';
import { FiatRateEntity } from './fiat-rate.entity.ts';
import { PartnerEntity } from './partner.entity.ts';

/**
 * Reads the rules on every call, so that a committed change applies to every server process at once.
 * A caller inside a database transaction passes its `manager`.
 */
@Injectable()
export class AvailabilityService {
  constructor(
    private readonly manager: EntityManager,
    @InjectConfig() private readonly config: Config,
  ) {}

  /** Includes disabled assets, which users may still hold. */
  async listAssets(manager = this.manager): Promise<Asset[]> {
    const assets = await manager.find(AssetEntity, { order: { createdAt: 'ASC', id: 'ASC' } });
    return assets.map(toAsset);
  }

  async findAsset(assetId: string, manager = this.manager): Promise<Asset | null> {
    const asset = await manager.findOneBy(AssetEntity, { id: assetId });
    return asset && toAsset(asset);
  }

  async getRules(manager = this.manager): Promise<AvailabilityRules> {
    const features = await manager.find(FeatureRuleEntity);
    return {
      assets: await this.listAssets(manager),
      features: features.sort(
        (left, right) => FEATURES.indexOf(left.feature) - FEATURES.indexOf(right.feature),
      ),
      partners: await manager.find(PartnerEntity, { order: { name: 'ASC', id: 'ASC' } }),
    };
  }

  async getConfig(): Promise<AvailabilityConfig> {
    const rules = await this.getRules();
    const rates = await this.manager.find(FiatRateEntity, {
      order: { currency: 'ASC', assetId: 'ASC' },
    });
    return { operatorFeeRate: this.config.OPERATOR_FEE_RATE, ...rules, rates: rates.map(toFiatRate) };
  }

  /** Throws 403 `not_available`, naming the first of `subjects` that is not offered in `market`. */
  async assertOffered(
    subjects: readonly AvailabilitySubject[],
    market: Market,
    manager?: EntityManager,
  ): Promise<void> {
    const unavailable = findUnavailableSubject(await this.getRules(manager), subjects, market);
    if (unavailable)
      throw new ApiException(403, 'not_available', describeUnavailableSubject(unavailable, market));
  }
}
