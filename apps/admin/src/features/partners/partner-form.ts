import { type Partner, partnerInputSchema } from '@tramo/domain/schemas';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { decimalInputSchema, percentInputSchema, toPercent } from '../../form-schemas.ts';

const { shape } = partnerInputSchema;

/** Converts what was typed, then applies the API's own schema. */
export const partnerFormSchema = partnerInputSchema.extend({
  methods: z
    .string()
    .transform((text) => text.split(',').filter((method) => method.trim() !== ''))
    .pipe(shape.methods),
  assets: z
    .array(
      z.object({
        assetId: z.string(),
        minAmount: decimalInputSchema,
        maxAmount: decimalInputSchema,
        fixedFee: decimalInputSchema,
        feeRate: percentInputSchema,
      }),
    )
    .pipe(shape.assets),
});

export type PartnerFormValues = z.input<typeof partnerFormSchema>;
export type PartnerForm = UseFormReturn<PartnerFormValues, unknown, z.output<typeof partnerFormSchema>>;

export function createAssetValues(assetId: string): PartnerFormValues['assets'][number] {
  return { assetId, minAmount: '0', maxAmount: '', fixedFee: '0', feeRate: '0' };
}

export const EMPTY_PARTNER_VALUES: PartnerFormValues = {
  name: '',
  description: '',
  feature: 'remittances',
  countries: [],
  methods: '',
  assets: [],
  hasLiquidity: true,
  url: '',
};

export function toFormValues({ id, ...partner }: Partner): PartnerFormValues {
  return {
    ...partner,
    methods: partner.methods.join(', '),
    assets: partner.assets.map((asset) => ({ ...asset, feeRate: toPercent(asset.feeRate) })),
  };
}
