import { create } from 'zustand';

import type { PinGuard } from '../services/vault/records';
import { useOnboardingStore } from './onboarding-store';

export interface PinRequest {
  guard: PinGuard;
  reason: string;
  /** Takes the encryption key, or null to cancel. */
  resolve(key: Uint8Array | null): void;
}

interface LockState {
  isLocked: boolean;
  pinRequest: PinRequest | null;
  /** The number of open system prompts and pickers, each of which takes the app out of the foreground. */
  systemPromptCount: number;
}

export const useLockStore = create<LockState>(() => ({
  isLocked: true,
  pinRequest: null,
  systemPromptCount: 0,
}));

export function lockApp(): void {
  if (useLockStore.getState().isLocked) return;
  // Otherwise the PIN that unlocks the app would also complete a signature requested earlier.
  useLockStore.getState().pinRequest?.resolve(null);
  useOnboardingStore.setState({ keypair: null });
  useLockStore.setState({ isLocked: true });
}

export function requestPin(guard: PinGuard, reason: string): Promise<Uint8Array | null> {
  useLockStore.getState().pinRequest?.resolve(null);
  return new Promise((resolvePromise) => {
    function resolve(key: Uint8Array | null): void {
      // A PIN check can finish after `lockApp` has replaced its request.
      if (useLockStore.getState().pinRequest?.resolve === resolve)
        useLockStore.setState({ pinRequest: null });
      resolvePromise(key);
    }
    useLockStore.setState({ pinRequest: { guard, reason, resolve } });
  });
}

export async function runSystemPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
  useLockStore.setState((state) => ({ systemPromptCount: state.systemPromptCount + 1 }));
  try {
    return await showPrompt();
  } finally {
    useLockStore.setState((state) => ({ systemPromptCount: state.systemPromptCount - 1 }));
  }
}
