import { toStroops } from '@tramo/domain';
import type { ActivityItem } from '@tramo/domain/schemas';
import { isPaymentAddress } from '@tramo/stellar';

import type { RecentRecipient } from '../stores/recent-recipients-store';

/** People compare the ends of an address, so those are what a forged address matches. */
const COMPARED_CHARACTER_COUNT = 3;

type Transfer = Pick<ActivityItem, 'kind' | 'status' | 'amount' | 'counterparty' | 'memo' | 'at'>;

export interface PaidRecipients {
  addresses: string[];
  /** Those whose address and memo can be filled in again, newest first. */
  recentRecipients: RecentRecipient[];
}

/** Returns the known address that `address` only resembles, if there is one. */
export function findSimilarAddress(address: string, knownAddresses: string[]): string | undefined {
  if (knownAddresses.includes(address)) return undefined;
  const prefix = address.slice(0, COMPARED_CHARACTER_COUNT);
  const suffix = address.slice(-COMPARED_CHARACTER_COUNT);
  return knownAddresses.find((known) => known.startsWith(prefix) && known.endsWith(suffix));
}

/** A transfer of zero needs no allowance, so it does not prove that the wallet's owner chose the address. */
function isOwnPayment({ kind, status, amount, counterparty }: Transfer): boolean {
  return (
    kind === 'sent' && status === 'confirmed' && toStroops(amount) > 0n && isPaymentAddress(counterparty)
  );
}

/**
 * Adds the recipients in `transfers` (newest first), who were paid from any device, to `storedRecipients`.
 * `transfers` comes from the server, so it can neither replace a stored recipient nor add a look-alike of one.
 */
export function mergePaidRecipients(
  storedRecipients: RecentRecipient[],
  transfers: Transfer[],
): PaidRecipients {
  const addresses = storedRecipients.map(({ address }) => address);
  const recentRecipients = [...storedRecipients];
  for (const { counterparty: address, memo, at } of transfers.filter(isOwnPayment)) {
    if (addresses.includes(address) || findSimilarAddress(address, addresses)) continue;
    addresses.push(address);
    // Activity has a memo's value but not its type, and a payment with the wrong type can be lost.
    if (memo === null) recentRecipients.push({ address, memo, paidAt: at });
  }
  recentRecipients.sort((first, second) => Date.parse(second.paidAt) - Date.parse(first.paidAt));
  return { addresses, recentRecipients };
}
