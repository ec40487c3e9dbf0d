import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION, SPACING } from '../../constants/theme';

interface FadeInProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function FadeIn({ children, style }: FadeInProps): ReactNode {
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.sm }],
  }));

  useEffect(() => progress.set(withTiming(1, { duration: MOTION.entranceMs })), [progress]);

  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
