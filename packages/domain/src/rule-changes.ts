import { type AvailabilityRules, type AvailabilitySubject, PLATFORMS } from './availability.ts';
import type { AvailabilityRule, RuleChange } from './schemas/index.ts';

export interface SubjectRule {
  subject: AvailabilitySubject;
  rule: AvailabilityRule;
}

/** Returns the asset id or the feature. The two cannot collide. */
export function getSubjectId(subject: AvailabilitySubject): string {
  return 'feature' in subject ? subject.feature : subject.assetId;
}

/** Returns the stored form of `rule`, in which equivalent rules are deeply equal. */
export function normalizeRule(rule: AvailabilityRule): AvailabilityRule {
  return {
    enabled: rule.enabled,
    enabledCountries: [...new Set(rule.enabledCountries)].sort(),
    enabledPlatforms: PLATFORMS.filter((platform) => rule.enabledPlatforms.includes(platform)),
  };
}

export function areRulesEqual(left: AvailabilityRule, right: AvailabilityRule): boolean {
  return JSON.stringify(normalizeRule(left)) === JSON.stringify(normalizeRule(right));
}

/** Returns the rule of every asset, then of every feature. */
export function listSubjectRules({ assets, features }: AvailabilityRules): SubjectRule[] {
  return [
    ...assets.map((asset) => ({ subject: { assetId: asset.id }, rule: normalizeRule(asset) })),
    ...features.map((rule) => ({ subject: { feature: rule.feature }, rule: normalizeRule(rule) })),
  ];
}

/** Returns `rules` as they would be after `changes`. */
export function applyRuleChanges(
  rules: AvailabilityRules,
  changes: readonly RuleChange[],
): AvailabilityRules {
  const changedRules = new Map(changes.map(({ subject, rule }) => [getSubjectId(subject), rule]));
  return {
    assets: rules.assets.map((asset) => ({ ...asset, ...changedRules.get(asset.id) })),
    features: rules.features.map((rule) => ({ ...rule, ...changedRules.get(rule.feature) })),
    partners: rules.partners,
  };
}
