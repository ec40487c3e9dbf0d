import { suggestMnemonicWords } from '@tramo/stellar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';
import { Chip, ChipRow } from '../ui';

const SUGGESTION_COUNT = 3;
const TRAILING_PREFIX = /[a-z]{2,}$/i;

interface WordSuggestionsProps {
  text: string;
  onChangeText(text: string): void;
}

/** Offers completions of the last word of `text`. */
export function WordSuggestions({ text, onChangeText }: WordSuggestionsProps): ReactNode {
  const prefix = TRAILING_PREFIX.exec(text)?.[0].toLowerCase();
  const suggestions = prefix
    ? suggestMnemonicWords(prefix, SUGGESTION_COUNT).filter((word) => word !== prefix)
    : [];

  return (
    <ChipRow style={styles.row}>
      {suggestions.map((word) => (
        <Chip
          key={word}
          label={word}
          onPress={() => onChangeText(text.replace(TRAILING_PREFIX, `${word} `))}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
