import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { MOTION, OPACITY, RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { RowGroup } from './row-group';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = SIZES.skeletonLine,
  radius = RADII.small,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(OPACITY.faded, { duration: MOTION.loopMs }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.fill }, pulseStyle]}
    />
  );
}

export function SkeletonRows({ count = 3 }: { count?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={SIZES.rowIcon} height={SIZES.rowIcon} radius={RADII.full} />
            <View style={styles.lines}>
              <Skeleton width="70%" />
              <Skeleton width="45%" />
            </View>
            <Skeleton width={SIZES.button} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
