import { FEATURES, getCountryName, type AvailabilitySubject } from '@tramo/domain';

import { listMoveOutHoldings, type WalletData } from '../../utils/holdings';
import { formatCount } from '../../utils/text';

/** Returns the text of the one row that explains what is hidden, or null if nothing is. */
export function describeHiddenSubjects(wallet: WalletData): { title: string; subtitle: string } | null {
  const { hiddenAssets, market, isOffered, describeRestriction } = wallet.availability;
  const assets = hiddenAssets.map((asset) => ({ assetId: asset.id }));
  const features = FEATURES.map((feature) => ({ feature })).filter((subject) => !isOffered(subject));
  const subjects: AvailabilitySubject[] = [...assets, ...features];
  const [reason, ...otherReasons] = new Set(subjects.map(describeRestriction));
  if (!reason) return null;

  const counts = [
    ...(assets.length > 0 ? [formatCount(assets.length, 'asset')] : []),
    ...(features.length > 0 ? [formatCount(features.length, 'feature')] : []),
  ];
  const explanation =
    otherReasons.length > 0 ? `Not available to you in ${getCountryName(market.country)}` : reason;
  const moveOutCodes = listMoveOutHoldings(wallet).map(({ asset }) => asset.code);
  return {
    title: `${counts.join(', ')} hidden`,
    subtitle:
      moveOutCodes.length > 0
        ? `${explanation}. You can move out your ${moveOutCodes.join(', ')}.`
        : explanation,
  };
}
