import { DAY_MS } from '@tramo/domain';
import type { SendIntent } from '@tramo/domain/schemas';

import { isOutcomeUnknown, type Submission } from '../stores/submission-store';

/** Whether `submission` paid, or may have paid, the same amount to the same address within a day. */
export function isRepeatedPayment(payment: SendIntent, submission: Submission, now: Date): boolean {
  const { request, status, signedAt } = submission;
  return (
    request.type === 'send' &&
    request.destination === payment.destination &&
    request.assetId === payment.assetId &&
    request.amount === payment.amount &&
    (status === 'confirmed' || isOutcomeUnknown(submission)) &&
    now.getTime() - Date.parse(signedAt) < DAY_MS
  );
}
