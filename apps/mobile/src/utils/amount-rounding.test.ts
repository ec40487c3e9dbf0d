import { toDecimal, toStroops } from '@tramo/domain';

import { roundUpFee, truncateAmount } from './amount-rounding';

it.each([
  ['124.6799999', '124.67'],
  ['1.0000001', '1'],
  ['0.0000001', '0.0000001'],
])('truncates %s to %s', (amount, expected) => {
  expect(toDecimal(truncateAmount(amount))).toBe(expected);
});

it.each([
  ['0.2049689', '0.21'],
  ['0.9900001', '1'],
  ['0.00002', '0.00002'],
  ['0', '0'],
])('rounds a fee of %s up to %s', (fee, expected) => {
  expect(toDecimal(roundUpFee(toStroops(fee)))).toBe(expected);
});
