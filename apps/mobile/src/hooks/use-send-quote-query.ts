import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SendQuote } from '@tramo/domain/schemas';

import { api } from '../services/api/client';

const POLL_INTERVAL_MS = 10_000;

/** Returns the fees of a send and the largest amount that the balance allows. */
export function useSendQuoteQuery(assetId: string, isMoveOut = false): UseQueryResult<SendQuote> {
  const params = { assetId, isMoveOut };
  return useQuery({
    queryKey: ['account', 'send-quote', params],
    queryFn: async ({ signal }) => (await api.get<SendQuote>('/fee-quote', { params, signal })).data,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { persist: false },
  });
}
