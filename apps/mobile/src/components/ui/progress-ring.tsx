import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { MOTION, SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';

const CENTER = SIZES.progressRing / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - SIZES.dot / 2, strokeWidth: SIZES.dot, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ProgressRing({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useTheme();
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get() - 90}deg` }] }));

  useEffect(() => {
    degrees.set(withRepeat(withTiming(360, { duration: MOTION.loopMs, easing: Easing.linear }), -1));
  }, [degrees]);

  return (
    <View accessible role="progressbar" aria-label="In progress" style={styles.ring}>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width={SIZES.progressRing} height={SIZES.progressRing}>
          <Circle {...RING} stroke={colors.fill} />
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * 0.65, CIRCUMFERENCE]}
          />
        </Svg>
      </Animated.View>
      <Icon name={icon} size="hero" />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZES.progressRing,
    height: SIZES.progressRing,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
