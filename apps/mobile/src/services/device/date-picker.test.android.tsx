import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { DatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

it('opens the system dialog once, also when the screen renders again', () => {
  const createPicker = (): ReactElement => (
    <DatePicker title="Deadline" value={new Date()} onSelect={jest.fn()} onDismiss={jest.fn()} />
  );

  render(createPicker());
  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
