import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  decodeMnemonic,
  encodeMnemonic,
  MNEMONIC_ENTROPY_BYTES,
  MnemonicError,
  parseMnemonic,
} from './mnemonic.ts';

fc.configureGlobal({ seed: 39 });

const MNEMONIC = 'illness spike retreat truth genius clock brain pass fit cave bargain toe';
const WORDS = MNEMONIC.split(' ');
const entropyArbitrary = fc
  .constantFrom(16, 20, 24, 28, 32)
  .chain((length) => fc.uint8Array({ minLength: length, maxLength: length }));

describe('encodeMnemonic', () => {
  it('gives a new wallet 24 words', () => {
    expect(encodeMnemonic(new Uint8Array(MNEMONIC_ENTROPY_BYTES))).toBe(`${'abandon '.repeat(23)}art`);
  });

  it('is reversed by decodeMnemonic', () => {
    fc.assert(
      fc.property(entropyArbitrary, (entropy) => {
        expect(decodeMnemonic(encodeMnemonic(entropy))).toEqual(entropy);
      }),
    );
  });
});

describe('parseMnemonic', () => {
  it('ignores numbering, capitals and separators', () => {
    const prefixArbitrary = fc.constantFrom('', 'N. ', 'N) ', 'N', '#N: ', 'N\n', '- ', '• ', '\u200b');
    const separatorArbitrary = fc.constantFrom(' ', '  ', '\n', '\r\n', '\t', ', ', ';', '\u00a0', '\u3000');
    fc.assert(
      fc.property(entropyArbitrary, prefixArbitrary, separatorArbitrary, (entropy, prefix, separator) => {
        const mnemonic = encodeMnemonic(entropy);
        const items = mnemonic.split(' ').map((word, index) => prefix.replace('N', `${index + 1}`) + word);

        expect(parseMnemonic(items.join(separator).toUpperCase())).toBe(mnemonic);
      }),
    );
  });

  it('orders a two-column list by its numbers', () => {
    const rows = WORDS.slice(0, 6).map(
      (word, index) => `${index + 1}. ${word}\t${index + 7}. ${WORDS[index + 6]}`,
    );

    expect(parseMnemonic(rows.join('\n'))).toBe(MNEMONIC);
  });

  it('names a misspelled word, its position and the likely word', () => {
    expect(() => parseMnemonic(MNEMONIC.replace('retreat', 'retraet'))).toThrow(
      expect.objectContaining({
        code: 'unknown_word',
        position: 3,
        message: 'Word 3, “retraet”, is not a recovery word. Did you mean “retreat”?',
      }),
    );
  });

  it('reports an accented word as one unknown word', () => {
    expect(() => parseMnemonic(MNEMONIC.replace('genius', 'génius'))).toThrow('Word 5, “génius”');
  });

  it('reports the word count', () => {
    expect(() => parseMnemonic(WORDS.slice(1).join(' '))).toThrow('You entered 11.');
  });

  it('rejects valid words in the wrong order', () => {
    expect(() => parseMnemonic(WORDS.toReversed().join(' '))).toThrow(
      expect.objectContaining({ code: 'checksum' }),
    );
  });

  it('throws only MnemonicError for arbitrary text', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'binary' }), { maxLength: 30, size: 'max' }), (items) => {
        expect(() => parseMnemonic(items.join(' '))).toThrow(MnemonicError);
      }),
    );
  });
});
