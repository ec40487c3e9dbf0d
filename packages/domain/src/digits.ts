/** Arabic-Indic and Persian digits. Each block has its zero at a multiple of 16. */
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Devanagari and Bengali digits. Each block has its zero 6 above a multiple of 16. */
const INDIC_DIGIT = /[\u0966-\u096f\u09e6-\u09ef]/g;
const FULLWIDTH_CHARACTER = /[\uff01-\uff5e]/g;

/** Converts the digits and spaces of a typed or pasted number to ASCII, and removes invisible characters. */
export function normalizeDigits(text: string): string {
  return text
    .replace(FULLWIDTH_CHARACTER, (character) => character.normalize('NFKC'))
    .replace(/\s/g, ' ')
    .replace(/\p{Cf}/gu, '')
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .trim();
}
