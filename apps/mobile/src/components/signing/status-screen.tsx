import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useSigningStore } from '../../stores/signing-store';
import {
  isInFlight,
  isOutcomeUnknown,
  updateSubmission,
  type Submission,
} from '../../stores/submission-store';
import { ConnectionBanner } from '../connection/connection-banner';
import { Button, goBack, Screen } from '../ui';
import { StatusHeading } from './status-heading';
import { SubmissionSteps } from './submission-steps';

function StatusActions({ submission }: { submission: Submission }): ReactNode {
  const { status, request } = submission;

  function reviewAgain(): void {
    useSigningStore.setState({ request });
    router.replace('/sign/review');
  }

  if (status === 'confirmed') return <Button label="Done" onPress={goBack} />;
  return (
    <>
      {status === 'failed' && !isOutcomeUnknown(submission) && (
        <Button label="Try again" onPress={reviewAgain} />
      )}
      <Button
        label={'agreement' in request ? 'Back to agreement' : 'Close'}
        variant="secondary"
        onPress={goBack}
      />
    </>
  );
}

export function StatusScreen({ submission }: { submission: Submission }): ReactNode {
  const { hash } = submission;
  const hasResult = !isInFlight(submission);

  useEffect(() => {
    if (hasResult) updateSubmission(hash, { isResultSeen: true });
  }, [hash, hasResult]);

  return (
    <Screen hasBackButton={false} footer={<StatusActions submission={submission} />}>
      {!hasResult && <ConnectionBanner offlineMessage="We’ll carry on as soon as you’re back online." />}
      <StatusHeading submission={submission} />
      {submission.status !== 'failed' && <SubmissionSteps submission={submission} />}
    </Screen>
  );
}
