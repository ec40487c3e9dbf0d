import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { MOTION, SPACING } from '../../constants/theme';
import { playHaptic } from './haptics';

const OFFSETS = [-SPACING.sm, SPACING.sm, -SPACING.xs, SPACING.xs, 0];

/** Shakes `children` each time `trigger` changes to a truthy value. */
export function Shake({ trigger, children }: { trigger: unknown; children: ReactNode }): ReactNode {
  const translateX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  useEffect(() => {
    if (!trigger) return;
    playHaptic('error');
    translateX.set(
      withSequence(...OFFSETS.map((offset) => withTiming(offset, { duration: MOTION.shakeStepMs }))),
    );
  }, [trigger, translateX]);

  return <Animated.View style={shakeStyle}>{children}</Animated.View>;
}
