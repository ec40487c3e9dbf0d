import type { Partner } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/use-format';
import { FEATURE_ICONS } from '../availability/feature-icons';
import { Card, Divider, RowContent, StatusPill, Text } from '../ui';
import { describePartnerFee, describePartnerLimits } from './partner-text';

export function PartnerCard({ partner }: { partner: Partner }): ReactNode {
  const format = useFormat();
  const { id, feature, name, description, methods, assets, hasLiquidity } = partner;

  return (
    <Card onPress={() => router.navigate(`/partners/${feature}/${id}`)}>
      <RowContent
        icon={FEATURE_ICONS[feature]}
        tone={hasLiquidity ? 'accent' : 'neutral'}
        title={name}
        subtitle={methods.join(' · ')}
        hasChevron
      />
      {description !== '' && <Text color="secondary">{description}</Text>}
      <Divider />
      {assets.map((terms) => (
        <View key={terms.assetId} style={styles.line}>
          <Text variant="captionStrong">{describePartnerLimits(terms, format)}</Text>
          <Text variant="caption" color="secondary">
            Their fee: {describePartnerFee(terms, format)}
          </Text>
        </View>
      ))}
      <View style={styles.line}>
        {hasLiquidity ? (
          <StatusPill tone="success" label="Funds available" />
        ) : (
          <StatusPill tone="warning" label="No funds right now" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
