import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { OPACITY, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Text } from './text';

interface LogoProps {
  size?: number;
  hasWordmark?: boolean;
}

export function Logo({ size = SIZES.logo, hasWordmark }: LogoProps): ReactNode {
  const { colors } = useTheme();
  const bar = { width: 17, height: 7.5, rx: 3.75, fill: colors.text };
  return (
    <View accessible role="img" aria-label="Tramo" style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Rect {...bar} x={0} y={22.25} />
        <Rect {...bar} x={7.5} y={12.25} />
        <Rect {...bar} x={15} y={2.25} opacity={OPACITY.faded} />
      </Svg>
      {hasWordmark && (
        <Text variant="title" role="none" allowFontScaling={false}>
          tramo
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
