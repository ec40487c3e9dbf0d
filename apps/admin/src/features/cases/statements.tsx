import { type Role, shortenAddress } from '@tramo/domain';
import type { CaseDetail, Milestone, Party, Statement } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { CopyButton } from '../../components/copy-button.tsx';
import { Avatar, Card, Grid, ListRow, Pill, Text, UserText } from '../../components/ui/index.ts';
import { formatDateTime } from '../../format.ts';
import { EvidenceGallery } from './evidence-gallery.tsx';
import { IntegrityNotice } from './integrity-notice.tsx';
import { ROLE_NAMES } from './labels.ts';
import { useStatementChecksQuery } from './queries.ts';

interface StatementEntry {
  role: Role;
  kind: 'delivery' | 'dispute' | 'statement';
  /** null when the party called the contract directly, or when the event was lost to RPC retention. */
  statement: Statement | null;
}

function listEntries({ delivery, dispute }: Milestone): StatementEntry[] {
  const statements = dispute?.statements ?? [];
  const reason = statements.find(({ authorRole }) => authorRole === dispute?.openedBy) ?? null;
  const entries: StatementEntry[] = [{ role: 'provider', kind: 'delivery', statement: delivery }];
  if (dispute?.openedBy) entries.push({ role: dispute.openedBy, kind: 'dispute', statement: reason });
  for (const statement of statements) {
    if (statement !== reason) entries.push({ role: statement.authorRole, kind: 'statement', statement });
  }
  return entries;
}

interface StatementCardProps extends StatementEntry {
  author: Party | null;
  isAltered: boolean;
}

function StatementCard({ role, kind, statement, author, isAltered }: StatementCardProps): ReactNode {
  return (
    <Card as="li">
      <ListRow
        as="div"
        leading={
          <Avatar tone={role === 'provider' ? 'accent' : 'danger'}>{ROLE_NAMES[role].charAt(0)}</Avatar>
        }
        title={`${ROLE_NAMES[role]}’s ${kind}`}
        caption={
          author && <CopyButton value={author.publicKey}>{shortenAddress(author.publicKey)}</CopyButton>
        }
      />
      {isAltered && <Pill tone="danger">Does not match its hash</Pill>}
      {statement ? (
        <>
          <UserText>{statement.text}</UserText>
          <EvidenceGallery files={statement.evidence} />
          <Text variant="caption">
            {author?.displayName && (
              <>
                <bdi>{author.displayName}</bdi> ·{' '}
              </>
            )}
            {formatDateTime(statement.createdAt)}
          </Text>
        </>
      ) : (
        <Text variant="secondary">It is recorded on the network, but Tramo has no text or files for it.</Text>
      )}
    </Card>
  );
}

function describeMissingResponse({
  status,
  dispute,
  disputeRespondent,
  reviewEndsAt,
}: Milestone): string | null {
  if (status === 'Delivered') {
    return reviewEndsAt && `The client has not answered. Review deadline: ${formatDateTime(reviewEndsAt)}.`;
  }
  if (dispute?.status !== 'Open') return null;
  if (!dispute.openedBy)
    return 'The milestone is disputed on the network, but Tramo has no record of by whom or why.';
  return disputeRespondent && `The ${disputeRespondent} has not answered the dispute yet.`;
}

export function Statements({ detail: { agreement, milestone } }: { detail: CaseDetail }): ReactNode {
  const entries = listEntries(milestone);
  const statements = entries.flatMap(({ statement }) => statement ?? []);
  const checksQuery = useStatementChecksQuery(milestone.id, statements.length);
  const alteredChecks = checksQuery.data?.filter((check) => !check.isIntact) ?? [];
  const missingResponse = describeMissingResponse(milestone);

  return (
    <>
      <Grid as="ul" aria-label="Statements">
        {entries.map((entry) => (
          <StatementCard
            key={entry.statement?.id ?? entry.kind}
            {...entry}
            author={agreement[entry.role]}
            isAltered={alteredChecks.some(({ statementId }) => statementId === entry.statement?.id)}
          />
        ))}
      </Grid>
      {missingResponse && (
        <Card>
          <Text variant="secondary">{missingResponse}</Text>
        </Card>
      )}
      {statements.length > 0 && <IntegrityNotice statements={statements} query={checksQuery} />}
    </>
  );
}
