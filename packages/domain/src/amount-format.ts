import { toDecimal } from './amount.ts';

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format one amount per row.
const numberFormatsByLocale = new Map<string, Intl.NumberFormat>();

function getNumberFormat(locale: string): Intl.NumberFormat {
  const numberFormat = numberFormatsByLocale.get(locale) ?? new Intl.NumberFormat(locale);
  numberFormatsByLocale.set(locale, numberFormat);
  return numberFormat;
}

export function getDecimalSeparator(locale: string): string {
  return getNumberFormat(locale).format(1.5).charAt(1);
}

/** Formats `stroops` without rounding: "1,200", "8.50" or "0.0000001" in en-US. */
export function formatAmount(stroops: bigint, locale: string): string {
  const numberFormat = getNumberFormat(locale);
  const [integerDigits, fractionDigits] = toDecimal(stroops).split('.');
  // The integer part of an int64 amount is below 2^53, so the conversion to number is exact.
  const integerText = numberFormat.format(Number(integerDigits));
  if (fractionDigits === undefined) return integerText;

  const fractionText = fractionDigits
    .padEnd(2, '0')
    .replace(/\d/g, (digit) => numberFormat.format(Number(digit)));
  return integerText + getDecimalSeparator(locale) + fractionText;
}
