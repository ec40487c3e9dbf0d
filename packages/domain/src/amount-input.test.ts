import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatAmount,
  InputError,
  MAX_AMOUNT,
  parseAmountInput,
  STROOPS_PER_UNIT,
  toDecimal,
  toStroops,
} from './index.ts';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'ar-EG', 'fa-IR', 'bn-BD', 'mr-IN'];
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 2000 };

describe('parseAmountInput', () => {
  it.each([
    ['5', 'en-US', '5'],
    [' 5.50 ', 'en-US', '5.5'],
    ['.5', 'en-US', '0.5'],
    ['5.', 'en-US', '5'],
    ['007', 'en-US', '7'],
    ['1.234', 'en-US', '1.234'],
    ['1,234.5', 'en-US', '1234.5'],
    ['1,234,567', 'en-US', '1234567'],
    ['12,5', 'en-US', '12.5'],
    ['0,024', 'en-US', '0.024'],
    ['0,024', 'de-DE', '0.024'],
    ['0.024', 'de-DE', '0.024'],
    ['1.234,5', 'de-DE', '1234.5'],
    ['1\u202f234,5', 'fr-FR', '1234.5'],
    ['1 000', 'fr-FR', '1000'],
    ['1’234.5', 'de-CH', '1234.5'],
    ['12,34,567.5', 'en-IN', '1234567.5'],
    ['١٢٫٥', 'ar-EG', '12.5'],
    ['１２．５', 'ja-JP', '12.5'],
    ['1.500000000', 'en-US', '1.5'],
    ['0.0000001', 'en-US', '0.0000001'],
    ['922,337,203,685.4775807', 'en-US', '922337203685.4775807'],
  ])('parses %j in %s as %s', (text, locale, expected) => {
    expect(toDecimal(parseAmountInput(text, locale))).toBe(expected);
  });

  it.each([
    ['', 'en-US', 'Enter an amount.'],
    ['0.00', 'en-US', 'greater than 0'],
    ['-5', 'en-US', 'greater than 0'],
    ['1,234', 'en-US', 'could mean 1234 or 1.234'],
    ['1.234', 'de-DE', 'could mean 1234 or 1,234'],
    ['0.00000001', 'en-US', 'at most 7 decimals'],
    ['922337203685.4775808', 'en-US', 'larger than the network allows'],
    ['1e3', 'en-US', 'Enter a number'],
    ['1.2.3', 'en-US', 'Enter a number'],
    ['12 5', 'en-US', 'Enter a number'],
    ['1,23.4', 'en-US', 'Enter a number'],
    ['$5', 'en-US', 'Enter a number'],
    ['5²', 'en-US', 'Enter a number'],
  ])('rejects %j in %s with %j', (text, locale, expectedMessage) => {
    expect(() => parseAmountInput(text, locale)).toThrow(expectedMessage);
  });

  it('rejects oversized input', () => {
    expect(() => parseAmountInput('9'.repeat(1_000_000), 'en-US')).toThrow('too long');
  });

  it('parses every formatted amount with decimals back to the same value', () => {
    const amounts = fc
      .bigInt({ min: 1n, max: MAX_AMOUNT })
      .filter((amount) => amount % STROOPS_PER_UNIT !== 0n);
    fc.assert(
      fc.property(amounts, fc.constantFrom(...LOCALES), (amount, locale) => {
        expect(parseAmountInput(formatAmount(amount, locale), locale)).toBe(amount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a positive amount or throws InputError for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."0123456789.,' -e٫") });
    fc.assert(
      fc.property(texts, fc.constantFrom(...LOCALES), (text, locale) => {
        try {
          expect(parseAmountInput(text, locale)).toBeGreaterThan(0n);
        } catch (error) {
          expect(error).toBeInstanceOf(InputError);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatAmount', () => {
  it.each([
    ['1200', 'en-US', '1,200'],
    ['8.5', 'en-US', '8.50'],
    ['0.0000001', 'en-US', '0.0000001'],
    ['922337203685.4775807', 'de-DE', '922.337.203.685,4775807'],
  ])('formats %s in %s as %s', (decimal, locale, expected) => {
    expect(formatAmount(toStroops(decimal), locale)).toBe(expected);
  });
});
