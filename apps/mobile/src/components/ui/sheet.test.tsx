import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { render, screen } from '@testing-library/react-native';
import { Sheet } from './sheet';

function renderOpenSheet() {
  const onClose = jest.fn();
  render(<Sheet isOpen title="Options" onClose={onClose} />);
  const { instance, props } = screen.UNSAFE_getByType(TrueSheet);
  return {
    onClose,
    dismiss: jest.spyOn(instance, 'dismiss'),
    emitDidPresent: props.onDidPresent,
    emitDidDismiss: props.onDidDismiss,
  };
}

it('dismisses the native sheet when it unmounts while open', () => {
  const { dismiss } = renderOpenSheet();

  screen.unmount();

  expect(dismiss).toHaveBeenCalledTimes(1);
});

it('dismisses again if it was closed during its entrance', () => {
  const { onClose, dismiss, emitDidPresent } = renderOpenSheet();
  screen.rerender(<Sheet isOpen={false} title="Options" onClose={onClose} />);
  dismiss.mockClear();

  emitDidPresent();

  expect(dismiss).toHaveBeenCalledTimes(1);
});

it('calls onClose after a native dismissal', () => {
  const { onClose, emitDidDismiss } = renderOpenSheet();

  emitDidDismiss();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('does not call onClose after a dismissal through isOpen', () => {
  const { onClose, emitDidDismiss } = renderOpenSheet();
  screen.rerender(<Sheet isOpen={false} title="Options" onClose={onClose} />);

  emitDidDismiss();

  expect(onClose).not.toHaveBeenCalled();
});
