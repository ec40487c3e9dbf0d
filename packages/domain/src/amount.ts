export const AMOUNT_DECIMALS = 7;
export const STROOPS_PER_UNIT = 10_000_000n;
/** The largest int64, which bounds every Stellar balance and payment. */
export const MAX_AMOUNT = 9_223_372_036_854_775_807n;
/** The form of an amount in JSON and in PostgreSQL. */
export const DECIMAL_PATTERN = /^(\d{1,20})(?:\.(\d{1,7}))?$/;

/** Converts a decimal string such as "12.5" to stroops. */
export function toStroops(decimal: string): bigint {
  const match = DECIMAL_PATTERN.exec(decimal);
  if (!match) {
    throw new RangeError(`decimal must be non-negative with at most 7 decimals, got "${decimal}"`);
  }
  const [, integerDigits = '', fractionDigits = ''] = match;
  return BigInt(integerDigits + fractionDigits.padEnd(AMOUNT_DECIMALS, '0'));
}

/** Converts stroops to the shortest decimal string, such as "12.5". */
export function toDecimal(stroops: bigint): string {
  if (stroops < 0n) throw new RangeError(`stroops must not be negative, got ${stroops}`);
  const integerDigits = (stroops / STROOPS_PER_UNIT).toString();
  const fractionDigits = (stroops % STROOPS_PER_UNIT)
    .toString()
    .padStart(AMOUNT_DECIMALS, '0')
    .replace(/0+$/, '');
  return fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits;
}

export function sumAmounts(amounts: readonly bigint[]): bigint {
  return amounts.reduce((total, amount) => total + amount, 0n);
}
