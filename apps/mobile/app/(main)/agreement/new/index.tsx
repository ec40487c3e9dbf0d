import type { ReactNode } from 'react';
import { DraftLoader } from '../../../../src/components/new-agreement/draft-loader';
import { BasicsStep } from '../../../../src/components/new-agreement/basics-step';

export default function NewAgreementBasicsScreen(): ReactNode {
  return <DraftLoader>{(form) => <BasicsStep {...form} />}</DraftLoader>;
}
