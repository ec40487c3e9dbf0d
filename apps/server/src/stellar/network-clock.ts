import { Injectable, type OnModuleInit } from '@nestjs/common';
import { TasksService } from '../tasks/tasks.service.ts';
import { RpcClient } from './rpc-client.ts';
import type { LedgerHeader } from './rpc-types.ts';

/** Network time is the close time of the latest ledger, which is what the contract compares with. */
@Injectable()
export class NetworkClock implements OnModuleInit {
  private latestLedger: LedgerHeader | null = null;

  constructor(
    private readonly rpc: RpcClient,
    private readonly tasks: TasksService,
  ) {}

  onModuleInit(): void {
    this.tasks.register({ name: 'network-clock', isPerProcess: true, run: () => this.fetchTime() });
  }

  /** Returns null until the RPC server has answered once. */
  getLatestLedger(): LedgerHeader | null {
    return this.latestLedger;
  }

  /**
   * For display: cached, so reads keep working during an RPC outage. A process that starts during
   * one has seen no ledger, and uses its own clock until it does.
   */
  getTime(): Date {
    return this.latestLedger?.closeTime ?? new Date();
  }

  /** For decisions: asks the RPC server, and throws `RpcError` if it does not answer. */
  async fetchTime(): Promise<Date> {
    const { latest } = await this.rpc.getLedgerRange();
    // Responses can arrive out of order, or from a lagging node behind a load balancer.
    if (!this.latestLedger || latest.sequence > this.latestLedger.sequence) this.latestLedger = latest;
    return this.latestLedger.closeTime;
  }
}
