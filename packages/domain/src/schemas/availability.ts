import { z } from 'zod';
import { FEATURES, PARTNER_FEATURES, PLATFORMS } from '../availability.ts';
import {
  amountSchema,
  assetIdSchema,
  countrySchema,
  createTextSchema,
  currencySchema,
  feeRateSchema,
  idSchema,
  instantSchema,
  positiveAmountSchema,
  publicKeySchema,
} from './common.ts';

const nameSchema = createTextSchema({ maxLength: 60, isMultiline: false, requiredMessage: 'Enter a name.' });
const countryListSchema = z.array(countrySchema).max(300);

export const availabilityRuleSchema = z.object({
  enabled: z.boolean(),
  /** Empty means nowhere. */
  enabledCountries: countryListSchema,
  enabledPlatforms: z.array(z.enum(PLATFORMS)).max(PLATFORMS.length),
});
export type AvailabilityRule = z.infer<typeof availabilityRuleSchema>;

export const assetSchema = availabilityRuleSchema.extend({
  id: assetIdSchema,
  code: z.string(),
  issuer: publicKeySchema.nullable(),
  name: nameSchema,
  decimals: z.int(),
  /** The smallest agreement total for which the operator sponsors the provider; null means never. */
  sponsorshipMinimum: amountSchema.nullable(),
});
export type Asset = z.infer<typeof assetSchema>;

const featureRuleSchema = availabilityRuleSchema.extend({ feature: z.enum(FEATURES) });

export const partnerAssetSchema = z.object({
  assetId: assetIdSchema,
  minAmount: amountSchema,
  maxAmount: positiveAmountSchema,
  fixedFee: amountSchema,
  feeRate: feeRateSchema,
});
export type PartnerAsset = z.infer<typeof partnerAssetSchema>;

export const partnerSchema = z.object({
  id: idSchema,
  name: nameSchema,
  description: createTextSchema({ maxLength: 200, isMultiline: false, requiredMessage: null }),
  feature: z.enum(PARTNER_FEATURES),
  countries: countryListSchema.min(1, 'Choose at least one country.'),
  /** User-facing names, such as "Cash pickup". */
  methods: z.array(nameSchema).min(1, 'Add at least one method.').max(10),
  assets: z.array(partnerAssetSchema).min(1, 'Add at least one asset.').max(20),
  hasLiquidity: z.boolean(),
  url: z.url({ protocol: /^https$/, error: 'Enter an address that starts with https://.' }).max(500),
});
export type Partner = z.infer<typeof partnerSchema>;

export const fiatRateSchema = z.object({
  assetId: assetIdSchema,
  currency: currencySchema,
  /** Units of `currency` per unit of the asset. */
  rate: positiveAmountSchema,
  /** Network time. */
  updatedAt: instantSchema,
});
export type FiatRate = z.infer<typeof fiatRateSchema>;

export const availabilityConfigSchema = z.object({
  operatorFeeRate: feeRateSchema,
  assets: z.array(assetSchema),
  features: z.array(featureRuleSchema),
  partners: z.array(partnerSchema),
  rates: z.array(fiatRateSchema),
});
export type AvailabilityConfig = z.infer<typeof availabilityConfigSchema>;
