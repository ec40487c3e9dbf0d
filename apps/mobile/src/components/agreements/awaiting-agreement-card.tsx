import type { AgreementSummary } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getAgreementRoute } from '../../agreements/routes';
import { summarizeAgreement } from '../../agreements/summary-text';
import { useTextContext } from '../../hooks/use-text-context';
import { Card, RowContent } from '../ui';
import { MilestoneBar } from './milestone-bar';

export function AwaitingAgreementCard({ agreement }: { agreement: AgreementSummary }): ReactNode {
  const { text, icon, tone } = summarizeAgreement(agreement, useTextContext(agreement));

  return (
    <Card onPress={() => router.navigate(getAgreementRoute(agreement.id))}>
      <RowContent icon={icon} tone={tone} title={agreement.title} subtitle={text} hasChevron />
      <MilestoneBar milestones={agreement.milestones} />
    </Card>
  );
}
