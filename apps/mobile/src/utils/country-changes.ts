import {
  checkAvailability,
  FEATURE_NAMES,
  FEATURES,
  type AvailabilityRules,
  type AvailabilitySubject,
  type Market,
} from '@tramo/domain';

/** Returns the names of the assets and features that a move from `market` to `country` adds and removes. */
export function listCountryChanges(
  rules: AvailabilityRules,
  market: Market,
  country: string,
): { added: string[]; removed: string[] } {
  const subjects: { name: string; subject: AvailabilitySubject }[] = [
    ...rules.assets.map(({ id, code }) => ({ name: code, subject: { assetId: id } })),
    ...FEATURES.map((feature) => ({ name: FEATURE_NAMES[feature], subject: { feature } })),
  ];

  function listOfferedOnlyIn(included: Market, excluded: Market): string[] {
    return subjects
      .filter(({ subject }) => checkAvailability(rules, subject, included).isOffered)
      .filter(({ subject }) => !checkAvailability(rules, subject, excluded).isOffered)
      .map(({ name }) => name);
  }

  const newMarket = { ...market, country };
  return { added: listOfferedOnlyIn(newMarket, market), removed: listOfferedOnlyIn(market, newMarket) };
}
