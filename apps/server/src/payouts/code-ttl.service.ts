import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { LedgerReader } from '../stellar/ledger-reader.ts';
import { TasksService } from '../tasks/tasks.service.ts';
import { OperatorJobsService } from '../transactions/operator/operator-jobs.service.ts';

const JOB_KEY = 'code-ttl';
const TASK_INTERVAL_FACTOR = 20;
const FAILURE_BACKOFF_MS = 15 * 60_000;

const LEDGERS_PER_DAY = 17_280;
const MIN_TTL_LEDGERS = 30 * LEDGERS_PER_DAY;
/** A small step keeps each extension's rent far below the fee limit, also at ten times the minimum rate. */
const TARGET_TTL_LEDGERS = 35 * LEDGERS_PER_DAY;

/** Pays the rent of the escrow code that all agreements share, so that no user's call has to restore it. */
@Injectable()
export class CodeTtlService implements OnModuleInit {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly ledger: LedgerReader,
    private readonly jobs: OperatorJobsService,
    private readonly tasks: TasksService,
  ) {}

  onModuleInit(): void {
    this.tasks.register({
      name: 'code-ttl',
      intervalMs: this.config.TASK_INTERVAL_MS * TASK_INTERVAL_FACTOR,
      run: () => this.maintainTtl(),
    });
  }

  private async maintainTtl(): Promise<void> {
    const wasmHash = this.config.ESCROW_WASM_HASH;
    const ttl = await this.ledger.getCodeTtl(wasmHash);
    if (!ttl) throw new Error(`ESCROW_WASM_HASH ${wasmHash} is not uploaded to the network`);
    if (ttl.remainingLedgers >= MIN_TTL_LEDGERS || (await this.hasFailedRecently())) return;
    await this.jobs.enqueueJobs([
      {
        key: JOB_KEY,
        request: ttl.isArchived
          ? { type: 'restoreCode' }
          : { type: 'extendCodeTtl', extendTo: TARGET_TTL_LEDGERS },
      },
    ]);
  }

  private async hasFailedRecently(): Promise<boolean> {
    const job = (await this.jobs.findLatestJobs([JOB_KEY])).get(JOB_KEY);
    return job?.status === 'Failed' && Date.now() - job.createdAt.getTime() < FAILURE_BACKOFF_MS;
  }
}
