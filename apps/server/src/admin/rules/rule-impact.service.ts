import { Injectable } from '@nestjs/common';
import { applyRuleChanges } from '@tramo/domain';
import type { MarketSize, RuleChange, RuleImpact } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { AvailabilityService } from '../../availability/availability.service.ts';
import { type AgreementGroup, calculateImpact } from './rule-impact.ts';

const MARKET_SIZES_SQL = `
  SELECT country, platform, count(*)::int AS "userCount" FROM profiles GROUP BY country, platform`;

const UNFUNDED_AGREEMENT_GROUPS_SQL = `
  SELECT a.asset_id AS "assetId", a.auto_release AS "autoRelease", parties.markets AS "partyMarkets",
    count(*)::int AS "agreementCount"
  FROM agreements a, LATERAL (
    SELECT jsonb_agg(jsonb_build_object('country', country, 'platform', platform)) AS markets
    FROM profiles WHERE public_key IN (a.client_pub_key, a.provider_pub_key)
  ) parties
  WHERE a.status IN ('Draft', 'Accepted')
  GROUP BY a.asset_id, a.auto_release, parties.markets`;

@Injectable()
export class RuleImpactService {
  constructor(
    private readonly manager: EntityManager,
    private readonly availability: AvailabilityService,
  ) {}

  listMarketSizes(): Promise<MarketSize[]> {
    return this.manager.query(MARKET_SIZES_SQL);
  }

  async previewImpact(changes: RuleChange[]): Promise<RuleImpact> {
    const rules = await this.availability.getRules();
    const agreementGroups = await this.manager.query<AgreementGroup[]>(UNFUNDED_AGREEMENT_GROUPS_SQL);
    return calculateImpact(
      rules,
      applyRuleChanges(rules, changes),
      await this.listMarketSizes(),
      agreementGroups,
    );
  }
}
