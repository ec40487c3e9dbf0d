import { toDecimal } from '@tramo/domain';
import { DEV_KEYS, NETWORK_SETTINGS } from './dev-keys.ts';

export const ADMIN_EMAILS = ['admin@tramo.test', 'second.admin@tramo.test'] as const;
export const OPERATOR_API_TOKEN = 'tramo-dev-operator-token';

/** The server settings that every local stack shares. */
export const BASE_ENVIRONMENT = {
  STELLAR_NETWORK_PASSPHRASE: NETWORK_SETTINGS.passphrase,
  ESCROW_WASM_HASH: NETWORK_SETTINGS.escrowWasmHash,
  ARBITER_ACCOUNT: NETWORK_SETTINGS.arbiterAccount,
  ARBITER_SIGNER_SECRET: DEV_KEYS.arbiterSigner.secret(),
  FEE_ACCOUNT: NETWORK_SETTINGS.feeAccount,
  FEE_SIGNER_SECRET: DEV_KEYS.feeAccount.secret(),
  CHANNEL_SECRET: DEV_KEYS.channels.secret(),
  CHANNEL_COUNT: '10',
  MAX_NETWORK_FEE: toDecimal(NETWORK_SETTINGS.maxNetworkFee),
  MAIL_FROM: 'Tramo <no-reply@tramo.test>',
  ADMIN_EMAILS: ADMIN_EMAILS.join(','),
  AUTH_SECRET: 'tramo-dev-auth-secret',
  OPERATOR_API_TOKEN,
  LOG_LEVEL: 'warn',
  // Every local user shares one IP address and signs in within seconds.
  RATE_LIMIT_PER_MINUTE: '100000000',
  SIGN_IN_RATE_LIMIT_PER_MINUTE: '100000',
  CODE_RESEND_SECONDS: '0',
  CODE_HOURLY_LIMIT: '100000',
};
