import { describe, expect, it } from 'vitest';
import { buildShareUrl, encodeShareCode, parseShareCode } from './index.ts';

describe('parseShareCode', () => {
  it.each([
    '7K01M9QX4D',
    ' 7k01m-9qx4d\n',
    '7KOIM 9QX4D',
    '7kolm–9qx4d',
    'https://tramo.example/a/7K01M9QX4D',
    'https://tramo.example/a/7k01m9qx4d/?utm_source=chat#top',
    'tramo://a/7K01M9QX4D',
    'Please review: <https://tramo.example/a/7K01M9QX4D>.',
  ])('extracts the code from %j', (input) => {
    expect(parseShareCode(input)).toBe('7K01M9QX4D');
  });

  it.each([
    ['', 'Enter the agreement’s link or code.'],
    ['7K01M9QX4', 'this one has 9'],
    ['https://tramo.example/a/7K01M9QX4DX', 'this one has 11'],
    ['7K01M9QX4U', 'never contains “U”'],
    ['https://tramo.example/help', 'not a link to a Tramo agreement'],
  ])('rejects %j', (input, expectedMessage) => {
    expect(() => parseShareCode(input)).toThrow(expectedMessage);
  });

  it('parses the link of a generated code', () => {
    const shareCode = encodeShareCode(Uint8Array.of(0, 1, 31, 32, 64, 100, 150, 200, 250, 255));

    expect(parseShareCode(buildShareUrl('https://tramo.example/', shareCode))).toBe(shareCode);
  });
});
