import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';

import { OnboardingProgress } from '../../src/components/onboarding/onboarding-progress';
import { LostKeysWarning } from '../../src/components/recovery-words/lost-keys-warning';
import { WordGrid } from '../../src/components/recovery-words/word-grid';
import { Button, Screen } from '../../src/components/ui';
import { useOnboardingStore } from '../../src/stores/onboarding-store';

export default function CreateWalletScreen(): ReactNode {
  const { draft } = useOnboardingStore();
  if (!draft) return <Redirect href="/" />;

  return (
    <Screen
      title="Your recovery words"
      subtitle="They bring your wallet back on a new phone. Write all 24 on paper, in this order."
      headerCenter={<OnboardingProgress step="words" />}
      footer={<Button label="I wrote them down" onPress={() => router.push('/backup-check')} />}
    >
      <LostKeysWarning />
      <WordGrid mnemonic={draft.mnemonic} />
    </Screen>
  );
}
