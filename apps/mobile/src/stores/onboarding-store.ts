import type { Keypair } from '@tramo/stellar';
import { create } from 'zustand';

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
