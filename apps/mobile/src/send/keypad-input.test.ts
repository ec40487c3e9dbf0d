import { createFormatter } from '../utils/formatter';
import { appendKey, formatKeypadText, parseKeypadText } from './keypad-input';

it.each([
  ['', '5', '5'],
  ['0', '5', '5'],
  ['0', '0', '0'],
  ['', ',', '0.'],
  ['12', '.', '12.'],
  ['0.000000', '1', '0.0000001'],
  ['922337203685.477580', '7', '922337203685.4775807'],
])('turns "%s" and the key %s into "%s"', (text, key, expected) => {
  expect(appendKey(text, key)).toBe(expected);
});

it.each([
  ['a second separator', '1.5', '.'],
  ['an eighth decimal', '0.0000001', '1'],
  ['more than the largest amount', '922337203685.477580', '8'],
])('rejects %s', (_name, text, key) => {
  expect(appendKey(text, key)).toBeNull();
});

it('parses unfinished input', () => {
  expect(['', '0.', '3.'].map(parseKeypadText).map(String)).toEqual(['0', '0', '30000000']);
});

it.each([
  ['', '0'],
  ['1234.', '1.234,'],
  ['0.020', '0,020'],
])('displays "%s" as "%s" in German', (text, expected) => {
  expect(formatKeypadText(text, createFormatter('de-DE'))).toBe(expected);
});
