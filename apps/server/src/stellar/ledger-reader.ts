import type { xdr } from '@stellar/stellar-sdk';
import { getAssetContractId } from '@tramo/stellar';
import { type EscrowStorage, parseEscrowStorage } from './escrow-storage.ts';
import {
  type AccountState,
  type ContractBalance,
  type EntryTtl,
  parseAccount,
  parseContractBalance,
  parseDataValue,
  parseSigners,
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

export interface EscrowSnapshot {
  storage: EscrowStorage;
  balance: ContractBalance;
  /** The ledger at which both were read. */
  latestLedger: number;
  /** The ledger that last changed `storage`. */
  lastModifiedLedger: number;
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

  getSigners(publicKey: string): Promise<string[] | null> {
    return this.readEntry(buildAccountKey(publicKey), parseSigners);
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
    const keys = holdings.map((holding) => this.buildBalanceKey(holding));
    return this.readEntries(keys, parseContractBalance);
  }

  /** Each escrow's two keys are adjacent, so one request, and therefore one ledger, answers both. */
  async getEscrowSnapshots(holdings: ContractHolding[]): Promise<(EscrowSnapshot | null)[]> {
    const reads = await this.rpc.getLedgerEntries(
      holdings.flatMap((holding) => [buildInstanceKey(holding.contractId), this.buildBalanceKey(holding)]),
    );
    return holdings.map((_, index) => {
      const [instance, balance] = reads.slice(2 * index, 2 * index + 2);
      if (!instance || !balance) return null;
      const { latestLedger, lastModifiedLedger } = instance;
      return {
        storage: parseEscrowStorage(instance),
        balance: parseContractBalance(balance),
        latestLedger,
        lastModifiedLedger,
      };
    });
  }

  getInstanceTtl(contractId: string): Promise<EntryTtl | null> {
    return this.readEntry(buildInstanceKey(contractId), parseTtl);
  }

  /** `wasmHash` is hexadecimal. */
  getCodeTtl(wasmHash: string): Promise<EntryTtl | null> {
    return this.readEntry(buildCodeKey(wasmHash), parseTtl);
  }

  private buildBalanceKey({ contractId, assetId }: ContractHolding): xdr.LedgerKey {
    return buildContractBalanceKey(getAssetContractId(assetId, this.passphrase), contractId);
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
