import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import type { DatePickerProps } from './types';

/** Uses the imperative API, because the component reopens its dialog whenever a prop changes. */
function AndroidDatePicker({ value, minimumDate, maximumDate, onSelect, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

/** The inline calendar also reports changes of month and year, so the day needs a confirmation. */
function IosDatePicker({ title, value, onSelect, onDismiss, ...range }: DatePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Card>
          <Text variant="heading">{title}</Text>
          <DateTimePicker
            {...range}
            mode="date"
            display="inline"
            value={date}
            accentColor={colors.accent}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, pickedDate) => setDate(pickedDate)}
            style={styles.calendar}
          />
          <Button label="Done" onPress={() => onSelect(date)} />
          <Button label="Cancel" variant="link" onPress={onDismiss} />
        </Card>
      </View>
    </Modal>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: SPACING.md },
  calendar: { alignSelf: 'center' },
});
