import { Injectable } from '@nestjs/common';
import { addDays } from '@tramo/domain';
import { EntityManager } from 'typeorm';
import { getSpendableXlm } from '../../accounts/holding.ts';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { acquireTransactionLock } from '../../database/advisory-lock.ts';
import { LedgerReader } from '../../stellar/ledger-reader.ts';
import { NetworkClock } from '../../stellar/network-clock.ts';
import type { TransactionEntity, TransactionType } from '../transaction.entity.ts';

type CoveredTransaction = Pick<TransactionEntity, 'type' | 'signer' | 'maxFee'>;

/** Fees of the last 24 hours. A failed transaction counts as charged, and a pending one at its maximum. */
interface CoveredFees {
  signerTotal: bigint;
  allUsersTotal: bigint;
  pendingTotal: bigint;
}

/** Whether a user's transaction of `type` belongs to a funded agreement. */
export function isAfterFunding(type: TransactionType): boolean {
  return type !== 'send' && type !== 'fund' && type !== 'addAsset';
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
    if (covered.maxFee > this.config.MAX_NETWORK_FEE) return false;
    const [fees, feeAccount] = await Promise.all([
      this.sumCoveredFees(this.manager, covered.signer),
      this.ledger.getAccount(this.config.FEE_ACCOUNT),
    ]);
    return (
      this.isWithinLimits(covered, fees) && fees.pendingTotal + covered.maxFee <= getSpendableXlm(feeAccount)
    );
  }

  /**
   * Preparing reserves nothing, so this enforces the limits, and returns false if one is reached.
   * The lock is held until `transaction`, which stores `covered` as pending, commits.
   */
  async reserveFee(transaction: EntityManager, covered: CoveredTransaction): Promise<boolean> {
    await acquireTransactionLock(transaction, 'covered-fees');
    return this.isWithinLimits(covered, await this.sumCoveredFees(transaction, covered.signer));
  }

  private isWithinLimits({ type, maxFee }: CoveredTransaction, fees: CoveredFees): boolean {
    const { COVERED_FEE_DAILY_LIMIT, COVERED_FEE_DAILY_BUDGET } = this.config;
    // The other types can be repeated at will, and must not exhaust what funded agreements depend on.
    const budget = isAfterFunding(type) ? COVERED_FEE_DAILY_BUDGET : COVERED_FEE_DAILY_BUDGET / 2n;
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
