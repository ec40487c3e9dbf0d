import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Covers the whole window, open sheets included. `onBack` handles Android's Back. */
export function Overlay({ onBack, children }: PropsWithChildren<{ onBack(): void }>): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);

  // iOS cannot present a Modal while a sheet is presented.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onBack}>
      {children}
    </Modal>
  );
}
