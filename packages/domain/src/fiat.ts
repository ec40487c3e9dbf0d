import { toDecimal } from './amount.ts';
import type { FiatRate } from './schemas/index.ts';
import { DAY_MS, type Instant, toEpochMs } from './time.ts';

export function isRateFresh(rate: Pick<FiatRate, 'updatedAt'>, now: Instant): boolean {
  return toEpochMs(now) - toEpochMs(rate.updatedAt) < DAY_MS;
}

/**
 * Returns the approximate value of `amount` stroops in `currency`, for display only.
 * Returns null without a rate that is under 24 hours old.
 */
export function estimateFiatValue(
  rates: readonly FiatRate[],
  { assetId, amount, currency }: { assetId: string; amount: bigint; currency: string },
  now: Instant,
): number | null {
  const rate = rates.find((candidate) => candidate.assetId === assetId && candidate.currency === currency);
  return rate && isRateFresh(rate, now) ? Number(toDecimal(amount)) * Number(rate.rate) : null;
}
