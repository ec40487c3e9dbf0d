import { GRACE_PERIOD_DAYS, isFundingExpired } from '@tramo/domain';
import type { Agreement, Escrow } from '@tramo/domain/schemas';
import type { IconName } from '../components/ui';
import type { Tone } from '../constants/theme';
import { sumMilestonesByOutcome } from './amounts';
import type { TextContext } from './text-context';

interface ProtectionText {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

function describeWaitForFunding({ status, viewerRole, provider }: Agreement, { role }: TextContext): string {
  if (status === 'Funding') return 'The deposit is signed, but the network hasn’t confirmed it.';
  if (status === 'Draft') {
    const nextStep = role === 'client' ? 'You fund them' : 'The client funds them';
    return viewerRole
      ? `Sharing these terms locks no money. ${nextStep} once they are accepted.`
      : `Accepting these terms locks no money. ${nextStep} afterwards.`;
  }
  if (role === 'provider')
    return 'The terms are agreed, but no money is locked. Don’t start work until it is.';
  // Anyone who holds the link can accept under any display name; only the email is verified.
  return `Check that ${provider?.email ?? 'the provider'} is the right person, then fund so that work can start.`;
}

export function describeUnfundedAgreement(agreement: Agreement, context: TextContext): ProtectionText {
  const { status, events, milestones } = agreement;
  if (events.some(({ type }) => type === 'cancelled')) {
    return {
      tone: 'neutral',
      icon: 'close-circle-outline',
      title: 'This draft was cancelled',
      message: 'It can no longer be accepted. No money moved.',
    };
  }
  if (status === 'Cancelled' || (status !== 'Funding' && isFundingExpired(milestones, context.now))) {
    return {
      tone: 'neutral',
      icon: 'time-outline',
      title: 'This agreement expired',
      message: 'It wasn’t funded before its first deadline. No money moved.',
    };
  }
  return {
    tone: 'warning',
    icon: 'lock-open-outline',
    title: 'Not protected yet',
    message: describeWaitForFunding(agreement, context),
  };
}

/** Returns why a funded agreement is not protected, or null if `escrow` has no problem. */
export function describeEscrowProblem(
  { milestones }: Agreement,
  escrow: Escrow,
  { format, role, assetCode }: TextContext,
): ProtectionText | null {
  const pauseAdvice = `${role === 'provider' ? 'Pause the work' : 'Ask the provider to pause'}, but note that deadlines keep running.`;
  const refundAdvice =
    role === 'provider'
      ? 'Don’t start work. Refund each milestone, then make a new agreement.'
      : `Ask the provider to refund each milestone, or take it back ${GRACE_PERIOD_DAYS} days after its deadline.`;
  const owedAmount = format.formatAmount(sumMilestonesByOutcome(milestones).held, assetCode);
  const texts = {
    frozen: {
      icon: 'snow-outline',
      title: 'The funds are frozen',
      message: `Nothing can be paid or refunded until the company behind ${assetCode} lifts its freeze. ${pauseAdvice}`,
    },
    shortfall: {
      icon: 'warning-outline',
      title: 'Money is missing',
      message: `The company behind ${assetCode} took money back, leaving ${format.formatAmount(escrow.balance)} of ${owedAmount}. ${pauseAdvice}`,
    },
    unverified: {
      icon: 'help-circle-outline',
      title: 'The deposit couldn’t be verified',
      message: `It was made while Tramo was offline. ${refundAdvice}`,
    },
  } as const;
  return escrow.problem && { tone: 'danger', ...texts[escrow.problem] };
}
