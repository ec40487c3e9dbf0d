import { useState, type ReactNode } from 'react';

import { unlockMnemonic } from '../../services/vault/unlock';
import { Button, EmptyState, Screen, type IconName } from '../ui';

interface UnlockGateProps {
  icon: IconName;
  /** Also the reason that the unlock prompt shows. */
  title: string;
  message: string;
  children(mnemonic: string): ReactNode;
}

/** Renders `children` after an unlock. The words stay in its state, so they are gone when the screen closes. */
export function UnlockGate({ children, ...introduction }: UnlockGateProps): ReactNode {
  const [mnemonic, setMnemonic] = useState<string | null>(null);
  if (mnemonic) return children(mnemonic);

  return (
    <Screen
      footer={
        <Button
          label="Unlock to continue"
          icon="lock-closed"
          onPress={() => unlockMnemonic(introduction.title).then(setMnemonic)}
        />
      }
    >
      <EmptyState {...introduction} />
    </Screen>
  );
}
