import type { ReactNode } from 'react';
import { useTextContext } from '../../hooks/use-text-context';
import { StatementBody } from '../statements/statement-body';
import { Card, SectionLabel, Text } from '../ui';
import type { MilestoneProps } from './milestone-loader';

export function DeliverySection({ agreement, milestone }: MilestoneProps): ReactNode {
  const { format, now } = useTextContext(agreement);
  if (!milestone.deliveredAt) return null;

  return (
    <>
      <SectionLabel>Delivered {format.formatRelativeDateTime(milestone.deliveredAt, now)}</SectionLabel>
      <Card>
        {milestone.delivery ? (
          <StatementBody agreement={agreement} milestone={milestone} statement={milestone.delivery} />
        ) : (
          <Text color="secondary">
            This delivery was recorded outside Tramo or while Tramo was offline, so it has no note or files
            here.
          </Text>
        )}
      </Card>
    </>
  );
}
