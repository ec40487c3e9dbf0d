import { useSessionStore } from '../stores/session-store';
import { useWalletStore } from '../stores/wallet-store';

export type AppStage = 'onboarding' | 'recovery' | 'signIn' | 'main';

export function useAppStage(): AppStage {
  const { publicKey, recoveryReason } = useWalletStore();
  const hasSession = useSessionStore((session) => session.level !== 'none');
  if (recoveryReason) return 'recovery';
  if (!publicKey) return 'onboarding';
  return hasSession ? 'main' : 'signIn';
}
