import { getOtherRole, type NextStep, type NextStepKind } from '@tramo/domain';
import type { IconName } from '../components/ui';
import type { Tone } from '../constants/theme';
import type { TextContext } from './text-context';

export const NEXT_STEP_ICONS: Record<NextStepKind, { icon: IconName; tone: Tone }> = {
  accept: { icon: 'link-outline', tone: 'accent' },
  fund: { icon: 'wallet-outline', tone: 'accent' },
  confirmFunding: { icon: 'time-outline', tone: 'accent' },
  deliver: { icon: 'cube-outline', tone: 'accent' },
  deliverLate: { icon: 'alarm-outline', tone: 'warning' },
  reclaim: { icon: 'arrow-undo-outline', tone: 'warning' },
  review: { icon: 'hourglass-outline', tone: 'accent' },
  reviewLate: { icon: 'alarm-outline', tone: 'warning' },
  release: { icon: 'lock-open-outline', tone: 'accent' },
  respond: { icon: 'flag-outline', tone: 'danger' },
  decide: { icon: 'flag-outline', tone: 'danger' },
};

interface NextStepText {
  /** A few words, for a list row. */
  summary: string;
  title: string;
  /** The due time and what happens at it. */
  detail: string;
}

interface StepValues extends TextContext {
  isViewerTurn: boolean;
  actor: NextStep['actor'];
  dueDay: string;
  dueTime: string;
  timeLeft: string;
  isPastDue: boolean;
}

const STEP_TEXTS: Record<NextStepKind, (values: StepValues) => NextStepText> = {
  accept: ({ isViewerTurn, actor, dueTime }) => ({
    summary: 'Waiting for acceptance',
    title: isViewerTurn ? 'Your turn to accept' : `Waiting for the ${actor} to accept`,
    detail: `Expires if not funded by ${dueTime}`,
  }),
  fund: ({ isViewerTurn, dueTime }) => ({
    summary: isViewerTurn ? 'Waiting for you to fund' : 'Waiting for funding',
    title: isViewerTurn ? 'Your turn to fund' : 'Waiting for the client to fund',
    detail: `Expires if not funded by ${dueTime}`,
  }),
  confirmFunding: () => ({
    summary: 'Confirming the deposit',
    title: 'Confirming the deposit',
    detail: 'This usually takes a few seconds',
  }),
  deliver: ({ isViewerTurn, dueDay, dueTime, timeLeft }) => ({
    summary: isViewerTurn ? `Deliver by ${dueDay}` : `Delivery due ${dueDay}`,
    title: isViewerTurn ? `${timeLeft} left to deliver` : 'The provider’s turn to deliver',
    detail: `Due ${dueTime}`,
  }),
  deliverLate: ({ isViewerTurn, dueTime, timeLeft }) => ({
    summary: isViewerTurn ? `Late · ${timeLeft} to deliver` : 'Delivery is late',
    title: isViewerTurn ? `Past due: ${timeLeft} left to deliver` : 'The delivery is late',
    detail: `Without a delivery by ${dueTime}, ${isViewerTurn ? 'the client' : 'you'} can take the money back`,
  }),
  reclaim: ({ isViewerTurn }) => ({
    summary: isViewerTurn ? 'You can take it back' : 'Not delivered in time',
    title: 'Not delivered in time',
    detail: `${isViewerTurn ? 'You' : 'The client'} can take the money back, or pay anyway`,
  }),
  review: ({ isViewerTurn, autoRelease, dueTime, timeLeft }) => ({
    summary: isViewerTurn ? `Review within ${timeLeft}` : `Review ends in ${timeLeft}`,
    title: isViewerTurn ? `${timeLeft} left to review` : `The client has ${timeLeft} to review`,
    detail: autoRelease
      ? `Releases automatically ${dueTime}`
      : `Released only on approval. Disputes close ${dueTime}`,
  }),
  reviewLate: ({ isViewerTurn, dueTime, isPastDue }) => ({
    summary: isViewerTurn ? 'Waiting for your approval' : 'Waiting for approval',
    title: isViewerTurn ? 'Your approval is overdue' : 'Waiting for the client to approve',
    detail: `The review period ended, so disputes are closed. ${isPastDue ? 'Now' : `From ${dueTime},`} an administrator can decide`,
  }),
  release: ({ role }) => ({
    summary: 'Payment is due',
    title: 'The payment is due',
    detail: `The review period ended, so disputes are closed. It releases automatically${role === 'provider' ? ', or you can claim it now' : ''}`,
  }),
  respond: (values) =>
    values.isViewerTurn
      ? {
          summary: 'Your turn to respond',
          title: 'Your turn to respond',
          detail: `The ${getOtherRole(values.role)} opened a dispute. An administrator can decide at any time`,
        }
      : STEP_TEXTS.decide(values),
  decide: ({ role }) => ({
    summary: 'With the administrator',
    title: 'An administrator is reviewing',
    detail: `The money stays locked until they decide. You can end it sooner by ${role === 'client' ? 'approving' : 'refunding'}`,
  }),
};

export function describeNextStep(step: NextStep, context: TextContext): NextStepText {
  const { format, now, role } = context;
  const dueAt = step.dueAt ?? now;
  return STEP_TEXTS[step.kind]({
    ...context,
    actor: step.actor,
    isViewerTurn: step.actor === role,
    dueDay: format.formatShortDate(dueAt, now),
    dueTime: format.formatRelativeDateTime(dueAt, now),
    timeLeft: format.formatDuration(dueAt.getTime() - now.getTime()),
    isPastDue: dueAt <= now,
  });
}
