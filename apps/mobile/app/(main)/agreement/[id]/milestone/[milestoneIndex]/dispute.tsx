import type { ReactNode } from 'react';
import { MilestoneLoader } from '../../../../../../src/components/milestones/milestone-loader';
import { StatementForm } from '../../../../../../src/components/statements/statement-form';

export default function OpenDisputeScreen(): ReactNode {
  return <MilestoneLoader>{(loaded) => <StatementForm kind="dispute" {...loaded} />}</MilestoneLoader>;
}
