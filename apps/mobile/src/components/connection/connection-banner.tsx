import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/use-is-online';
import { useFormat } from '../../hooks/use-format';
import { getErrorMessage } from '../../services/api/api-error';
import { queryClient } from '../../services/api/query-client';
import { startSession } from '../../services/auth';
import { useConnectionStore } from '../../stores/connection-store';
import { useSessionStore } from '../../stores/session-store';
import { Notice } from '../ui';

interface ConnectionBannerProps {
  /** When the screen's data was fetched, in Unix milliseconds; 0 if it never was. */
  updatedAt?: number;
  offlineMessage?: string;
  onRetry?: () => void;
}

async function restartQueries(): Promise<void> {
  // A refetch alone would join a first request that is still waiting.
  await queryClient.cancelQueries();
  await queryClient.refetchQueries({ type: 'active' });
}

function ExpiredSessionNotice(): ReactNode {
  const { mutate, error } = useMutation({ mutationFn: () => startSession() });
  return (
    <Notice icon="key-outline" title="Your session ended" action={{ label: 'Reconnect', onPress: mutate }}>
      {error
        ? getErrorMessage(error)
        : 'Your funds are not affected. Reconnect to bring this screen up to date.'}
    </Notice>
  );
}

export function ConnectionBanner({
  updatedAt,
  offlineMessage = 'Sending and agreement actions are paused.',
  onRetry = restartQueries,
}: ConnectionBannerProps): ReactNode {
  const { formatRelativeDateTime } = useFormat();
  const isOnline = useIsOnline();
  const { slowRequestCount, isServerUnreachable } = useConnectionStore();
  const isSessionExpired = useSessionStore((session) => session.level === 'expired');
  const lastUpdated = updatedAt ? ` Last updated ${formatRelativeDateTime(updatedAt, new Date())}.` : '';

  if (!isOnline) {
    return (
      <Notice icon="cloud-offline-outline" title="You’re offline">
        {offlineMessage + lastUpdated}
      </Notice>
    );
  }
  // A screen without data reports the failure itself, through `QueryFallback`.
  if ((isServerUnreachable && updatedAt !== 0) || slowRequestCount > 0) {
    return (
      <Notice
        icon="time-outline"
        title={isServerUnreachable ? 'Tramo isn’t responding' : 'This is taking longer than usual'}
        action={{ label: 'Retry', onPress: onRetry }}
      >
        {`Your funds are not affected.${lastUpdated}`}
      </Notice>
    );
  }
  return isSessionExpired ? <ExpiredSessionNotice /> : null;
}
