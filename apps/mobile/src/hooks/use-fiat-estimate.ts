import { estimateFiatValue } from '@tramo/domain';

import { useAvailability } from './use-availability';
import { useNetworkTime } from './use-network-time';
import { useProfileQuery } from './use-profile';
import { useFormat } from './use-format';

const FRESHNESS_CHECK_INTERVAL_MS = 60_000;

interface AssetAmount {
  assetId: string;
  amount: bigint;
}

/** Returns a function that formats the fiat value of `amounts`, or gives null if one has no fresh rate. */
export function useFiatEstimate(): (...amounts: AssetAmount[]) => string | null {
  const { formatFiat } = useFormat();
  const now = useNetworkTime(FRESHNESS_CHECK_INTERVAL_MS);
  const rates = useAvailability().data?.config.rates;
  const currency = useProfileQuery().data?.fiatCurrency;

  return (...amounts) => {
    if (!rates || !currency) return null;
    let total = 0;
    for (const assetAmount of amounts) {
      const value = estimateFiatValue(rates, { ...assetAmount, currency }, now);
      if (value === null) return null;
      total += value;
    }
    return formatFiat(total, currency);
  };
}
