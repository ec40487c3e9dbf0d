import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Card, Chip, Text } from '../ui';

/** The narrowest screen on which three words of 8 letters fit in a row. */
const THREE_COLUMN_MIN_WIDTH = 385;

export function WordGrid({ mnemonic }: { mnemonic: string }): ReactNode {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const [isHidden, setIsHidden] = useState(false);
  const columnCount = Math.max(1, Math.min(3, Math.floor((3 * width) / fontScale / THREE_COLUMN_MIN_WIDTH)));

  return (
    <>
      <Card style={styles.card}>
        <View role="list" style={styles.grid}>
          {mnemonic.split(' ').map((word, index) => (
            <View
              key={index}
              accessible
              role="listitem"
              aria-label={`Word ${index + 1}: ${isHidden ? 'hidden' : word}`}
              style={[styles.cell, { flexBasis: `${Math.floor(100 / columnCount)}%` }]}
            >
              <View style={[styles.word, { backgroundColor: colors.inset }]}>
                <Text variant="pill" color="secondary" align="right" isTabular style={styles.position}>
                  {index + 1}
                </Text>
                <Text variant="word">{isHidden ? '•••••' : word}</Text>
              </View>
            </View>
          ))}
        </View>
      </Card>
      <View style={styles.toggle}>
        <Chip
          label={isHidden ? 'Show words' : 'Hide words'}
          icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
          onPress={() => setIsHidden(!isHidden)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, padding: SPACING.xxs + SIZES.border },
  word: {
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.dot,
    paddingLeft: SPACING.xs,
    borderRadius: RADII.small,
  },
  position: { minWidth: SPACING.lg },
  toggle: { alignItems: 'center' },
});
