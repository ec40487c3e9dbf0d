import { getAssetCode, getMilestoneActions, isMilestoneSettled } from '@tramo/domain';
import type { CaseDetail } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { useNetworkTime } from '../../api/network-time.ts';
import { Card, Figure, Notice, Stack, Text } from '../../components/ui/index.ts';
import { formatDecimal } from '../../format.ts';
import { DecisionForm } from './decision-form.tsx';
import { PendingDecision, Settlement } from './decision-status.tsx';

function DecisionState({ detail }: { detail: CaseDetail }): ReactNode {
  const { agreement, milestone, decision, isParty } = detail;
  const now = useNetworkTime();

  if (isMilestoneSettled(milestone.status)) return <Settlement detail={detail} />;
  if (decision?.status === 'Pending') return <PendingDecision decision={decision} />;
  if (isParty) {
    return (
      <Notice tone="warning" title="You are a party to this case">
        Another administrator has to decide it.
      </Notice>
    );
  }
  if (!getMilestoneActions(agreement, milestone, 'arbiter', now).includes('resolve')) {
    return (
      <Notice tone="accent" title="Nothing to decide now">
        The parties are settling this milestone themselves.
      </Notice>
    );
  }
  return <DecisionForm key={decision?.id} detail={detail} />;
}

export function DecisionPanel({ detail }: { detail: CaseDetail }): ReactNode {
  const { agreement, milestone } = detail;
  return (
    <Card as="section" aria-label="Decision">
      <Stack gap="none">
        <Text variant="caption">
          {isMilestoneSettled(milestone.status) ? 'Milestone amount' : 'Locked for this milestone'}
        </Text>
        <Figure value={formatDecimal(milestone.amount)} unit={getAssetCode(agreement.assetId)} />
      </Stack>
      <DecisionState detail={detail} />
    </Card>
  );
}
