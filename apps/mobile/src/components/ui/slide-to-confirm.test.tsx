import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { SlideToConfirm } from './slide-to-confirm';

function activateWithScreenReader(props: Partial<ComponentProps<typeof SlideToConfirm>> = {}) {
  const onConfirm = jest.fn();
  render(<SlideToConfirm label="Slide to sign" onConfirm={onConfirm} {...props} />);
  fireEvent(screen.getByRole('button', { name: 'Slide to sign' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  return onConfirm;
}

it('confirms on the activate action of a screen reader', () => {
  expect(activateWithScreenReader()).toHaveBeenCalledTimes(1);
});

it.each([{ isDisabled: true }, { disabledReason: 'You’re offline.' }, { isLoading: true }])(
  'ignores the activate action with %j',
  (props) => {
    expect(activateWithScreenReader(props)).not.toHaveBeenCalled();
  },
);
