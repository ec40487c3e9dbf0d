import { InputError, parseAmountInput, toDecimal } from '@tramo/domain';
import { z } from 'zod';
import { LOCALE } from './format.ts';

const ZERO_INPUT = /^0+(?:[.,]0*)?$/;

/** Converts a typed number, such as "1,200.50" or "0,5", to the API's decimal string. Accepts zero. */
export const decimalInputSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    try {
      return ZERO_INPUT.test(text) ? '0' : toDecimal(parseAmountInput(text, LOCALE));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      context.addIssue(error.message);
      return z.NEVER;
    }
  });

/** Like `decimalInputSchema`, with null for an empty field. */
export const optionalDecimalInputSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(decimalInputSchema.nullable());

/** Multiplies `decimal` by 10 to the power of `exponent`, without rounding. */
function shiftDecimal(decimal: string, exponent: number): string {
  const exactFormat = new Intl.NumberFormat(LOCALE, { useGrouping: false, maximumFractionDigits: 20 });
  return exactFormat.format(`${decimal}E${exponent}` as `${number}`);
}

export function toPercent(feeRate: string): string {
  return shiftDecimal(feeRate, 2);
}

/** Converts a typed percentage, such as "1.5" or "1.5%", to a fee rate, such as "0.015". */
export const percentInputSchema = z
  .string()
  .overwrite((text) => text.replace('%', ''))
  .pipe(decimalInputSchema)
  .refine((percent) => Number(percent) <= 100, 'Enter at most 100.')
  .transform((percent) => shiftDecimal(percent, -2));
