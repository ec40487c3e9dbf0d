import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker } from './date-picker';

it('reports the picked day only after Done', () => {
  const onSelect = jest.fn();
  const pickedDate = new Date(2030, 1, 12);
  render(
    <DatePicker title="Deadline" value={new Date(2030, 0, 1)} onSelect={onSelect} onDismiss={jest.fn()} />,
  );

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, pickedDate);
  expect(onSelect).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith(pickedDate);
});
