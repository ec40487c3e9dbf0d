import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/use-has-large-text';
import { useIsCompact } from '../../hooks/use-is-compact';
import { IconButton } from './icon-button';
import { Text } from './text';

/** A screen opened by a link has no history, so Back leads to the start route. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface ScreenHeaderProps {
  title?: string;
  /** A tab has a large title in the header, no back button, and the tab bar as its bottom inset. */
  isTab?: boolean;
  hasBackButton?: boolean;
  onBack?: () => void;
  headerLeft?: ReactNode;
  headerCenter?: ReactNode;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  isTab,
  hasBackButton = !isTab,
  onBack = goBack,
  headerLeft,
  headerCenter,
  headerRight,
}: ScreenHeaderProps): ReactNode {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const tabTitle = isTab && title && (
    <Text variant={isCompact ? 'title' : 'display'} numberOfLines={1} adjustsFontSizeToFit>
      {title}
    </Text>
  );
  const backButton = hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={onBack} />;
  const left = headerLeft || tabTitle || backButton;
  if (!left && !headerCenter && !headerRight) return <View style={styles.spacer} />;

  return (
    <View style={styles.header}>
      <View style={[styles.side, styles.flexibleSide]}>{left}</View>
      {typeof headerCenter === 'string' ? (
        <Text
          role="heading"
          variant="rowTitle"
          align="center"
          numberOfLines={hasLargeText ? 2 : 1}
          style={styles.centerTitle}
        >
          {headerCenter}
        </Text>
      ) : (
        headerCenter
      )}
      <View style={[styles.side, styles.rightSide, Boolean(headerCenter) && styles.flexibleSide]}>
        {headerRight}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  spacer: { height: SPACING.lg },
  side: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  flexibleSide: { flex: 1, minWidth: SIZES.touchTarget },
  rightSide: { justifyContent: 'flex-end' },
  centerTitle: { flexShrink: 1 },
});
