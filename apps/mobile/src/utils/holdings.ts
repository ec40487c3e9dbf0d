import { toStroops } from '@tramo/domain';
import type { Account, Asset, Balance } from '@tramo/domain/schemas';

import type { MarketAvailability } from './market-availability';

export interface Holding extends Balance {
  asset: Asset;
}

export interface WalletData {
  account: Account;
  availability: MarketAvailability;
  /** Offered or not. XLM is last, since most people hold it only for fees. */
  holdings: Holding[];
}

export function createWalletData(account: Account, availability: MarketAvailability): WalletData {
  const holdings = availability.config.assets
    .flatMap((asset) =>
      account.balances
        .filter(({ assetId }) => assetId === asset.id)
        .map((balance) => ({ ...balance, asset })),
    )
    .sort((first, second) => Number(first.asset.issuer === null) - Number(second.asset.issuer === null));
  return { account, availability, holdings };
}

export function findHolding({ holdings }: WalletData, assetId: string | null): Holding | undefined {
  return holdings.find((holding) => holding.assetId === assetId);
}

export function listOfferedHoldings({ holdings, availability }: WalletData): Holding[] {
  return holdings.filter(({ assetId }) => availability.isOffered({ assetId }));
}

export function listSendableHoldings({ holdings, availability }: WalletData): Holding[] {
  return holdings.filter(({ assetId }) => availability.isSendOffered(assetId));
}

/** Returns the balances that cannot be sent in the ordinary way, and so can be moved out whole. */
export function listMoveOutHoldings({ holdings, availability }: WalletData): Holding[] {
  return holdings.filter(
    (holding) => !availability.isSendOffered(holding.assetId) && hasAvailableBalance(holding),
  );
}

export function listAddableAssets(wallet: WalletData): Asset[] {
  return wallet.availability.offeredAssets.filter((asset) => asset.issuer && !findHolding(wallet, asset.id));
}

export function hasAvailableBalance({ available }: Balance): boolean {
  return toStroops(available) > 0n;
}

/** An inactive account cannot sign for itself, unless the operator activates it in the same transaction. */
export function canAddAsset(account: Account, assetId: string): boolean {
  return account.isActive || account.sponsoredAssetIds.includes(assetId);
}
