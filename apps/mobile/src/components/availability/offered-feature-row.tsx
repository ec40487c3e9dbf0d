import { FEATURE_NAMES, isPartnerFeature, listPartners, type Feature } from '@tramo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormat } from '../../hooks/use-format';
import type { MarketAvailability } from '../../utils/market-availability';
import { formatCount } from '../../utils/text';
import { ListRow } from '../ui';
import { FEATURE_ICONS } from './feature-icons';

interface OfferedFeatureRowProps {
  feature: Feature;
  availability: MarketAvailability;
}

export function OfferedFeatureRow({ feature, availability }: OfferedFeatureRowProps): ReactNode {
  const { formatPercent } = useFormat();
  const { config, market, offeredAssets } = availability;
  const row = { icon: FEATURE_ICONS[feature], title: FEATURE_NAMES[feature] };

  if (isPartnerFeature(feature)) {
    const partnerCount = listPartners(config, feature, market).length;
    return (
      <ListRow
        {...row}
        subtitle={`${formatCount(partnerCount, 'partner')} · their fees apply`}
        onPress={() => router.navigate(`/partners/${feature}`)}
      />
    );
  }
  if (feature === 'autoRelease') return <ListRow {...row} subtitle="After the review period" value="Free" />;
  return (
    <ListRow
      {...row}
      subtitle={offeredAssets.map((asset) => asset.code).join(', ')}
      value={formatPercent(config.operatorFeeRate)}
      valueCaption={feature === 'agreements' ? 'when funding' : 'per payment'}
    />
  );
}
