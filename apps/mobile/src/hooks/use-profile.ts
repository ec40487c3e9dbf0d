import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Profile, ProfileUpdate } from '@tramo/domain/schemas';

import { api } from '../services/api/client';
import { queryClient } from '../services/api/query-client';
import { PROFILE_QUERY_KEY } from '../services/auth';

const PROFILE_STALE_TIME_MS = 30_000;

export function useProfileQuery(): UseQueryResult<Profile> {
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async ({ signal }) => (await api.get<Profile>('/profile', { signal })).data,
    staleTime: PROFILE_STALE_TIME_MS,
  });
}

export function useProfileMutation(): UseMutationResult<Profile, Error, ProfileUpdate> {
  return useMutation({
    mutationFn: async (update) => (await api.patch<Profile>('/profile', update)).data,
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_QUERY_KEY, profile),
    // Updates run one at a time, so the last response is the current profile.
    scope: { id: 'profile' },
  });
}
