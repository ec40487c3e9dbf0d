import {
  getOtherRole,
  isMilestoneSettled,
  type MilestoneAction,
  type NextStep,
  type Role,
} from '@tramo/domain';
import type { Milestone, PayoutProblem, SettlementAction } from '@tramo/domain/schemas';
import type { IconName } from '../components/ui';
import { TONES, type ColorName, type Tone } from '../constants/theme';
import { capitalizeText } from '../utils/text';
import { describeNextStep, NEXT_STEP_ICONS } from './next-step-text';
import { describeParty } from './parties';
import type { TextContext } from './text-context';

const PENDING_ACTION_TEXTS: Record<MilestoneAction, string> = {
  recordDelivery: 'Recording the delivery',
  openDispute: 'Opening the dispute',
  approve: 'Releasing the payment',
  release: 'Releasing the payment',
  resolve: 'Carrying out the decision',
  refund: 'Sending the refund',
  reclaim: 'Sending the refund',
};

export function describeSettlement({ settledBy }: Milestone, { role }: TextContext): string {
  const causes: Record<SettlementAction, string> = {
    approve: `Approved by ${describeParty('client', role)}`,
    release: 'The review period ended',
    resolve: 'Decided by an administrator',
    refund: `Returned by ${describeParty('provider', role)}`,
    reclaim: 'Not delivered in time',
  };
  return settledBy ? causes[settledBy] : 'Confirmed on the network';
}

/** Returns the line under a milestone's title. It has a color only while the milestone needs attention. */
export function describeMilestone(
  milestone: Milestone,
  step: NextStep | null,
  context: TextContext,
): { subtitle: string; subtitleColor?: ColorName } {
  const { format, now } = context;
  const { status, settledAt, pendingAction, payoutProblem, deadline } = milestone;
  if (isMilestoneSettled(status)) {
    return { subtitle: settledAt ? `${status} · ${format.formatShortDate(settledAt, now)}` : status };
  }
  if (pendingAction) return { subtitle: `${PENDING_ACTION_TEXTS[pendingAction]}…`, subtitleColor: 'accent' };
  if (payoutProblem) return { subtitle: `${status} · Payment on hold`, subtitleColor: 'warning' };

  const dueText = `Due ${format.formatShortDate(deadline, now)}`;
  if (!step) return { subtitle: dueText };
  if (step.kind === 'deliver') return { subtitle: `${status} · ${dueText}` };
  const { summary } = describeNextStep(step, context);
  return {
    subtitle: status === 'Pending' ? summary : `${status} · ${summary}`,
    subtitleColor: TONES[NEXT_STEP_ICONS[step.kind].tone].foreground,
  };
}

function describePayoutProblem(
  problem: PayoutProblem,
  recipient: Role | null,
  { role, assetCode }: TextContext,
): string {
  const wallet = role === recipient ? 'your wallet' : `the ${getOtherRole(role)}’s wallet`;
  const causes: Record<PayoutProblem, string> = {
    accountMissing: `${wallet} isn’t active on the network`,
    trustlineMissing: `${wallet} can’t receive ${assetCode} until it is added`,
    trustlineFull: `${wallet} has reached its limit for ${assetCode}`,
    recipientFrozen: `the company behind ${assetCode} has frozen it in ${wallet}`,
    escrowFrozen: `the company behind ${assetCode} has frozen the deposit`,
    networkFailure: 'the network didn’t accept the payment',
  };
  return `${capitalizeText(causes[problem])}. The money stays locked, and we keep trying.`;
}

/** Returns what a funded, unsettled milestone is waiting for. */
export function describeMilestoneProgress(
  milestone: Milestone,
  step: NextStep,
  context: TextContext,
): { icon: IconName; tone: Tone; title: string; subtitle: string } {
  const { pendingAction, payoutProblem, payoutRecipient } = milestone;
  if (pendingAction) {
    const title = PENDING_ACTION_TEXTS[pendingAction];
    return { icon: 'time-outline', tone: 'warning', title, subtitle: 'Waiting for the network to confirm' };
  }
  if (payoutProblem) {
    const subtitle = describePayoutProblem(payoutProblem, payoutRecipient, context);
    return { icon: 'pause', tone: 'warning', title: 'The payment is on hold', subtitle };
  }
  const { title, detail } = describeNextStep(step, context);
  return { ...NEXT_STEP_ICONS[step.kind], title, subtitle: detail };
}
