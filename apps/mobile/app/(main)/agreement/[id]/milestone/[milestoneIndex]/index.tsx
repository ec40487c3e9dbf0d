import type { ReactNode } from 'react';
import { MilestoneDetail } from '../../../../../../src/components/milestones/milestone-detail';
import { MilestoneLoader } from '../../../../../../src/components/milestones/milestone-loader';

export default function MilestoneScreen(): ReactNode {
  return <MilestoneLoader>{(loaded) => <MilestoneDetail {...loaded} />}</MilestoneLoader>;
}
