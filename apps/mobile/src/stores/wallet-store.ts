import { create } from 'zustand';

export type RecoveryReason = 'keyUnreadable' | 'deviceLockRemoved' | 'pinForgotten';

export interface WalletState {
  publicKey: string | null;
  unlockMethod: 'device' | 'pin' | null;
  /** True if the secret outlived the app's other data, as the iOS keychain does after an uninstall. */
  isReinstalled: boolean;
  recoveryReason: RecoveryReason | null;
}

export const useWalletStore = create<WalletState>(() => ({
  publicKey: null,
  unlockMethod: null,
  isReinstalled: false,
  recoveryReason: null,
}));

export function startRecovery(recoveryReason: RecoveryReason): void {
  useWalletStore.setState({ recoveryReason });
}
