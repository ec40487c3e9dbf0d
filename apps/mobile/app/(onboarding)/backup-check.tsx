import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';

import { OnboardingProgress } from '../../src/components/onboarding/onboarding-progress';
import { BackupCheckScreen } from '../../src/components/recovery-words/backup-check-screen';
import { confirmBackup, useOnboardingStore } from '../../src/stores/onboarding-store';

function continueToUnlockSetup(): void {
  confirmBackup();
  router.push('/unlock-setup');
}

export default function BackupCheckRoute(): ReactNode {
  const { draft } = useOnboardingStore();
  if (!draft) return <Redirect href="/" />;

  return (
    <BackupCheckScreen
      mnemonic={draft.mnemonic}
      headerCenter={<OnboardingProgress step="backupCheck" />}
      onPass={continueToUnlockSetup}
    />
  );
}
