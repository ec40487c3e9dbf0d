import { useMutation } from '@tanstack/react-query';
import type { DestinationStatus } from '@tramo/domain/schemas';
import { DestinationError, getAccountId, getMemoError, isPublicKey, type Memo } from '@tramo/stellar';
import { router } from 'expo-router';
import { useState } from 'react';

import { findRequestedAssetError, findSimilarAddress } from '../send/send-checks';
import { api } from '../services/api/client';
import { readDestination } from '../send/read-destination';
import { useRecentRecipientsStore } from '../stores/recent-recipients-store';
import { applyDestination, useSendDraftStore, type Recipient } from '../stores/send-draft-store';
import type { WalletData } from '../utils/holdings';

const ERRORS = {
  ownAddress: { address: 'This is your own address.' },
  lookupFailed: { address: 'We couldn’t check this address, so nothing can be sent yet. Try again.' },
  inactiveMuxedAccount: { address: 'This account isn’t active yet. Ask for its address that starts with G.' },
  memoRequired: { memo: 'This recipient requires a memo. Without it the payment could be lost.' },
};

type FieldErrors = { address?: string | null; memo?: string | null };
type RecipientInput = Pick<Recipient, 'address' | 'memo'>;

export interface SimilarAddresses {
  enteredAddress: string;
  knownAddress: string;
}

interface RecipientForm {
  errors: FieldErrors;
  isChecking: boolean;
  similarAddresses: SimilarAddresses | null;
  /** With `isComplete`, invalid text is reported at once; otherwise the user may still be typing. */
  changeAddress: (text: string, options?: { isComplete: boolean }) => void;
  changeMemo: (memo: Memo | null) => void;
  submitForm: (options?: { isSimilarityAccepted: boolean }) => void;
  dismissSimilarAddresses: () => void;
}

function getDraftMemo(): Memo | null {
  const { memo, request } = useSendDraftStore.getState();
  if (memo === request?.memo) return memo;
  return memo?.value.trim() ? { type: memo.type, value: memo.value.trim() } : null;
}

async function fetchRecipient(input: RecipientInput): Promise<Recipient> {
  const response = await api.get<DestinationStatus>(`/destinations/${input.address}`);
  return { ...response.data, ...input };
}

export function useRecipientForm(wallet: WalletData): RecipientForm {
  const addressText = useSendDraftStore((draft) => draft.addressText);
  const [report, setReport] = useState({ addressText, errors: {} as FieldErrors });
  const [similarAddresses, setSimilarAddresses] = useState<SimilarAddresses | null>(null);

  function reportErrors(errors: FieldErrors): void {
    setReport({ addressText: useSendDraftStore.getState().addressText, errors });
  }

  function acceptRecipient(recipient: Recipient): void {
    if (!recipient.isActive && !isPublicKey(recipient.address))
      return reportErrors(ERRORS.inactiveMuxedAccount);
    if (recipient.requiresMemo && !recipient.memo) {
      useSendDraftStore.setState(({ memo }) => ({ memo: memo ?? { type: 'text', value: '' } }));
      return reportErrors(ERRORS.memoRequired);
    }
    useSendDraftStore.setState({ recipient });
    router.navigate('/send/amount');
  }

  const lookup = useMutation({ mutationFn: fetchRecipient });

  function changeAddress(text: string, { isComplete } = { isComplete: false }): void {
    const result = readDestination(text);
    // The answer to a running lookup is about the previous address.
    lookup.reset();
    if (!(result instanceof DestinationError)) {
      const assetError = result.assetId && findRequestedAssetError(result.assetId, wallet);
      if (assetError) useSendDraftStore.setState({ addressText: '' });
      else applyDestination(result);
      return reportErrors({ address: assetError });
    }
    const isSecretKey = result.code === 'secret_key';
    useSendDraftStore.setState({ addressText: isSecretKey ? '' : text });
    reportErrors({ address: isComplete || isSecretKey ? result.message : null });
  }

  function submitForm({ isSimilarityAccepted } = { isSimilarityAccepted: false }): void {
    const result = readDestination(addressText);
    if (result instanceof DestinationError) return reportErrors({ address: result.message });
    const { address } = result;
    if (getAccountId(address) === wallet.account.publicKey) return reportErrors(ERRORS.ownAddress);

    const memo = getDraftMemo();
    const memoError = memo && getMemoError(memo);
    reportErrors({ memo: memoError });
    if (memoError) return;

    const knownAddresses = useRecentRecipientsStore.getState().recipients.map((recent) => recent.address);
    const knownAddress = isSimilarityAccepted ? undefined : findSimilarAddress(address, knownAddresses);
    setSimilarAddresses(knownAddress ? { enteredAddress: address, knownAddress } : null);
    if (knownAddress) return;

    lookup.mutate(
      { address, memo },
      { onSuccess: acceptRecipient, onError: () => reportErrors(ERRORS.lookupFailed) },
    );
  }

  return {
    // The scanner also changes the address, which makes earlier errors obsolete.
    errors: report.addressText === addressText ? report.errors : {},
    isChecking: lookup.isPending,
    similarAddresses,
    changeAddress,
    changeMemo: (memo) => {
      lookup.reset();
      useSendDraftStore.setState({ memo });
      reportErrors({});
    },
    submitForm,
    dismissSimilarAddresses: () => setSimilarAddresses(null),
  };
}
