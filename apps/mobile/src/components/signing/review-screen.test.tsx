import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { registerFakeServices, stubApi } from '../../../test/fake-services';
import {
  buildPreparedTransaction,
  KEYPAIR,
  NETWORK,
  SEND_ACTION,
  SEND_REQUEST,
} from '../../../test/wallet-fixtures';
import { api } from '../../services/api/client';
import { queryClient } from '../../services/api/query-client';
import { unlockKeypair } from '../../services/vault/unlock';
import { useSubmissionStore } from '../../stores/submission-store';
import { useWalletStore } from '../../stores/wallet-store';
import { ReviewScreen } from './review-screen';

jest.mock('expo-router', () => ({ router: { dismissAll: jest.fn(), push: jest.fn() } }));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ top: 0, bottom: 0 }) }));
jest.mock('../../services/vault/unlock', () => ({ unlockKeypair: jest.fn() }));

const prepared = buildPreparedTransaction(SEND_ACTION);

function renderReview() {
  render(
    <QueryClientProvider client={queryClient}>
      <ReviewScreen request={SEND_REQUEST} />
    </QueryClientProvider>,
  );
}

function getSlider() {
  return screen.getByRole('button', { name: 'Slide to sign' });
}

function activateSlider() {
  return act(async () =>
    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }),
  );
}

beforeEach(() => {
  Object.assign(registerFakeServices().config, NETWORK, { networkPassphrase: NETWORK.passphrase });
  useWalletStore.setState({ publicKey: KEYPAIR.publicKey });
  useSubmissionStore.setState({ submission: null });
  jest.mocked(unlockKeypair).mockReset().mockResolvedValue(KEYPAIR);
});

it('signs through the screen reader’s activate action', async () => {
  stubApi({ '/tx/prepare': prepared });
  renderReview();
  await screen.findByText('You pay 5.05002 XLM in total');

  await activateSlider();

  expect(useSubmissionStore.getState().submission?.hash).toBe(prepared.hash);
});

it('disables the slider while the quote is being replaced', async () => {
  stubApi({ '/tx/prepare': prepared });
  renderReview();
  await screen.findByText('You pay 5.05002 XLM in total');
  jest.spyOn(api, 'post').mockReturnValueOnce(new Promise(() => undefined));

  act(() => void queryClient.invalidateQueries());

  await waitFor(() => expect(getSlider()).toBeDisabled());
});

it('does not sign an expired quote, and replaces it without being asked', async () => {
  stubApi({ '/tx/prepare': buildPreparedTransaction(SEND_ACTION, NETWORK, 1) });
  renderReview();
  await screen.findByText('Updating the fees…');

  await activateSlider();
  stubApi({ '/tx/prepare': prepared });

  await waitFor(() => expect(getSlider()).toBeEnabled(), { timeout: 20_000 });
  expect(unlockKeypair).not.toHaveBeenCalled();
});
