import { describe, expect, it } from 'vitest';
import { emailSchema, oneTimeCodeSchema } from './auth.ts';

describe('emailSchema', () => {
  it.each([
    [' Ana.Diaz+work@Example.com\n', 'ana.diaz+work@example.com'],
    ['r&d@example.com', 'r&d@example.com'],
    ['o’brien@example.ie', "o'brien@example.ie"],
    ['\u202aana@example.com\u202c\u200b', 'ana@example.com'],
    ['ａｎａ＠ｅｘａｍｐｌｅ．ｊｐ', 'ana@example.jp'],
    ['ana@Müller.de', 'ana@xn--mller-kva.de'],
    ['ana@пример.рф', 'ana@xn--e1afmkfd.xn--p1ai'],
  ])('normalizes %j', (input, expected) => {
    expect(emailSchema.parse(input)).toBe(expected);
  });

  it.each([
    '',
    'ana',
    'ana@example',
    'ana@example,com',
    'ana@example.com.',
    'ana..diaz@example.com',
    'ana diaz@example.com',
    'ana@example.com,eve@example.com',
    'ana@example.com/inbox',
    'ana@127.0.0.1',
    'ana@example.com\r\nBcc: eve@example.com',
  ])('refuses %j', (input) => {
    expect(emailSchema.safeParse(input).error?.issues).toMatchObject([
      { message: 'Enter an email address, like name@example.com.' },
    ]);
  });
});

describe('oneTimeCodeSchema', () => {
  it.each(['123 456', '123-456', '\u200e123456', '١٢٣٤٥٦', '１２３４５６'])('normalizes %j', (input) => {
    expect(oneTimeCodeSchema.parse(input)).toBe('123456');
  });
});
