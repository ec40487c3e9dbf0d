import type { SigningRequest } from '../services/signing/signing-request';
import { createWalletStore } from './create-wallet-store';

export interface Submission {
  request: SigningRequest;
  hash: string;
  envelopeXdr: string;
  signedAt: string;
  /** "signed" until the server acknowledges the envelope. */
  status: 'signed' | 'pending' | 'confirmed' | 'failed';
  failureMessage: string | null;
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

/** Does nothing if `hash` is no longer the latest submission, as after the wallet was removed. */
export function updateSubmission(hash: string, changes: Partial<Submission>): void {
  const { submission } = useSubmissionStore.getState();
  if (submission?.hash === hash) useSubmissionStore.setState({ submission: { ...submission, ...changes } });
}
