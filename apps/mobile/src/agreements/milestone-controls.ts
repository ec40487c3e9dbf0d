import { getMilestoneActions, isAgreementClosed, type MilestoneAction } from '@tramo/domain';
import type { Agreement, Milestone } from '@tramo/domain/schemas';
import type { ButtonProps } from '../components/ui';
import type { TextContext } from './text-context';

/** A contract call that a party can make, or a statement, which stays off the network. */
export type PartyAction = Exclude<MilestoneAction, 'resolve'> | 'addStatement';

export function getPartyActions(agreement: Agreement, milestone: Milestone, now: Date): PartyAction[] {
  const actions = getMilestoneActions(agreement, milestone, agreement.viewerRole, now).filter(
    (action) => action !== 'resolve',
  );
  return milestone.dispute?.status === 'Open' ? [...actions, 'addStatement'] : actions;
}

export interface MilestoneButton extends Pick<ButtonProps, 'label' | 'variant' | 'disabledReason'> {
  action: PartyAction;
}

/** Returns the footer's buttons, the main one first. A provider's rarer actions are rows in the content. */
export function listMilestoneButtons(
  agreement: Agreement,
  milestone: Milestone,
  { format, now, role, assetCode }: TextContext,
): MilestoneButton[] {
  const deliveryButton = { action: 'recordDelivery', label: 'Record delivery' } as const;
  if (role === 'provider' && !agreement.escrow && !isAgreementClosed(agreement.status)) {
    return [{ ...deliveryButton, disabledReason: 'Available once the client’s deposit is confirmed.' }];
  }

  const amount = format.formatAmount(milestone.amount, assetCode);
  const statementButton = { action: 'addStatement', label: 'Add a statement' } as const;
  const buttons: MilestoneButton[] =
    role === 'provider'
      ? [deliveryButton, statementButton, { action: 'release', label: `Claim ${amount}` }]
      : [
          statementButton,
          { action: 'reclaim', label: `Take back ${amount}` },
          {
            action: 'approve',
            label: milestone.status === 'Pending' ? `Pay ${amount} anyway` : `Approve and release ${amount}`,
            variant: milestone.status === 'Delivered' ? 'primary' : 'secondary',
          },
          { action: 'openDispute', label: 'Open dispute', variant: 'danger' },
        ];
  const actions = getPartyActions(agreement, milestone, now);
  return buttons.filter(({ action }) => actions.includes(action));
}
