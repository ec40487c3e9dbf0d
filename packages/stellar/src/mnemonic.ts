import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic, wordlists } from 'bip39';
import { removeInvisibleCharacters } from './text.ts';

/** 256 bits of entropy give 24 words. */
export const MNEMONIC_ENTROPY_BYTES = 32;

const WORD_COUNTS = [12, 15, 18, 21, 24];
const WORDLIST = wordlists.english as string[];
/** The first four letters identify a BIP-39 English word. */
const UNIQUE_PREFIX_LENGTH = 4;
const MAX_QUOTED_WORD_LENGTH = 16;
/** A number, or a run of letters in any script. General punctuation (U+2000 to U+2BFF) separates tokens. */
const TOKEN = /\d+|[a-z\u00c0-\u1fff\u3040-\ud7ff]+/g;

export type MnemonicErrorCode = 'word_count' | 'unknown_word' | 'checksum';

/** `message` is written for the user and may quote a word, so it must never be logged. */
export class MnemonicError extends Error {
  override readonly name = 'MnemonicError';
  readonly code: MnemonicErrorCode;
  /** 1-based position of the unknown word. */
  readonly position: number | null;

  constructor(code: MnemonicErrorCode, message: string, position: number | null = null) {
    super(message);
    this.code = code;
    this.position = position;
  }
}

function isNumber(token: string): boolean {
  return /^\d/.test(token);
}

/**
 * Returns the lowercase words of `text`. A complete numbering decides their order, because a two-column
 * list is copied row by row: "1. first 13. thirteenth 2. second".
 */
export function splitMnemonicWords(text: string): string[] {
  const tokens = removeInvisibleCharacters(text).toLowerCase().match(TOKEN) ?? [];
  const words = tokens.filter((token) => !isNumber(token));
  const positions = tokens.filter(isNumber).map(Number);
  if (positions.length !== words.length) return words;

  const wordsByPosition = new Map(positions.map((position, index) => [position, words[index]]));
  const orderedWords = words.flatMap((_word, index) => wordsByPosition.get(index + 1) ?? []);
  return orderedWords.length === words.length ? orderedWords : words;
}

export function suggestMnemonicWords(prefix: string, limit: number): string[] {
  return WORDLIST.filter((word) => word.startsWith(prefix)).slice(0, limit);
}

function createUnknownWordError(word: string, position: number): MnemonicError {
  const [suggestion] = suggestMnemonicWords(word.slice(0, UNIQUE_PREFIX_LENGTH), 1);
  const advice = suggestion ? `Did you mean “${suggestion}”?` : 'Check its spelling.';
  const quotedWord = word.slice(0, MAX_QUOTED_WORD_LENGTH);
  const message = `Word ${position}, “${quotedWord}”, is not a recovery word. ${advice}`;
  return new MnemonicError('unknown_word', message, position);
}

/** Returns the canonical mnemonic (lowercase words and single spaces), or throws `MnemonicError`. */
export function parseMnemonic(text: string): string {
  const words = splitMnemonicWords(text);
  if (!WORD_COUNTS.includes(words.length)) {
    const message = `Enter 12, 15, 18, 21 or 24 recovery words. You entered ${words.length}.`;
    throw new MnemonicError('word_count', message);
  }
  words.forEach((word, index) => {
    if (!WORDLIST.includes(word)) throw createUnknownWordError(word, index + 1);
  });

  const mnemonic = words.join(' ');
  if (!validateMnemonic(mnemonic, WORDLIST)) {
    const message =
      'These words don’t pass the checksum. Check that each one is right and in the right order.';
    throw new MnemonicError('checksum', message);
  }
  return mnemonic;
}

export function encodeMnemonic(entropy: Uint8Array): string {
  return entropyToMnemonic(bytesToHex(entropy), WORDLIST);
}

export function decodeMnemonic(mnemonic: string): Uint8Array {
  return hexToBytes(mnemonicToEntropy(mnemonic, WORDLIST));
}
