import type { Memo } from '@tramo/stellar';

import { createWalletStore } from './create-wallet-store';

const MAX_RECIPIENT_COUNT = 50;

export interface RecentRecipient {
  address: string;
  memo: Memo | null;
  paidAt: string;
}

/** Newest first. Senders are never listed, because anyone can send a tiny payment from a look-alike address. */
export const useRecentRecipientsStore = createWalletStore<{ recipients: RecentRecipient[] }>(
  { name: 'recent-recipients', version: 1 },
  () => ({ recipients: [] }),
);

export function addRecentRecipient(recipient: RecentRecipient): void {
  useRecentRecipientsStore.setState(({ recipients }) => {
    const otherRecipients = recipients.filter(({ address }) => address !== recipient.address);
    return { recipients: [recipient, ...otherRecipients].slice(0, MAX_RECIPIENT_COUNT) };
  });
}
