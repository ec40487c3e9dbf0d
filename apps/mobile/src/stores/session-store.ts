import { create } from 'zustand';

import { defineSecureRecord } from '../services/storage/secure-record';

export interface Session {
  /** `none`: onboarding is unfinished. `wallet`: the key is proven. `user`: the key and an email are. */
  level: 'none' | 'expired' | 'wallet' | 'user';
  token: string | null;
  publicKey: string | null;
}

const EMPTY_SESSION: Session = { level: 'none', token: null, publicKey: null };
const sessionRecord = defineSecureRecord<Session>({ key: 'tramo.session', version: 1 });

export const useSessionStore = create<Session>(() => EMPTY_SESSION);

export async function loadSession(publicKey: string): Promise<void> {
  // An unreadable session costs only a new sign-in.
  const session = await sessionRecord.read().catch(() => null);
  useSessionStore.setState(session?.publicKey === publicKey ? session : EMPTY_SESSION);
}

export async function saveSession(changes: Partial<Session>): Promise<void> {
  useSessionStore.setState(changes);
  await sessionRecord.write(useSessionStore.getState());
}

export async function expireSession(): Promise<void> {
  if (useSessionStore.getState().token) await saveSession({ level: 'expired', token: null });
}

export async function clearSession(): Promise<void> {
  useSessionStore.setState(EMPTY_SESSION);
  await sessionRecord.remove();
}
