import type { ReactNode } from 'react';

import type { ReviewPhase } from '../../hooks/use-review';
import { getErrorMessage } from '../../services/api/api-error';
import { VerificationError } from '../../services/signing/verify-transaction';
import { Notice } from '../ui';

const VERIFICATION_TEXTS = {
  fee_too_high: {
    title: 'The network fee is too high',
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

export function ReviewErrorNotice({ error }: { error: Error }): ReactNode {
  const { title, message } =
    error instanceof VerificationError
      ? VERIFICATION_TEXTS[error.code]
      : splitFirstSentence(getErrorMessage(error));
  return (
    <Notice tone="danger" title={title}>
      {message}
    </Notice>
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
