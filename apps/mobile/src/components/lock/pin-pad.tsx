import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsCompact } from '../../hooks/use-is-compact';
import { PIN_LENGTH } from '../../services/vault/pin';
import { Circle, Icon, Keypad, PinDots, Text } from '../ui';

interface PinPadProps {
  title: string;
  subtitle: string;
  error: string | null;
  /** Follows `error`, and is not announced when it changes. */
  errorDetail?: string;
  isDisabled?: boolean;
  /** Resolves to whether `pin` was accepted. */
  onSubmit(pin: string): Promise<boolean>;
}

export function PinPad({
  title,
  subtitle,
  error,
  errorDetail,
  isDisabled,
  onSubmit,
}: PinPadProps): ReactNode {
  const [digits, setDigits] = useState('');
  const [errorCount, setErrorCount] = useState(0);
  const isCompact = useIsCompact();
  useAnnouncement(error);

  async function appendDigit(digit: string): Promise<void> {
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length < PIN_LENGTH) return;
    if (!(await onSubmit(pin))) setErrorCount(errorCount + 1);
    setDigits('');
  }

  return (
    <>
      <View style={styles.prompt}>
        {!isCompact && (
          <View style={styles.icon}>
            <Circle diameter={SIZES.heroIcon} color="card">
              <Icon name="lock-closed" size="hero" />
            </Circle>
          </View>
        )}
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {subtitle}
        </Text>
        <PinDots length={PIN_LENGTH} filledCount={digits.length} errorCount={errorCount} />
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color="danger"
          align="center"
          style={styles.error}
        >
          {error} {errorDetail}
        </Text>
      </View>
      <Keypad
        onKeyPress={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
        isDisabled={isDisabled || digits.length === PIN_LENGTH}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  icon: { alignItems: 'center', marginBottom: SPACING.md },
  error: { minHeight: 2 * TYPOGRAPHY.caption.lineHeight },
});
