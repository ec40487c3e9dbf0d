import { toDecimal } from '@tramo/domain';
import type { DestinationStatus } from '@tramo/domain/schemas';
import type { Destination, Memo } from '@tramo/stellar';
import { create } from 'zustand';

/** An address and memo that passed the recipient step. */
export interface Recipient extends DestinationStatus {
  address: string;
  memo: Memo | null;
}

export interface SendOptions {
  /** The asset from whose screen the flow started. */
  initialAssetId: string | null;
  isMoveOut: boolean;
}

interface SendDraft extends SendOptions {
  addressText: string;
  /** The latest valid address. The fields below belong to it, and are cleared when another replaces it. */
  address: string | null;
  /** null while the memo field is closed. */
  memo: Memo | null;
  /** A typed memo is trimmed. The memo of a payment request is sent byte for byte. */
  isMemoTyped: boolean;
  assetId: string | null;
  /** Keypad input, with "." as the decimal separator in every locale. */
  amountText: string;
  recipient: Recipient | null;
}

const EMPTY_PAYMENT = {
  address: null,
  memo: null,
  isMemoTyped: false,
  assetId: null,
  amountText: '',
  recipient: null,
};

export const useSendDraftStore = create<SendDraft>(() => ({
  initialAssetId: null,
  isMoveOut: false,
  addressText: '',
  ...EMPTY_PAYMENT,
}));

export function resetSendDraft(options?: SendOptions): void {
  useSendDraftStore.setState({ ...useSendDraftStore.getInitialState(), ...options });
}

/** Clears what was entered for an earlier address, unless `addressText` is that address. */
function clearObsoletePayment(addressText: string): void {
  const { address } = useSendDraftStore.getState();
  if (address !== null && address !== addressText) useSendDraftStore.setState(EMPTY_PAYMENT);
}

/** Fills the draft from an address or a payment request. */
export function applyDestination({ address, assetId, amount, memo }: Destination): void {
  clearObsoletePayment(address);
  useSendDraftStore.setState({ address, addressText: address });
  if (!assetId && !memo) return;

  // A request replaces every value of an earlier one, whose memo could credit another customer of an exchange.
  useSendDraftStore.setState({ assetId, amountText: amount ? toDecimal(amount) : '' });
  if (memo || !useSendDraftStore.getState().isMemoTyped) {
    useSendDraftStore.setState({ memo, isMemoTyped: false });
  }
}

export function applyTypedMemo(memo: Memo): void {
  clearObsoletePayment(useSendDraftStore.getState().addressText);
  useSendDraftStore.setState({ memo, isMemoTyped: true });
}

/** Returns the memo to send. An open but empty memo field gives null. */
export function getDraftMemo(): Memo | null {
  const { memo, isMemoTyped } = useSendDraftStore.getState();
  const value = isMemoTyped ? memo?.value.trim() : memo?.value;
  return memo && value ? { type: memo.type, value } : null;
}
