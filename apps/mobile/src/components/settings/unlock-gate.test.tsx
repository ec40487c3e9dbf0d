import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { MNEMONIC, registerFakeServices } from '../../../test/fake-services';
import { installWallet } from '../../services/wallet-lifecycle';
import { Text } from '../ui';
import { UnlockGate } from './unlock-gate';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

it('requires a new unlock after the app was in the background', async () => {
  registerFakeServices();
  await installWallet({ origin: 'restored', mnemonic: MNEMONIC, backupConfirmed: true }, { type: 'device' });
  render(
    <UnlockGate icon="key-outline" title="Show words" message="">
      {(mnemonic) => <Text>{mnemonic}</Text>}
    </UnlockGate>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Unlock to continue' }));
  await screen.findByText(MNEMONIC, {}, { timeout: 30_000 });

  act(() => jest.mocked(AppState.addEventListener).mock.lastCall![1]('background'));

  expect(screen.queryByText(MNEMONIC)).toBeNull();
});
