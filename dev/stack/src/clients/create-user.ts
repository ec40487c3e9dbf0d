import { randomBytes } from 'node:crypto';
import { buildChallengeMessage, type Platform, toStroops } from '@tramo/domain';
import type { Challenge, SessionToken, WalletSession } from '@tramo/domain/schemas';
import { deriveKeypair, encodeMnemonic, MNEMONIC_ENTROPY_BYTES, signMessage } from '@tramo/stellar';
import { EURC, USDC } from '../dev-keys.ts';
import type { Stack } from '../stack.ts';
import { ApiUser } from './api-user.ts';
import { receiveCode } from './email-code.ts';
import { createHttpClient, readBody } from './http.ts';

export interface UserOptions {
  email?: string;
  mnemonic?: string;
  displayName?: string;
  country?: string;
  platform?: Platform;
  /** Defaults to "1000". "0" leaves the account inactive. */
  xlm?: string;
  /** Omitted: no trustline. "0": a trustline with no balance. */
  usdc?: string;
  eurc?: string;
}

/** Returns a token that proves `email` and no wallet. */
export async function verifyEmail(stack: Stack, email: string): Promise<string> {
  const http = createHttpClient(stack.apiUrl);
  const code = await receiveCode(stack.mail, email, () => readBody(http.post('/auth/request', { email })));
  return (await readBody(http.post<SessionToken>('/auth/verify', { email, code }))).token;
}

/** Signs a wallet in as the app does, then gives it the requested balances. */
export async function createUser(stack: Stack, options: UserOptions = {}): Promise<ApiUser> {
  const {
    email = `user-${randomBytes(5).toString('hex')}@tramo.test`,
    mnemonic = encodeMnemonic(randomBytes(MNEMONIC_ENTROPY_BYTES)),
    country = 'US',
    xlm = '1000',
    platform,
    displayName,
  } = options;
  const keypair = deriveKeypair(mnemonic);
  const { publicKey } = keypair;

  const emailHttp = createHttpClient(stack.apiUrl, await verifyEmail(stack, email), platform);
  const { nonce } = await readBody(emailHttp.post<Challenge>('/auth/challenge', { publicKey }));
  const signature = signMessage(keypair, buildChallengeMessage(publicKey, nonce));
  const { token } = await readBody(
    emailHttp.post<WalletSession>('/auth/wallet', { publicKey, nonce, signature, country }),
  );

  const http = createHttpClient(stack.apiUrl, token, platform);
  if (displayName) await readBody(http.patch('/profile', { displayName }));
  if (xlm !== '0') stack.network.fundAccount(publicKey, toStroops(xlm));
  if (options.usdc) stack.network.issueAsset(publicKey, USDC, toStroops(options.usdc));
  if (options.eurc) stack.network.issueAsset(publicKey, EURC, toStroops(options.eurc));
  return new ApiUser(http, keypair, { email, mnemonic, token });
}
