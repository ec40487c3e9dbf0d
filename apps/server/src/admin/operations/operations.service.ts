import { Injectable } from '@nestjs/common';
import { toDecimal } from '@tramo/domain';
import type { FailingPayout, NetworkHealth, OperationsReport } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { getSpendableXlm } from '../../accounts/holding.ts';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { IndexerCursorEntity } from '../../indexer/indexer-cursor.entity.ts';
import { LedgerReader } from '../../stellar/ledger-reader.ts';
import { RpcClient, RpcError } from '../../stellar/rpc-client.ts';
import { TransactionEntity } from '../../transactions/transaction.entity.ts';

const FAILING_PAYOUTS_SQL = `
  SELECT m.id AS "milestoneId", m.index AS "milestoneIndex", a.title AS "agreementTitle",
    a.asset_id AS "assetId", m.amount, m.payout_problem AS problem, r.attempt_count AS "attemptCount",
    (count(*) OVER ())::int AS "totalCount"
  FROM payout_retries r
  JOIN milestones m ON m.id = r.milestone_id
  JOIN agreements a ON a.id = m.agreement_id
  WHERE m.payout_problem IS NOT NULL
  ORDER BY r.attempt_count DESC, m.id
  LIMIT 100`;

@Injectable()
export class OperationsService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly rpc: RpcClient,
    private readonly ledger: LedgerReader,
  ) {}

  async getReport(): Promise<OperationsReport> {
    const network = await this.fetchNetworkHealth().catch((error: unknown) => {
      // An RPC outage is part of the report, and must not hide the rest of it.
      if (error instanceof RpcError) return null;
      throw error;
    });
    const payouts = await this.manager.query<(FailingPayout & { totalCount: number })[]>(FAILING_PAYOUTS_SQL);
    return {
      network,
      networkPassphrase: this.config.STELLAR_NETWORK_PASSPHRASE,
      feeAccount: this.config.FEE_ACCOUNT,
      arbiterAccount: this.config.ARBITER_ACCOUNT,
      escrowWasmHash: this.config.ESCROW_WASM_HASH,
      dailyBudget: toDecimal(this.config.SPONSORSHIP_DAILY_BUDGET + this.config.COVERED_FEE_DAILY_BUDGET),
      pendingTransactionCount: await this.manager.countBy(TransactionEntity, { status: 'Pending' }),
      failingPayoutCount: payouts[0]?.totalCount ?? 0,
      failingPayouts: payouts.map(({ totalCount, amount, ...payout }) => ({
        ...payout,
        amount: toDecimal(BigInt(amount)),
      })),
    };
  }

  private async fetchNetworkHealth(): Promise<NetworkHealth> {
    const [{ latest, oldest }, feeAccount, codeTtl] = await Promise.all([
      this.rpc.getLedgerRange(),
      this.ledger.getAccount(this.config.FEE_ACCOUNT),
      this.ledger.getCodeTtl(this.config.ESCROW_WASM_HASH),
    ]);
    const [cursor] = await this.manager.find(IndexerCursorEntity);
    return {
      latestLedger: latest.sequence,
      indexerLagLedgers: Math.max(0, latest.sequence - (cursor?.ledger ?? oldest.sequence)),
      feeAccountBalance: toDecimal(getSpendableXlm(feeAccount)),
      codeTtlLedgers: codeTtl?.remainingLedgers ?? 0,
    };
  }
}
