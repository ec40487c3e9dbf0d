import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useKeyboardHeight } from '../../hooks/use-keyboard-height';
import { useTheme } from '../../hooks/use-theme';
import { IconButton } from './icon-button';
import { Text } from './text';

const DETENTS: ['auto'] = ['auto'];
const MAX_CONTENT_HEIGHT_RATIO = 0.72;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  children?: ReactNode;
}

export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  // The keyboard lifts the sheet, and content that no longer fits above it has to scroll.
  const availableHeight = useWindowDimensions().height - useKeyboardHeight();
  const sheetRef = useRef<TrueSheet>(null);
  const isPresentedRef = useRef(false);

  // iOS leaves a presented sheet on screen after it unmounts. The cleanup of a layout effect
  // runs while the native view is still attached, so it can dismiss the sheet in that case too.
  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    if (!isOpen || !sheet) return;
    isPresentedRef.current = true;
    void sheet.present();
    return () => {
      // `dismiss` rejects if Android has already removed the view, which also dismisses the sheet.
      if (isPresentedRef.current) sheet.dismiss().catch(() => undefined);
      isPresentedRef.current = false;
    };
  }, [isOpen]);

  // The native sheet ignores `dismiss` until its entrance has ended.
  function handlePresent(): void {
    if (!isPresentedRef.current) void sheetRef.current?.dismiss();
  }

  // A drag, a tap outside or Android's Back dismisses the sheet natively while `isOpen` is still true.
  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <TrueSheet
      ref={sheetRef}
      detents={DETENTS}
      cornerRadius={RADII.hero}
      backgroundColor={colors.sheet}
      accessibilityOptions={{ paneTitle: title }}
      onDidPresent={handlePresent}
      onDidDismiss={handleDismiss}
    >
      <View style={styles.header}>
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: availableHeight * MAX_CONTENT_HEIGHT_RATIO }}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </TrueSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter, gap: SPACING.md },
});
