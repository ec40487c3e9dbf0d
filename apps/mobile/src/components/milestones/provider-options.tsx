import type { ReactNode } from 'react';
import { getPartyActions } from '../../agreements/milestone-controls';
import { useMilestoneActions } from '../../hooks/use-milestone-actions';
import { useTextContext } from '../../hooks/use-text-context';
import { ListRow, RowGroup, SectionLabel } from '../ui';
import type { MilestoneProps } from './milestone-loader';

export function ProviderOptions({ agreement, milestone }: MilestoneProps): ReactNode {
  const { format, now, assetCode } = useTextContext(agreement);
  const { startAction, blockedReason } = useMilestoneActions(agreement, milestone);
  const actions = getPartyActions(agreement, milestone, now);
  if (!actions.includes('refund')) return null;

  return (
    <>
      <SectionLabel>Other options</SectionLabel>
      <RowGroup>
        {actions.includes('openDispute') && (
          <ListRow
            icon="flag-outline"
            tone="danger"
            title="Open dispute"
            subtitle={blockedReason ?? 'Ask an administrator to decide'}
            isDisabled={blockedReason !== null}
            onPress={() => startAction('openDispute')}
          />
        )}
        <ListRow
          icon="arrow-undo-outline"
          title={`Refund ${format.formatAmount(milestone.amount, assetCode)}`}
          subtitle={blockedReason ?? 'Give up this payment and return it to the client'}
          isDisabled={blockedReason !== null}
          onPress={() => startAction('refund')}
        />
      </RowGroup>
    </>
  );
}
