import { addDays, getEndOfLocalDay, getLatestDeadline } from '@tramo/domain';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/use-format';
import { useTheme } from '../../hooks/use-theme';
import { getServices } from '../../services/registry';
import { FieldMessage, Icon, Shake, Text, Touchable } from '../ui';

const SUGGESTED_DURATION_DAYS = 7;

interface DeadlineFieldProps {
  deadline: string | null;
  previousDeadline: string | null;
  now: Date;
  error?: string;
  onChange: (deadline: string) => void;
}

export function DeadlineField({
  deadline,
  previousDeadline,
  now,
  error,
  onChange,
}: DeadlineFieldProps): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const { DatePicker } = getServices();
  const [pickerRange, setPickerRange] = useState<{
    value: Date;
    minimumDate: Date;
    maximumDate: Date;
  } | null>(null);
  const text = deadline ? formatDate(deadline) : 'Choose a day';
  const foreground = error ? 'danger' : 'accent';

  // The dates are fixed on opening, because Android's dialog resets whenever one of them changes.
  function openPicker(): void {
    Keyboard.dismiss();
    const value = deadline ? new Date(deadline) : addDays(previousDeadline ?? now, SUGGESTED_DURATION_DAYS);
    setPickerRange({
      value: value < now ? now : value,
      minimumDate: now,
      maximumDate: getLatestDeadline(now),
    });
  }

  function selectDay(day: Date): void {
    setPickerRange(null);
    onChange(getEndOfLocalDay(day).toISOString());
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text aria-hidden variant="label" color="secondary">
          Deadline
        </Text>
        <Shake trigger={Boolean(error)}>
          <Touchable
            label={`Deadline: ${text}`}
            onPress={openPicker}
            style={[styles.button, { backgroundColor: error ? colors.dangerTint : colors.accentTint }]}
          >
            <Icon name="calendar-outline" size="small" color={foreground} />
            <Text variant="rowTitle" color={foreground}>
              {text}
            </Text>
          </Touchable>
        </Shake>
      </View>
      <FieldMessage error={error} hint="Due by the end of that day, your time." />
      {pickerRange && (
        <DatePicker
          title="Deadline"
          {...pickerRange}
          onSelect={selectDay}
          onDismiss={() => setPickerRange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.full,
    paddingHorizontal: SPACING.lg,
  },
});
