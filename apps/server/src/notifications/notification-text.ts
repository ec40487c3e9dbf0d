import { formatAmount, getAssetCode, getOtherRole, GRACE_PERIOD_DAYS } from '@tramo/domain';
import type { Escrow, NotificationType } from '@tramo/domain/schemas';
import type { NoticeContext } from './notice.ts';

export interface NotificationText {
  title: string;
  body: string;
}

/** The phrases that every message is built from. */
interface Phrases {
  isClient: boolean;
  /** Starts a sentence: a name, "Your client" or "Your provider". */
  counterparty: string;
  /** The quoted title of the milestone, or of the agreement. */
  work: string;
  amount: string;
  assetCode: string;
}

type TextBuilder = (phrases: Phrases, context: NoticeContext) => NotificationText;

const TEXT_BUILDERS: Record<NotificationType, TextBuilder> = {
  accepted: ({ isClient, counterparty, work }) => ({
    title: 'Agreement accepted',
    body: isClient
      ? `${counterparty} accepted ${work}. Fund it so that the work can start.`
      : `${counterparty} accepted ${work}. It isn’t funded yet: wait for “Funds protected” before you start.`,
  }),
  funded: ({ isClient, work, amount }) => ({
    title: 'Funds protected',
    body: `${amount} is locked for ${work}. ${isClient ? 'Your provider' : 'You'} can start the work.`,
  }),
  protectionLost: (phrases, { agreement }) => ({
    title: 'Funds not protected',
    body: describeEscrowProblem(phrases, agreement.escrowProblem),
  }),
  protectionRestored: ({ work }) => ({
    title: 'Funds protected again',
    body: `The money locked for ${work} can be paid again, so the work can continue.`,
  }),
  delivered: ({ counterparty, work, amount }, { agreement: { autoRelease, reviewDays } }) => ({
    title: 'Delivery ready for review',
    body:
      `${counterparty} delivered ${work}. Approve it, or open a dispute within ` +
      `${reviewDays === 1 ? '1 day' : `${reviewDays} days`} of the delivery.` +
      (autoRelease ? ` After that, ${amount} is released automatically.` : ''),
  }),
  reviewEnding: ({ work, amount }, { agreement }) => ({
    title: 'Review ends soon',
    body:
      `You have less than 24 hours to review ${work}. After that, ` +
      (agreement.autoRelease ? `${amount} is released automatically.` : 'you can no longer open a dispute.'),
  }),
  deadlineNear: ({ work }) => ({
    title: 'Deadline is near',
    body:
      `${work} is due in less than 24 hours. Record your delivery in Tramo: without one, ` +
      `your client can take the money back ${GRACE_PERIOD_DAYS} days after the deadline.`,
  }),
  disputed: ({ counterparty, work, amount }) => ({
    title: 'Dispute opened',
    body: `${counterparty} opened a dispute on ${work}. ${amount} stays locked until it’s settled. Add your side and any files.`,
  }),
  statementAdded: ({ counterparty, work }) => ({
    title: 'New statement',
    body: `${counterparty} added a statement to the dispute on ${work}.`,
  }),
  decided: (phrases, { milestone }) => ({
    title: 'Decision made',
    body: `An administrator decided on ${phrases.work}. ${describeSettlement(phrases, milestone?.status === 'Refunded')}.`,
  }),
  released: (phrases) => ({
    title: phrases.isClient ? 'Payment released' : 'You’ve been paid',
    body: `${describeSettlement(phrases, false)} for ${phrases.work}.`,
  }),
  refunded: (phrases) => ({
    title: phrases.isClient ? 'You’ve been refunded' : 'Milestone refunded',
    body: `${describeSettlement(phrases, true)} for ${phrases.work}.`,
  }),
  payoutFailed: (phrases, context) => ({
    title: 'Payment delayed',
    body: `${phrases.amount} for ${phrases.work} couldn’t be paid yet. ${describePayoutProblem(phrases, context)}`,
  }),
  approvalBlocked: ({ counterparty, work, amount, assetCode }) => ({
    title: 'A payment is waiting for you',
    body:
      `${counterparty} wants to pay you ${amount} for ${work}, but your wallet can’t receive ${assetCode}. ` +
      'Add it on Home, or check whether it’s frozen or at its limit. Then ask them to approve again.',
  }),
  expired: ({ work }) => ({
    title: 'Agreement expired',
    body: `${work} wasn’t funded before its first deadline, so no money moved. Duplicate it to start again with new dates.`,
  }),
};

export function buildNotificationText(context: NoticeContext): NotificationText {
  const { agreement, milestone, role, counterpartyName } = context;
  const isClient = role === 'client';
  const phrases = {
    isClient,
    counterparty: counterpartyName ?? (isClient ? 'Your provider' : 'Your client'),
    work: `“${(milestone ?? agreement).title}”`,
    amount: formatNoticeAmount(context),
    assetCode: getAssetCode(agreement.assetId),
  };
  return TEXT_BUILDERS[context.type](phrases, context);
}

export function formatNoticeAmount({ agreement, milestone }: NoticeContext): string {
  return `${formatAmount(milestone?.amount ?? agreement.total, 'en-US')} ${getAssetCode(agreement.assetId)}`;
}

function describeSettlement({ isClient, amount }: Phrases, isRefund: boolean): string {
  return isRefund
    ? `${amount} was returned to ${isClient ? 'your wallet' : 'your client'}`
    : `${amount} was paid to ${isClient ? 'your provider' : 'your wallet'}`;
}

function describeEscrowProblem({ isClient, work, assetCode }: Phrases, problem: Escrow['problem']): string {
  if (problem === 'unverified') {
    return (
      `${work} was funded while Tramo was offline, so the deposit couldn’t be verified. ` +
      (isClient
        ? `Ask your provider to refund it, or take back each undelivered milestone ${GRACE_PERIOD_DAYS} days after its deadline.`
        : 'Don’t start the work: refund each milestone, and ask your client to fund a new agreement.')
    );
  }
  const cause =
    problem === 'frozen'
      ? `froze the money locked for ${work}. Nothing can be paid or refunded until they lift the freeze.`
      : `took money out of ${work}. What is left doesn’t cover the unpaid milestones.`;
  return `The issuer of ${assetCode} ${cause}${isClient ? '' : ' Pause the work.'}`;
}

function describePayoutProblem({ assetCode }: Phrases, { milestone, role }: NoticeContext): string {
  const [wallet, owner] =
    milestone?.payoutRecipient === role
      ? ['Your wallet', 'you']
      : [`Your ${getOtherRole(role)}’s wallet`, 'they'];
  switch (milestone?.payoutProblem) {
    case 'accountMissing':
      return `${wallet} isn’t active. The payment goes through once ${owner} activate it.`;
    case 'trustlineMissing':
      return `${wallet} can’t receive ${assetCode}. The payment goes through once ${owner} add ${assetCode}.`;
    case 'trustlineFull':
      return `${wallet} is at its ${assetCode} limit. The payment goes through once ${owner} raise it or send some out.`;
    case 'recipientFrozen':
      return `${wallet} is frozen by the issuer of ${assetCode}. The payment goes through once the issuer lifts that.`;
    case 'escrowFrozen':
      return `The issuer of ${assetCode} froze or took back the locked funds. Only the issuer can undo that.`;
    default:
      return 'The money is still locked, and Tramo keeps trying.';
  }
}
