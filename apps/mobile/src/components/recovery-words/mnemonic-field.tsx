import { splitMnemonicWords } from '@tramo/stellar';
import type { ReactNode } from 'react';

import { formatCount } from '../../utils/text';
import { TextField } from '../ui';
import { SECRET_INPUT_PROPS } from './secret-input-props';

const MAX_INPUT_LENGTH = 1000;

interface MnemonicFieldProps {
  value: string;
  error: string | null;
  onChangeText(text: string): void;
}

export function MnemonicField(props: MnemonicFieldProps): ReactNode {
  const wordCount = splitMnemonicWords(props.value).length;

  return (
    <TextField
      {...SECRET_INPUT_PROPS}
      {...props}
      label="Recovery words"
      placeholder="Type or paste them, in order"
      multiline
      maxLength={MAX_INPUT_LENGTH}
      hint={wordCount > 0 ? formatCount(wordCount, 'word') : undefined}
    />
  );
}
