import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type Action } from './touchable';

interface ChipProps extends Action {
  icon?: IconName;
  /** Displayed in place of `label`, which remains the accessible name. */
  text?: string;
  /** When defined, the chip is a tab. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({ label, text = label, icon, isSelected, ...touchableProps }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-selected={isSelected}
      label={label}
      haptic="light"
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.card }]}>
        {icon && <Icon name={icon} size="small" color={foreground} />}
        <Text variant="captionStrong" color={foreground} style={styles.text}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipRow({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  chip: {
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SIZES.dot,
    borderRadius: RADII.full,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
