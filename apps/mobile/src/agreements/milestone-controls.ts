import {
  getMilestoneActions,
  isAgreementClosed,
  isPayoutBlocked,
  type MilestoneAction,
  toStroops,
} from '@tramo/domain';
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

const PAYOUT_ACTIONS: PartyAction[] = ['approve', 'release', 'refund', 'reclaim'];

/** Returns why the state of `agreement` or `milestone` delays `action`, or null. */
export function findWaitReason(
  { escrow }: Agreement,
  { amount, pendingAction }: Milestone,
  action: PartyAction,
): string | null {
  const isOnHold =
    escrow && isPayoutBlocked({ ...escrow, balance: toStroops(escrow.balance) }, toStroops(amount));
  if (isOnHold && PAYOUT_ACTIONS.includes(action)) return 'Payments and refunds are on hold.';
  // A pending transaction can still fail, so it must not cost a party the deadline of a dispute.
  const mustWait = action === 'openDispute' ? pendingAction === action : pendingAction !== null;
  return mustWait ? 'Available once the network confirms the last step.' : null;
}

interface MilestoneButton extends Pick<ButtonProps, 'label' | 'variant' | 'disabledReason'> {
  action: PartyAction;
}

const DELIVERY_BUTTON: MilestoneButton = { action: 'recordDelivery', label: 'Record delivery' };
const STATEMENT_BUTTON: MilestoneButton = { action: 'addStatement', label: 'Add a statement' };

function listProviderButtons(agreement: Agreement, milestone: Milestone, amount: string): MilestoneButton[] {
  return [
    // The contract's deadlines run on without protection, so finished work can still be recorded.
    agreement.isProtected
      ? DELIVERY_BUTTON
      : { ...DELIVERY_BUTTON, label: 'Record delivery anyway', variant: 'secondary' },
    STATEMENT_BUTTON,
    {
      action: 'release',
      label: `Claim ${amount}`,
      variant: milestone.payoutProblem ? 'secondary' : 'primary',
    },
  ];
}

function listClientButtons({ status }: Milestone, amount: string): MilestoneButton[] {
  return [
    STATEMENT_BUTTON,
    { action: 'reclaim', label: `Take back ${amount}` },
    {
      action: 'approve',
      label: status === 'Pending' ? `Pay ${amount} anyway` : `Approve and release ${amount}`,
      variant: status === 'Delivered' ? 'primary' : 'secondary',
    },
    { action: 'openDispute', label: 'Open dispute', variant: 'danger' },
  ];
}

/** Returns the footer's buttons, the main one first. A provider's rarer actions are rows in the content. */
export function listMilestoneButtons(
  agreement: Agreement,
  milestone: Milestone,
  { format, now, role, assetCode }: TextContext,
): MilestoneButton[] {
  if (role === 'provider' && !agreement.escrow && !isAgreementClosed(agreement.status)) {
    return [{ ...DELIVERY_BUTTON, disabledReason: 'Available once the funds are protected.' }];
  }
  const amount = format.formatAmount(milestone.amount, assetCode);
  const buttons =
    role === 'provider'
      ? listProviderButtons(agreement, milestone, amount)
      : listClientButtons(milestone, amount);
  const actions = getPartyActions(agreement, milestone, now);
  return buttons.filter(({ action }) => actions.includes(action));
}
