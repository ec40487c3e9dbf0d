import { StateControls } from './controls/state-controls.ts';
import { Ledger, type LedgerOptions } from './ledger/ledger.ts';
import { type RpcFaultSelector, RpcServer } from './rpc/rpc-server.ts';
import { BASE_FEE } from './settings/mainnet.ts';
import { TransactionQueue } from './transactions/queue.ts';

export interface NetworkOptions extends LedgerOptions {
  /** Defaults to a free port. */
  port?: number;
  ledgerIntervalMs: number;
}

export async function startNetwork(options: NetworkOptions): Promise<LocalNetwork> {
  const ledger = new Ledger(options);
  const queue = new TransactionQueue(ledger);
  const server = new RpcServer(ledger, queue);
  const url = await server.listen(options.port ?? 0);
  // A restarted network must not report the time at which it stopped.
  queue.closeLedger();
  const timer = setInterval(() => ledger.clock.isPaused || queue.closeLedger(), options.ledgerIntervalMs);
  return new LocalNetwork(ledger, url, queue, server, timer);
}

/** A running network, with the controls for time, ledgers and faults. */
export class LocalNetwork extends StateControls {
  constructor(
    ledger: Ledger,
    readonly url: string,
    private readonly queue: TransactionQueue,
    private readonly server: RpcServer,
    private readonly timer: NodeJS.Timeout,
  ) {
    super(ledger);
  }

  /** Keeps the changes made by controls, and loses the pending transactions, as a node would. */
  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.server.close();
    this.ledger.close(this.ledger.getOpenHeader());
  }

  /** Returns the close time of the latest ledger. */
  getTime(): Date {
    return new Date(this.ledger.history.latest.closeTime * 1000);
  }

  getLedgerSequence(): number {
    return this.ledger.history.latest.sequence;
  }

  countPendingTransactions(): number {
    return this.queue.listPending().length;
  }

  advanceTime(seconds: number): void {
    this.advanceTimeTo(new Date((this.ledger.getOpenHeader().closeTime + seconds) * 1000));
  }

  /** Moves the clock forward, never back, and closes a ledger at that time unless ledgers are paused. */
  advanceTimeTo(time: Date | string): void {
    const seconds = Math.ceil(new Date(time).getTime() / 1000);
    if (Number.isNaN(seconds)) throw new RangeError(`time must be a valid date, got ${String(time)}`);
    const header = this.ledger.getOpenHeader();
    const closeTime = Math.max(header.closeTime, seconds);
    this.ledger.clock.offsetSeconds += closeTime - header.closeTime;
    if (!this.ledger.clock.isPaused) this.queue.closeLedger({ ...header, closeTime });
  }

  /** Closes one ledger with the pending transactions, also while ledgers are paused. */
  closeLedger(): void {
    this.queue.closeLedger();
  }

  /** Closes one ledger, then `count` empty ones in no time, which ages TTLs and the retention window. */
  skipLedgers(count: number): void {
    this.queue.closeLedger();
    this.ledger.close({ ...this.ledger.getOpenHeader(), sequence: this.getLedgerSequence() + count });
  }

  /** Stops ledgers and the clock. The RPC server still answers and still queues transactions. */
  pauseLedgers(): void {
    this.ledger.clock.pause();
  }

  resumeLedgers(): void {
    this.ledger.clock.resume();
  }

  /** The next transaction to enter a ledger fails with `txInternalError`, and is charged. */
  failNextTransaction(): void {
    this.queue.failureCount += 1;
  }

  /** The next pending transaction never enters a ledger; resubmitting it gives TRY_AGAIN_LATER. */
  dropNextTransaction(): void {
    this.queue.dropCount += 1;
  }

  /** Includes only bids of at least `stroops` per operation, and charges that. `null` ends the surge. */
  setSurgeFee(stroops: bigint | null): void {
    this.queue.baseFee = stroops ?? BASE_FEE;
  }

  /** Calls `selectFault` for each RPC request. `null` ends the faults. */
  setRpcFault(selectFault: RpcFaultSelector | null): void {
    this.server.selectFault = selectFault ?? undefined;
  }
}
