import { z } from 'zod';
import { countrySchema, hashSchema, publicKeySchema } from './common.ts';
import { profileSchema } from './profile.ts';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: 'This email address is too long.', abort: true })
  .regex(z.regexes.email, 'Enter an email address, like name@example.com.');

/** Accepts a code that was pasted with spaces or a dash, such as "123 456". */
export const oneTimeCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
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
