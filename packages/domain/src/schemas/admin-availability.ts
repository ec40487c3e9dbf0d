import { z } from 'zod';
import { DECIMAL_PATTERN, toStroops } from '../amount.ts';
import { FEATURES, PLATFORMS } from '../availability.ts';
import {
  assetSchema,
  availabilityRuleSchema,
  fiatRateSchema,
  partnerAssetSchema,
  partnerSchema,
} from './availability.ts';
import { assetIdSchema, countrySchema } from './common.ts';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

function areDistinct(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}

export const assetUpdateSchema = assetSchema.pick({ name: true, sponsorshipMinimum: true });
export type AssetUpdate = z.infer<typeof assetUpdateSchema>;

export const assetInputSchema = assetUpdateSchema.extend({
  id: assetIdSchema.refine(
    (assetId) => !/^xlm:/i.test(assetId),
    'XLM has no issuer. Users would mistake this asset for the real one.',
  ),
});
export type AssetInput = z.infer<typeof assetInputSchema>;

export const assetStatusSchema = z.object({
  assetId: assetIdSchema,
  /** False once the asset has been enabled, since users may hold it. */
  isRemovable: z.boolean(),
  hasIssuerAccount: z.boolean(),
  hasAssetContract: z.boolean(),
  feeTrustline: z.enum(['ready', 'missing', 'frozen']),
  issuerRequiresAuthorization: z.boolean(),
  issuerCanFreeze: z.boolean(),
  issuerCanClawBack: z.boolean(),
});
export type AssetStatus = z.infer<typeof assetStatusSchema>;

const availabilitySubjectSchema = z.union(
  [z.strictObject({ assetId: assetIdSchema }), z.strictObject({ feature: z.enum(FEATURES) })],
  `Name one assetId, or one feature of: ${FEATURES.join(', ')}.`,
);

const ruleChangeSchema = z.object({
  subject: availabilitySubjectSchema,
  rule: availabilityRuleSchema,
  /** The rule that the editor started from. If the stored rule differs, the request is refused. */
  expectedRule: availabilityRuleSchema.optional(),
});
export type RuleChange = z.infer<typeof ruleChangeSchema>;

export const ruleChangesSchema = z.object({
  changes: z
    .array(ruleChangeSchema)
    .min(1, 'Make at least one change.')
    .max(100)
    .refine(
      (changes) => areDistinct(changes.map(({ subject }) => JSON.stringify(subject))),
      'List each asset and feature once.',
    ),
});
export type RuleChanges = z.infer<typeof ruleChangesSchema>;

export const ruleImpactSchema = z.object({
  /** Users who lose at least one asset or feature. */
  losingUserCount: z.int(),
  gainingUserCount: z.int(),
  /** Unfunded agreements that the current rules allow and the changed rules refuse. */
  blockedAgreementCount: z.int(),
});
export type RuleImpact = z.infer<typeof ruleImpactSchema>;

export const marketSizeSchema = z.object({
  country: countrySchema,
  platform: z.enum(PLATFORMS),
  userCount: z.int(),
});
export type MarketSize = z.infer<typeof marketSizeSchema>;

const partnerAssetInputSchema = partnerAssetSchema.refine(
  ({ minAmount, maxAmount }) =>
    [minAmount, maxAmount].every((amount) => DECIMAL_PATTERN.test(amount)) &&
    toStroops(minAmount) <= toStroops(maxAmount),
  { path: ['maxAmount'], error: 'The maximum is below the minimum.' },
);

export const partnerInputSchema = partnerSchema.omit({ id: true }).extend({
  countries: partnerSchema.shape.countries.overwrite((countries) => [...new Set(countries)].sort()),
  methods: partnerSchema.shape.methods.overwrite((methods) => [...new Set(methods)]),
  url: partnerSchema.shape.url.regex(/^[^\p{C}\s]*$/u, 'Enter an address without spaces.'),
  assets: z
    .array(partnerAssetInputSchema)
    .pipe(partnerSchema.shape.assets)
    .refine((assets) => areDistinct(assets.map(({ assetId }) => assetId)), 'List each asset once.'),
});
export type PartnerInput = z.infer<typeof partnerInputSchema>;

export const rateInputSchema = fiatRateSchema.pick({ assetId: true }).extend({
  currency: fiatRateSchema.shape.currency.refine(
    (currency) => CURRENCY_CODES.has(currency),
    'This is not a known currency code.',
  ),
  /** null removes the rate. */
  rate: fiatRateSchema.shape.rate.nullable(),
});
export type RateInput = z.infer<typeof rateInputSchema>;

export const ratesUpdateSchema = z.object({
  rates: z
    .array(rateInputSchema)
    .min(1, 'Send at least one rate.')
    .max(500, 'Send at most 500 rates at a time.')
    .refine(
      (rates) => areDistinct(rates.map(({ assetId, currency }) => `${assetId}/${currency}`)),
      'List each asset and currency pair once.',
    ),
});
export type RatesUpdate = z.infer<typeof ratesUpdateSchema>;
