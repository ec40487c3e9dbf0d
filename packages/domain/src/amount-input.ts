import { getDecimalSeparator } from './amount-format.ts';
import { AMOUNT_DECIMALS, MAX_AMOUNT } from './amount.ts';
import { normalizeDigits } from './digits.ts';
import { InputError } from './input-error.ts';

const MAX_INPUT_LENGTH = 64;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
/** Groups of three, or Indian groups of two before the last, with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '’\u066c])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** Returns the index of the decimal separator, or `text.length` for an integer. */
function findDecimalIndex(text: string, locale: string): number {
  const lastIndex = text.search(/[.,\u066b]\d*$/);
  if (lastIndex === -1) return text.length;

  const separator = text.charAt(lastIndex);
  if (text.indexOf(separator) !== lastIndex) return text.length;

  const localSeparator = getDecimalSeparator(locale);
  const isDecimalSeparator = separator === localSeparator || separator === ARABIC_DECIMAL_SEPARATOR;
  if (!isDecimalSeparator && GROUPED_INTEGER.test(text)) {
    const integerReading = text.replace(separator, '');
    const decimalReading = text.replace(separator, localSeparator);
    throw new InputError(
      `“${text}” could mean ${integerReading} or ${decimalReading}. Type the one you mean.`,
    );
  }
  return lastIndex;
}

/**
 * Parses a typed or pasted amount to stroops.
 * @throws InputError when `text` is not a positive amount or has two readings in `locale`.
 */
export function parseAmountInput(text: string, locale: string): bigint {
  const input = normalizeDigits(text);
  if (input === '') throw new InputError('Enter an amount.');
  if (input.length > MAX_INPUT_LENGTH) throw new InputError('This amount is too long.');
  if (/^[-−]/.test(input)) throw new InputError('Enter an amount greater than 0.');

  const decimalIndex = findDecimalIndex(input, locale);
  const integerText = input.slice(0, decimalIndex);
  if (!/^\d*$/.test(integerText) && !GROUPED_INTEGER.test(integerText)) {
    throw new InputError(`Enter a number, like 12${getDecimalSeparator(locale)}50.`);
  }
  const fractionDigits = input.slice(decimalIndex + 1).replace(/0+$/, '');
  if (fractionDigits.length > AMOUNT_DECIMALS) {
    throw new InputError(`Use at most ${AMOUNT_DECIMALS} decimals.`);
  }

  const amount = BigInt(integerText.replace(/\D/g, '') + fractionDigits.padEnd(AMOUNT_DECIMALS, '0'));
  if (amount === 0n) throw new InputError('Enter an amount greater than 0.');
  if (amount > MAX_AMOUNT) throw new InputError('This amount is larger than the network allows.');
  return amount;
}
