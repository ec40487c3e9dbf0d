import { formatAmount, getAssetCode, NATIVE_ASSET_ID } from '@tramo/domain';
import { type AccountHolding, getSpendableXlm } from '../../accounts/holding.ts';
import { ApiException } from '../../common/api.exception.ts';
import type { AccountState } from '../../stellar/ledger-entries.ts';

export interface Debit {
  assetId: string;
  /** In `assetId`, including the operator fee. */
  amount: bigint;
  /** The network fee and any new reserve. */
  xlmAmount: bigint;
}

function createBalanceError(explanation: string): ApiException {
  return new ApiException(422, 'insufficient_balance', `Insufficient balance. ${explanation}`);
}

export function assertActive(account: AccountState | null): asserts account is AccountState {
  if (!account)
    throw createBalanceError('Your wallet is not active yet. It needs to receive at least 1 XLM first.');
}

export function assertSufficientBalance(
  { account, holding }: AccountHolding,
  { assetId, amount, xlmAmount }: Debit,
): void {
  assertActive(account);
  const code = getAssetCode(assetId);
  const isNative = assetId === NATIVE_ASSET_ID;
  if (amount > 0n && holding?.isAuthorized === false) {
    throw new ApiException(
      409,
      'asset_frozen',
      `The issuer of ${code} has frozen your balance. Only the issuer can lift that.`,
    );
  }
  const available = holding?.available ?? 0n;
  if (!isNative && available < amount) {
    throw createBalanceError(
      `You need ${formatAmount(amount - available, 'en-US')} more ${code}, with fees.`,
    );
  }
  const requiredXlm = xlmAmount + (isNative ? amount : 0n);
  const spendableXlm = getSpendableXlm(account);
  if (spendableXlm < requiredXlm) {
    const purpose = isNative && amount > 0n ? ', with fees' : ' for the network';
    throw createBalanceError(
      `You need at least ${formatAmount(requiredXlm - spendableXlm, 'en-US')} more XLM${purpose}. Reserved XLM can’t be spent.`,
    );
  }
}
