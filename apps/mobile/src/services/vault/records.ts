import { defineSecureRecord } from '../storage/secure-record';

export interface PinGuard {
  type: 'pin';
  salt: string;
  /** scrypt's N. */
  cost: number;
  verifier: string;
}

/** What releases the encryption key. `revoked`: the device lock was removed, so only the words restore access. */
export type Guard = { type: 'device' } | PinGuard | { type: 'revoked' };

export interface LocalWallet {
  publicKey: string;
  /** The recovery entropy under XChaCha20-Poly1305. */
  encryptedSecret: string;
  backupConfirmed: boolean;
  createdAt: string;
  guard: Guard;
}

export interface PinAttempts {
  failureCount: number;
  /** Unix milliseconds. */
  lockedUntil: number;
}

// The secret and its guard share one item, so an interrupted PIN change cannot leave them mismatched.
export const walletRecord = defineSecureRecord<LocalWallet>({ key: 'tramo.wallet', version: 1 });
export const pinAttemptsRecord = defineSecureRecord<PinAttempts>({ key: 'tramo.pin-attempts', version: 1 });
export const deviceKeyRecord = defineSecureRecord<string>({
  key: 'tramo.device-key',
  version: 1,
  requiresDeviceLock: true,
});
