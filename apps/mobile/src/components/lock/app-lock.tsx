import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AppState, BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useAppStage } from '../../hooks/use-app-stage';
import { useAutoLock } from '../../hooks/use-auto-lock';
import { useTheme } from '../../hooks/use-theme';
import { unlockApp } from '../../services/vault/unlock';
import { useLockStore } from '../../stores/lock-store';
import { Logo } from '../ui';
import { LockScreen } from './lock-screen';
import { Overlay } from './overlay';
import { PinPrompt } from './pin-prompt';

/**
 * Draws the lock screen, the PIN prompt and the app switcher's cover over `children`.
 * They are not routes, so the open screen and its unsaved text are still there after an unlock.
 */
export function AppLock({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const { isCovered } = useAutoLock();
  const stage = useAppStage();
  const pinRequest = useLockStore((state) => state.pinRequest);
  const isLocked = useLockStore((state) => state.isLocked) && (stage === 'signIn' || stage === 'main');
  const needsUnlock = isLocked || pinRequest !== null;
  const hasOverlay = needsUnlock || isCovered;
  const cancelPin = pinRequest && !isLocked ? () => pinRequest.resolve(null) : undefined;

  useEffect(() => {
    // On Android, a prompt that starts in the background never settles and blocks every later one.
    if (isLocked && AppState.currentState !== 'background') void unlockApp();
  }, [isLocked]);

  // The cover leaves the field focused, so that typing resumes after the user has fetched a code or an address.
  useEffect(() => {
    if (needsUnlock) Keyboard.dismiss();
  }, [needsUnlock]);

  return (
    <>
      <View
        aria-hidden={hasOverlay}
        collapsable={false}
        style={[styles.content, hasOverlay && styles.hidden]}
      >
        {children}
      </View>
      {hasOverlay && (
        <Overlay onBack={cancelPin ?? BackHandler.exitApp}>
          {pinRequest ? <PinPrompt request={pinRequest} onCancel={cancelPin} /> : isLocked && <LockScreen />}
          {isCovered && (
            <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}>
              <Logo size={SIZES.heroIcon} />
            </View>
          )}
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0 },
  cover: { alignItems: 'center', justifyContent: 'center' },
});
