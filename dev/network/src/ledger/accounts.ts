import { xdr } from '@stellar/stellar-sdk';
import { BASE_RESERVE } from '../settings/mainnet.ts';
import { toAccountId } from './addresses.ts';
import type { EntryStore } from './entry-store.ts';

export const ACCOUNT_RESERVE_COUNT = 2;

/** Master weight 1 and thresholds 0: the master key or any one signer authorizes everything. */
const THRESHOLDS = Uint8Array.of(1, 0, 0, 0);

export interface Account {
  address: string;
  balance: bigint;
  sequence: bigint;
  subentryCount: number;
  sponsoredCount: number;
  sponsoringCount: number;
  /** A bit mask of `xdr.AccountFlags`. */
  flags: number;
  signers: xdr.Signer[];
}

export function buildAccount(store: EntryStore, address: string, balance: bigint): Account {
  const sequence = BigInt(store.ledgerSequence) << 32n;
  return {
    address,
    balance,
    sequence,
    subentryCount: 0,
    sponsoredCount: 0,
    sponsoringCount: 0,
    flags: 0,
    signers: [],
  };
}

export function getSpendableBalance(account: Account): bigint {
  const reserveCount =
    ACCOUNT_RESERVE_COUNT + account.subentryCount + account.sponsoringCount - account.sponsoredCount;
  return account.balance - BigInt(reserveCount) * BASE_RESERVE;
}

export function findAccount(store: EntryStore, address: string): Account | undefined {
  const data = store.getData(getAccountKey(address));
  if (data?.type !== 'account') return undefined;
  const { balance, seqNum, numSubEntries, flags, signers, ext } = data.account;
  const sponsorship = ext.type === 'v1' && ext.v1.ext.type === 'v2' ? ext.v1.ext.v2 : undefined;
  return {
    address,
    balance,
    sequence: seqNum,
    subentryCount: numSubEntries,
    sponsoredCount: sponsorship?.numSponsored ?? 0,
    sponsoringCount: sponsorship?.numSponsoring ?? 0,
    flags,
    signers,
  };
}

export function getAccount(store: EntryStore, address: string): Account {
  const account = findAccount(store, address);
  if (!account) throw new Error(`account ${address} does not exist`);
  return account;
}

export function updateAccount(
  store: EntryStore,
  address: string,
  update: (account: Account) => void,
): Account {
  const account = getAccount(store, address);
  update(account);
  saveAccount(store, account);
  return account;
}

export function saveAccount(store: EntryStore, account: Account, extension?: xdr.LedgerEntryExt): void {
  const entry = new xdr.AccountEntry({
    accountId: toAccountId(account.address),
    balance: account.balance,
    seqNum: account.sequence,
    numSubEntries: account.subentryCount,
    inflationDest: null,
    flags: account.flags,
    homeDomain: '',
    thresholds: THRESHOLDS,
    signers: account.signers,
    ext: buildAccountExtension(account),
  });
  store.setData(getAccountKey(account.address), xdr.LedgerEntryData.account(entry), extension);
}

function buildAccountExtension(account: Account): xdr.AccountEntryExt {
  if (account.sponsoredCount === 0 && account.sponsoringCount === 0) return xdr.AccountEntryExt.v0();
  const v2 = new xdr.AccountEntryExtensionV2({
    numSponsored: account.sponsoredCount,
    numSponsoring: account.sponsoringCount,
    signerSponsoringIDs: account.signers.map(() => null),
    ext: xdr.AccountEntryExtensionV2Ext.v0(),
  });
  const liabilities = new xdr.Liabilities({ buying: 0n, selling: 0n });
  return xdr.AccountEntryExt.v1(
    new xdr.AccountEntryExtensionV1({ liabilities, ext: xdr.AccountEntryExtensionV1Ext.v2(v2) }),
  );
}

function getAccountKey(address: string): string {
  return xdr.LedgerKey.account(new xdr.LedgerKeyAccount({ accountId: toAccountId(address) })).toXdr('base64');
}
