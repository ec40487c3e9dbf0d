import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING, TONES, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Circle } from './circle';
import { Text } from './text';

export function StatusPill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  // The neutral tint equals the light page background, where the pill would lose its outline.
  const backgroundColor = tone === 'neutral' ? colors.fill : colors[background];
  return (
    <View accessible role="status" aria-label={`Status: ${label}`} style={[styles.pill, { backgroundColor }]}>
      <Circle diameter={SIZES.dot} color={foreground} />
      <Text variant="pill" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.dot,
    borderRadius: RADII.full,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
