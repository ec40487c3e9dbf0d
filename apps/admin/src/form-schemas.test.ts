import { describe, expect, it } from 'vitest';
import {
  decimalInputSchema,
  optionalDecimalInputSchema,
  percentInputSchema,
  toPercent,
} from './form-schemas.ts';

describe('decimalInputSchema', () => {
  it.each([
    [' 1,200.50 ', '1200.5'],
    ['0,5', '0.5'],
    ['0.00', '0'],
  ])('reads %j as %s', (text, expected) => {
    expect(decimalInputSchema.parse(text)).toBe(expected);
  });

  it.each([
    ['', /Enter an amount/],
    ['ten', /Enter a number/],
    ['1,200', /could mean/],
  ])('refuses %j with the cause', (text, expectedMessage) => {
    expect(decimalInputSchema.safeParse(text).error?.issues[0]?.message).toMatch(expectedMessage);
  });

  it('has an optional form that reads blank text as null', () => {
    expect(optionalDecimalInputSchema.parse(' ')).toBeNull();
  });
});

describe('percentInputSchema', () => {
  it.each([
    ['1.1', '0.011'],
    ['0.07', '0.0007'],
    ['0.0000001', '0.000000001'],
    ['100', '1'],
    ['0', '0'],
  ])('converts %s percent to the rate %s and back exactly', (percent, feeRate) => {
    expect(percentInputSchema.parse(`${percent} %`)).toBe(feeRate);
    expect(toPercent(feeRate)).toBe(percent);
  });

  it('refuses more than 100 percent', () => {
    expect(percentInputSchema.safeParse('100.01').error?.issues[0]?.message).toBe('Enter at most 100.');
  });
});
