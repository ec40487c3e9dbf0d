import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { Memo } from '@tramo/domain/schemas';

export type { Memo };

export const MAX_MEMO_TEXT_BYTES = 28;
const MAX_MEMO_ID = 18_446_744_073_709_551_615n;
/** Control characters and lone surrogates, which a review screen cannot show as they would be signed. */
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;

/** Returns what is wrong with `memo`, in the user's words, or null. */
export function getMemoError(memo: Memo): string | null {
  if (memo.type === 'text') {
    if (UNPRINTABLE_CHARACTER.test(memo.value)) return 'This memo has a hidden character. Type it again.';
    return utf8ToBytes(memo.value).length > MAX_MEMO_TEXT_BYTES
      ? `This memo is too long. It can have ${MAX_MEMO_TEXT_BYTES} characters, or fewer with accents or emoji.`
      : null;
  }
  if (!/^\d+$/.test(memo.value)) return 'A memo ID can contain only digits.';
  return memo.value.length > 20 || BigInt(memo.value) > MAX_MEMO_ID ? 'This memo ID is too large.' : null;
}
