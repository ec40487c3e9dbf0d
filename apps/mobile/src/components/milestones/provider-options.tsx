import type { ComponentProps, ReactNode } from 'react';
import { getPartyActions, type PartyAction } from '../../agreements/milestone-controls';
import { useMilestoneActions } from '../../hooks/use-milestone-actions';
import { useTextContext } from '../../hooks/use-text-context';
import { ListRow, RowGroup, SectionLabel } from '../ui';
import type { MilestoneProps } from './milestone-loader';

export function ProviderOptions({ agreement, milestone }: MilestoneProps): ReactNode {
  const { format, now, assetCode } = useTextContext(agreement);
  const { startAction, getBlockedReason } = useMilestoneActions(agreement, milestone);
  const actions = getPartyActions(agreement, milestone, now);
  if (!actions.includes('refund')) return null;

  function getRowProps(action: PartyAction, description: string): Partial<ComponentProps<typeof ListRow>> {
    const blockedReason = getBlockedReason(action);
    return {
      subtitle: blockedReason ?? description,
      isDisabled: blockedReason !== null,
      onPress: () => startAction(action),
    };
  }

  return (
    <>
      <SectionLabel>Other options</SectionLabel>
      <RowGroup>
        {actions.includes('openDispute') && (
          <ListRow
            icon="flag-outline"
            tone="danger"
            title="Open dispute"
            {...getRowProps('openDispute', 'Ask an administrator to decide')}
          />
        )}
        <ListRow
          icon="arrow-undo-outline"
          title={`Refund ${format.formatAmount(milestone.amount, assetCode)}`}
          {...getRowProps('refund', 'Return this payment to the client')}
        />
      </RowGroup>
    </>
  );
}
