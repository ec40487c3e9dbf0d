import { shortenAddress } from '@tramo/domain';
import type { AgreementSummary } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAgreementRoute } from '../../agreements/routes';
import { getAgreementBadge } from '../../agreements/status-tones';
import { summarizeAgreement } from '../../agreements/summary-text';
import { SPACING } from '../../constants/theme';
import { useTextContext } from '../../hooks/use-text-context';
import { Card, RowContent, StatusPill, Text } from '../ui';
import { MilestoneBar } from './milestone-bar';
import { PartyAvatar } from './party-avatar';

function describeCounterparty({ counterparty, viewerRole }: AgreementSummary): string {
  if (!counterparty) return viewerRole === 'client' ? 'You pay' : 'You get paid';
  return `${viewerRole === 'client' ? 'To' : 'From'} ${shortenAddress(counterparty.publicKey)}`;
}

export function AgreementCard({ agreement }: { agreement: AgreementSummary }): ReactNode {
  const context = useTextContext(agreement);
  const { format, assetCode } = context;
  const badge = getAgreementBadge(agreement);
  const { text, needsAttention } = summarizeAgreement(agreement, context);

  return (
    <Card onPress={() => router.navigate(getAgreementRoute(agreement.id))}>
      <RowContent
        leading={<PartyAvatar party={agreement.counterparty} tone={badge.tone} />}
        title={agreement.title}
        subtitle={describeCounterparty(agreement)}
        value={format.formatAmount(agreement.total)}
        valueCaption={assetCode}
      />
      <MilestoneBar milestones={agreement.milestones} />
      <View style={styles.statusLine}>
        <StatusPill {...badge} />
        <Text
          variant={needsAttention ? 'captionStrong' : 'caption'}
          color={needsAttention ? 'text' : 'secondary'}
        >
          {text}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
