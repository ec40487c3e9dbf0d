import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/use-has-large-text';
import { Circle } from './circle';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type Action } from './touchable';

interface ActionButtonProps extends Action {
  icon: IconName;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function ActionButton({ icon, label, isPrimary, ...touchableProps }: ActionButtonProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      label={label}
      haptic={isPrimary ? 'medium' : 'light'}
      style={[styles.action, hasLargeText && styles.wideAction]}
      {...touchableProps}
    >
      <Circle diameter={SIZES.actionCircle} color={isPrimary ? 'primary' : 'card'}>
        <Icon name={icon} size="large" color={isPrimary ? 'onPrimary' : 'text'} />
      </Circle>
      <Text variant="captionStrong" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, minWidth: SIZES.slider, alignItems: 'center', gap: SPACING.sm },
  wideAction: { flexBasis: '40%' },
});
