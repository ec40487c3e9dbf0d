import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/use-format';
import { useSigningStore } from '../../stores/signing-store';
import { isInFlight, updateSubmission, type Submission } from '../../stores/submission-store';
import { ConnectionBanner } from '../connection/connection-banner';
import { Button, EmptyState, goBack, ProgressRing, Screen, Text } from '../ui';
import { describeRequest } from './signing-text';
import { SubmissionSteps } from './submission-steps';

function StatusHeading({ submission }: { submission: Submission }): ReactNode {
  const text = describeRequest(submission.request, useFormat());
  if (submission.status === 'confirmed') {
    return (
      <EmptyState icon="checkmark" tone="success" title={text.successTitle} message={text.successMessage} />
    );
  }
  if (submission.status === 'failed') {
    return (
      <EmptyState
        icon="close"
        tone="danger"
        title={text.failureTitle}
        message={submission.failureMessage ?? ''}
      />
    );
  }
  return (
    <View style={styles.pending}>
      <ProgressRing icon={text.icon} />
      <Text variant="title" align="center" style={styles.pendingTitle}>
        {text.pendingTitle}
      </Text>
      <Text color="secondary" align="center">
        This usually takes a few seconds.{'\n'}You can leave; we’ll keep checking.
      </Text>
    </View>
  );
}

function StatusActions({ submission: { status, request } }: { submission: Submission }): ReactNode {
  function reviewAgain(): void {
    useSigningStore.setState({ request });
    router.replace('/sign/review');
  }

  if (status === 'confirmed') return <Button label="Done" onPress={goBack} />;
  return (
    <>
      {status === 'failed' && <Button label="Try again" onPress={reviewAgain} />}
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
      {!hasResult && <ConnectionBanner />}
      <StatusHeading submission={submission} />
      {submission.status !== 'failed' && <SubmissionSteps submission={submission} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pending: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  pendingTitle: { marginTop: SPACING.lg },
});
