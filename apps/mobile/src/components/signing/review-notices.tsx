import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormat } from '../../hooks/use-format';
import type { ReviewPhase } from '../../hooks/use-review';
import { isRepeatedPayment } from '../../send/repeated-payment';
import { ApiError, getErrorMessage } from '../../services/api/api-error';
import { getNetworkTime } from '../../services/api/network-time';
import type { SigningRequest } from '../../services/signing/signing-request';
import { VerificationError } from '../../services/signing/verify-transaction';
import { useSubmissionStore } from '../../stores/submission-store';
import { Button, ButtonRow, Notice } from '../ui';
import { SubmissionNotice } from './submission-notice';

const VERIFICATION_TEXTS = {
  fee_too_high: {
    title: 'The fee is too high',
    message: 'It’s above this app’s safety limit, so nothing was signed and no money moved. Try again later.',
  },
  mismatch: {
    title: 'Stopped for your safety',
    message:
      'The server’s details don’t match this screen, so nothing was signed and no money moved. Try again later.',
  },
};

function splitFirstSentence(text: string): { title: string; message: string } {
  const [title = '', ...otherSentences] = `${text} Nothing was signed.`.split('. ');
  return { title, message: otherSentences.join('. ') };
}

export function ReviewError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { title, message } =
    error instanceof VerificationError
      ? VERIFICATION_TEXTS[error.code]
      : splitFirstSentence(getErrorMessage(error));
  const retryButton = <Button label="Try again" variant="secondary" onPress={onRetry} />;
  return (
    <>
      <Notice tone="danger" title={title}>
        {message}
      </Notice>
      {error instanceof ApiError && error.code === 'insufficient_balance' ? (
        <ButtonRow>
          {retryButton}
          <Button label="Add money" onPress={() => router.navigate('/receive')} />
        </ButtonRow>
      ) : (
        retryButton
      )}
    </>
  );
}

export function ReviewPhaseNotice({ phase }: { phase: ReviewPhase }): ReactNode {
  if (phase === 'expired') {
    return <Notice title="The fees were out of date">Nothing was signed. Check them and slide again.</Notice>;
  }
  if (phase !== 'notStored') return null;
  return (
    <Notice tone="danger" title="This phone couldn’t save the transaction">
      Nothing was sent. Free up some storage and slide again.
    </Notice>
  );
}

/** Reports the previous transaction, whose record a new signature replaces. */
export function PreviousSubmissionNotice({ request }: { request: SigningRequest }): ReactNode {
  const { formatRelativeDateTime } = useFormat();
  const submission = useSubmissionStore((state) => state.submission);
  const now = getNetworkTime();
  if (!submission || request.type !== 'send' || !isRepeatedPayment(request, submission, now)) {
    return <SubmissionNotice />;
  }
  return (
    <Notice icon="repeat" title="Paying a second time?">
      You sent the same amount to this address {formatRelativeDateTime(submission.signedAt, now)}.
    </Notice>
  );
}
