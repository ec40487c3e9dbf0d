import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isMatchingWord, pickWordIndexes } from '../../services/backup-check';
import { Button, playHaptic, Screen, TextField } from '../ui';
import { LostKeysWarning } from './lost-keys-warning';
import { SECRET_INPUT_PROPS } from './secret-input-props';

interface BackupCheckScreenProps {
  mnemonic: string;
  headerCenter: ReactNode;
  onPass(): void;
}

export function BackupCheckScreen({ mnemonic, headerCenter, onPass }: BackupCheckScreenProps): ReactNode {
  const words = mnemonic.split(' ');
  const [wordIndexes] = useState(() => pickWordIndexes(words.length));
  const [inputs, setInputs] = useState<Record<number, string>>({});
  const [failedIndexes, setFailedIndexes] = useState<number[]>([]);
  const inputRefs = useRef<(TextInput | null)[]>([]);

  function changeInput(wordIndex: number, text: string): void {
    setInputs({ ...inputs, [wordIndex]: text });
    setFailedIndexes(failedIndexes.filter((index) => index !== wordIndex));
  }

  function checkWords(): void {
    const mismatches = wordIndexes.filter((index) => !isMatchingWord(inputs[index] ?? '', words[index]));
    setFailedIndexes(mismatches);
    playHaptic(mismatches.length > 0 ? 'error' : 'success');
    Keyboard.dismiss();
    if (mismatches.length === 0) onPass();
  }

  function getError(wordIndex: number): string | null {
    if (!failedIndexes.includes(wordIndex)) return null;
    return inputs[wordIndex] ? `That isn’t word ${wordIndex + 1}. Check your paper.` : 'Enter this word.';
  }

  return (
    <Screen
      title="Check your backup"
      subtitle="Type these three words from your paper."
      headerCenter={headerCenter}
      footer={<Button label="Check words" onPress={checkWords} />}
    >
      <View style={styles.fields}>
        {wordIndexes.map((wordIndex, fieldIndex) => {
          const isLast = fieldIndex === wordIndexes.length - 1;
          return (
            <TextField
              key={wordIndex}
              ref={(input) => void (inputRefs.current[fieldIndex] = input)}
              {...SECRET_INPUT_PROPS}
              label={`Word ${wordIndex + 1}`}
              value={inputs[wordIndex] ?? ''}
              error={getError(wordIndex)}
              onChangeText={(text) => changeInput(wordIndex, text)}
              returnKeyType={isLast ? 'done' : 'next'}
              submitBehavior="submit"
              onSubmitEditing={isLast ? checkWords : () => inputRefs.current[fieldIndex + 1]?.focus()}
            />
          );
        })}
      </View>
      <LostKeysWarning />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { marginTop: SPACING.sm, gap: SPACING.sm } });
