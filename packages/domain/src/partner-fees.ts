import { toStroops } from './amount.ts';
import { calculateOperatorFee } from './fees.ts';
import type { PartnerAsset } from './schemas/index.ts';

/** Returns the partner's fixed fee plus its proportional fee, which rounds like the operator fee. */
export function calculatePartnerFee(amount: bigint, partnerAsset: PartnerAsset): bigint {
  return toStroops(partnerAsset.fixedFee) + calculateOperatorFee(amount, partnerAsset.feeRate);
}
