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
  /** The address and memo of a payment request. That memo is sent byte for byte unless the user edits it. */
  request: { address: string; memo: Memo } | null;
  recipient: Recipient | null;
  assetId: string | null;
  /** Keypad input, with "." as the decimal separator in every locale. */
  amountText: string;
  isMoveOut: boolean;
}

export const useSendDraftStore = create<SendDraft>(() => ({
  addressText: '',
  memo: null,
  request: null,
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
  const { request, isMoveOut, memo: currentMemo } = useSendDraftStore.getState();
  // A typed memo is kept, but the memo of a request belongs to its address.
  const isMemoObsolete = request?.memo === currentMemo && request.address !== address;
  useSendDraftStore.setState({
    addressText: address,
    ...(isMemoObsolete && { memo: null, request: null }),
    ...(memo && { memo, request: { address, memo } }),
    ...(assetId && !isMoveOut && { assetId, amountText: amount ? toDecimal(amount) : '' }),
  });
}
