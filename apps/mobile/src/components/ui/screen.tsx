import type { ReactNode, RefObject } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/use-has-large-text';
import { useIsCompact } from '../../hooks/use-is-compact';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useTheme } from '../../hooks/use-theme';
import { KeyboardAwareScrollView } from './keyboard-aware-scroll-view';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { Text } from './text';

interface ScreenProps extends ScreenHeaderProps {
  subtitle?: string;
  titleBadge?: ReactNode;
  /** Stays above the keyboard and the bottom safe area. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Pass false when a child, such as a FlashList, does the scrolling. */
  isScrollable?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  children?: ReactNode;
}

export function Screen({
  subtitle,
  titleBadge,
  footer,
  onRefresh,
  isScrollable = true,
  scrollRef,
  children,
  ...header
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  // A fixed footer of large text would leave a small screen no room for its content.
  const isFooterScrolled = isScrollable && isCompact && hasLargeText;
  const bottomInset = header.isTab ? 0 : insets.bottom;

  const content = (
    <>
      {header.title && !header.isTab ? (
        <View style={styles.titleLine}>
          <View style={styles.titles}>
            <Text variant="title">{header.title}</Text>
            {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
          </View>
          {titleBadge}
        </View>
      ) : null}
      {children}
    </>
  );

  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        <ScreenHeader {...header} />
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            contentContainerStyle={[styles.content, styles.scrollContent]}
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          >
            {content}
            {footer && isFooterScrolled ? <View style={styles.scrolledFooter}>{footer}</View> : null}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, styles.content]}>{content}</View>
        )}
        {footer && !isFooterScrolled ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, gap: SPACING.md },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.lg },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  titles: { flexGrow: 1, maxWidth: '100%', gap: SPACING.xs },
  scrolledFooter: { marginTop: 'auto', gap: SPACING.sm },
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    gap: SPACING.sm,
  },
});
