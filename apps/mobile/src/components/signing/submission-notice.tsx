import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormat } from '../../hooks/use-format';
import { isInFlight, useSubmissionStore } from '../../stores/submission-store';
import { Notice } from '../ui';
import { getSubmissionTitle } from './signing-text';

function openStatusScreen(): void {
  router.navigate('/sign/status');
}

/**
 * Reports a transaction whose status screen the user has left. With `agreementId` it reports only
 * that agreement's failures, because the agreement shows its own pending state.
 */
export function SubmissionNotice({ agreementId }: { agreementId?: string }): ReactNode {
  const format = useFormat();
  const submission = useSubmissionStore((state) => state.submission);
  if (!submission) return null;

  const { request } = submission;
  if (agreementId && !('agreement' in request && request.agreement.id === agreementId)) return null;

  const title = getSubmissionTitle(submission, format);
  if (submission.status === 'failed' && !submission.isResultSeen) {
    return (
      <Notice
        tone="danger"
        title={title}
        action={{ label: 'See what happened', onPress: openStatusScreen }}
      />
    );
  }
  if (agreementId || !isInFlight(submission)) return null;
  return (
    <Notice icon="time-outline" title={title} action={{ label: 'See progress', onPress: openStatusScreen }} />
  );
}
