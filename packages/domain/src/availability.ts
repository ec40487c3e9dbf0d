import type { AvailabilityConfig, AvailabilityRule, Partner } from './schemas/index.ts';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const PARTNER_FEATURES = ['remittances', 'cashWithdrawal', 'localServices'] as const;
export type PartnerFeature = (typeof PARTNER_FEATURES)[number];
export const FEATURES = ['agreements', 'autoRelease', 'send', ...PARTNER_FEATURES] as const;
export type Feature = (typeof FEATURES)[number];

export interface Market {
  /** ISO 3166-1 alpha-2. */
  country: string;
  platform: Platform;
}

export type AvailabilityRules = Pick<AvailabilityConfig, 'assets' | 'features' | 'partners'>;
export type AvailabilitySubject = { assetId: string } | { feature: Feature };
export type UnavailableReason = 'disabled' | 'country' | 'platform' | 'noAsset' | 'noPartner' | 'noLiquidity';
export type Availability = { isOffered: true } | { isOffered: false; reason: UnavailableReason };

export interface UnavailableSubject {
  subject: AvailabilitySubject;
  reason: UnavailableReason;
}

export function isPartnerFeature(feature: string): feature is PartnerFeature {
  return PARTNER_FEATURES.some((partnerFeature) => partnerFeature === feature);
}

/** A missing rule counts as disabled, and an empty `enabledCountries` means nowhere. */
function findRuleRestriction(rule: AvailabilityRule | undefined, market: Market): UnavailableReason | null {
  if (!rule?.enabled) return 'disabled';
  if (!rule.enabledCountries.includes(market.country)) return 'country';
  return rule.enabledPlatforms.includes(market.platform) ? null : 'platform';
}

export function listOfferedAssetIds(rules: AvailabilityRules, market: Market): string[] {
  return rules.assets.filter((asset) => findRuleRestriction(asset, market) === null).map((asset) => asset.id);
}

/** Returns the partners that serve `market`, each reduced to the assets offered there. */
export function listPartners(rules: AvailabilityRules, feature: PartnerFeature, market: Market): Partner[] {
  const offeredAssetIds = listOfferedAssetIds(rules, market);
  return rules.partners
    .filter((partner) => partner.feature === feature && partner.countries.includes(market.country))
    .map((partner) => ({
      ...partner,
      assets: partner.assets.filter(({ assetId }) => offeredAssetIds.includes(assetId)),
    }))
    .filter((partner) => partner.assets.length > 0);
}

function findFeatureRestriction(
  rules: AvailabilityRules,
  feature: Feature,
  market: Market,
): UnavailableReason | null {
  const featureRule = rules.features.find((rule) => rule.feature === feature);
  const ruleRestriction = findRuleRestriction(featureRule, market);
  if (ruleRestriction) return ruleRestriction;

  if (feature === 'autoRelease') return findFeatureRestriction(rules, 'agreements', market);
  if (!isPartnerFeature(feature)) return listOfferedAssetIds(rules, market).length > 0 ? null : 'noAsset';

  const partners = listPartners(rules, feature, market);
  if (partners.length === 0) return 'noPartner';
  if (!partners.some((partner) => partner.hasLiquidity)) return 'noLiquidity';
  // The user pays a partner with Send.
  return findFeatureRestriction(rules, 'send', market);
}

/** Answers whether `subject` is offered in `market` and, if not, why. */
export function checkAvailability(
  rules: AvailabilityRules,
  subject: AvailabilitySubject,
  market: Market,
): Availability {
  const reason =
    'feature' in subject
      ? findFeatureRestriction(rules, subject.feature, market)
      : findRuleRestriction(
          rules.assets.find((asset) => asset.id === subject.assetId),
          market,
        );
  return reason === null ? { isOffered: true } : { isOffered: false, reason };
}

/** Returns the first of `subjects` that is not offered in `market`, or null when all are. */
export function findUnavailableSubject(
  rules: AvailabilityRules,
  subjects: readonly AvailabilitySubject[],
  market: Market,
): UnavailableSubject | null {
  for (const subject of subjects) {
    const availability = checkAvailability(rules, subject, market);
    if (!availability.isOffered) return { subject, reason: availability.reason };
  }
  return null;
}

/** Returns what must be offered to a party for them to create, accept or fund an agreement. */
export function listAgreementSubjects(terms: {
  assetId: string;
  autoRelease: boolean;
}): AvailabilitySubject[] {
  const subjects: AvailabilitySubject[] = [{ feature: 'agreements' }, { assetId: terms.assetId }];
  return terms.autoRelease ? [...subjects, { feature: 'autoRelease' }] : subjects;
}

/** Returns what must be offered for an ordinary send. Without it, a balance can only be moved out whole. */
export function listSendSubjects(assetId: string): AvailabilitySubject[] {
  return [{ assetId }, { feature: 'send' }];
}
