import { calculatePartnerFee, getAssetCode, toStroops } from '@tramo/domain';
import type { PartnerAsset } from '@tramo/domain/schemas';

import type { Formatter } from '../../utils/formatter';

/** Returns a caption such as "1.5% + 2 USDC". */
export function describePartnerFee({ assetId, feeRate, fixedFee }: PartnerAsset, format: Formatter): string {
  const parts = [
    Number(feeRate) > 0 && format.formatPercent(feeRate),
    toStroops(fixedFee) > 0n && format.formatAmount(fixedFee, getAssetCode(assetId)),
  ];
  return parts.filter(Boolean).join(' + ') || 'None';
}

export function describePartnerLimits(
  { assetId, minAmount, maxAmount }: PartnerAsset,
  format: Formatter,
): string {
  return `${format.formatAmount(minAmount)} to ${format.formatAmount(maxAmount, getAssetCode(assetId))}`;
}

export function findPartnerAmountError(
  amount: bigint,
  terms: PartnerAsset,
  format: Formatter,
): string | null {
  if (amount < toStroops(terms.minAmount) || amount > toStroops(terms.maxAmount)) {
    return `This partner takes ${describePartnerLimits(terms, format)}.`;
  }
  return calculatePartnerFee(amount, terms) < amount
    ? null
    : 'The partner’s fee would take this whole amount.';
}
