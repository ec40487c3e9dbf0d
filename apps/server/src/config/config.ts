import { Keypair, Networks } from '@stellar/stellar-sdk';
import { MAX_OPERATOR_FEE_RATE, toStroops } from '@tramo/domain';
import { emailSchema } from '@tramo/domain/schemas';
import { z } from 'zod';
import {
  accountSchema,
  createIntegerSchema,
  createListSchema,
  httpUrlSchema,
  isStrongSecret,
  originSchema,
  signerSecretSchema,
} from './setting.schemas.ts';

const PUBLIC_NETWORKS: string[] = [Networks.PUBLIC, Networks.TESTNET, Networks.FUTURENET];
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Written in XLM; parsed to stroops. */
const xlmSchema = z
  .string()
  .regex(/^\d{1,9}(\.\d{1,7})?$/, 'must be an amount of XLM with at most 7 decimals')
  .transform(toStroops);

export const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: createIntegerSchema(4, 500).prefault('10'),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).prefault('3000'),
  PUBLIC_URL: originSchema,
  CORS_ORIGINS: createListSchema(originSchema).default([]),
  TRUST_PROXY_HOPS: createIntegerSchema(0, 10).prefault('0'),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  TASK_INTERVAL_MS: createIntegerSchema(10, 60_000).prefault('500'),

  STELLAR_RPC_URL: httpUrlSchema,
  STELLAR_NETWORK_PASSPHRASE: z.string(),
  ESCROW_WASM_HASH: z.hash('sha256', { error: 'must be 64 hexadecimal digits' }).toLowerCase(),
  ARBITER_ACCOUNT: accountSchema,
  ARBITER_SIGNER_SECRET: signerSecretSchema,
  FEE_ACCOUNT: accountSchema,
  FEE_SIGNER_SECRET: signerSecretSchema,
  CHANNEL_SECRET: signerSecretSchema,
  CHANNEL_COUNT: createIntegerSchema(1, 1000).prefault('10'),

  OPERATOR_FEE_RATE: z
    .string()
    .regex(/^0(\.\d{1,7})?$/, 'must be a fraction with at most 7 decimals, such as 0.01 for 1%')
    .refine((rate) => Number(rate) <= MAX_OPERATOR_FEE_RATE, `must not exceed ${MAX_OPERATOR_FEE_RATE}`)
    .default('0.01'),
  SPONSORSHIP_DAILY_BUDGET: xlmSchema.prefault('150'),
  COVERED_FEE_DAILY_LIMIT: xlmSchema.prefault('10'),
  COVERED_FEE_DAILY_BUDGET: xlmSchema.prefault('200'),
  MAX_NETWORK_FEE: xlmSchema.prefault('10'),

  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  ADMIN_EMAILS: createListSchema(z.string().includes('@', 'must list email addresses').pipe(emailSchema)),
  AUTH_SECRET: z.string(),
  OPERATOR_API_TOKEN: z.string(),

  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1).prefault('1200'),
  SIGN_IN_RATE_LIMIT_PER_MINUTE: createIntegerSchema(1).prefault('30'),
  CODE_RESEND_SECONDS: createIntegerSchema(0, 600).prefault('30'),
  CODE_HOURLY_LIMIT: createIntegerSchema(1).prefault('5'),
  EVIDENCE_QUOTA_BYTES: createIntegerSchema(1).prefault('500000000'),

  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be <team ID>.<bundle identifier>')
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be an Android package name')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must list SHA-256 fingerprints (AB:CD:…)'),
  ).default([]),
  APP_STORE_URL: httpUrlSchema.optional(),
  PLAY_STORE_URL: httpUrlSchema.optional(),
});

/** The validated settings, under the names of their environment variables. */
export type Config = Readonly<z.output<typeof configSchema>>;

export class ConfigError extends Error {
  constructor(problems: string[]) {
    super(['Invalid configuration:', ...problems].join('\n  '));
  }
}

/** Throws a ConfigError that names every missing, invalid or unsafe setting, and never quotes a value. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const config = parseSettings(configSchema, environment);
  const problems = findUnsafeSettings(config);
  if (problems.length > 0) throw new ConfigError(problems);
  return config;
}

/** Trims each variable of `environment`, treats an empty one as unset, and validates them against `schema`. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new ConfigError(
      result.error.issues.map(({ path, message }) => {
        const name = String(path[0]);
        return environment[name]?.trim() ? `${name}: ${message}` : `${name} is required`;
      }),
    );
  }
  return result.data;
}

/** A private network holds nothing of value, so these rules apply only to the public ones. */
function findUnsafeSettings(config: Config): string[] {
  if (!PUBLIC_NETWORKS.includes(config.STELLAR_NETWORK_PASSPHRASE)) return [];
  const arbiterSigner = Keypair.fromSecret(config.ARBITER_SIGNER_SECRET).publicKey();
  const signerSecrets = [config.ARBITER_SIGNER_SECRET, config.FEE_SIGNER_SECRET, config.CHANNEL_SECRET];
  const rules: [isSafe: boolean, requirement: string][] = [
    [config.PUBLIC_URL.startsWith('https:'), 'PUBLIC_URL must use https'],
    [config.CORS_ORIGINS.every(isSecureUrl), 'CORS_ORIGINS must use https'],
    [isSecureUrl(config.STELLAR_RPC_URL), 'STELLAR_RPC_URL must use https or a loopback host'],
    [isSecureUrl(config.SMTP_URL), 'SMTP_URL must use smtps, ?requireTLS=true or a loopback host'],
    [isStrongSecret(config.AUTH_SECRET), 'AUTH_SECRET must be at least 32 random characters'],
    [isStrongSecret(config.OPERATOR_API_TOKEN), 'OPERATOR_API_TOKEN must be at least 32 random characters'],
    [config.OPERATOR_API_TOKEN !== config.AUTH_SECRET, 'OPERATOR_API_TOKEN must differ from AUTH_SECRET'],
    [
      arbiterSigner !== config.ARBITER_ACCOUNT,
      'ARBITER_SIGNER_SECRET must not be the master key of ARBITER_ACCOUNT',
    ],
    [config.ARBITER_ACCOUNT !== config.FEE_ACCOUNT, 'FEE_ACCOUNT must differ from ARBITER_ACCOUNT'],
    [
      new Set(signerSecrets).size === signerSecrets.length,
      'ARBITER_SIGNER_SECRET, FEE_SIGNER_SECRET and CHANNEL_SECRET must differ',
    ],
  ];
  return rules.filter(([isSafe]) => !isSafe).map(([, requirement]) => `${requirement} on a public network`);
}

function isSecureUrl(url: string): boolean {
  const { protocol, hostname, searchParams } = new URL(url);
  const requiresStartTls = protocol === 'smtp:' && searchParams.get('requireTLS') === 'true';
  return ['https:', 'smtps:'].includes(protocol) || requiresStartTls || LOOPBACK_HOSTNAMES.includes(hostname);
}
