import {
  buildPreparedTransaction,
  KEYPAIR,
  NETWORK,
  SEND_ACTION,
  SEND_REQUEST,
} from '../../../test/wallet-fixtures';
import { attachWalletStores, flushWalletStores } from '../../stores/create-wallet-store';
import { useRecentRecipientsStore } from '../../stores/recent-recipients-store';
import { isOutcomeUnknown, useSubmissionStore } from '../../stores/submission-store';
import { ApiError } from '../api/api-error';
import { api } from '../api/client';
import { unlockKeypair } from '../vault/unlock';
import { signRequest, syncSubmission } from './submit-transaction';
import { verifyTransaction } from './verify-transaction';

jest.mock('../api/client', () => ({ api: { get: jest.fn(), post: jest.fn() } }));
jest.mock('../vault/unlock', () => ({ unlockKeypair: jest.fn() }));

const verified = verifyTransaction(SEND_REQUEST, buildPreparedTransaction(SEND_ACTION), {
  network: NETWORK,
  signer: KEYPAIR.publicKey,
});
const NOT_FOUND = new ApiError(404, { code: 'transaction_not_found', message: '' });
const setItem = jest.fn<Promise<void>, [string, string]>();

function signPayment() {
  return signRequest(SEND_REQUEST, verified, 'Send 5 XLM');
}

function getSubmission() {
  return useSubmissionStore.getState().submission!;
}

function buildStatusResponse(status: 'pending' | 'confirmed') {
  return { data: { hash: verified.transaction.hash, status, failure: null } };
}

beforeEach(() => {
  jest.mocked(unlockKeypair).mockReset().mockResolvedValue(KEYPAIR);
  setItem.mockReset().mockResolvedValue();
  attachWalletStores({ getItem: () => null, setItem, removeItem: jest.fn(), destroy: jest.fn() });
});

describe('signRequest', () => {
  it('writes the envelope to storage', async () => {
    await signPayment();

    expect(setItem).toHaveBeenLastCalledWith(
      'submission',
      expect.stringContaining(getSubmission().envelopeXdr),
    );
  });

  it('signs once for two simultaneous gestures', async () => {
    const outcomes = await Promise.all([signPayment(), signPayment()]);

    expect(outcomes).toEqual(['signed', 'cancelled']);
    expect(unlockKeypair).toHaveBeenCalledTimes(1);
  });

  it('does not sign while an earlier transaction is in flight', async () => {
    await signPayment();

    expect(await signPayment()).toBe('cancelled');
  });

  it('does not sign an expired quote', async () => {
    const outcome = await signRequest(SEND_REQUEST, { ...verified, expiresAt: 1 }, 'Send 5 XLM');

    expect(outcome).toBe('expired');
    expect(getSubmission()).toBeNull();
  });

  it('discards an envelope that cannot be stored', async () => {
    setItem.mockRejectedValueOnce(new Error('The disk is full'));

    expect(await signPayment()).toBe('notStored');
    expect(getSubmission()).toBeNull();
  });
});

describe('syncSubmission', () => {
  beforeEach(signPayment);

  it.each([
    [null, 'unreachable'],
    [401, 'session_invalid'],
    [404, 'unreachable'],
    [429, 'rate_limited'],
    [503, 'network_unavailable'],
  ])('keeps the envelope in flight after status %s with code %s', async (status, code) => {
    jest.mocked(api.post).mockRejectedValue(new ApiError(status, { code, message: 'Try again.' }));

    await expect(syncSubmission(getSubmission())).rejects.toThrow('Try again.');

    expect(getSubmission().status).toBe('signed');
  });

  it.each([400, 422])('fails with the message of a refusal with status %s', async (status) => {
    const failure = { code: 'transaction_not_prepared', message: 'Nothing was sent.' };
    jest.mocked(api.post).mockRejectedValue(new ApiError(status, failure));
    jest.mocked(api.get).mockRejectedValue(NOT_FOUND);

    await syncSubmission(getSubmission());

    expect(getSubmission()).toMatchObject({ status: 'failed', failure });
  });

  it('stays pending when a retry is refused after the server accepted the first request', async () => {
    jest.mocked(api.post).mockRejectedValue(new ApiError(403, { code: 'forbidden', message: '' }));
    jest.mocked(api.get).mockResolvedValue(buildStatusResponse('pending'));

    await syncSubmission(getSubmission());

    expect(getSubmission().status).toBe('pending');
  });

  it('posts a stored envelope although a later write of another store fails', async () => {
    jest.mocked(api.post).mockResolvedValue(buildStatusResponse('pending'));
    setItem.mockRejectedValueOnce(new Error('The disk is full'));
    useRecentRecipientsStore.setState({ recipients: [] });
    await expect(flushWalletStores()).rejects.toThrow('The disk is full');

    await syncSubmission(getSubmission());

    expect(getSubmission().status).toBe('pending');
  });

  it('ignores a pending response that arrives after the confirmation', async () => {
    const signedSubmission = getSubmission();
    jest
      .mocked(api.post)
      .mockResolvedValueOnce(buildStatusResponse('confirmed'))
      .mockResolvedValueOnce(buildStatusResponse('pending'));

    await Promise.all([syncSubmission(signedSubmission), syncSubmission(signedSubmission)]);

    expect(getSubmission().status).toBe('confirmed');
  });

  it('remembers the recipient only after confirmation', async () => {
    jest.mocked(api.post).mockResolvedValue(buildStatusResponse('pending'));
    jest.mocked(api.get).mockResolvedValue(buildStatusResponse('confirmed'));

    await syncSubmission(getSubmission());
    expect(useRecentRecipientsStore.getState().recipients).toEqual([]);
    await syncSubmission(getSubmission());

    expect(useRecentRecipientsStore.getState().recipients).toMatchObject([
      { address: SEND_REQUEST.destination },
    ]);
  });

  it('ends with an unknown outcome when the server has lost an acknowledged transaction', async () => {
    jest.mocked(api.post).mockResolvedValue(buildStatusResponse('pending'));
    jest.mocked(api.get).mockRejectedValue(NOT_FOUND);

    await syncSubmission(getSubmission());
    await syncSubmission(getSubmission());

    expect(isOutcomeUnknown(getSubmission())).toBe(true);
  });
});
