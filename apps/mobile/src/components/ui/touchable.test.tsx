import { render, screen } from '@testing-library/react-native';

import { Touchable } from './touchable';

it('passes explicit false states, which Android needs to enable a view again', () => {
  render(
    <Touchable label="Send" isDisabled={false} onPress={jest.fn()}>
      {null}
    </Touchable>,
  );

  expect(screen.getByRole('button').props.accessibilityState).toMatchObject({ disabled: false, busy: false });
});
