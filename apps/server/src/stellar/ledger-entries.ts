import { scValToNative, StrKey, type xdr } from '@stellar/stellar-sdk';
import type { LedgerRead } from './rpc-types.ts';

const AUTH_REQUIRED_FLAG = 1;
const AUTH_REVOCABLE_FLAG = 2;
const AUTH_CLAWBACK_ENABLED_FLAG = 8;
const TRUSTLINE_AUTHORIZED_FLAG = 1;

export interface AccountState {
  balance: bigint;
  sequence: bigint;
  lastModifiedLedger: number;
  subentryCount: number;
  sponsoringCount: number;
  sponsoredCount: number;
  buyingLiabilities: bigint;
  sellingLiabilities: bigint;
  /** These three apply to the assets that the account issues. */
  isAuthRequired: boolean;
  isAuthRevocable: boolean;
  isClawbackEnabled: boolean;
}

export interface TrustlineState {
  balance: bigint;
  limit: bigint;
  buyingLiabilities: bigint;
  sellingLiabilities: bigint;
  isAuthorized: boolean;
}

export interface ContractBalance {
  amount: bigint;
  isAuthorized: boolean;
}

export interface EntryTtl {
  isArchived: boolean;
  /** 0 for an archived entry. */
  remainingLedgers: number;
}

export function parseAccount({ data, lastModifiedLedger }: LedgerRead): AccountState {
  assertEntryType(data, 'account');
  const { balance, seqNum, numSubEntries, flags, ext } = data.value;
  const extensionV1 = ext.value;
  const extensionV2 = extensionV1?.ext.value;
  return {
    balance,
    sequence: seqNum,
    lastModifiedLedger,
    subentryCount: numSubEntries,
    sponsoringCount: extensionV2?.numSponsoring ?? 0,
    sponsoredCount: extensionV2?.numSponsored ?? 0,
    buyingLiabilities: extensionV1?.liabilities.buying ?? 0n,
    sellingLiabilities: extensionV1?.liabilities.selling ?? 0n,
    isAuthRequired: (flags & AUTH_REQUIRED_FLAG) !== 0,
    isAuthRevocable: (flags & AUTH_REVOCABLE_FLAG) !== 0,
    isClawbackEnabled: (flags & AUTH_CLAWBACK_ENABLED_FLAG) !== 0,
  };
}

/** Returns the public keys whose signature alone reaches the account's medium threshold. */
export function parseSigners({ data }: LedgerRead): string[] {
  assertEntryType(data, 'account');
  const { accountId, signers, thresholds } = data.value;
  const [masterWeight = 0, , mediumThreshold = 0] = thresholds.value;
  return [{ key: accountId, weight: masterWeight }, ...signers].flatMap(({ key, weight }) => {
    const isEd25519 = key.type === 'publicKeyTypeEd25519' || key.type === 'signerKeyTypeEd25519';
    const hasWeight = weight >= Math.max(mediumThreshold, 1);
    return isEd25519 && hasWeight ? StrKey.encodeEd25519PublicKey(key.value.value) : [];
  });
}

export function parseTrustline({ data }: LedgerRead): TrustlineState {
  assertEntryType(data, 'trustline');
  const { balance, limit, flags, ext } = data.value;
  return {
    balance,
    limit,
    buyingLiabilities: ext.value?.liabilities.buying ?? 0n,
    sellingLiabilities: ext.value?.liabilities.selling ?? 0n,
    isAuthorized: (flags & TRUSTLINE_AUTHORIZED_FLAG) !== 0,
  };
}

export function parseDataValue({ data }: LedgerRead): string {
  assertEntryType(data, 'data');
  return Buffer.from(data.value.dataValue.value).toString('utf8');
}

export function parseContractData({ data }: LedgerRead): xdr.ScVal {
  assertEntryType(data, 'contractData');
  return data.value.val;
}

export function parseContractBalance(read: LedgerRead): ContractBalance {
  const balance = scValToNative(parseContractData(read)) as { amount: bigint; authorized: boolean };
  return { amount: balance.amount, isAuthorized: balance.authorized };
}

export function parseTtl({ latestLedger, liveUntilLedger }: LedgerRead): EntryTtl {
  const remainingLedgers = Math.max(0, (liveUntilLedger ?? 0) - latestLedger);
  return { isArchived: remainingLedgers === 0, remainingLedgers };
}

function assertEntryType<Type extends xdr.LedgerEntryData['type']>(
  data: xdr.LedgerEntryData,
  type: Type,
): asserts data is Extract<xdr.LedgerEntryData, { type: Type }> {
  if (data.type !== type) throw new TypeError(`Expected a ledger entry of type ${type}, got ${data.type}`);
}
