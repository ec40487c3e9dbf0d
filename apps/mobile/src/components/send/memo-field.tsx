import type { Memo } from '@tramo/stellar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { FadeIn, SegmentedControl, TextField } from '../ui';

const MEMO_TYPE_OPTIONS = [
  { value: 'text', label: 'Text' },
  { value: 'id', label: 'ID number' },
] as const;

interface MemoFieldProps {
  memo: Memo;
  error?: string | null;
  onChange: (memo: Memo) => void;
}

export function MemoField({ memo, error, onChange }: MemoFieldProps): ReactNode {
  return (
    <FadeIn style={styles.field}>
      <TextField
        label="Memo"
        hint="Exchanges use it to find your account. It’s public."
        value={memo.value}
        error={error}
        onChangeText={(value) => onChange({ ...memo, value })}
        keyboardType={memo.type === 'id' ? 'number-pad' : 'default'}
        autoFocus={memo.value === ''}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SegmentedControl
        label="Memo type"
        options={MEMO_TYPE_OPTIONS}
        value={memo.type}
        onChange={(type) => onChange({ ...memo, type })}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
