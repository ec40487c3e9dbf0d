import {
  isMilestoneSettled,
  type MilestoneAction,
  type Role,
  type StoredAgreementStatus,
} from '@tramo/domain';
import type { MilestoneEntity } from '../../agreements/milestone.entity.ts';
import { ApiException } from '../../common/api.exception.ts';

// @tramo/domain decides which actions are allowed. This file only explains a refusal to the user.

export type PartyAction = Exclude<MilestoneAction, 'resolve'>;

interface ActionText {
  /** Null when both parties may act. */
  role: Role | null;
  verbPhrase: string;
  condition: string;
}

const ACTION_TEXTS: Record<PartyAction, ActionText> = {
  recordDelivery: {
    role: 'provider',
    verbPhrase: 'record delivery',
    condition: 'once, and before the grace period ends',
  },
  approve: {
    role: 'client',
    verbPhrase: 'approve a milestone',
    condition: 'after it is delivered or its grace period ends',
  },
  release: {
    role: null,
    verbPhrase: 'claim a payment',
    condition: 'with automatic release on, after an undisputed review period',
  },
  openDispute: {
    role: null,
    verbPhrase: 'open a dispute',
    condition: 'once, during the review period that follows delivery',
  },
  refund: { role: 'provider', verbPhrase: 'refund a milestone', condition: 'before it is paid' },
  reclaim: {
    role: 'client',
    verbPhrase: 'take back a milestone’s money',
    condition: 'if nothing is delivered by the end of the grace period',
  },
};

const FUNDING_MESSAGES: Partial<Record<StoredAgreementStatus, string>> = {
  Draft: 'The provider has to accept this agreement before you can fund it.',
  Accepted: 'The first deadline has passed, so this agreement can no longer be funded.',
  Cancelled: 'This agreement was cancelled, so it can no longer be funded.',
};

export function createFundingRefusal(status: StoredAgreementStatus, role: Role): ApiException {
  if (role !== 'client') return new ApiException(403, 'wrong_role', 'Only the client can fund an agreement.');
  return new ApiException(
    409,
    'action_unavailable',
    FUNDING_MESSAGES[status] ?? 'This agreement is already funded.',
  );
}

export function createMilestoneRefusal(
  action: PartyAction,
  milestone: MilestoneEntity,
  role: Role,
): ApiException {
  const text = ACTION_TEXTS[action];
  if (text.role !== null && text.role !== role) {
    return new ApiException(403, 'wrong_role', `Only the ${text.role} can ${text.verbPhrase}.`);
  }
  return new ApiException(409, 'action_unavailable', explainMilestoneState(text, milestone));
}

function explainMilestoneState(
  { verbPhrase, condition }: ActionText,
  { agreement, status }: MilestoneEntity,
): string {
  if (isMilestoneSettled(status)) return `This milestone was already ${status.toLowerCase()}.`;
  if (agreement.fundedAt === null) return `You can ${verbPhrase} only once the funds are protected.`;
  return `You can ${verbPhrase} only ${condition}.`;
}
