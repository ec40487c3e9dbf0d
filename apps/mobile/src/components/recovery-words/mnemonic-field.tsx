import { splitMnemonicWords, suggestMnemonicWords } from '@tramo/stellar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { formatCount } from '../../utils/text';
import { Chip, ChipRow, TextField } from '../ui';
import { SECRET_INPUT_PROPS } from './secret-input-props';

const MAX_INPUT_LENGTH = 1000;
const SUGGESTION_COUNT = 3;
const TRAILING_PREFIX = /[a-z]{2,}$/i;

interface MnemonicFieldProps {
  value: string;
  error: string | null;
  onChangeText(text: string): void;
}

export function MnemonicField({ value, error, onChangeText }: MnemonicFieldProps): ReactNode {
  const wordCount = splitMnemonicWords(value).length;
  const prefix = TRAILING_PREFIX.exec(value)?.[0].toLowerCase();
  const suggestions = prefix
    ? suggestMnemonicWords(prefix, SUGGESTION_COUNT).filter((word) => word !== prefix)
    : [];

  return (
    <View style={styles.field}>
      <TextField
        {...SECRET_INPUT_PROPS}
        label="Recovery words"
        placeholder="Type or paste them, in order"
        multiline
        maxLength={MAX_INPUT_LENGTH}
        value={value}
        error={error}
        hint={wordCount > 0 ? formatCount(wordCount, 'word') : undefined}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <ChipRow style={styles.suggestions}>
        {suggestions.map((word) => (
          <Chip
            key={word}
            label={word}
            onPress={() => onChangeText(value.replace(TRAILING_PREFIX, `${word} `))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.sm },
  input: { minHeight: 1.4 * SIZES.textArea },
  suggestions: { minHeight: SIZES.touchTarget },
});
