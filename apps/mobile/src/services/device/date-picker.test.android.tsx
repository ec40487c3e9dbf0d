import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DatePicker } from './date-picker';

it('opens the system dialog once, also when the screen renders again', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const createPicker = () => (
    <DatePicker title="Deadline" value={new Date()} onSelect={jest.fn()} onDismiss={jest.fn()} />
  );

  render(createPicker());
  screen.rerender(createPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});
