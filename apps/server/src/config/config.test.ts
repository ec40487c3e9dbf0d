import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Keypair, Networks } from '@stellar/stellar-sdk';
import { describe, expect, it } from 'vitest';
import { configSchema, loadConfig } from './config.ts';

const arbiter = Keypair.random();
const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://tramo@localhost/tramo',
  PUBLIC_URL: 'https://tramo.example',
  STELLAR_RPC_URL: 'https://rpc.example',
  STELLAR_NETWORK_PASSPHRASE: Networks.PUBLIC,
  ESCROW_WASM_HASH: 'ab'.repeat(32),
  ARBITER_ACCOUNT: arbiter.publicKey(),
  ARBITER_SIGNER_SECRET: Keypair.random().secret(),
  FEE_ACCOUNT: Keypair.random().publicKey(),
  FEE_SIGNER_SECRET: Keypair.random().secret(),
  CHANNEL_SECRET: Keypair.random().secret(),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Tramo <no-reply@tramo.example>',
  ADMIN_EMAILS: 'admin@tramo.example',
  AUTH_SECRET: randomBytes(32).toString('base64'),
  OPERATOR_API_TOKEN: randomBytes(32).toString('base64'),
};

function loadWith(overrides: NodeJS.ProcessEnv) {
  return loadConfig({ ...REQUIRED_SETTINGS, ...overrides });
}

describe('loadConfig', () => {
  it('applies defaults to unset and empty settings', () => {
    expect(loadWith({ PORT: ' ' })).toMatchObject({
      PORT: 3000,
      OPERATOR_FEE_RATE: '0.01',
      CORS_ORIGINS: [],
    });
  });

  it('converts amounts of XLM to stroops', () => {
    expect(loadWith({ MAX_NETWORK_FEE: '2.5' }).MAX_NETWORK_FEE).toBe(25_000_000n);
  });

  it('normalizes a list of emails', () => {
    const config = loadWith({ ADMIN_EMAILS: ' Ana@Tramo.example , bo@tramo.example,' });

    expect(config.ADMIN_EMAILS).toEqual(['ana@tramo.example', 'bo@tramo.example']);
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(loadWith({ PUBLIC_URL: 'https://tramo.example/' }).PUBLIC_URL).toBe('https://tramo.example');
  });

  it.each(Object.keys(REQUIRED_SETTINGS))('names %s when the environment is empty', (name) => {
    expect(() => loadConfig({})).toThrow(`${name} is required`);
  });

  it.each([
    ['PORT', '70000'],
    ['PORT', '1e3'],
    ['DATABASE_URL', 'mysql://localhost'],
    ['PUBLIC_URL', 'tramo.example'],
    ['PUBLIC_URL', 'https://tramo.example/api'],
    ['OPERATOR_FEE_RATE', '0.11'],
    ['OPERATOR_FEE_RATE', '1%'],
    ['CORS_ORIGINS', '*'],
    ['ESCROW_WASM_HASH', 'abc'],
    ['ADMIN_EMAILS', 'admin'],
  ])('refuses the invalid %s=%s', (name, value) => {
    expect(() => loadWith({ [name]: value })).toThrow(`${name}: must`);
  });

  it('does not quote a secret key that was put in the wrong setting', () => {
    expect(() => loadWith({ FEE_ACCOUNT: arbiter.secret() })).toThrow(
      /FEE_ACCOUNT: must be a public key \(G…\)$/,
    );
  });

  describe.each([
    ['PUBLIC_URL', 'plain http', 'http://tramo.example'],
    ['STELLAR_RPC_URL', 'plain http', 'http://rpc.example'],
    ['CORS_ORIGINS', 'plain http', 'http://app.example'],
    ['SMTP_URL', 'optional TLS', 'smtp://mail.example'],
    ['AUTH_SECRET', 'too short', 'change-me'],
    ['OPERATOR_API_TOKEN', 'repetitive', 'a'.repeat(64)],
    ['ARBITER_SIGNER_SECRET', 'the master key', arbiter.secret()],
    ['FEE_ACCOUNT', 'the arbiter', arbiter.publicKey()],
    ['CHANNEL_SECRET', 'reused', REQUIRED_SETTINGS.FEE_SIGNER_SECRET],
  ])('an unsafe %s (%s)', (name, _description, value) => {
    it('is refused on a public network', () => {
      expect(() => loadWith({ [name]: value })).toThrow(`${name} must`);
    });

    it('is accepted on a private network', () => {
      expect(() =>
        loadWith({ [name]: value, STELLAR_NETWORK_PASSPHRASE: Networks.STANDALONE }),
      ).not.toThrow();
    });
  });
});

it('documents every setting in docs/configuration.md', () => {
  const page = readFileSync(new URL('../../../../docs/configuration.md', import.meta.url), 'utf8');

  expect(Object.keys(configSchema.shape).filter((name) => !page.includes(`| \`${name}\``))).toEqual([]);
});
