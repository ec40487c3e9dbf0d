import { useQuery } from '@tanstack/react-query';
import type { AvailabilityConfig } from '@tramo/domain/schemas';

import { api } from '../services/api/client';
import { getServices } from '../services/registry';
import { createMarketAvailability, type MarketAvailability } from '../utils/market-availability';
import { useProfileQuery } from './use-profile';

const POLL_INTERVAL_MS = 30_000;

interface AvailabilityState {
  data: MarketAvailability | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

export function useAvailability(): AvailabilityState {
  const profileQuery = useProfileQuery();
  const configQuery = useQuery({
    queryKey: ['availability'],
    queryFn: async ({ signal }) => (await api.get<AvailabilityConfig>('/availability', { signal })).data,
    refetchInterval: POLL_INTERVAL_MS,
    // Many components use the rules, and each would otherwise request them when it mounts.
    staleTime: POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });
  const market = profileQuery.data && {
    country: profileQuery.data.country,
    platform: getServices().config.platform,
  };

  return {
    data: configQuery.data && market && createMarketAvailability(configQuery.data, market),
    error: configQuery.error ?? profileQuery.error,
    isPaused: configQuery.isPaused || profileQuery.isPaused,
    refetch: () => Promise.all([configQuery.refetch(), profileQuery.refetch()]),
  };
}
