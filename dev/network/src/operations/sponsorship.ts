import { xdr } from '@stellar/stellar-sdk';
import { getAccount, getSpendableBalance, updateAccount } from '../ledger/accounts.ts';
import { toAccountId, toAddress } from '../ledger/addresses.ts';
import type { EntryStore } from '../ledger/entry-store.ts';
import type { OperationContext, OperationEffects } from './context.ts';

export function beginSponsoring(
  { sponsors }: OperationContext,
  sponsor: string,
  sponsored: string,
): OperationEffects {
  if (sponsors.has(sponsored)) return { code: 'already_sponsored' };
  if (sponsors.has(sponsor) || [...sponsors.values()].includes(sponsored)) return { code: 'recursive' };
  sponsors.set(sponsored, sponsor);
  return { code: 'success' };
}

export function endSponsoring({ sponsors }: OperationContext, sponsored: string): OperationEffects {
  return { code: sponsors.delete(sponsored) ? 'success' : 'not_sponsored' };
}

/** Returns the extension that names the sponsor in a new entry of `owner`, if it has a sponsor. */
export function buildSponsorExtension(
  { sponsors }: OperationContext,
  owner: string,
): xdr.LedgerEntryExt | undefined {
  const sponsor = sponsors.get(owner);
  if (!sponsor) return undefined;
  const ext = xdr.LedgerEntryExtensionV1Ext.v0();
  return xdr.LedgerEntryExt.v1(new xdr.LedgerEntryExtensionV1({ sponsoringId: toAccountId(sponsor), ext }));
}

/** Assigns a new entry's reserves to `owner` or its sponsor, and returns whether that account has them. */
export function coverReserves(
  { store, sponsors }: OperationContext,
  owner: string,
  reserveCount: number,
): boolean {
  const sponsor = sponsors.get(owner);
  if (sponsor) addSponsoredReserves(store, { sponsor, owner }, reserveCount);
  return getSpendableBalance(getAccount(store, sponsor ?? owner)) >= 0n;
}

/** Returns the reserve of the subentry at `key` to its sponsor, if it has one. */
export function releaseSponsorship(store: EntryStore, key: string, owner: string): void {
  const entry = store.get(key);
  const extension = entry && xdr.LedgerEntryExt.fromXdr(entry.extXdr, 'base64');
  if (extension?.type === 'v1' && extension.v1.sponsoringId) {
    addSponsoredReserves(store, { sponsor: toAddress(extension.v1.sponsoringId), owner }, -1);
  }
}

function addSponsoredReserves(
  store: EntryStore,
  { sponsor, owner }: { sponsor: string; owner: string },
  count: number,
): void {
  updateAccount(store, sponsor, (account) => (account.sponsoringCount += count));
  updateAccount(store, owner, (account) => (account.sponsoredCount += count));
}
