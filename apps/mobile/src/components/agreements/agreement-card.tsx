import { getNextStep, shortenAddress, type NextStep } from '@tramo/domain';
import type { AgreementSummary } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeNextStep } from '../../agreements/next-step-text';
import { getAgreementRoute } from '../../agreements/routes';
import { getAgreementBadge } from '../../agreements/status-tones';
import type { TextContext } from '../../agreements/text-context';
import { SPACING } from '../../constants/theme';
import { useTextContext } from '../../hooks/use-text-context';
import { Card, RowContent, StatusPill, Text } from '../ui';
import { MilestoneBar } from './milestone-bar';
import { PartyAvatar } from './party-avatar';

function describeCounterparty({ counterparty, viewerRole }: AgreementSummary): string {
  if (!counterparty) return viewerRole === 'client' ? 'You pay' : 'You get paid';
  return `${viewerRole === 'client' ? 'To' : 'From'} ${shortenAddress(counterparty.publicKey)}`;
}

function describeProgress(agreement: AgreementSummary, step: NextStep | null, context: TextContext): string {
  if (!step) return `Created ${context.format.formatShortDate(agreement.createdAt, context.now)}`;
  const isAwaitingDecision = agreement.status === 'Disputed' && step.actor !== context.role;
  return describeNextStep(isAwaitingDecision ? { ...step, kind: 'decide' } : step, context).summary;
}

export function AgreementCard({ agreement }: { agreement: AgreementSummary }): ReactNode {
  const context = useTextContext(agreement);
  const { format, now, role, assetCode } = context;
  const badge = getAgreementBadge(agreement);
  const step = getNextStep(agreement, role, now);
  const isViewerTurn = step?.actor === role;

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
          variant={isViewerTurn ? 'captionStrong' : 'caption'}
          color={isViewerTurn ? 'text' : 'secondary'}
        >
          {describeProgress(agreement, step, context)}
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
