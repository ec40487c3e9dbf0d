import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useTheme } from '../../hooks/use-theme';
import { Shake } from './shake';

interface PinDotsProps {
  length: number;
  filledCount: number;
  errorCount?: number;
}

export function PinDots({ length, filledCount, errorCount }: PinDotsProps): ReactNode {
  const { colors } = useTheme();
  const label = `${filledCount} of ${length} digits entered`;
  useAnnouncement(filledCount > 0 ? label : null);
  const filledStyle = { backgroundColor: colors.text, borderColor: colors.text };
  return (
    <Shake trigger={errorCount}>
      <View accessible role="status" aria-label={label} style={styles.dots}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < filledCount ? filledStyle : { borderColor: colors.outline }]}
          />
        ))}
      </View>
    </Shake>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg, paddingVertical: SPACING.md },
  dot: {
    width: SIZES.pinDot,
    height: SIZES.pinDot,
    borderRadius: RADII.full,
    borderWidth: SIZES.focusBorder,
  },
});
