import { toDecimal } from '@tramo/domain';

import { truncateAmount } from './truncate-amount';

it.each([
  ['124.6799999', '124.67'],
  ['1.0000001', '1'],
  ['0.0000001', '0.0000001'],
])('truncates %s to %s', (amount, expected) => {
  expect(toDecimal(truncateAmount(amount))).toBe(expected);
});
