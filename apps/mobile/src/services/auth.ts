import { buildChallengeMessage } from '@tramo/domain';
import type { Challenge, CodeRequestResult, SessionToken, WalletSession } from '@tramo/domain/schemas';
import { signMessage } from '@tramo/stellar';

import { useOnboardingStore } from '../stores/onboarding-store';
import { saveSession } from '../stores/session-store';
import { api } from './api/client';
import { queryClient } from './api/query-client';
import { getServices } from './registry';
import { unlockKeypair } from './vault/unlock';

export const PROFILE_QUERY_KEY = ['profile'];
const USER_QUERY_KEYS = [['agreements'], ['notifications']];

export async function requestCode(email: string): Promise<CodeRequestResult> {
  return (await api.post<CodeRequestResult>('/auth/request', { email })).data;
}

/** Resolves to a token that is valid only as the `emailToken` of `startSession`. */
export async function verifyCode(email: string, code: string): Promise<string> {
  return (await api.post<SessionToken>('/auth/verify', { email, code })).data.token;
}

/**
 * Proves the wallet's key by signing a challenge. With `signIn` the session is a user's; without, wallet-only.
 * Resolves to false if the user cancels the unlock prompt.
 */
export async function startSession(signIn?: { emailToken: string; country?: string }): Promise<boolean> {
  const keypair =
    useOnboardingStore.getState().keypair ?? (await unlockKeypair('Confirm that this is your wallet'));
  if (!keypair) return false;

  const { publicKey } = keypair;
  const { nonce } = (await api.post<Challenge>('/auth/challenge', { publicKey })).data;
  const signature = signMessage(keypair, buildChallengeMessage(publicKey, nonce));
  const { data: session } = await api.post<WalletSession>(
    '/auth/wallet',
    { publicKey, nonce, signature, country: signIn?.country },
    { headers: signIn && { Authorization: `Bearer ${signIn.emailToken}` } },
  );

  useOnboardingStore.setState({ keypair: null });
  queryClient.setQueryData(PROFILE_QUERY_KEY, session.profile);
  await saveSession({ level: signIn ? 'user' : 'wallet', token: session.token, publicKey });
  void queryClient.invalidateQueries();
  return true;
}

/** Ends the email sign-in and keeps a wallet-only session, so balances and Send continue to work. */
export async function signOut(): Promise<void> {
  const { token } = (await api.post<SessionToken>('/auth/sign-out')).data;
  await saveSession({ level: 'wallet', token });
  USER_QUERY_KEYS.forEach((queryKey) => queryClient.removeQueries({ queryKey }));
  getServices().files.clearCache();
  await queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
}

export async function signOutOtherPhones(): Promise<void> {
  await api.delete('/auth/other-sessions');
}
