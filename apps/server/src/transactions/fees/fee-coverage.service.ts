import { Injectable } from '@nestjs/common';
import { addDays } from '@tramo/domain';
import { EntityManager } from 'typeorm';
import { getSpendableXlm } from '../../accounts/holding.ts';
import { ApiException } from '../../common/api.exception.ts';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { acquireTransactionLock } from '../../database/advisory-lock.ts';
import { LedgerReader } from '../../stellar/ledger-reader.ts';
import { NetworkClock } from '../../stellar/network-clock.ts';
import type { TransactionEntity } from '../transaction.entity.ts';

type CoveredTransaction = Pick<TransactionEntity, 'type' | 'signer' | 'maxFee'>;

/** Fees of the last 24 hours. A failed transaction counts as charged, and a pending one at its maximum. */
interface CoveredFees {
  signerTotal: bigint;
  allUsersTotal: bigint;
  pendingTotal: bigint;
}

/** Limits the network fees that the fee account pays for users. */
@Injectable()
export class FeeCoverageService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly ledger: LedgerReader,
    private readonly clock: NetworkClock,
  ) {}

  async canCoverFee(covered: CoveredTransaction): Promise<boolean> {
    const [fees, feeAccount] = await Promise.all([
      this.sumCoveredFees(this.manager, covered.signer),
      this.ledger.getAccount(this.config.FEE_ACCOUNT),
    ]);
    return (
      this.isWithinLimits(covered, fees) && fees.pendingTotal + covered.maxFee <= getSpendableXlm(feeAccount)
    );
  }

  /**
   * Preparing reserves nothing, so the limits are enforced at submission. The lock is held until
   * `transaction`, which marks `covered` as pending, commits.
   */
  async assertWithinLimits(transaction: EntityManager, covered: CoveredTransaction): Promise<void> {
    await acquireTransactionLock(transaction, 'covered-fees');
    if (this.isWithinLimits(covered, await this.sumCoveredFees(transaction, covered.signer))) return;
    const message =
      'Tramo can’t cover the network fee right now. Nothing was sent. Review it again to see the fee.';
    throw new ApiException(409, 'fee_not_covered', message);
  }

  private isWithinLimits({ type, maxFee }: CoveredTransaction, fees: CoveredFees): boolean {
    const { COVERED_FEE_DAILY_LIMIT, COVERED_FEE_DAILY_BUDGET } = this.config;
    // Sends can be repeated at will, so they must not exhaust the budget that funded agreements depend on.
    const budget = type === 'send' ? COVERED_FEE_DAILY_BUDGET / 2n : COVERED_FEE_DAILY_BUDGET;
    return fees.signerTotal + maxFee <= COVERED_FEE_DAILY_LIMIT && fees.allUsersTotal + maxFee <= budget;
  }

  private async sumCoveredFees(manager: EntityManager, signer: string | null): Promise<CoveredFees> {
    const [row] = await manager.query<[Record<keyof CoveredFees, string | null>]>(
      `SELECT sum(COALESCE(fee_charged, max_fee)) FILTER (WHERE signer = $1) AS "signerTotal",
         sum(COALESCE(fee_charged, max_fee)) FILTER (WHERE signer IS NOT NULL) AS "allUsersTotal",
         sum(max_fee) FILTER (WHERE status = 'Pending') AS "pendingTotal"
       FROM transactions WHERE fee_payer = 'operator' AND submitted_at > $2`,
      [signer, addDays(this.clock.getTime(), -1)],
    );
    return {
      signerTotal: BigInt(row.signerTotal ?? 0),
      allUsersTotal: BigInt(row.allUsersTotal ?? 0),
      pendingTotal: BigInt(row.pendingTotal ?? 0),
    };
  }
}
