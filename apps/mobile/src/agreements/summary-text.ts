import { getNextStep, type NextStep } from '@tramo/domain';
import type { AgreementSummary } from '@tramo/domain/schemas';
import type { IconName } from '../components/ui';
import type { Tone } from '../constants/theme';
import { describeNextStep, NEXT_STEP_ICONS } from './next-step-text';
import { hasEscrowProblem } from './status-tones';
import type { TextContext } from './text-context';

const DECISION_STEP: NextStep = { kind: 'decide', actor: 'administrator', dueAt: null };

interface SummaryText {
  text: string;
  icon: IconName;
  tone: Tone;
  needsAttention: boolean;
}

/** Returns the one line that a list shows about the progress of `agreement`. */
export function summarizeAgreement(agreement: AgreementSummary, context: TextContext): SummaryText {
  const { format, now, role } = context;
  if (hasEscrowProblem(agreement)) {
    return { text: 'Check the deposit', icon: 'warning-outline', tone: 'danger', needsAttention: true };
  }
  const nextStep = getNextStep(agreement, role, now);
  if (!nextStep) {
    const text = `Created ${format.formatShortDate(agreement.createdAt, now)}`;
    return { text, icon: 'archive-outline', tone: 'neutral', needsAttention: false };
  }
  const needsAttention = nextStep.actor === role;
  const step = agreement.status === 'Disputed' && !needsAttention ? DECISION_STEP : nextStep;
  return { text: describeNextStep(step, context).summary, ...NEXT_STEP_ICONS[step.kind], needsAttention };
}
