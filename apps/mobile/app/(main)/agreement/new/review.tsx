import type { ReactNode } from 'react';
import { DraftLoader } from '../../../../src/components/new-agreement/draft-loader';
import { ReviewStep } from '../../../../src/components/new-agreement/review-step';

export default function NewAgreementReviewScreen(): ReactNode {
  return <DraftLoader>{(form) => <ReviewStep {...form} />}</DraftLoader>;
}
