import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  AssetStatus,
  AvailabilityConfig,
  MarketSize,
  RuleChange,
  RuleImpact,
} from '@tramo/domain/schemas';
import { api, fetchJson } from '../../api/client.ts';

export function useAvailabilityQuery(): UseQueryResult<AvailabilityConfig> {
  const path = '/availability';
  return useQuery({ queryKey: [path], queryFn: () => fetchJson(path) });
}

export function useAssetStatusesQuery(): UseQueryResult<AssetStatus[]> {
  const path = '/admin/assets/status';
  return useQuery({ queryKey: [path], queryFn: () => fetchJson(path) });
}

function sumByCountry(markets: MarketSize[]): Map<string, number> {
  const userCounts = new Map<string, number>();
  for (const { country, userCount } of markets)
    userCounts.set(country, (userCounts.get(country) ?? 0) + userCount);
  return userCounts;
}

export function useUserCountsQuery(): UseQueryResult<Map<string, number>> {
  const path = '/admin/markets';
  return useQuery({ queryKey: [path], queryFn: () => fetchJson<MarketSize[]>(path), select: sumByCountry });
}

export function useRuleImpactQuery(changes: RuleChange[]): UseQueryResult<RuleImpact> {
  const path = '/admin/rules/impact';
  return useQuery({
    queryKey: [path, changes],
    queryFn: async () => (await api.post<RuleImpact>(path, { changes })).data,
    enabled: changes.length > 0,
    gcTime: 0,
  });
}
