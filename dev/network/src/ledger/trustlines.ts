import { type Asset, xdr } from '@stellar/stellar-sdk';
import { toAccountId } from './addresses.ts';
import type { EntryStore } from './entry-store.ts';

const AUTHORIZED_FLAG = 1;

export interface Trustline {
  address: string;
  asset: Asset;
  balance: bigint;
  limit: bigint;
  isAuthorized: boolean;
}

export function findTrustline(store: EntryStore, address: string, asset: Asset): Trustline | undefined {
  const data = store.getData(getTrustlineKey(address, asset));
  if (data?.type !== 'trustline') return undefined;
  const { balance, limit, flags } = data.trustLine;
  return { address, asset, balance, limit, isAuthorized: (flags & AUTHORIZED_FLAG) !== 0 };
}

export function saveTrustline(store: EntryStore, trustline: Trustline, extension?: xdr.LedgerEntryExt): void {
  const { address, asset, balance, limit, isAuthorized } = trustline;
  const entry = new xdr.TrustLineEntry({
    accountId: toAccountId(address),
    asset: asset.toTrustLineXdrObject(),
    balance,
    limit,
    flags: isAuthorized ? AUTHORIZED_FLAG : 0,
    ext: xdr.TrustLineEntryExt.v0(),
  });
  store.setData(getTrustlineKey(address, asset), xdr.LedgerEntryData.trustline(entry), extension);
}

export function getTrustlineKey(address: string, asset: Asset): string {
  const key = new xdr.LedgerKeyTrustLine({
    accountId: toAccountId(address),
    asset: asset.toTrustLineXdrObject(),
  });
  return xdr.LedgerKey.trustline(key).toXdr('base64');
}
