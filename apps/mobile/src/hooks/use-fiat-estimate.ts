import { estimateFiatValue } from '@tramo/domain';

import { truncateAmount } from '../utils/amount-rounding';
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
    for (const { assetId, amount } of amounts) {
      // Truncated like the balance beside it, so that 9.99 USDC is not estimated at $10.00.
      const value = estimateFiatValue(rates, { assetId, amount: truncateAmount(amount), currency }, now);
      if (value === null) return null;
      total += value;
    }
    return formatFiat(total, currency);
  };
}
