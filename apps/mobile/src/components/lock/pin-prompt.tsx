import { useEffect, useState, type ReactNode } from 'react';

import { useCountdown } from '../../hooks/use-countdown';
import { ATTEMPTS_BEFORE_LOCKOUT, readPinAttempts, verifyPin } from '../../services/vault/pin';
import type { PinAttempts } from '../../services/vault/records';
import type { PinRequest } from '../../stores/lock-store';
import { startRecovery, type RecoveryReason } from '../../stores/wallet-store';
import { formatCount } from '../../utils/text';
import { Button, Screen } from '../ui';
import { PinPad } from './pin-pad';

function describeFailures(failureCount: number): string | null {
  const remainingCount = Math.max(1, ATTEMPTS_BEFORE_LOCKOUT - failureCount);
  return failureCount > 0
    ? `Wrong PIN. ${formatCount(remainingCount, 'attempt')} left before you have to wait.`
    : null;
}

function describeLockout(seconds: number): string {
  const duration =
    seconds > 60 ? formatCount(Math.ceil(seconds / 60), 'minute') : formatCount(seconds, 'second');
  return `Try again in ${duration}.`;
}

function abortRequest(request: PinRequest, reason: RecoveryReason): void {
  startRecovery(reason);
  request.resolve(null);
}

export function PinPrompt({ request, onCancel }: { request: PinRequest; onCancel?: () => void }): ReactNode {
  const [attempts, setAttempts] = useState<PinAttempts>({ failureCount: 0, lockedUntil: 0 });
  const lockoutSeconds = useCountdown(attempts.lockedUntil);
  const isLockedOut = lockoutSeconds > 0;

  useEffect(() => {
    readPinAttempts().then(setAttempts, () => abortRequest(request, 'keyUnreadable'));
  }, [request]);

  async function submitPin(pin: string): Promise<boolean> {
    const result = await verifyPin(pin, request.guard).catch(() => null);
    if (!result) abortRequest(request, 'keyUnreadable');
    else if (result.isValid) request.resolve(result.key);
    else setAttempts(result);
    return result?.isValid === true;
  }

  return (
    <Screen
      hasBackButton={onCancel !== undefined}
      onBack={onCancel}
      footer={
        <Button
          label="Forgot your PIN?"
          variant="link"
          onPress={() => abortRequest(request, 'pinForgotten')}
        />
      }
    >
      <PinPad
        title="Enter your PIN"
        subtitle={request.reason}
        error={isLockedOut ? 'Too many wrong PINs.' : describeFailures(attempts.failureCount)}
        errorDetail={isLockedOut ? describeLockout(lockoutSeconds) : undefined}
        isDisabled={isLockedOut}
        onSubmit={submitPin}
      />
    </Screen>
  );
}
