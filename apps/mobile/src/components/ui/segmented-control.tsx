import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import type { ChoiceProps } from './filter-chips';
import { Text } from './text';
import { Touchable } from './touchable';

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.card }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            haptic="light"
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.text }]}
          >
            <Text variant="rowTitle" color={isSelected ? 'background' : 'text'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.button, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.sm,
  },
});
