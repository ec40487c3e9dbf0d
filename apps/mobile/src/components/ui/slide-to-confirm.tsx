import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION, OPACITY, RADII, SIZES, SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/use-has-large-text';
import { useTheme } from '../../hooks/use-theme';
import { Circle } from './circle';
import { DisabledReason } from './disabled-reason';
import { playHaptic } from './haptics';
import { Icon } from './icon';
import { Text } from './text';

const CONFIRM_THRESHOLD = 0.85;

interface SlideToConfirmProps {
  label: string;
  onConfirm: () => void;
  isDisabled?: boolean;
  /** Disables the slider and is displayed above it. */
  disabledReason?: string | null;
  isLoading?: boolean;
}

export function SlideToConfirm({
  label,
  onConfirm,
  isDisabled,
  disabledReason,
  isLoading,
}: SlideToConfirmProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const [maxOffset, setMaxOffset] = useState(0);
  const progress = useSharedValue(0);
  const isBlocked = Boolean(isDisabled || disabledReason);
  const isEnabled = !isBlocked && !isLoading;

  function handleConfirm(): void {
    if (!isEnabled) return;
    playHaptic('medium');
    onConfirm();
  }

  const panGesture = Gesture.Pan()
    .enabled(isEnabled && maxOffset > 0)
    .onUpdate(({ translationX }) => progress.set(clamp(translationX / maxOffset, 0, 1)))
    .onEnd((_event, isCompleted) => {
      if (isCompleted && progress.get() >= CONFIRM_THRESHOLD) scheduleOnRN(handleConfirm);
    })
    .onFinalize(() => progress.set(withTiming(0, { duration: MOTION.entranceMs })));

  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: progress.get() * maxOffset }] }));
  const labelStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));

  return (
    <DisabledReason reason={disabledReason}>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          role="button"
          aria-label={label}
          accessibilityHint={disabledReason ?? 'Double-tap instead of sliding.'}
          aria-disabled={!isEnabled}
          aria-busy={isLoading}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={handleConfirm}
          onAccessibilityTap={handleConfirm}
          onLayout={({ nativeEvent }) => setMaxOffset(nativeEvent.layout.width - SIZES.slider)}
          style={[
            styles.track,
            { backgroundColor: colors.fill },
            hasLargeText && styles.largeTextTrack,
            isBlocked && styles.blocked,
          ]}
        >
          <Animated.View style={labelStyle}>
            <Text variant="button" align="center" selectable={false} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Animated.View>
          <Animated.View style={[styles.thumb, thumbStyle]}>
            <Circle diameter={SIZES.actionCircle} color="primary">
              {isLoading ? (
                <ActivityIndicator color={colors.onPrimary} />
              ) : (
                <Icon name="chevron-forward" size="large" color="onPrimary" />
              )}
            </Circle>
          </Animated.View>
        </View>
      </GestureDetector>
    </DisabledReason>
  );
}

const styles = StyleSheet.create({
  track: {
    height: SIZES.slider,
    justifyContent: 'center',
    borderRadius: RADII.full,
    paddingHorizontal: SIZES.slider,
  },
  largeTextTrack: { paddingRight: SPACING.lg },
  blocked: { opacity: OPACITY.disabled },
  thumb: { position: 'absolute', left: SPACING.xs, top: SPACING.xs },
});
