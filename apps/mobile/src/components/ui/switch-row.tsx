import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION, RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Circle } from './circle';
import { RowContent, type RowContentProps } from './row-content';
import { Touchable } from './touchable';

const THUMB_TRAVEL = SIZES.switchTrack - SIZES.switchThumb - 2 * SPACING.xxs;

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch: a native one is under 44 points high and is read apart from its label. */
export function SwitchRow({ value, onValueChange, isDisabled, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION.toggleMs }) }],
  }));
  const track = (
    <View style={[styles.track, { backgroundColor: value ? colors.switchOn : colors.outline }]}>
      <Animated.View style={thumbStyle}>
        <Circle diameter={SIZES.switchThumb} color="onPrimary" />
      </Animated.View>
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={row.title}
      accessibilityHint={row.subtitle ?? undefined}
      haptic="light"
      isDisabled={isDisabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <RowContent {...row} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  track: {
    width: SIZES.switchTrack,
    alignItems: 'flex-start',
    padding: SPACING.xxs,
    borderRadius: RADII.full,
  },
});
