import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  label?: string;
}

export function Card({ children, style, onPress, label }: CardProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.card }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md },
});
