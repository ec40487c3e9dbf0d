import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type FetchQueryOptions,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { parseShareCode } from '@tramo/domain';
import type {
  Agreement,
  AgreementFilter,
  AgreementOverview,
  AgreementPage,
  AgreementSummary,
} from '@tramo/domain/schemas';
import { useIsFocused } from 'expo-router';
import { getPollIntervalMs, LIST_POLL_INTERVAL_MS } from '../agreements/polling';
import { api } from '../services/api/client';
import { queryClient } from '../services/api/query-client';
import { useSession } from './use-session';

const SUMMARIES_KEY = ['agreements', 'summaries'];
const INVITATIONS_KEY = ['agreements', 'invitation'];

function getAgreementKey(agreementId: string): string[] {
  return ['agreements', 'detail', agreementId];
}

/** Invalidates the lists, balances and activity that a change to an agreement affects. */
function invalidateDependentQueries(): void {
  for (const queryKey of [SUMMARIES_KEY, ['account'], ['activity']]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Stores the result of a mutation in every query that shows it. */
export async function cacheAgreement(agreement: Agreement): Promise<void> {
  const detailKey = getAgreementKey(agreement.id);
  // A request that started before the mutation would overwrite its result.
  await Promise.all([detailKey, INVITATIONS_KEY].map((queryKey) => queryClient.cancelQueries({ queryKey })));
  queryClient.setQueryData(detailKey, agreement);
  queryClient.setQueriesData<Agreement>({ queryKey: INVITATIONS_KEY }, (cached) =>
    cached?.id === agreement.id ? agreement : undefined,
  );
  invalidateDependentQueries();
}

/** Screens stay mounted under the stack; only the focused one polls, and it refetches on regaining focus. */
function useIsQueryEnabled(): boolean {
  const { isSignedIn } = useSession();
  return useIsFocused() && isSignedIn;
}

async function fetchAgreement(agreementId: string, signal: AbortSignal): Promise<Agreement> {
  const { data } = await api.get<Agreement>(`/agreements/${encodeURIComponent(agreementId)}`, { signal });
  const cached = queryClient.getQueryData<Agreement>(getAgreementKey(agreementId));
  if (cached && cached.events.length !== data.events.length) invalidateDependentQueries();
  return data;
}

export function useAgreementQuery(agreementId: string): UseQueryResult<Agreement> {
  return useQuery({
    queryKey: getAgreementKey(agreementId),
    queryFn: ({ signal }) => fetchAgreement(agreementId, signal),
    enabled: useIsQueryEnabled(),
    refetchInterval: ({ state }) => (state.data ? getPollIntervalMs(state.data) : false),
  });
}

function getInvitationOptions(shareCode: string): FetchQueryOptions<Agreement> {
  return {
    queryKey: [...INVITATIONS_KEY, shareCode],
    queryFn: async ({ signal }) =>
      (await api.get<Agreement>(`/agreements/by-code/${encodeURIComponent(shareCode)}`, { signal })).data,
    meta: { persist: false },
  };
}

export function useInvitationQuery(shareCode: string): UseQueryResult<Agreement> {
  return useQuery({ ...getInvitationOptions(shareCode), enabled: useIsQueryEnabled() });
}

/** Resolves a typed link or code, so that a mistake is reported while the text can still be edited. */
export function useInvitationLookup(): UseMutationResult<Agreement, Error, string> {
  return useMutation({
    mutationFn: async (linkOrCode: string) =>
      queryClient.fetchQuery(getInvitationOptions(parseShareCode(linkOrCode))),
  });
}

export function useAgreementListQuery(filter: AgreementFilter): UseInfiniteQueryResult<AgreementSummary[]> {
  return useInfiniteQuery({
    queryKey: [...SUMMARIES_KEY, filter],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.get<AgreementPage>('/agreements', { params: { filter, cursor }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: useIsQueryEnabled(),
    refetchInterval: LIST_POLL_INTERVAL_MS,
  });
}

export function useAgreementOverviewQuery(): UseQueryResult<AgreementOverview> {
  return useQuery({
    queryKey: [...SUMMARIES_KEY, 'overview'],
    queryFn: async ({ signal }) =>
      (await api.get<AgreementOverview>('/agreements/overview', { signal })).data,
    enabled: useIsQueryEnabled(),
    refetchInterval: LIST_POLL_INTERVAL_MS,
  });
}
