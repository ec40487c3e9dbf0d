import { splitMnemonicWords } from '@tramo/stellar';

import { getServices } from './registry';

const CHECKED_WORD_COUNT = 3;

/** Returns distinct random word indexes in ascending order. */
export function pickWordIndexes(wordCount: number): number[] {
  const indexes = new Set<number>();
  while (indexes.size < CHECKED_WORD_COUNT) {
    // Rejection sampling: reducing a byte modulo `wordCount` would favor the first words.
    const index = getServices()
      .random.getBytes(wordCount)
      .find((byte) => byte < wordCount);
    if (index !== undefined) indexes.add(index);
  }
  return [...indexes].sort((first, second) => first - second);
}

export function isMatchingWord(input: string, word: string | undefined): boolean {
  return splitMnemonicWords(input).join(' ') === word;
}
