import {
  describeUnavailableSubject,
  findUnavailableSubject,
  getAssetCode,
  listSendSubjects,
  MIN_STARTING_BALANCE,
  NATIVE_ASSET_ID,
} from '@tramo/domain';

import type { Recipient } from '../stores/send-draft-store';
import type { Formatter } from '../utils/formatter';
import { findHolding, hasAvailableBalance, type Holding, type WalletData } from '../utils/holdings';

/** People compare the ends of an address, so those are what a forged address matches. */
const COMPARED_CHARACTER_COUNT = 3;

export interface SendProblem {
  title: string;
  message: string;
}

/** Returns the known address that `address` only resembles, if there is one. */
export function findSimilarAddress(address: string, knownAddresses: string[]): string | undefined {
  if (knownAddresses.includes(address)) return undefined;
  const prefix = address.slice(0, COMPARED_CHARACTER_COUNT);
  const suffix = address.slice(-COMPARED_CHARACTER_COUNT);
  return knownAddresses.find((known) => known.startsWith(prefix) && known.endsWith(suffix));
}

/** Explains why a payment request for `assetId` cannot be paid. Another asset is never substituted. */
export function findRequestedAssetError(assetId: string, wallet: WalletData): string | null {
  const { config, market } = wallet.availability;
  const code = getAssetCode(assetId);
  if (!config.assets.some((asset) => asset.id === assetId)) {
    return `This request is for ${code} from an issuer that Tramo doesn’t support.`;
  }
  const unavailableSubject = findUnavailableSubject(config, listSendSubjects(assetId), market);
  if (unavailableSubject) return describeUnavailableSubject(unavailableSubject, market);
  return findHolding(wallet, assetId) ? null : `This request is for ${code}, and you don’t have any.`;
}

export function findAssetProblem({ asset, isAuthorized }: Holding, recipient: Recipient): SendProblem | null {
  const { id, code } = asset;
  if (!isAuthorized) {
    return { title: `Your ${code} is frozen`, message: 'Only its issuer can make it usable again.' };
  }
  if (id === NATIVE_ASSET_ID || recipient.receivableAssetIds.includes(id)) return null;
  return recipient.isActive
    ? { title: `The recipient can’t receive ${code}`, message: `Ask them to add ${code} to their wallet.` }
    : { title: 'This account isn’t active yet', message: 'Until it is, it can receive only XLM.' };
}

interface AmountCheck {
  amount: bigint;
  maxAmount: bigint;
  code: string;
  recipient: Recipient;
}

export function findAmountProblem(
  { amount, maxAmount, code, recipient }: AmountCheck,
  { formatAmount }: Formatter,
): SendProblem | null {
  if (amount > maxAmount) {
    return {
      title: 'Insufficient balance',
      message: `After fees you can send ${formatAmount(maxAmount, code)}.`,
    };
  }
  if (amount > 0n && amount < MIN_STARTING_BALANCE && !recipient.isActive) {
    return {
      title: `Send at least ${formatAmount(MIN_STARTING_BALANCE, 'XLM')}`,
      message: 'A new account needs that much to activate.',
    };
  }
  return null;
}

/** Returns the first holding that can be paid to `recipient`, or else the first one. */
export function findDefaultHolding(holdings: Holding[], recipient: Recipient): Holding | undefined {
  const fundedHoldings = holdings.filter(hasAvailableBalance);
  return (
    fundedHoldings.find((holding) => !findAssetProblem(holding, recipient)) ??
    fundedHoldings[0] ??
    holdings[0]
  );
}
