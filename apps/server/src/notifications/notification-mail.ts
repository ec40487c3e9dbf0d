import type { NotificationType } from '@tramo/domain/schemas';
import type { MailContent, MailTone } from '../mail/mail.layout.ts';
import type { NoticeContext } from './notice.ts';
import { buildNotificationText, formatNoticeAmount } from './notification-text.ts';

interface MailStyle {
  label: string;
  tone: MailTone;
  actionLabel?: string;
}

const MAIL_STYLES: Record<NotificationType, MailStyle> = {
  accepted: { label: 'Not protected yet', tone: 'warning' },
  funded: { label: 'Protected', tone: 'success', actionLabel: 'Check it in Tramo' },
  protectionLost: { label: 'Not protected', tone: 'danger' },
  protectionRestored: { label: 'Protected', tone: 'success', actionLabel: 'Check it in Tramo' },
  delivered: { label: 'Your turn', tone: 'accent', actionLabel: 'Review the delivery' },
  reviewEnding: { label: 'Your turn', tone: 'warning', actionLabel: 'Review the delivery' },
  deadlineNear: { label: 'Your turn', tone: 'warning', actionLabel: 'Record delivery' },
  disputed: { label: 'Disputed', tone: 'danger', actionLabel: 'Add your side' },
  statementAdded: { label: 'Disputed', tone: 'danger', actionLabel: 'Open the dispute' },
  decided: { label: 'Decided', tone: 'accent', actionLabel: 'See the decision' },
  released: { label: 'Released', tone: 'success' },
  refunded: { label: 'Refunded', tone: 'accent' },
  payoutFailed: { label: 'Needs attention', tone: 'warning' },
  approvalBlocked: { label: 'Needs attention', tone: 'warning' },
  expired: { label: 'Expired', tone: 'warning' },
};

// The server does not know a recipient's time zone, so every time names its own.
const timeFormat = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});

export function shouldSendEmail(context: NoticeContext): boolean {
  const { reminderEmails, updateEmails } = context.recipient.notificationPreferences;
  const isReminder = context.type === 'reviewEnding' || context.type === 'deadlineNear';
  return isMandatory(context) || (isReminder ? reminderEmails : updateEmails);
}

export function buildNotificationMail(context: NoticeContext, agreementUrl: string): MailContent {
  const { title, body } = buildNotificationText(context);
  const { actionLabel = 'Open the agreement', ...badge } = MAIL_STYLES[context.type];
  const quote = context.type === 'decided' ? context.milestone?.adminNote : context.statementText;
  return {
    subject: `${title}: ${context.agreement.title}`,
    badge,
    heading: title,
    paragraphs: [body],
    quote: quote ?? undefined,
    details: listDetails(context),
    action: { label: actionLabel, url: agreementUrl },
    footnote: isMandatory(context)
      ? 'Tramo always emails a delivery that can be paid automatically.'
      : 'You can turn these emails off in Tramo, under Settings.',
  };
}

/** Missing this email could cost the client money, so no preference turns it off. */
function isMandatory({ type, agreement }: NoticeContext): boolean {
  return type === 'delivered' && agreement.autoRelease;
}

function listDetails(context: NoticeContext): MailContent['details'] {
  const { type, agreement, milestone } = context;
  const isInReview = type === 'delivered' || type === 'reviewEnding';
  const values = {
    Agreement: agreement.title,
    Milestone: milestone && `${milestone.index + 1}. ${milestone.title}`,
    [milestone ? 'Amount' : 'Total']: formatNoticeAmount(context),
    'Review ends': isInReview && milestone?.reviewEndsAt && formatTime(milestone.reviewEndsAt),
    Deadline: type === 'deadlineNear' && milestone && formatTime(milestone.deadline),
  };
  return Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function formatTime(time: Date): string {
  return `${timeFormat.format(time)} UTC`;
}
