import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useId, useState } from 'react';

import { getAgreementRoute } from '../agreements/routes';
import { prepareTransaction } from '../services/signing/prepare-transaction';
import type { SigningRequest } from '../services/signing/signing-request';
import { signRequest, type SigningOutcome } from '../services/signing/submit-transaction';
import { isQuoteExpired, type VerifiedTransaction } from '../services/signing/verify-transaction';
import { isInFlight, useSubmissionStore } from '../stores/submission-store';
import { useIsOnline } from './use-is-online';
import { useNetworkTime } from './use-network-time';
import { useWallet } from './use-wallet';

const QUOTE_REFRESH_DELAY_MS = 500;

export type ReviewPhase = 'reviewing' | 'unlocking' | SigningOutcome;

interface Review {
  /** null while it loads, and after an error. */
  verified: VerifiedTransaction | null;
  error: Error | null;
  phase: ReviewPhase;
  disabledReason: string | null;
  refreshQuote: () => void;
  confirmRequest: (unlockReason: string) => Promise<void>;
}

/** Closes the form that led to the review, so that Back cannot return to it and repeat the action. */
function openStatusScreen(request: SigningRequest): void {
  if ('agreement' in request) router.dismissTo(getAgreementRoute(request.agreement.id));
  else if (request.type === 'send') router.dismissAll();
  else router.dismiss();
  router.push('/sign/status');
}

export function useReview(request: SigningRequest): Review {
  const reviewId = useId();
  const { publicKey } = useWallet();
  const now = useNetworkTime();
  const isOnline = useIsOnline();
  const [phase, setPhase] = useState<ReviewPhase>('reviewing');
  const isSigning = phase === 'unlocking' || phase === 'signed';
  const hasSubmissionInFlight = useSubmissionStore((state) => isInFlight(state.submission));

  const query = useQuery({
    queryKey: ['prepared-transaction', reviewId, request],
    queryFn: ({ signal }) => prepareTransaction(request, publicKey, signal),
    // The next sequence number is unknown until the previous transaction ends.
    enabled: !isSigning && !hasSubmissionInFlight,
    refetchInterval: ({ state }) =>
      state.data && !state.error && isQuoteExpired(state.data, now) ? QUOTE_REFRESH_DELAY_MS : false,
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
  const verified = query.isSuccess ? query.data : null;

  function getDisabledReason(): string | null {
    if (isSigning) return null;
    if (!isOnline) return 'Signing is paused while you’re offline.';
    if (hasSubmissionInFlight) return 'Waiting for your previous transaction to finish.';
    // A quote that is being replaced could change under the user's finger.
    return verified && (query.isFetching || isQuoteExpired(verified, now)) ? 'Updating the fees…' : null;
  }

  async function confirmRequest(unlockReason: string): Promise<void> {
    if (!verified) return;
    setPhase('unlocking');
    const outcome = await signRequest(request, verified, unlockReason);
    setPhase(outcome);
    if (outcome === 'signed') openStatusScreen(request);
  }

  return {
    verified,
    error: query.isFetching ? null : query.error,
    phase,
    disabledReason: getDisabledReason(),
    refreshQuote: () => void query.refetch(),
    confirmRequest,
  };
}
