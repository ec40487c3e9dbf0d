import { lockApp, requestPin, useLockStore } from './lock-store';

const GUARD = { type: 'pin', salt: '', cost: 1, verifier: '' } as const;

beforeEach(() => useLockStore.setState({ isLocked: false, pinRequest: null }));

it('cancels an open PIN request when the app locks', async () => {
  const key = requestPin(GUARD, 'Send');

  lockApp();

  expect(await key).toBeNull();
});

it('keeps the current PIN request when a replaced one resolves', () => {
  void requestPin(GUARD, 'Send');
  const replacedRequest = useLockStore.getState().pinRequest!;
  void requestPin(GUARD, 'Unlock');

  replacedRequest.resolve(new Uint8Array(32));

  expect(useLockStore.getState().pinRequest?.reason).toBe('Unlock');
});
