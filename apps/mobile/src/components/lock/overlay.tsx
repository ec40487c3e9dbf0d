import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Covers the whole window, open sheets included. `onBack` handles Android's Back. */
export function Overlay({ onBack, children }: PropsWithChildren<{ onBack(): void }>): ReactNode {
  // iOS cannot present a Modal while a sheet is presented.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onBack}>
      {children}
    </Modal>
  );
}
