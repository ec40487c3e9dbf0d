import { BASE_RESERVE, getAssetCode, MAX_AMOUNT, MIN_STARTING_BALANCE, NATIVE_ASSET_ID } from '@tramo/domain';
import type { AccountState, TrustlineState } from '../stellar/ledger-entries.ts';
import type { LedgerReader } from '../stellar/ledger-reader.ts';

/** An account's position in one asset, XLM or issued. */
export interface Holding {
  balance: bigint;
  reserved: bigint;
  available: bigint;
  /** The most that the account can still receive. */
  capacity: bigint;
  isAuthorized: boolean;
}

export interface AccountHolding {
  /** Null when the account does not exist. */
  account: AccountState | null;
  /** Null without a trustline. */
  holding: Holding | null;
}

export type ReceiveProblem =
  'recipient_inactive' | 'recipient_no_trustline' | 'recipient_frozen' | 'recipient_limit';

function createHolding(entry: TrustlineState, minimumBalance: bigint): Holding {
  const { balance, isAuthorized } = entry;
  const locked = minimumBalance + entry.sellingLiabilities;
  const reserved = locked < balance ? locked : balance;
  const capacity = entry.limit - balance - entry.buyingLiabilities;
  return { balance, reserved, available: isAuthorized ? balance - reserved : 0n, capacity, isAuthorized };
}

export function toNativeHolding(account: AccountState): Holding {
  const entryCount = account.subentryCount + account.sponsoringCount - account.sponsoredCount;
  const minimumBalance = MIN_STARTING_BALANCE + BigInt(entryCount) * BASE_RESERVE;
  return createHolding({ ...account, limit: MAX_AMOUNT, isAuthorized: true }, minimumBalance);
}

export function toIssuedHolding(trustline: TrustlineState): Holding {
  return createHolding(trustline, 0n);
}

export function getSpendableXlm(account: AccountState | null): bigint {
  return account ? toNativeHolding(account).available : 0n;
}

export async function fetchHolding(
  ledger: LedgerReader,
  publicKey: string,
  assetId: string,
): Promise<AccountHolding> {
  if (assetId === NATIVE_ASSET_ID) {
    const account = await ledger.getAccount(publicKey);
    return { account, holding: account && toNativeHolding(account) };
  }
  const [account, trustline] = await Promise.all([
    ledger.getAccount(publicKey),
    ledger.getTrustline(publicKey, assetId),
  ]);
  return { account, holding: trustline && toIssuedHolding(trustline) };
}

export function findReceiveProblem(
  { account, holding }: AccountHolding,
  amount: bigint,
): ReceiveProblem | null {
  if (!account) return 'recipient_inactive';
  if (!holding) return 'recipient_no_trustline';
  if (!holding.isAuthorized) return 'recipient_frozen';
  return holding.capacity < amount ? 'recipient_limit' : null;
}

/** Returns a user-facing sentence about `walletName`, such as "The provider’s wallet". */
export function describeReceiveProblem(problem: ReceiveProblem, walletName: string, assetId: string): string {
  const code = getAssetCode(assetId);
  const reasons: Record<ReceiveProblem, string> = {
    recipient_inactive: 'it is not active on the network. It needs at least 1 XLM first.',
    recipient_no_trustline: `${code} has to be added to it first.`,
    recipient_frozen: `the issuer of ${code} has frozen it or has not approved it.`,
    recipient_limit: `this amount is above the limit set in it for ${code}.`,
  };
  return `${walletName} can’t receive this ${code}: ${reasons[problem]}`;
}
