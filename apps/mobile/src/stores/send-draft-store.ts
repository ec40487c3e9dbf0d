import { toDecimal } from '@tramo/domain';
import type { DestinationStatus } from '@tramo/domain/schemas';
import type { Destination, Memo } from '@tramo/stellar';
import { create } from 'zustand';

/** An address and memo that passed the recipient step. */
export interface Recipient extends DestinationStatus {
  address: string;
  memo: Memo | null;
}

interface SendDraft {
  addressText: string;
  /** null while the memo field is closed. */
  memo: Memo | null;
  /** The memo of a payment request, which is sent byte for byte unless the user edits it. */
  requestedMemo: Memo | null;
  recipient: Recipient | null;
  assetId: string | null;
  /** Keypad input, with "." as the decimal separator in every locale. */
  amountText: string;
  isMoveOut: boolean;
}

export const useSendDraftStore = create<SendDraft>(() => ({
  addressText: '',
  memo: null,
  requestedMemo: null,
  recipient: null,
  assetId: null,
  amountText: '',
  isMoveOut: false,
}));

export function resetSendDraft(initialValues: Partial<Pick<SendDraft, 'assetId' | 'isMoveOut'>> = {}): void {
  useSendDraftStore.setState({ ...useSendDraftStore.getInitialState(), ...initialValues });
}

/** Fills the draft from an address or a payment request. A move-out keeps its asset. */
export function applyDestination({ address, assetId, amount, memo }: Destination): void {
  useSendDraftStore.setState((draft) => ({
    addressText: address,
    // A typed memo is kept, but the previous request's memo belongs to the previous recipient.
    memo: memo ?? (draft.memo === draft.requestedMemo ? null : draft.memo),
    requestedMemo: memo,
    ...(assetId && !draft.isMoveOut && { assetId, amountText: amount ? toDecimal(amount) : '' }),
  }));
}
