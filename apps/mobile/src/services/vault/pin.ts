import { equalBytes } from '@noble/ciphers/utils.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { getServices } from '../registry';
import { KEY_BYTES } from './cipher';
import { pinAttemptsRecord, type PinAttempts, type PinGuard } from './records';

export const PIN_LENGTH = 6;
export const ATTEMPTS_BEFORE_LOCKOUT = 5;
const LOCKOUT_SECONDS = [30, 60, 300, 900, 3600];
const MAX_LOCKOUT_SECONDS = 4 * 3600;
const SALT_BYTES = 16;
// Hermes has no JIT compiler, so the usual interactive cost of 2^15 would block each unlock for seconds.
const SCRYPT_COST = 2 ** 12;
// scrypt yields through setTimeout, which can take a whole frame on a phone. Its default interval is 10 ms.
const YIELD_INTERVAL_MS = 100;

export type PinResult = { isValid: true; key: Uint8Array } | ({ isValid: false } & PinAttempts);

/** The halves of scrypt's output are independent: the stored verifier reveals nothing about the key. */
async function derivePinSecrets(
  pin: string,
  { salt, cost }: Pick<PinGuard, 'salt' | 'cost'>,
): Promise<{ verifier: Uint8Array; key: Uint8Array }> {
  const output = await scryptAsync(pin, hexToBytes(salt), {
    N: cost,
    r: 8,
    p: 1,
    dkLen: 2 * KEY_BYTES,
    asyncTick: YIELD_INTERVAL_MS,
  });
  return { verifier: output.slice(0, KEY_BYTES), key: output.slice(KEY_BYTES) };
}

export async function createPinGuard(pin: string): Promise<{ guard: PinGuard; key: Uint8Array }> {
  const parameters = { salt: bytesToHex(getServices().random.getBytes(SALT_BYTES)), cost: SCRYPT_COST };
  const { verifier, key } = await derivePinSecrets(pin, parameters);
  return { guard: { type: 'pin', ...parameters, verifier: bytesToHex(verifier) }, key };
}

export function getLockoutSeconds(failureCount: number): number {
  if (failureCount < ATTEMPTS_BEFORE_LOCKOUT) return 0;
  return LOCKOUT_SECONDS[failureCount - ATTEMPTS_BEFORE_LOCKOUT] ?? MAX_LOCKOUT_SECONDS;
}

export async function readPinAttempts(): Promise<PinAttempts> {
  return (await pinAttemptsRecord.read()) ?? { failureCount: 0, lockedUntil: 0 };
}

export async function verifyPin(pin: string, guard: PinGuard): Promise<PinResult> {
  const previous = await readPinAttempts();
  if (previous.lockedUntil > Date.now()) return { isValid: false, ...previous };

  // The attempt is recorded as failed first, so that closing the app during the check gains nothing.
  const failureCount = previous.failureCount + 1;
  const lockoutMs = getLockoutSeconds(failureCount) * 1000;
  const attempts = { failureCount, lockedUntil: lockoutMs > 0 ? Date.now() + lockoutMs : 0 };
  await pinAttemptsRecord.write(attempts);

  const { verifier, key } = await derivePinSecrets(pin, guard);
  if (!equalBytes(verifier, hexToBytes(guard.verifier))) return { isValid: false, ...attempts };
  await pinAttemptsRecord.remove();
  return { isValid: true, key };
}

/** True for one repeated digit and for ascending or descending runs. */
export function isWeakPin(pin: string): boolean {
  return new Set(pin).size === 1 || '01234567890'.includes(pin) || '09876543210'.includes(pin);
}
