import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isTransientError } from '../services/api/api-error';
import { api } from '../services/api/client';
import { queryClient } from '../services/api/query-client';
import { getServices } from '../services/registry';
import { useConnectionStore } from '../stores/connection-store';
import { useAnnouncement } from './use-announcement';
import { useIsOnline } from './use-is-online';

const RECOVERY_INTERVAL_MS = 5000;

function retryFailedRequests(): void {
  if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
  // The client's interceptor records the outcome of the probe.
  if (useConnectionStore.getState().isServerUnreachable) api.get('/health').catch(() => undefined);
  void queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: (query) => isTransientError(query.state.error),
  });
}

/** Gives the query client the connectivity and foreground state, and recovers after an outage. */
export function useConnectionMonitor(): void {
  // Every open screen has its own offline notice, so the notices would repeat this announcement.
  useAnnouncement(useIsOnline() ? null : 'You’re offline');

  useEffect(() => {
    const unsubscribe = getServices().connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline));
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    const timer = setInterval(retryFailedRequests, RECOVERY_INTERVAL_MS);
    return () => {
      unsubscribe();
      subscription.remove();
      clearInterval(timer);
    };
  }, []);
}
