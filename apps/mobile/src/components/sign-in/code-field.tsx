import { normalizeDigits } from '@tramo/domain';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { FieldMessage, Shake, Text } from '../ui';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  value: string;
  error: string | null;
  onChangeText(digits: string): void;
}

/** One transparent input over six boxes, so that paste and one-time-code autofill work. */
export function CodeField({ value, error, onChangeText }: CodeFieldProps): ReactNode {
  const { colors } = useTheme();

  function getBorderColor(index: number): string {
    if (error) return colors.danger;
    return index === value.length ? colors.accent : colors.transparent;
  }

  return (
    <View style={styles.field}>
      <Shake trigger={error}>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.box, { backgroundColor: colors.card, borderColor: getBorderColor(index) }]}
            >
              <Text variant="key">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Sign-in code"
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          value={value}
          onChangeText={(text) =>
            onChangeText(normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
        />
      </Shake>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.md, gap: SPACING.sm },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: SIZES.actionCircle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    borderWidth: SIZES.focusBorder,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, outlineStyle: 'solid', outlineWidth: 0 },
});
