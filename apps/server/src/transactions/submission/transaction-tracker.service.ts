import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HOUR_MS } from '@tramo/domain';
import pMap from 'p-map';
import { Gauge } from 'prom-client';
import { EntityManager, LessThan } from 'typeorm';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { NetworkClock } from '../../stellar/network-clock.ts';
import { RpcClient } from '../../stellar/rpc-client.ts';
import { TasksService } from '../../tasks/tasks.service.ts';
import { TransactionEntity } from '../transaction.entity.ts';
import { BidRaiserService } from './bid-raiser.service.ts';
import { isStalled } from './stall-timeout.ts';
import { TransactionSenderService } from './transaction-sender.service.ts';

const CONCURRENCY = 25;
/** In multiples of TASK_INTERVAL_MS. */
const CLEANUP_INTERVAL_FACTOR = 60;

/** Follows every pending transaction to its outcome, and deletes those that were prepared and never signed. */
@Injectable()
export class TransactionTrackerService implements OnModuleInit {
  private lastCheckedLedger = 0;

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly tasks: TasksService,
    private readonly rpc: RpcClient,
    private readonly clock: NetworkClock,
    private readonly bidRaiser: BidRaiserService,
    private readonly sender: TransactionSenderService,
  ) {}

  onModuleInit(): void {
    const pendingCount: Gauge = new Gauge({
      name: 'tramo_pending_transactions',
      help: 'Submitted transactions without an outcome.',
      collect: async () =>
        pendingCount.set(await this.manager.countBy(TransactionEntity, { status: 'Pending' })),
    });
    this.tasks.register({ name: 'transaction-tracker', run: () => this.checkPendingTransactions() });
    this.tasks.register({
      name: 'transaction-cleanup',
      intervalMs: this.config.TASK_INTERVAL_MS * CLEANUP_INTERVAL_FACTOR,
      run: () => this.deleteUnsignedTransactions(),
    });
  }

  /** An outcome changes only when a ledger closes, so each transaction is checked and resent once per ledger. */
  private async checkPendingTransactions(): Promise<void> {
    if (!(await this.manager.existsBy(TransactionEntity, { status: 'Pending' }))) return;
    const { latest } = await this.rpc.getLedgerRange();
    if (latest.sequence === this.lastCheckedLedger) return;

    const transactions = await this.manager.findBy(TransactionEntity, { status: 'Pending' });
    await pMap(transactions, (transaction) => this.checkTransaction(transaction, latest.closeTime), {
      concurrency: CONCURRENCY,
      stopOnError: false,
    });
    this.lastCheckedLedger = latest.sequence;
  }

  private async checkTransaction(transaction: TransactionEntity, now: Date): Promise<void> {
    const isFinished = await this.sender.syncOutcome(transaction);
    if (isFinished) return;
    if (isStalled(transaction, now)) await this.bidRaiser.raiseBid(transaction, now);
    await this.sender.sendTransaction(transaction.hash);
  }

  /** The hour of delay lets an app that submits late learn that its transaction expired. */
  private async deleteUnsignedTransactions(): Promise<void> {
    const now = await this.clock.fetchTime();
    const expiresAt = LessThan(new Date(now.getTime() - HOUR_MS));
    await this.manager.delete(TransactionEntity, { status: 'Prepared', expiresAt });
  }
}
