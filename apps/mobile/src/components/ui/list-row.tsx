import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { Icon } from './icon';
import { RowContent, type RowContentProps } from './row-content';
import { Touchable } from './touchable';

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  label?: string;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function ListRow({ onPress, label, isSelected, isDisabled, ...content }: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View accessible={!content.trailing} aria-label={label} style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }

  const isRadio = isSelected !== undefined;
  const radioIcon = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size="large"
      color={isSelected ? 'accent' : 'outline'}
    />
  );
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={styles.row}
    >
      <RowContent
        hasChevron={!isRadio && !content.value && !content.trailing}
        trailing={isRadio && radioIcon}
        {...content}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.button, paddingVertical: SPACING.md, justifyContent: 'center' },
});
