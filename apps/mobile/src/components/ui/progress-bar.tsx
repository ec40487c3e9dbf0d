import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION, RADII, SIZES, TONES, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: MOTION.entranceMs }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[TONES[tone].foreground] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SIZES.bar, minWidth: SIZES.bar, borderRadius: RADII.full },
});
