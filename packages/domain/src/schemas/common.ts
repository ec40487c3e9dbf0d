import { z } from 'zod';
import { DECIMAL_PATTERN, MAX_AMOUNT, toStroops } from '../amount.ts';
import { isCountryCode } from '../countries.ts';
import { FEE_RATE_PATTERN } from '../fees.ts';
import { findTextError, normalizeText, type TextRule } from '../text.ts';

export const amountSchema = z
  .string('Send the amount as a decimal string, like "12.5".')
  .regex(DECIMAL_PATTERN, { error: 'Enter a number with at most 7 decimals, like 12.5.', abort: true })
  .refine((amount) => toStroops(amount) <= MAX_AMOUNT, 'This amount is larger than the network allows.');
export const positiveAmountSchema = amountSchema.refine(
  (amount) => toStroops(amount) > 0n,
  'Enter an amount greater than 0.',
);
export const feeRateSchema = z.string().regex(FEE_RATE_PATTERN, 'Enter a rate between 0 and 1, like 0.01.');

export const idSchema = z.uuid().toLowerCase();
export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Send a date and time with its time zone, like 2030-03-01T23:59:59+06:00.',
});
/** A SHA-256 value or another 32 bytes, in hexadecimal. */
export const hashSchema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/, 'Expected 64 hexadecimal characters.');
/** Checks the shape only; @tramo/stellar verifies the checksum. */
export const publicKeySchema = z.string().regex(/^G[A-Z2-7]{55}$/, 'This is not a Stellar account address.');
export const assetIdSchema = z
  .string()
  .regex(/^(?:native|[A-Za-z0-9]{1,12}:G[A-Z2-7]{55})$/, 'An asset is "native" or "CODE:ISSUER".');
export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCountryCode, 'Choose a country from the list.');
export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code, like USD.');

/** Validates text against `rule` and outputs its normalized form. */
export function createTextSchema(rule: TextRule): z.ZodString {
  return z
    .string()
    .overwrite((text) => normalizeText(text, rule))
    .superRefine((text, context) => {
      const message = findTextError(text, rule);
      if (message !== null) context.addIssue({ code: 'custom', message });
    });
}

export const cursorQuerySchema = z.object({ cursor: z.string().max(200).optional() });
export type CursorQuery = z.infer<typeof cursorQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorBodySchema = z.object({
  statusCode: z.int(),
  /** A stable snake_case identifier. */
  code: z.string(),
  /** Shown to the user as is. */
  message: z.string(),
  /** Messages by field path, on status 422. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
