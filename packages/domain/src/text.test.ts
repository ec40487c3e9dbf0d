import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findTextError, normalizeText, TEXT_RULES } from './index.ts';

describe('normalizeText', () => {
  it('collapses whitespace in single-line text', () => {
    expect(normalizeText('  Oak\r\n counter\t', TEXT_RULES.agreementTitle)).toBe('Oak counter');
  });

  it('keeps line breaks in multiline text', () => {
    expect(normalizeText('Logo\r\nPalette', TEXT_RULES.deliverables)).toBe('Logo\nPalette');
  });

  it.each(['\v', '\f', '\u0085', '\u2028'])('keeps the line break %j of a word processor', (lineBreak) => {
    expect(normalizeText(`Logo${lineBreak}Palette`, TEXT_RULES.deliverables)).toBe('Logo\nPalette');
  });

  it('removes NUL, lone surrogates and bidirectional overrides', () => {
    expect(normalizeText('a\0b\ud800c\u202ed', TEXT_RULES.deliverables)).toBe('abcd');
  });

  it('keeps emoji sequences and right-to-left text', () => {
    expect(normalizeText('👩‍🎨 مريم', TEXT_RULES.displayName)).toBe('👩‍🎨 مريم');
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const normalized = normalizeText(text, TEXT_RULES.deliverables);

        expect(normalizeText(normalized, TEXT_RULES.deliverables)).toBe(normalized);
      }),
      { seed: 20270108, numRuns: 1000 },
    );
  });
});

describe('findTextError', () => {
  it('counts an astral code point as one character', () => {
    expect(findTextError('🎨'.repeat(80), TEXT_RULES.agreementTitle)).toBeNull();
  });

  it('names the limit and the length of oversized text', () => {
    expect(findTextError('a'.repeat(81), TEXT_RULES.agreementTitle)).toBe(
      'Use at most 80 characters. This has 81.',
    );
  });

  it.each([' \n ', '\u200b', '\u3164 \u200d'])('treats the invisible text %j as empty', (text) => {
    expect(findTextError(text, TEXT_RULES.agreementTitle)).toBe('Give the agreement a title.');
  });
});
