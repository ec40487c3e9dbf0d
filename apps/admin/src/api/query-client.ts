import { MutationCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from './client.ts';
import { useSessionStore } from './session.ts';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failureCount, error) => failureCount < 1 && error instanceof ApiError && error.status === null,
    },
    // A paused mutation would be sent later, unattended, when the connection returns.
    mutations: { networkMode: 'always' },
  },
  // A refusal also refreshes the page's data: it usually means that another administrator changed it.
  mutationCache: new MutationCache({
    onSuccess: () => queryClient.invalidateQueries(),
    onError: () => void queryClient.invalidateQueries(),
  }),
});

useSessionStore.subscribe(({ token }) => {
  if (token === null) queryClient.removeQueries();
});
