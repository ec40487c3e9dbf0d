import {
  describeUnavailableSubject,
  findUnavailableSubject,
  getAssetCode,
  listSendSubjects,
  MIN_STARTING_BALANCE,
  NATIVE_ASSET_ID,
} from '@tramo/domain';

import type { Recipient, SendOptions } from '../stores/send-draft-store';
import { truncateAmount } from '../utils/amount-rounding';
import type { Formatter } from '../utils/formatter';
import { findHolding, hasAvailableBalance, type Holding, type WalletData } from '../utils/holdings';

export interface SendProblem {
  title: string;
  message: string;
}

/** Explains why a payment request for `assetId` cannot be paid. Another asset is never substituted. */
export function findRequestedAssetError(
  assetId: string,
  wallet: WalletData,
  { isMoveOut, initialAssetId }: SendOptions,
): string | null {
  const { config, market } = wallet.availability;
  const code = getAssetCode(assetId);
  if (!config.assets.some((asset) => asset.id === assetId)) {
    return `This request is for ${code} from an issuer that Tramo doesn’t support.`;
  }
  if (isMoveOut) {
    return assetId === initialAssetId ? null : `This request is for ${code}, not for what you’re moving out.`;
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

export function describeMaxAmount(maxAmount: bigint, code: string, { formatAmount }: Formatter): string {
  return `After fees you can send ${formatAmount(truncateAmount(maxAmount), code)}.`;
}

interface AmountCheck {
  amount: bigint;
  maxAmount: bigint;
  code: string;
  recipient: Recipient;
}

export function findAmountProblem(
  { amount, maxAmount, code, recipient }: AmountCheck,
  format: Formatter,
): SendProblem | null {
  if (amount > maxAmount) {
    return { title: 'Insufficient balance', message: describeMaxAmount(maxAmount, code, format) };
  }
  if (amount > 0n && amount < MIN_STARTING_BALANCE && !recipient.isActive) {
    return {
      title: `Send at least ${format.formatAmount(MIN_STARTING_BALANCE, 'XLM')}`,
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
