import type { ReactNode } from 'react';

import { useFormat } from '../../hooks/use-format';
import type { Submission } from '../../stores/submission-store';
import { shortenHash } from '../../utils/text';
import { Card, StepList, type Step } from '../ui';

const COMPLETED_MARKER = { icon: 'checkmark', tone: 'success' } as const;
const ACTIVE_MARKER = { icon: 'ellipsis-horizontal', tone: 'accent' } as const;
const UPCOMING_MARKER = { icon: 'ellipsis-horizontal', tone: 'neutral' } as const;

function getSendingStep({ status, hash }: Submission): Omit<Step, 'key'> {
  return status === 'signed'
    ? { ...ACTIVE_MARKER, title: 'Sending to the network', subtitle: 'Saved here; no need to sign again' }
    : { ...COMPLETED_MARKER, title: 'Sent to the network', subtitle: shortenHash(hash) };
}

function getConfirmationStep({ status, request }: Submission): Omit<Step, 'key'> {
  if (status === 'confirmed')
    return { ...COMPLETED_MARKER, title: 'Confirmed', subtitle: 'Final on the network' };
  return {
    ...(status === 'pending' ? ACTIVE_MARKER : UPCOMING_MARKER),
    title: 'Waiting for confirmation',
    subtitle: `Not ${request.type === 'fund' ? 'protected' : 'final'} until this completes`,
  };
}

export function SubmissionSteps({ submission }: { submission: Submission }): ReactNode {
  const { formatTime } = useFormat();
  const steps: Step[] = [
    {
      key: 'signature',
      ...COMPLETED_MARKER,
      title: 'Signed on this phone',
      subtitle: formatTime(submission.signedAt),
    },
    { key: 'sending', ...getSendingStep(submission) },
    { key: 'confirmation', ...getConfirmationStep(submission) },
  ];
  return (
    <Card>
      <StepList steps={steps} />
    </Card>
  );
}
