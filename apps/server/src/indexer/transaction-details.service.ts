import { Injectable, Logger } from '@nestjs/common';
import pMap from 'p-map';
import { Any, EntityManager } from 'typeorm';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { RpcClient, RpcError } from '../stellar/rpc-client.ts';
import { TransactionEntity } from '../transactions/transaction.entity.ts';
import { type DetailsByOuterHash, parseTransactionDetails } from './transaction-details.ts';

const MAX_CONCURRENT_LOOKUPS = 20;

@Injectable()
export class TransactionDetailsService {
  private readonly logger = new Logger(TransactionDetailsService.name);
  /** Outlives a failed batch, so that a batch with many lookups completes on an unreliable RPC server. */
  private details: DetailsByOuterHash = new Map();

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly rpc: RpcClient,
  ) {}

  /** Asks the RPC server only about what the database lacks. */
  async findDetails(outerHashes: Set<string>): Promise<DetailsByOuterHash> {
    this.details = new Map([...this.details].filter(([outerHash]) => outerHashes.has(outerHash)));
    if (outerHashes.size > 0) await this.loadFromDatabase([...outerHashes]);

    const missingHashes = [...outerHashes].filter((outerHash) => !this.details.has(outerHash));
    await pMap(missingHashes, (outerHash) => this.loadFromNetwork(outerHash), {
      concurrency: MAX_CONCURRENT_LOOKUPS,
    });
    return this.details;
  }

  private async loadFromDatabase(outerHashes: string[]): Promise<void> {
    const rows = await this.manager.findBy(TransactionEntity, [
      { hash: Any(outerHashes) },
      { feeBumpHash: Any(outerHashes) },
    ]);
    for (const row of rows) {
      // Activity shows only fees that a user paid, so the operator's need not be known yet.
      const feeCharged = row.feePayer === 'operator' ? 0n : row.feeCharged;
      if (feeCharged !== null) this.storeDetails(row.feeBumpHash ?? row.hash, row.envelope, feeCharged);
    }
  }

  private async loadFromNetwork(outerHash: string): Promise<void> {
    try {
      const lookup = await this.rpc.getTransaction(outerHash);
      // The events exist, so this node lags or retains less. Skipping would leave a deposit unverified.
      if (lookup.status === 'NOT_FOUND')
        throw new RpcError(`The RPC node has no transaction ${outerHash}`, null);
      if (lookup.status === 'SUCCESS')
        this.storeDetails(outerHash, lookup.envelope, lookup.result.feeCharged);
    } catch (error) {
      if (error instanceof RpcError) throw error;
      this.logger.warn(`Skipped the undecodable transaction ${outerHash}: ${String(error)}`);
    }
  }

  private storeDetails(outerHash: string, envelope: string, feeCharged: bigint): void {
    this.details.set(
      outerHash,
      parseTransactionDetails(envelope, feeCharged, this.config.STELLAR_NETWORK_PASSPHRASE),
    );
  }
}
