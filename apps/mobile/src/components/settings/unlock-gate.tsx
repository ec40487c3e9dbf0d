import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { unlockMnemonic } from '../../services/vault/unlock';
import { Button, EmptyState, Screen, type IconName } from '../ui';

interface UnlockGateProps {
  icon: IconName;
  /** Also the reason that the unlock prompt shows. */
  title: string;
  message: string;
  children(mnemonic: string): ReactNode;
}

/** Renders `children` after an unlock. It forgets the words when the screen closes or the user leaves the app. */
export function UnlockGate({ children, ...introduction }: UnlockGateProps): ReactNode {
  const [mnemonic, setMnemonic] = useState<string | null>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setMnemonic(null);
    });
    return () => subscription.remove();
  }, []);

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
