import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../constants/theme';
import { useIsCompact } from '../../hooks/use-is-compact';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface KeypadProps {
  onKeyPress: (key: string) => void;
  onDelete: () => void;
  /** Omit for a PIN, which has no decimal key. */
  decimalSeparator?: string;
  isDisabled?: boolean;
}

export function Keypad({ onKeyPress, onDelete, decimalSeparator, isDisabled }: KeypadProps): ReactNode {
  const isCompact = useIsCompact();
  const style = [styles.key, { height: isCompact ? SIZES.touchTarget : SIZES.slider }];
  const keyProps = { haptic: 'light', isDisabled, style } as const;

  function renderKey(key: string, label = key): ReactNode {
    return (
      <Touchable key={key} {...keyProps} label={label} onPress={() => onKeyPress(key)}>
        <Text variant="key">{key}</Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {[...'123456789'].map((digit) => renderKey(digit))}
      {decimalSeparator ? renderKey(decimalSeparator, 'Decimal point') : <View style={style} />}
      {renderKey('0')}
      <Touchable {...keyProps} label="Delete" onPress={onDelete}>
        <Icon name="backspace-outline" size="large" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignSelf: 'stretch' },
  key: { width: '33%', alignItems: 'center', justifyContent: 'center' },
});
