import { FEATURE_NAMES, FEATURES, getCountryName } from '@tramo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { WalletData } from '../../utils/holdings';
import { ConnectionBanner } from '../connection/connection-banner';
import { AssetIcon, ListRow, Notice, RowGroup, Screen, SectionLabel, Text } from '../ui';
import { FEATURE_ICONS } from './feature-icons';
import { MoveOutSection } from './move-out-section';
import { OfferedFeatureRow } from './offered-feature-row';

type SectionProps = Pick<WalletData, 'availability'>;

function OfferedSection({ availability }: SectionProps): ReactNode {
  const features = FEATURES.filter((feature) => availability.isOffered({ feature }));
  if (features.length === 0) {
    return (
      <Notice tone="neutral" title="Nothing new can start here yet">
        This page updates by itself when that changes.
      </Notice>
    );
  }
  return (
    <>
      <SectionLabel>Offered here</SectionLabel>
      <RowGroup>
        {features.map((feature) => (
          <OfferedFeatureRow key={feature} feature={feature} availability={availability} />
        ))}
      </RowGroup>
      <Text variant="caption" color="secondary" style={styles.note}>
        Sending and funding also have a small network fee in XLM. You see every fee before you sign.
      </Text>
    </>
  );
}

function NotOfferedSection({ availability }: SectionProps): ReactNode {
  const { hiddenAssets, isOffered, describeRestriction } = availability;
  const features = FEATURES.filter((feature) => !isOffered({ feature }));
  if (hiddenAssets.length + features.length === 0) return null;
  return (
    <>
      <SectionLabel>Not offered here</SectionLabel>
      <RowGroup>
        {hiddenAssets.map(({ id, code, name }) => (
          <ListRow
            key={id}
            leading={<AssetIcon code={code} isMuted />}
            title={name}
            subtitle={describeRestriction({ assetId: id })}
          />
        ))}
        {features.map((feature) => (
          <ListRow
            key={feature}
            icon={FEATURE_ICONS[feature]}
            title={FEATURE_NAMES[feature]}
            subtitle={describeRestriction({ feature })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function AvailabilityScreen({ wallet }: { wallet: WalletData }): ReactNode {
  const { availability } = wallet;
  return (
    <Screen title="Fees and availability">
      <ConnectionBanner />
      <RowGroup>
        <ListRow
          icon="globe-outline"
          tone="accent"
          title={getCountryName(availability.market.country)}
          subtitle="Your country"
          onPress={() => router.navigate('/settings/country')}
        />
      </RowGroup>
      <MoveOutSection wallet={wallet} />
      <OfferedSection availability={availability} />
      <NotOfferedSection availability={availability} />
      <Text variant="caption" color="secondary" style={styles.note}>
        Tramo is payment software, not a bank. Protection does not guarantee delivery, outcomes or coverage of
        every loss. Availability never affects a funded agreement.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
});
