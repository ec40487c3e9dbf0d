import type { TransactionStatus } from '@tramo/domain/schemas';

import type { SigningRequest } from '../services/signing/signing-request';
import { createWalletStore } from './create-wallet-store';

export const OUTCOME_UNKNOWN = {
  code: 'outcome_unknown',
  message: 'We lost track of this transaction. Check your balance before you try again.',
};

export interface Submission {
  request: SigningRequest;
  hash: string;
  envelopeXdr: string;
  signedAt: string;
  /** "signed" until the server acknowledges the envelope. */
  status: 'signed' | TransactionStatus['status'];
  failure: TransactionStatus['failure'];
  isResultSeen: boolean;
}

/** The latest signed transaction. The network queues one transaction per account, so one is enough. */
export const useSubmissionStore = createWalletStore<{ submission: Submission | null }>(
  { name: 'submission', version: 1 },
  () => ({ submission: null }),
);

export function isInFlight(submission: Submission | null): boolean {
  return submission?.status === 'signed' || submission?.status === 'pending';
}

/** True if the record of the transaction is lost, so that it must be neither called failed nor repeated. */
export function isOutcomeUnknown({ failure }: Submission): boolean {
  return failure?.code === OUTCOME_UNKNOWN.code;
}

/** Does nothing if `hash` is no longer the latest submission, as after the wallet was removed. */
export function updateSubmission(hash: string, changes: Partial<Submission>): void {
  const { submission } = useSubmissionStore.getState();
  if (submission?.hash === hash) useSubmissionStore.setState({ submission: { ...submission, ...changes } });
}
