import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Counter, Gauge, Histogram } from 'prom-client';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { TaskLockService } from './task-lock.service.ts';

export interface RepeatingTask {
  /** Unique; names the advisory lock and labels the metrics. */
  name: string;
  /** The delay between the end of one run and the start of the next. Defaults to TASK_INTERVAL_MS. */
  intervalMs?: number;
  /** Runs in every process, without the lock: for a task that maintains in-memory state. */
  isPerProcess?: boolean;
  /**
   * Must be idempotent: a dropped connection releases the lock, so runs can overlap across processes.
   * `signal` aborts at shutdown, which waits for the current run.
   */
  run: (signal: AbortSignal) => Promise<unknown>;
}

/** During an outage a task fails several times a second. The metric counts every failure. */
const FAILURE_LOG_INTERVAL_MS = 10_000;

const runDuration = new Histogram({
  name: 'tramo_task_duration_seconds',
  help: 'Duration of one run of a repeating task.',
  labelNames: ['task'],
});
const failureCount = new Counter({
  name: 'tramo_task_failures_total',
  help: 'Failed runs of a repeating task.',
  labelNames: ['task'],
});
const lastSuccessTime = new Gauge({
  name: 'tramo_task_last_success_timestamp_seconds',
  help: 'End of the last successful run of a repeating task in this process.',
  labelNames: ['task'],
});

@Injectable()
export class TasksService implements OnModuleDestroy {
  private readonly logger = new Logger(TasksService.name);
  private readonly shutdown = new AbortController();
  private readonly tasks: RepeatingTask[] = [];
  private loops: Promise<void>[] = [];

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly locks: TaskLockService,
  ) {}

  /** Call from `onModuleInit`. */
  register(task: RepeatingTask): void {
    this.tasks.push(task);
  }

  startAll(): void {
    setMaxListeners(Infinity, this.shutdown.signal);
    this.loops = this.tasks.map((task) => this.repeatTask(task));
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    await Promise.allSettled(this.loops);
  }

  /** Rejects with the abort reason at shutdown. */
  private async repeatTask(task: RepeatingTask): Promise<void> {
    const { signal } = this.shutdown;
    let lastLoggedMs = 0;
    for (;;) {
      try {
        if (task.isPerProcess) await this.runTask(task);
        else await this.locks.runIfUnlocked(task.name, () => this.runTask(task));
      } catch (error) {
        signal.throwIfAborted();
        failureCount.inc({ task: task.name });
        if (Date.now() - lastLoggedMs >= FAILURE_LOG_INTERVAL_MS) {
          lastLoggedMs = Date.now();
          this.logger.error(`Task ${task.name} failed`, error);
        }
      }
      await sleep(task.intervalMs ?? this.config.TASK_INTERVAL_MS, undefined, { signal });
    }
  }

  private async runTask(task: RepeatingTask): Promise<void> {
    const stopTimer = runDuration.startTimer({ task: task.name });
    await task.run(this.shutdown.signal).finally(stopTimer);
    lastSuccessTime.setToCurrentTime({ task: task.name });
  }
}
