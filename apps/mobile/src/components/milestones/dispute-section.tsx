import type { ReactNode } from 'react';
import { describeParty } from '../../agreements/parties';
import { useTextContext } from '../../hooks/use-text-context';
import { capitalizeText } from '../../utils/text';
import { PartyAvatar } from '../agreements/party-avatar';
import { StatementBody } from '../statements/statement-body';
import { Card, RowContent, SectionLabel, Text } from '../ui';
import type { MilestoneProps } from './milestone-loader';

export function DisputeSection({ agreement, milestone }: MilestoneProps): ReactNode {
  const { format, now, role } = useTextContext(agreement);
  const { dispute } = milestone;
  if (!dispute || (!dispute.openedBy && dispute.statements.length === 0)) return null;

  return (
    <>
      <SectionLabel>
        {dispute.openedBy ? `Dispute opened by ${describeParty(dispute.openedBy, role)}` : 'Dispute'}
      </SectionLabel>
      {dispute.statements.length === 0 && (
        <Card>
          <Text color="secondary">
            This dispute was opened outside Tramo, and nobody has added a statement.
          </Text>
        </Card>
      )}
      {dispute.statements.map((statement) => (
        <Card key={statement.id}>
          <RowContent
            leading={
              <PartyAvatar
                party={agreement[statement.authorRole]}
                tone={statement.authorRole === role ? 'neutral' : 'accent'}
              />
            }
            title={capitalizeText(describeParty(statement.authorRole, role))}
            subtitle={capitalizeText(format.formatRelativeDateTime(statement.createdAt, now))}
          />
          <StatementBody agreement={agreement} milestone={milestone} statement={statement} />
        </Card>
      ))}
    </>
  );
}
