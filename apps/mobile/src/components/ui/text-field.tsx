import { countCharacters } from '@tramo/domain';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONTS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useFormat } from '../../hooks/use-format';
import { useTheme } from '../../hooks/use-theme';
import { FieldMessage } from './field-message';
import { Shake } from './shake';
import { getMaxFontScale, Text } from './text';

/** A single-line field shows its counter from this fraction of `characterLimit`. */
const COUNTER_THRESHOLD = 0.75;

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string | null;
  hint?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** Uses the inset background, for a field inside a card. */
  isInset?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  isInset,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const [isFocused, setIsFocused] = useState(false);
  const { value, multiline } = inputProps;
  const characterCount = countCharacters(value);
  const counter =
    characterLimit && (multiline || characterCount >= characterLimit * COUNTER_THRESHOLD)
      ? `${formatNumber(characterCount)} / ${formatNumber(characterLimit)}`
      : undefined;
  const focusColor = isFocused ? colors.accent : colors.transparent;
  const boxColors = {
    backgroundColor: isInset ? colors.inset : colors.card,
    borderColor: error ? colors.danger : focusColor,
  };

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Shake trigger={Boolean(error)}>
        <View style={[styles.box, boxColors]}>
          <TextInput
            aria-label={label}
            accessibilityHint={error || hint}
            placeholderTextColor={colors.secondary}
            // Android would draw `selectionColor` opaque, which makes selected text unreadable.
            cursorColor={colors.accent}
            selectionHandleColor={colors.accent}
            maxFontSizeMultiplier={getMaxFontScale('body')}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, multiline && styles.multiline, { color: colors.text }, style]}
            {...inputProps}
          />
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
      </Shake>
      <FieldMessage error={error} hint={hint} counter={counter} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  label: { paddingHorizontal: SPACING.xs, marginBottom: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.notice,
    borderWidth: SIZES.focusBorder,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.button - 2 * SIZES.focusBorder,
    paddingHorizontal: SPACING.lg - SIZES.focusBorder,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.button.fontSize,
    // The border of the box is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: SIZES.textArea, maxHeight: 2 * SIZES.textArea, textAlignVertical: 'top' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
});
