import { Injectable } from '@nestjs/common';
import { NATIVE_ASSET_ID, toDecimal } from '@tramo/domain';
import type { Account, Balance, DestinationStatus } from '@tramo/domain/schemas';
import { getAccountId, isPublicKey } from '@tramo/stellar';
import { AvailabilityService } from '../availability/availability.service.ts';
import { SponsorshipService } from '../sponsorship/sponsorship.service.ts';
import { LedgerReader } from '../stellar/ledger-reader.ts';
import { type Holding, toIssuedHolding, toNativeHolding } from './holding.ts';

const MEMO_REQUIRED_DATA_NAME = 'config.memo_required';

@Injectable()
export class AccountsService {
  constructor(
    private readonly ledger: LedgerReader,
    private readonly availability: AvailabilityService,
    private readonly sponsorship: SponsorshipService,
  ) {}

  async getAccount(publicKey: string): Promise<Account> {
    const holdings = await this.fetchHoldings(publicKey);
    const isActive = holdings.has(NATIVE_ASSET_ID);
    const sponsoredAssetId = await this.sponsorship.findSponsoredAssetId(publicKey, !isActive);
    return {
      publicKey,
      isActive,
      balances: [...holdings].map(([assetId, holding]) => toBalance(assetId, holding)),
      sponsoredAssetIds: sponsoredAssetId && !holdings.has(sponsoredAssetId) ? [sponsoredAssetId] : [],
    };
  }

  async getDestinationStatus(address: string): Promise<DestinationStatus> {
    const [holdings, requiresMemo] = await Promise.all([
      this.fetchHoldings(getAccountId(address)),
      this.requiresMemo(address),
    ]);
    const receivable = [...holdings].filter(([, holding]) => holding.isAuthorized && holding.capacity > 0n);
    return {
      isActive: holdings.has(NATIVE_ASSET_ID),
      requiresMemo,
      receivableAssetIds: receivable.map(([assetId]) => assetId),
    };
  }

  /** SEP-29, from which an M address is exempt. A failed lookup throws, so a send is never assumed safe. */
  async requiresMemo(address: string): Promise<boolean> {
    return isPublicKey(address) && (await this.ledger.getDataValue(address, MEMO_REQUIRED_DATA_NAME)) === '1';
  }

  /** RPC cannot list an account's trustlines, so this reads the one for each configured asset. */
  private async fetchHoldings(publicKey: string): Promise<Map<string, Holding>> {
    const assets = await this.availability.listAssets();
    const issuedAssetIds = assets.map((asset) => asset.id).filter((assetId) => assetId !== NATIVE_ASSET_ID);
    const [account, trustlines] = await Promise.all([
      this.ledger.getAccount(publicKey),
      this.ledger.getTrustlines(publicKey, issuedAssetIds),
    ]);

    const holdings = new Map<string, Holding>();
    if (account) holdings.set(NATIVE_ASSET_ID, toNativeHolding(account));
    for (const [index, assetId] of issuedAssetIds.entries()) {
      const trustline = trustlines[index];
      if (trustline) holdings.set(assetId, toIssuedHolding(trustline));
    }
    return holdings;
  }
}

function toBalance(assetId: string, holding: Holding): Balance {
  return {
    assetId,
    balance: toDecimal(holding.balance),
    reserved: toDecimal(holding.reserved),
    available: toDecimal(holding.available),
    isAuthorized: holding.isAuthorized,
  };
}
