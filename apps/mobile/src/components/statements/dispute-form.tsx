import { getOtherRole, HOUR_MS, toEpochMs } from '@tramo/domain';
import type { ReactNode } from 'react';
import { useTextContext } from '../../hooks/use-text-context';
import type { MilestoneProps } from '../milestones/milestone-loader';
import { Notice } from '../ui';
import { StatementForm } from './statement-form';

function DisputeNotice({ agreement, milestone }: MilestoneProps): ReactNode {
  const { format, now, role } = useTextContext(agreement);
  const { status, dispute, reviewEndsAt } = milestone;
  if (status === 'Disputed' && dispute?.openedBy !== role) {
    return (
      <Notice icon="flag-outline" title={`The ${getOtherRole(role)} opened a dispute first`}>
        Send what you wrote as your side of it.
      </Notice>
    );
  }

  const remainingMs = toEpochMs(reviewEndsAt ?? now) - now.getTime();
  if (status !== 'Delivered' || remainingMs <= 0 || remainingMs >= HOUR_MS) return null;
  return (
    <Notice icon="alarm-outline" title={`${format.formatDuration(remainingMs)} left to open it`}>
      A short reason is enough. You can add more afterwards.
    </Notice>
  );
}

/** Becomes the statement form, with the same draft, if a dispute opens while the user is writing. */
export function DisputeForm(props: MilestoneProps): ReactNode {
  const kind = props.milestone.status === 'Disputed' ? 'statement' : 'dispute';
  return <StatementForm kind={kind} notice={<DisputeNotice {...props} />} {...props} />;
}
