import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/use-is-keyboard-visible';

/** Leaves room for the error line under the focused field. */
const FIELD_MARGIN = SPACING.xxl;

interface KeyboardAwareScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'refreshControl'
> {
  ref?: RefObject<ScrollView | null>;
}

/** Reveals the focused field when the keyboard shrinks the viewport, which iOS does not do itself. */
export function KeyboardAwareScrollView({
  ref,
  children,
  contentContainerStyle,
  refreshControl,
}: KeyboardAwareScrollViewProps): ReactNode {
  const fallbackRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? fallbackRef;
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (!isKeyboardVisible || !contentRef.current) return;
    // The callback does not run for a field of another screen.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = y + height + FIELD_MARGIN - viewportHeight;
      if (offsetRef.current < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
    });
  }, [isKeyboardVisible, viewportHeight, scrollRef]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      refreshControl={refreshControl}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
