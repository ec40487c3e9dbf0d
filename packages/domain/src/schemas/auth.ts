import { z } from 'zod';
import { normalizeDigits } from '../digits.ts';
import { countrySchema, hashSchema, publicKeySchema } from './common.ts';
import { profileSchema } from './profile.ts';

/** An RFC 5322 dot-atom, at an ASCII domain name of two or more labels. */
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(?:\.[\w!#$%&'*+/=?^`{|}~-]+)*@(?:[a-z0-9][a-z0-9-]*\.)+[a-z][a-z0-9-]+$/;
const UNICODE_DOMAIN = /(?<=@)[\p{L}\p{M}\p{N}.-]+$/u;

/** Undoes what keyboards and pasting add: fullwidth forms, invisible characters and curly apostrophes. */
function normalizeEmail(email: string): string {
  return email
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/’/g, "'")
    .trim()
    .toLowerCase();
}

/** Punycode also keeps a look-alike domain from passing for another in a party's verified email. */
function encodeDomain(domain: string): string {
  return URL.canParse(`https://${domain}`) ? new URL(`https://${domain}`).hostname : domain;
}

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(254, { error: 'This email address is too long.', abort: true })
  .overwrite((email) => email.replace(UNICODE_DOMAIN, encodeDomain))
  .regex(EMAIL_PATTERN, 'Enter an email address, like name@example.com.');

/** Accepts a code that was pasted with spaces or a dash, such as "123 456". */
export const oneTimeCodeSchema = z
  .string()
  .overwrite((code) => normalizeDigits(code).replace(/[ -]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the email.');

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeRequestResultSchema = z.object({ resendAfterSeconds: z.int() });
export type CodeRequestResult = z.infer<typeof codeRequestResultSchema>;

export const codeVerificationSchema = z.object({ email: emailSchema, code: oneTimeCodeSchema });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const sessionTokenSchema = z.object({ token: z.string() });
export type SessionToken = z.infer<typeof sessionTokenSchema>;

export const challengeRequestSchema = z.object({ publicKey: publicKeySchema });
export type ChallengeRequest = z.infer<typeof challengeRequestSchema>;

export const challengeSchema = z.object({ nonce: hashSchema });
export type Challenge = z.infer<typeof challengeSchema>;

export const walletProofSchema = z.object({
  publicKey: publicKeySchema,
  nonce: hashSchema,
  /** The SEP-53 signature of `buildChallengeMessage(publicKey, nonce)`. */
  signature: z.base64().length(88),
  /** Required when the key is first registered. */
  country: countrySchema.optional(),
});
export type WalletProof = z.infer<typeof walletProofSchema>;

export const walletSessionSchema = z.object({ token: z.string(), profile: profileSchema });
export type WalletSession = z.infer<typeof walletSessionSchema>;
