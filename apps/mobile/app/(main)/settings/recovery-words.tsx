import type { ReactNode } from 'react';

import { LostKeysWarning } from '../../../src/components/recovery-words/lost-keys-warning';
import { WordGrid } from '../../../src/components/recovery-words/word-grid';
import { UnlockGate } from '../../../src/components/settings/unlock-gate';
import { Button, goBack, Screen } from '../../../src/components/ui';

export default function RecoveryWordsScreen(): ReactNode {
  return (
    <UnlockGate
      icon="key-outline"
      title="Show your recovery words"
      message="Make sure nobody can see your screen. Nobody from Tramo will ever ask you for them."
    >
      {(mnemonic) => (
        <Screen
          title="Your recovery words"
          subtitle="They open this wallet on any phone."
          footer={<Button label="Done" onPress={goBack} />}
        >
          <LostKeysWarning />
          <WordGrid mnemonic={mnemonic} />
        </Screen>
      )}
    </UnlockGate>
  );
}
