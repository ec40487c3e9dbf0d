import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

/** Limits `offset` so that the scaled image still covers a frame of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const { colors } = useTheme();
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        style={[styles.frame, { backgroundColor: colors.card }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
});
