import { bytesToHex } from '@noble/hashes/utils.js';

import { registerFakeServices } from '../../../test/fake-services';
import { createPinGuard, getLockoutSeconds, isWeakPin, readPinAttempts, verifyPin } from './pin';

const PIN = '482913';

async function createLockedOutGuard() {
  const { guard } = await createPinGuard(PIN);
  for (let attempt = 0; attempt < 5; attempt++) await verifyPin('000000', guard);
  return guard;
}

beforeEach(() => void registerFakeServices());
afterEach(() => jest.useRealTimers());

it('salts the verifier', async () => {
  const [first, second] = await Promise.all([createPinGuard(PIN), createPinGuard(PIN)]);

  expect(first.guard.verifier).not.toBe(second.guard.verifier);
});

it('stores a verifier that is not the key', async () => {
  const { guard, key } = await createPinGuard(PIN);

  expect(JSON.stringify(guard)).not.toContain(bytesToHex(key));
});

it('returns the key for the correct PIN', async () => {
  const { guard, key } = await createPinGuard(PIN);

  expect(await verifyPin(PIN, guard)).toEqual({ isValid: true, key });
});

it('refuses the correct PIN during a lockout', async () => {
  jest.useFakeTimers();
  const guard = await createLockedOutGuard();

  expect(await verifyPin(PIN, guard)).toMatchObject({ isValid: false, failureCount: 5 });
});

it('resets the failure count with the correct PIN after the lockout', async () => {
  jest.useFakeTimers();
  const guard = await createLockedOutGuard();
  jest.advanceTimersByTime(30_000);

  await verifyPin(PIN, guard);

  expect((await readPinAttempts()).failureCount).toBe(0);
});

it('gives no answer if the attempt cannot be recorded', async () => {
  const { secureStorage } = registerFakeServices();
  const { guard } = await createPinGuard(PIN);
  secureStorage.setItem.mockRejectedValue(new Error('Keystore failure'));

  await expect(verifyPin(PIN, guard)).rejects.toThrow('Keystore failure');
});

it('escalates the lockout', () => {
  expect([4, 5, 6, 7, 8, 9, 10, 99].map(getLockoutSeconds)).toEqual([
    0, 30, 60, 300, 900, 3600, 14400, 14400,
  ]);
});

it('identifies repeated digits and runs as weak', () => {
  expect(['111111', '123456', '654321', PIN].map(isWeakPin)).toEqual([true, true, true, false]);
});
