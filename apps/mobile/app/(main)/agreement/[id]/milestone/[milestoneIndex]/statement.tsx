import type { ReactNode } from 'react';
import { MilestoneLoader } from '../../../../../../src/components/milestones/milestone-loader';
import { StatementForm } from '../../../../../../src/components/statements/statement-form';

export default function AddStatementScreen(): ReactNode {
  return <MilestoneLoader>{(loaded) => <StatementForm kind="statement" {...loaded} />}</MilestoneLoader>;
}
