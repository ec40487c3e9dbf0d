import type { xdr } from '@stellar/stellar-sdk';

import { toSdkAsset } from './assets.ts';
import { type EscrowStorage, parseEscrowStorage } from './escrow-storage.ts';
import {
  type AccountState,
  type ContractBalance,
  type EntryTtl,
  parseAccount,
  parseContractBalance,
  parseDataValue,
  parseTrustline,
  parseTtl,
  type TrustlineState,
} from './ledger-entries.ts';
import {
  buildAccountKey,
  buildCodeKey,
  buildContractBalanceKey,
  buildDataKey,
  buildInstanceKey,
  buildTrustlineKey,
} from './ledger-keys.ts';
import type { RpcClient } from './rpc-client.ts';
import type { LedgerRead } from './rpc-types.ts';

export interface ContractHolding {
  contractId: string;
  assetId: string;
}

/**
 * Typed reads of the latest ledger. Null always means that the entry does not exist: a failed request
 * throws `RpcError`, and an archived entry is returned like a live one. Plural methods keep the input order.
 */
export class LedgerReader {
  constructor(
    private readonly rpc: RpcClient,
    private readonly passphrase: string,
  ) {}

  getAccount(publicKey: string): Promise<AccountState | null> {
    return this.readEntry(buildAccountKey(publicKey), parseAccount);
  }

  getAccounts(publicKeys: string[]): Promise<(AccountState | null)[]> {
    return this.readEntries(publicKeys.map(buildAccountKey), parseAccount);
  }

  /** `assetId` must be an issued asset; the XLM balance is part of the account. */
  getTrustline(publicKey: string, assetId: string): Promise<TrustlineState | null> {
    return this.readEntry(buildTrustlineKey(publicKey, assetId), parseTrustline);
  }

  getTrustlines(publicKey: string, assetIds: string[]): Promise<(TrustlineState | null)[]> {
    const keys = assetIds.map((assetId) => buildTrustlineKey(publicKey, assetId));
    return this.readEntries(keys, parseTrustline);
  }

  getDataValue(publicKey: string, name: string): Promise<string | null> {
    return this.readEntry(buildDataKey(publicKey, name), parseDataValue);
  }

  getContractBalances(holdings: ContractHolding[]): Promise<(ContractBalance | null)[]> {
    const keys = holdings.map(({ contractId, assetId }) =>
      buildContractBalanceKey(toSdkAsset(assetId).contractId(this.passphrase), contractId),
    );
    return this.readEntries(keys, parseContractBalance);
  }

  getEscrow(contractId: string): Promise<EscrowStorage | null> {
    return this.readEntry(buildInstanceKey(contractId), parseEscrowStorage);
  }

  getEscrows(contractIds: string[]): Promise<(EscrowStorage | null)[]> {
    return this.readEntries(contractIds.map(buildInstanceKey), parseEscrowStorage);
  }

  getInstanceTtl(contractId: string): Promise<EntryTtl | null> {
    return this.readEntry(buildInstanceKey(contractId), parseTtl);
  }

  /** `wasmHash` is hexadecimal. */
  getCodeTtl(wasmHash: string): Promise<EntryTtl | null> {
    return this.readEntry(buildCodeKey(wasmHash), parseTtl);
  }

  private async readEntry<T>(key: xdr.LedgerKey, parse: (read: LedgerRead) => T): Promise<T | null> {
    const [entry = null] = await this.readEntries([key], parse);
    return entry;
  }

  private async readEntries<T>(keys: xdr.LedgerKey[], parse: (read: LedgerRead) => T): Promise<(T | null)[]> {
    const reads = await this.rpc.getLedgerEntries(keys);
    return reads.map((read) => read && parse(read));
  }
}
