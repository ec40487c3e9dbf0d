import type { ReactNode } from 'react';
import { MilestoneLoader } from '../../../../../../src/components/milestones/milestone-loader';
import { DisputeForm } from '../../../../../../src/components/statements/dispute-form';

export default function OpenDisputeScreen(): ReactNode {
  return <MilestoneLoader>{(loaded) => <DisputeForm {...loaded} />}</MilestoneLoader>;
}
