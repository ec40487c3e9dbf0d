import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { DisabledReason } from './disabled-reason';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type Action } from './touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'text' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  link: { background: 'transparent', foreground: 'accent' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is displayed above it. */
  disabledReason?: string | null;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  disabledReason,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <DisabledReason reason={disabledReason}>
      <Touchable
        label={label}
        accessibilityHint={disabledReason ?? undefined}
        onPress={onPress}
        haptic={variant === 'primary' ? 'medium' : 'light'}
        isBusy={isLoading}
        isDisabled={isDisabled || Boolean(disabledReason)}
        style={[styles.button, variant === 'link' && styles.link, { backgroundColor: colors[background] }]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isLoading && <Icon name={icon} size="small" color={foreground} />}
        <Text variant="button" color={foreground} align="center" style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </DisabledReason>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  link: { minHeight: SIZES.touchTarget },
  label: { flexShrink: 1 },
});
