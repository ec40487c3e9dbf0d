import { FEATURE_NAMES, listPartners, type PartnerFeature } from '@tramo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { MarketAvailability } from '../../utils/market-availability';
import { FEATURE_ICONS } from '../availability/feature-icons';
import { ConnectionBanner } from '../connection/connection-banner';
import { EmptyState, Screen } from '../ui';
import { PartnerCard } from './partner-card';

interface PartnerDirectoryProps {
  feature: PartnerFeature;
  availability: MarketAvailability;
}

export function PartnerDirectory({ feature, availability }: PartnerDirectoryProps): ReactNode {
  const { config, market } = availability;
  const restriction = availability.describeRestriction({ feature });
  if (restriction) {
    return (
      <Screen title={FEATURE_NAMES[feature]}>
        <EmptyState
          icon={FEATURE_ICONS[feature]}
          title={restriction}
          message="This service depends on local partners. It appears here when one can offer it."
          action={{ label: 'See what’s available', onPress: () => router.dismissTo('/availability') }}
        />
      </Screen>
    );
  }

  const partners = listPartners(config, feature, market).sort(
    (first, second) => Number(second.hasLiquidity) - Number(first.hasLiquidity),
  );
  return (
    <Screen title={FEATURE_NAMES[feature]} subtitle="Provided by these partners, not by Tramo.">
      <ConnectionBanner />
      {partners.map((partner) => (
        <PartnerCard key={partner.id} partner={partner} />
      ))}
    </Screen>
  );
}
