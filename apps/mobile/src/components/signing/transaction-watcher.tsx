import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useFormat } from '../../hooks/use-format';
import { syncSubmission } from '../../services/signing/submit-transaction';
import { isInFlight, useSubmissionStore, type Submission } from '../../stores/submission-store';
import { playHaptic } from '../ui';
import { getSubmissionTitle } from './signing-text';

const POLL_INTERVAL_MS = 1000;

function SubmissionPoller({ submission }: { submission: Submission }): ReactNode {
  const format = useFormat();

  async function pollSubmission(): Promise<Submission['status']> {
    const { status, failure } = await syncSubmission(submission);
    if (status !== 'pending') {
      playHaptic(status === 'confirmed' ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(
        getSubmissionTitle({ ...submission, status, failure }, format),
      );
    }
    return status;
  }

  useQuery({
    queryKey: ['submission', submission.hash],
    queryFn: pollSubmission,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { persist: false },
  });
  return null;
}

/** Follows the signed transaction to its result on any screen, and resumes after a restart. */
export function TransactionWatcher(): ReactNode {
  const submission = useSubmissionStore((state) => state.submission);
  return submission && isInFlight(submission) ? <SubmissionPoller submission={submission} /> : null;
}
