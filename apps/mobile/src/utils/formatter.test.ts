import { DAY_MS, HOUR_MS } from '@tramo/domain';
import { createFormatter } from './formatter';

const format = createFormatter('en-US');

it.each([
  ['en-US', '922337203685.4775807', '922,337,203,685.4775807 XLM'],
  ['en-US', '0.0000001', '0.0000001 XLM'],
  ['de-DE', '2480.5', '2.480,50 XLM'],
])('formats an amount exactly in %s: %s', (locale, amount, expected) => {
  expect(createFormatter(locale).formatAmount(amount, 'XLM')).toBe(expected);
});

it('keeps the fraction of a fee rate', () => {
  expect(format.formatPercent('0.0125')).toBe('1.25%');
});

it.each([
  [3 * DAY_MS, '3 d'],
  [3 * DAY_MS - 1, '2 d 23 h'],
  [HOUR_MS + 60_000, '1 h 1 min'],
  [HOUR_MS - 1, '59 min'],
  [59_999, '59 s'],
  [-5000, '0 s'],
])('rounds a duration of %d ms down to %s', (durationMs, expected) => {
  expect(format.formatDuration(durationMs)).toBe(expected);
});

it('names a day by the local calendar and not by elapsed hours', () => {
  expect(format.formatDay(new Date(2027, 0, 7, 23, 59), new Date(2027, 0, 8, 0, 1))).toBe('Yesterday');
});

it('adds the year to a date in another year', () => {
  expect(format.formatShortDate(new Date(2028, 1, 12), new Date(2027, 0, 8))).toBe('Feb 12, 2028');
});
