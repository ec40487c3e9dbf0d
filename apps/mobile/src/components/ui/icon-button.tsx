import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, type ColorName } from '../../constants/theme';
import { Circle } from './circle';
import { Icon, type IconName } from './icon';
import { Touchable, type Action } from './touchable';

const VARIANTS = {
  fill: { background: 'fill', foreground: 'text' },
  inset: { background: 'inset', foreground: 'secondary' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  success: { background: 'successTint', foreground: 'success' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({ icon, variant = 'fill', ...touchableProps }: IconButtonProps): ReactNode {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable haptic="light" style={styles.target} {...touchableProps}>
      <Circle diameter={SIZES.rowIcon} color={background}>
        <Icon name={icon} color={foreground} />
      </Circle>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
