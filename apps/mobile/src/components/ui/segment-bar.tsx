import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { MOTION, RADII, SIZES, SPACING, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

export interface BarSegment {
  weight: number;
  color: ColorName;
}

/** Fills from the left when `color` changes. */
function Segment({ weight, color }: BarSegment): ReactNode {
  const { colors } = useTheme();
  const previousColorRef = useRef(color);
  const percent = useSharedValue(100);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  useEffect(() => {
    if (previousColorRef.current === color) return;
    previousColorRef.current = color;
    percent.set(
      withSequence(withTiming(0, { duration: 0 }), withTiming(100, { duration: MOTION.entranceMs })),
    );
  }, [color, percent]);

  return (
    <View style={[styles.segment, { flexGrow: weight }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

export function SegmentBar({ segments, label }: { segments: BarSegment[]; label: string }): ReactNode {
  const totalWeight = segments.reduce((sum, { weight }) => sum + weight, 0);
  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {segments.map(({ weight, color }, index) => (
        // Flex factors that sum to less than 1 leave a gap, so the weights are scaled to 100.
        <Segment key={index} color={color} weight={totalWeight > 0 ? (100 * weight) / totalWeight : 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flexBasis: 0, minWidth: SIZES.dot },
  fill: { height: SIZES.bar, borderRadius: RADII.full },
});
