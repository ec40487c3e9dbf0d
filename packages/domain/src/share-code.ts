import { InputError } from './input-error.ts';

export const SHARE_CODE_LENGTH = 10;
/** Crockford base32, which omits I, L, O and U. */
const SHARE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LINK_PATH_PATTERN = /\/a\/([0-9a-z-]+)/i;

/** Encodes 5 bits of each of the `SHARE_CODE_LENGTH` bytes in `randomBytes`. */
export function encodeShareCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => SHARE_CODE_ALPHABET.charAt(byte % 32)).join('');
}

export function buildShareUrl(publicUrl: string, shareCode: string): string {
  return `${publicUrl.replace(/\/$/, '')}/a/${shareCode}`;
}

/**
 * Extracts the share code from a link, a message that contains a link, or a typed code.
 * @throws InputError when `linkOrCode` contains no valid code.
 */
export function parseShareCode(linkOrCode: string): string {
  const input = linkOrCode
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toUpperCase();
  const linkCode = LINK_PATH_PATTERN.exec(input)?.[1];
  if (linkCode === undefined && input.includes('/')) {
    throw new InputError('This is not a link to a Tramo agreement.');
  }

  const code = (linkCode ?? input)
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
  if (code === '') throw new InputError('Enter the agreement’s link or code.');
  if (code.length !== SHARE_CODE_LENGTH) {
    throw new InputError(`A code has ${SHARE_CODE_LENGTH} characters, and this one has ${code.length}.`);
  }
  const invalidCharacter = [...code].find((character) => !SHARE_CODE_ALPHABET.includes(character));
  if (invalidCharacter) throw new InputError(`A code never contains “${invalidCharacter}”. Check it again.`);
  return code;
}
