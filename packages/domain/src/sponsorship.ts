import { toStroops } from './amount.ts';
import type { Asset } from './schemas/index.ts';

/** True if an agreement of `total` stroops is large enough for the operator to sponsor its provider. */
export function meetsSponsorshipMinimum(asset: Asset | null | undefined, total: bigint): boolean {
  const minimum = asset?.sponsorshipMinimum;
  return typeof minimum === 'string' && total >= toStroops(minimum);
}
