import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Account } from '@tramo/domain/schemas';

import { api } from '../services/api/client';

const POLL_INTERVAL_MS = 5000;

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery({
    queryKey: ['account'],
    queryFn: async ({ signal }) => (await api.get<Account>('/account', { signal })).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
