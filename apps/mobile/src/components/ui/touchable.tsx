import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { MOTION, OPACITY } from '../../constants/theme';
import { playHaptic, type Haptic } from './haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface Action {
  label: string;
  onPress: () => void;
}

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'disabled' | 'onPress'> {
  onPress: () => void;
  label?: string;
  haptic?: Haptic;
  isDisabled?: boolean;
  /** Ignores presses without the faded look of `isDisabled`. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({
  onPress,
  label,
  haptic,
  // Android ignores a change from true to undefined, which would leave the native view disabled.
  isDisabled = false,
  isBusy = false,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: isDisabled
      ? OPACITY.disabled
      : interpolate(pressProgress.get(), [0, 1], [1, OPACITY.pressed], 'clamp'),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, MOTION.pressedScale]) }],
  }));

  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, MOTION.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, MOTION.spring))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
