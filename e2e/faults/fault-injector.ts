import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerProcess, TestStack } from '@tramo/dev-stack';
import fc from 'fast-check';
import { DROP_CONNECTIONS_SQL } from '../api/support/drop-connections.ts';

const PROCESS_FAULT_INTERVAL_MS = 3_000;

/** Probabilities per request, in percent. */
const RPC_FAULT_RATES = { timeout: 0.3, unavailable: 2, lost_response: 2 };
const SUBMISSION_FAULT_RATES = { timeout: 2, unavailable: 5, lost_response: 10, try_again_later: 15 };
const SMTP_FAULT_RATES = { timeout: 1, dropResponse: 1, reject: 8 };

/** Breaks the RPC server, the SMTP server, database connections and server processes until stopped. */
export class FaultInjector {
  readonly faultCounts: Record<string, number> = {};
  /** The output, apart from its JSON log, of each server process that exited without being killed. */
  readonly crashLogs: string[] = [];
  private readonly randomValues: Iterator<number>;
  private isRunning = false;
  private processFaults: Promise<void> | undefined;

  constructor(
    private readonly stack: TestStack,
    private readonly servers: ServerProcess[],
    seed: number,
  ) {
    const streamArbitrary = fc.infiniteStream(fc.nat(9_999), { noHistory: true });
    this.randomValues = fc.sample(streamArbitrary, { seed, numRuns: 1, unbiased: true })[0]!;
  }

  start() {
    this.isRunning = true;
    this.stack.network.setRpcFault((method) =>
      method === 'sendTransaction'
        ? this.drawFault('submission', SUBMISSION_FAULT_RATES)
        : this.drawFault('rpc', RPC_FAULT_RATES),
    );
    this.stack.mail.selectFault = () => this.drawFault('smtp', SMTP_FAULT_RATES) ?? null;
    this.processFaults = this.injectProcessFaults();
  }

  async stop() {
    this.isRunning = false;
    this.stack.network.setRpcFault(null);
    this.stack.mail.selectFault = () => null;
    await this.processFaults;
  }

  private drawFault<Fault extends string>(target: string, rates: Record<Fault, number>): Fault | undefined {
    let percentile = this.randomValues.next().value / 100;
    const fault = (Object.keys(rates) as Fault[]).find((name) => (percentile -= rates[name]) < 0);
    if (fault) this.countFault(`${target} ${fault}`);
    return fault;
  }

  private async injectProcessFaults() {
    for (let round = 0; this.isRunning; round += 1) {
      await sleep(PROCESS_FAULT_INTERVAL_MS);
      await this.dropDatabaseConnections();
      await sleep(PROCESS_FAULT_INTERVAL_MS);
      for (const crashed of this.listStoppedServers())
        this.crashLogs.push(crashed.outputLines.filter((line) => !line.startsWith('{"')).join('\n'));
      await this.servers[round % this.servers.length]!.stop('SIGKILL');
      this.countFault('process killed');
      await Promise.all(this.listStoppedServers().map((server) => server.start()));
    }
  }

  private async dropDatabaseConnections() {
    await this.stack.database.query(DROP_CONNECTIONS_SQL);
    this.countFault('database connections dropped');
  }

  private listStoppedServers() {
    return this.servers.filter((server) => server.pid === undefined);
  }

  private countFault(name: string) {
    this.faultCounts[name] = (this.faultCounts[name] ?? 0) + 1;
  }
}
