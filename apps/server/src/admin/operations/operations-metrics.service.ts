import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { OperationsReport } from '@tramo/domain/schemas';
import { Gauge } from 'prom-client';
import { OperationsService } from './operations.service.ts';

interface ReportGauge {
  name: string;
  help: string;
  getValue: (report: OperationsReport) => number | string | undefined;
}

const GAUGES: ReportGauge[] = [
  {
    name: 'tramo_rpc_up',
    help: '1 if the RPC server answers. While it is 0, the gauges that need that server are NaN.',
    getValue: ({ network }) => (network ? 1 : 0),
  },
  {
    name: 'tramo_indexer_lag_ledgers',
    help: 'Closed ledgers that are not indexed yet.',
    getValue: ({ network }) => network?.indexerLagLedgers,
  },
  {
    name: 'tramo_fee_account_balance_xlm',
    help: 'XLM that FEE_ACCOUNT holds above its reserve.',
    getValue: ({ network }) => network?.feeAccountBalance,
  },
  {
    name: 'tramo_code_ttl_ledgers',
    help: 'Ledgers until the escrow code is archived.',
    getValue: ({ network }) => network?.codeTtlLedgers,
  },
  {
    name: 'tramo_failing_payouts',
    help: 'Automatic releases and decisions whose last attempt failed.',
    getValue: ({ failingPayoutCount }) => failingPayoutCount,
  },
];

/** Exports the indicators of the console's Operations page, so that an operator can alert on them. */
@Injectable()
export class OperationsMetricsService implements OnModuleInit {
  private pendingReport: Promise<OperationsReport> | null = null;

  constructor(private readonly operations: OperationsService) {}

  onModuleInit(): void {
    for (const { name, help, getValue } of GAUGES) {
      const collect = async (): Promise<void> => gauge.set(Number(getValue(await this.fetchReport())));
      const gauge: Gauge = new Gauge({ name, help, collect });
    }
  }

  /** A scrape collects its gauges concurrently, so they share one report. */
  private fetchReport(): Promise<OperationsReport> {
    this.pendingReport ??= this.operations.getReport().finally(() => (this.pendingReport = null));
    return this.pendingReport;
  }
}
