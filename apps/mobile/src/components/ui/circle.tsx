import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

interface CircleProps {
  diameter: number;
  color: ColorName;
  children?: ReactNode;
}

export function Circle({ diameter, color, children }: CircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor: colors[color] }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
