import { Injectable } from '@nestjs/common';
import {
  areRulesEqual,
  type AvailabilityRules,
  getSubjectId,
  getSubjectName,
  listSubjectRules,
  normalizeRule,
  type SubjectRule,
} from '@tramo/domain';
import type { AvailabilityRule, RuleChange } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { AssetEntity } from '../../availability/asset.entity.ts';
import { AvailabilityService } from '../../availability/availability.service.ts';
import { FeatureRuleEntity } from '../../availability/feature-rule.entity.ts';
import { ApiException } from '../../common/api.exception.ts';
import { AssetSetupService } from '../assets/asset-setup.service.ts';
import { createUnknownAssetError } from '../assets/configured-assets.ts';
import { AuditService } from '../audit/audit.service.ts';
import { editAvailability } from '../edit-availability.ts';

interface RuleUpdate extends SubjectRule {
  storedRule: AvailabilityRule;
}

/** Pairs each change with its stored rule and drops those that change nothing. */
function resolveUpdates(rules: AvailabilityRules, changes: RuleChange[]): RuleUpdate[] {
  const storedRules = new Map(
    listSubjectRules(rules).map(({ subject, rule }) => [getSubjectId(subject), rule]),
  );
  return changes.flatMap(({ subject, rule, expectedRule }) => {
    const storedRule = storedRules.get(getSubjectId(subject));
    if (!storedRule) throw createUnknownAssetError(getSubjectId(subject));
    if (areRulesEqual(storedRule, rule)) return [];
    if (expectedRule && !areRulesEqual(storedRule, expectedRule)) {
      const message = `Someone else changed ${getSubjectName(subject)} in the meantime. Review your changes again.`;
      throw new ApiException(409, 'rule_changed', message);
    }
    return [{ subject, rule: normalizeRule(rule), storedRule }];
  });
}

async function storeRule(transaction: EntityManager, { subject, rule }: SubjectRule): Promise<void> {
  if ('feature' in subject) await transaction.update(FeatureRuleEntity, subject, rule);
  else
    await transaction.update(
      AssetEntity,
      subject.assetId,
      rule.enabled ? { ...rule, hasBeenEnabled: true } : rule,
    );
}

@Injectable()
export class RulesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly availability: AvailabilityService,
    private readonly assetSetup: AssetSetupService,
    private readonly audit: AuditService,
  ) {}

  /** Applies all of `changes` or none. */
  async updateRules(actor: string, changes: RuleChange[]): Promise<void> {
    // This waits for ledgers to close, so it runs before the transaction takes its lock.
    await this.prepareEnabledAssets(actor, resolveUpdates(await this.availability.getRules(), changes));

    await editAvailability(this.manager, async (transaction) => {
      for (const update of resolveUpdates(await this.availability.getRules(transaction), changes)) {
        await storeRule(transaction, update);
        await this.audit.recordAction(transaction, {
          actor,
          action: 'rule.updated',
          targetId: getSubjectId(update.subject),
          targetName: getSubjectName(update.subject),
          oldValues: update.storedRule,
          newValues: update.rule,
        });
      }
    });
  }

  private async prepareEnabledAssets(actor: string, updates: RuleUpdate[]): Promise<void> {
    const assetIds = updates.flatMap(({ subject, rule, storedRule }) =>
      'assetId' in subject && rule.enabled && !storedRule.enabled ? [subject.assetId] : [],
    );
    await Promise.all(assetIds.map((assetId) => this.assetSetup.prepareAsset(actor, assetId)));
  }
}
