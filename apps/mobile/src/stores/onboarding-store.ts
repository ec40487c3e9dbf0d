import { encodeMnemonic, MNEMONIC_ENTROPY_BYTES, type Keypair } from '@tramo/stellar';
import { create } from 'zustand';

import { getServices } from '../services/registry';

export interface WalletDraft {
  origin: 'created' | 'restored';
  mnemonic: string;
  backupConfirmed: boolean;
}

interface OnboardingState {
  draft: WalletDraft | null;
  /** Lets the first sign-in prove the key without a second prompt. Dropped at sign-in and at lock. */
  keypair: Keypair | null;
}

/** Holds secrets, so it is never persisted. */
export const useOnboardingStore = create<OnboardingState>(() => ({ draft: null, keypair: null }));

/** Keeps an earlier created draft, whose words the user may already have written down. */
export function createWalletDraft(): void {
  if (useOnboardingStore.getState().draft?.origin === 'created') return;
  const mnemonic = encodeMnemonic(getServices().random.getBytes(MNEMONIC_ENTROPY_BYTES));
  useOnboardingStore.setState({ draft: { origin: 'created', mnemonic, backupConfirmed: false } });
}

export function restoreWalletDraft(mnemonic: string): void {
  useOnboardingStore.setState({ draft: { origin: 'restored', mnemonic, backupConfirmed: true } });
}

/** The words of an abandoned recovery would let whoever holds the phone next set a new PIN. */
export function discardRestoredDraft(): void {
  useOnboardingStore.setState(({ draft }) => ({ draft: draft?.origin === 'created' ? draft : null }));
}

export function confirmBackup(): void {
  useOnboardingStore.setState(({ draft }) => ({ draft: draft && { ...draft, backupConfirmed: true } }));
}
