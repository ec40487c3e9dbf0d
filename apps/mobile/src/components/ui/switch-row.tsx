import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import type { IconName } from './icon';
import { ListRow } from './list-row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onValueChange, isDisabled, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
