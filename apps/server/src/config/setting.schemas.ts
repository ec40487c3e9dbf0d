import { StrKey } from '@stellar/stellar-sdk';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;

export const accountSchema = z.string().refine(StrKey.isValidEd25519PublicKey, 'must be a public key (G…)');

export const signerSecretSchema = z
  .string()
  .refine(StrKey.isValidEd25519SecretSeed, 'must be a secret key (S…)');

export const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

/** Normalizes to the form of an `Origin` header, without a trailing slash. */
export const originSchema = httpUrlSchema
  .transform((value) => new URL(value))
  .refine((url) => url.href === `${url.origin}/`, 'must be an origin, without a path or query')
  .transform((url) => url.origin);

export function createIntegerSchema(min: number, max = Number.MAX_SAFE_INTEGER): z.ZodType<number, string> {
  const error = `must be an integer from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().min(min, error).max(max, error));
}

/** Parses a comma-separated list. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item, string>): z.ZodType<Item[], string> {
  return z
    .string()
    .transform((value) => value.split(/\s*,\s*/).filter((item) => item !== ''))
    .pipe(z.array(itemSchema));
}

export function isStrongSecret(secret: string): boolean {
  return secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS;
}
