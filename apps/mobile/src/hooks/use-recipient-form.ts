import { useMutation } from '@tanstack/react-query';
import type { DestinationStatus } from '@tramo/domain/schemas';
import { DestinationError, getAccountId, getMemoError, isPublicKey, type Memo } from '@tramo/stellar';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { findSimilarAddress } from '../send/paid-recipients';
import { readDestination } from '../send/read-destination';
import { api } from '../services/api/client';
import { runSystemPrompt } from '../stores/lock-store';
import {
  applyDestination,
  applyTypedMemo,
  getDraftMemo,
  useSendDraftStore,
  type Recipient,
} from '../stores/send-draft-store';
import type { WalletData } from '../utils/holdings';

const ERRORS = {
  emptyClipboard: { address: 'There’s nothing to paste. Copy the address first.' },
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
  changeAddress: (text: string) => void;
  pasteAddress: () => Promise<void>;
  openScanner: () => void;
  changeMemo: (memo: Memo) => void;
  submitForm: (options?: { isSimilarityAccepted: boolean }) => void;
  dismissSimilarAddresses: () => void;
}

async function fetchRecipient(input: RecipientInput): Promise<Recipient> {
  const response = await api.get<DestinationStatus>(`/destinations/${input.address}`);
  return { ...response.data, ...input };
}

export function useRecipientForm(wallet: WalletData, knownAddresses: string[]): RecipientForm {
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

  /** With `isComplete`, invalid text is reported at once; otherwise the user may still be typing. */
  function changeAddress(text: string, { isComplete } = { isComplete: false }): void {
    const result = readDestination(text, wallet);
    // The answer to a running lookup is about the previous address.
    lookup.reset();
    if (!(result instanceof DestinationError)) {
      applyDestination(result);
      return reportErrors({});
    }
    // A secret key must not stay on screen, and nobody corrects a payment request by hand.
    const isDiscarded = result.code === 'secret_key' || result.code === 'invalid_request';
    useSendDraftStore.setState({ addressText: isDiscarded ? '' : text });
    reportErrors({ address: isComplete || isDiscarded ? result.message : null });
  }

  async function pasteAddress(): Promise<void> {
    // iOS asks before it lets an app read the clipboard.
    const text = await runSystemPrompt(getStringAsync);
    if (text.trim() === '') reportErrors(ERRORS.emptyClipboard);
    else changeAddress(text, { isComplete: true });
  }

  function openScanner(): void {
    // A running lookup would open the amount step for the previous address above the scanner.
    lookup.reset();
    Keyboard.dismiss();
    router.navigate('/scan');
  }

  function submitForm({ isSimilarityAccepted } = { isSimilarityAccepted: false }): void {
    const result = readDestination(addressText, wallet);
    if (result instanceof DestinationError) return reportErrors({ address: result.message });
    const { address } = result;
    if (getAccountId(address) === wallet.account.publicKey) return reportErrors(ERRORS.ownAddress);

    const memo = getDraftMemo();
    const memoError = memo && getMemoError(memo);
    reportErrors({ memo: memoError });
    if (memoError) return;

    // The keyboard would cover the warning sheet, or the keypad of the next step.
    Keyboard.dismiss();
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
    pasteAddress,
    openScanner,
    changeMemo: (memo) => {
      lookup.reset();
      applyTypedMemo(memo);
      reportErrors({});
    },
    submitForm,
    dismissSimilarAddresses: () => setSimilarAddresses(null),
  };
}
