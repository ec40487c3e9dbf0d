import type { Role } from '@tramo/domain';
import type { NotificationType } from '@tramo/domain/schemas';
import { Any, type EntityManager, IsNull, Not } from 'typeorm';
import { type AgreementParties, getPartyRole } from '../agreements/agreement-access.ts';
import { AgreementEntity } from '../agreements/agreement.entity.ts';
import { MilestoneEntity } from '../agreements/milestone.entity.ts';
import { StatementEntity, type StatementKind } from '../disputes/statement.entity.ts';
import { ProfileEntity } from '../profiles/profile.entity.ts';

/** Something that happened to an agreement, and the parties to tell. */
export interface Notice {
  type: NotificationType;
  agreementId: string;
  milestoneId?: string | null;
  /** The statement of a `statementAdded` notice. */
  statementId?: string;
  /** Distinguishes notices of a type that one agreement or milestone can have more than once. */
  occurrenceId?: string | null;
  /** Public keys. */
  recipients: string[];
}

/** One recipient's view of a notice, with the rows that its wording needs. */
export interface NoticeContext {
  type: NotificationType;
  occurrenceKey: string;
  role: Role;
  recipient: Pick<ProfileEntity, 'publicKey' | 'email' | 'notificationPreferences'>;
  counterpartyName: string | null;
  agreement: AgreementEntity;
  milestone: MilestoneEntity | undefined;
  /** The delivery note, dispute reason or later statement that the notice is about. */
  statementText: string | undefined;
}

const QUOTED_STATEMENT_KINDS: Partial<Record<NotificationType, StatementKind>> = {
  delivered: 'delivery',
  disputed: 'dispute',
};

export function listPartyKeys({ clientPubKey, providerPubKey }: AgreementParties): string[] {
  return [clientPubKey, providerPubKey].filter((publicKey) => publicKey !== null);
}

export async function loadNoticeContexts(
  manager: EntityManager,
  notices: Notice[],
): Promise<NoticeContext[]> {
  const milestoneIds = Any(notices.flatMap((notice) => notice.milestoneId ?? []));
  const agreements = await manager.findBy(AgreementEntity, {
    id: Any(notices.map((notice) => notice.agreementId)),
  });
  const milestones = await manager.findBy(MilestoneEntity, { id: milestoneIds });
  const statements = await manager.findBy(StatementEntity, {
    milestoneId: milestoneIds,
    confirmedAt: Not(IsNull()),
  });
  const profiles = await manager.findBy(ProfileEntity, {
    publicKey: Any(agreements.flatMap(listPartyKeys)),
  });

  return agreements.flatMap((agreement) => {
    const parties = profiles.filter((profile) => getPartyRole(agreement, profile.publicKey));
    return notices
      .filter((notice) => notice.agreementId === agreement.id)
      .flatMap((notice) => {
        const milestone = milestones.find(({ id }) => id === notice.milestoneId);
        const statementText = statements.find((statement) => isQuotedBy(notice, statement))?.text;
        return buildContexts(notice, parties, { agreement, milestone, statementText });
      });
  });
}

function buildContexts(
  notice: Notice,
  parties: ProfileEntity[],
  subject: Pick<NoticeContext, 'agreement' | 'milestone' | 'statementText'>,
): NoticeContext[] {
  return parties
    .filter((party) => notice.recipients.includes(party.publicKey))
    .map((recipient) => ({
      ...subject,
      type: notice.type,
      occurrenceKey: getOccurrenceKey(notice),
      role: recipient.publicKey === subject.agreement.clientPubKey ? 'client' : 'provider',
      recipient,
      counterpartyName: parties.find((party) => party !== recipient)?.displayName ?? null,
    }));
}

function getOccurrenceKey(notice: Notice): string {
  const key = `${notice.type}:${notice.statementId ?? notice.milestoneId ?? notice.agreementId}`;
  return notice.occurrenceId ? `${key}:${notice.occurrenceId}` : key;
}

function isQuotedBy(notice: Notice, statement: StatementEntity): boolean {
  if (notice.statementId) return statement.id === notice.statementId;
  return (
    statement.milestoneId === notice.milestoneId && statement.kind === QUOTED_STATEMENT_KINDS[notice.type]
  );
}
