import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CaseCounts, CaseDetail, CaseQueue, CaseSummary, StatementCheck } from '@tramo/domain/schemas';
import { api, fetchJson } from '../../api/client.ts';
import { queryClient } from '../../api/query-client.ts';
import { usePagedQuery } from '../../api/use-paged-query.ts';

const QUEUE_PATH = '/admin/cases';
const COUNTS_PATH = '/admin/cases/counts';
const REFRESH_INTERVAL_MS = 5000;
const PENDING_REFRESH_INTERVAL_MS = 1000;

export function useCaseCountsQuery(): UseQueryResult<CaseCounts> {
  return useQuery({
    queryKey: [COUNTS_PATH],
    queryFn: () => fetchJson(COUNTS_PATH),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useQueueQuery(queue: CaseQueue, search: string): UseInfiniteQueryResult<CaseSummary[]> {
  return usePagedQuery(QUEUE_PATH, { queue, search }, REFRESH_INTERVAL_MS);
}

export function refreshQueues(): void {
  for (const path of [QUEUE_PATH, COUNTS_PATH]) void queryClient.invalidateQueries({ queryKey: [path] });
}

export function useCaseQuery(milestoneId: string): UseQueryResult<CaseDetail> {
  const path = `/admin/cases/${encodeURIComponent(milestoneId)}`;
  return useQuery({
    queryKey: [path],
    queryFn: () => fetchJson<CaseDetail>(path),
    refetchInterval: ({ state }) =>
      state.data &&
      (state.data.decision?.status === 'Pending' ? PENDING_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS),
  });
}

/** The server hashes every file for this query, so it is not polled. A new statement changes its key. */
export function useStatementChecksQuery(
  milestoneId: string,
  statementCount: number,
): UseQueryResult<StatementCheck[]> {
  const path = `/admin/cases/${milestoneId}/integrity`;
  return useQuery({
    queryKey: [path, statementCount],
    queryFn: () => fetchJson(path),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useEvidenceFileQuery(evidenceId: string): UseQueryResult<Blob> {
  const path = `/admin/evidence/${evidenceId}`;
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await api.get<Blob>(path, { responseType: 'blob', timeout: 0 })).data,
    staleTime: 'static',
  });
}
