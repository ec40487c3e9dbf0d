import type { TransactionStatus } from '@tramo/domain/schemas';
import { signTransaction } from '@tramo/stellar';

import { flushWalletStores } from '../../stores/create-wallet-store';
import { addRecentRecipient } from '../../stores/recent-recipients-store';
import {
  isInFlight,
  OUTCOME_UNKNOWN,
  updateSubmission,
  useSubmissionStore,
  type Submission,
} from '../../stores/submission-store';
import { ApiError, UNREACHABLE_CODE } from '../api/api-error';
import { api } from '../api/client';
import { getNetworkTime } from '../api/network-time';
import { queryClient } from '../api/query-client';
import { unlockKeypair } from '../vault/unlock';
import type { SigningRequest } from './signing-request';
import { isQuoteExpired, type VerifiedTransaction } from './verify-transaction';

/** With these statuses the server states that this request stored nothing, and that a retry would not either. */
const REFUSAL_STATUSES = [400, 403, 404, 409, 413, 422];
const AFFECTED_QUERY_KEYS = [['account'], ['activity'], ['agreements']];

export type SigningOutcome = 'signed' | 'cancelled' | 'expired' | 'notStored';

let isUnlocking = false;
let envelopeWrite: Promise<void> | undefined;

async function storeSubmission(submission: Submission): Promise<SigningOutcome> {
  try {
    useSubmissionStore.setState({ submission });
    envelopeWrite = flushWalletStores();
    await envelopeWrite;
    return 'signed';
  } catch {
    useSubmissionStore.setState({ submission: null });
    return 'notStored';
  }
}

/** Asks for unlock, signs, and stores the envelope, which `syncSubmission` then posts. */
export async function signRequest(
  request: SigningRequest,
  verified: VerifiedTransaction,
  unlockReason: string,
): Promise<SigningOutcome> {
  if (isUnlocking || isInFlight(useSubmissionStore.getState().submission)) return 'cancelled';
  isUnlocking = true;
  const keypair = await unlockKeypair(unlockReason).finally(() => (isUnlocking = false));
  if (!keypair) return 'cancelled';
  if (isQuoteExpired(verified, getNetworkTime())) return 'expired';

  return storeSubmission({
    request,
    hash: verified.transaction.hash,
    envelopeXdr: signTransaction(verified.transaction, keypair),
    signedAt: getNetworkTime().toISOString(),
    status: 'signed',
    failure: null,
    isResultSeen: false,
  });
}

function isRefusal(error: unknown): error is ApiError {
  // A status with UNREACHABLE_CODE comes from a proxy, which cannot know what the server did.
  return (
    error instanceof ApiError &&
    error.code !== UNREACHABLE_CODE &&
    REFUSAL_STATUSES.some((status) => status === error.status)
  );
}

/** Resolves to null if the server has no submitted transaction with `hash`. */
async function fetchStatus(hash: string): Promise<TransactionStatus | null> {
  try {
    return (await api.get<TransactionStatus>(`/tx/${hash}`)).data;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'transaction_not_found') return null;
    throw error;
  }
}

async function postEnvelope({ hash, envelopeXdr }: Submission): Promise<TransactionStatus> {
  // An envelope that is posted before it is on disk would be forgotten by a restart, and paid again.
  await envelopeWrite;
  try {
    return (await api.post<TransactionStatus>('/tx/submit', { envelopeXdr })).data;
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // The server may have accepted an earlier request whose response was lost.
    const failure = { code: error.code, message: error.message };
    return (await fetchStatus(hash)) ?? { hash, status: 'failed', failure };
  }
}

async function pollStatus(hash: string): Promise<TransactionStatus> {
  // A server restored from a backup has lost the transaction. Polling forever would block all signing.
  return (await fetchStatus(hash)) ?? { hash, status: 'failed', failure: OUTCOME_UNKNOWN };
}

/**
 * Posts the envelope until the server acknowledges it, and reads its status from then on.
 * A rejection leaves the submission in flight: the transaction may have reached the network.
 */
export async function syncSubmission(submission: Submission): Promise<TransactionStatus> {
  const { hash, request, signedAt } = submission;
  const result = submission.status === 'signed' ? await postEnvelope(submission) : await pollStatus(hash);
  // The response to an abandoned request can arrive after the final one.
  const isObsolete = !isInFlight(useSubmissionStore.getState().submission);
  if (isObsolete || result.status === submission.status) return result;

  updateSubmission(hash, { status: result.status, failure: result.failure });
  if (result.status === 'confirmed' && request.type === 'send') {
    addRecentRecipient({ address: request.destination, memo: request.memo, paidAt: signedAt });
  }
  AFFECTED_QUERY_KEYS.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
  return result;
}
