import type { ReactNode } from 'react';
import { DraftLoader } from '../../../../src/components/new-agreement/draft-loader';
import { MilestonesStep } from '../../../../src/components/new-agreement/milestones-step';

export default function NewAgreementMilestonesScreen(): ReactNode {
  return <DraftLoader>{(form) => <MilestonesStep {...form} />}</DraftLoader>;
}
