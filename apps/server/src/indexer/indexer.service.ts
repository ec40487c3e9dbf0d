import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Counter } from 'prom-client';
import { EntityManager } from 'typeorm';
import { RpcClient, RpcError } from '../stellar/rpc-client.ts';
import { TasksService } from '../tasks/tasks.service.ts';
import { BatchLoaderService } from './batch-loader.service.ts';
import { BatchWriterService } from './batch-writer.service.ts';
import { type IndexerPage, readEventPage } from './event-page.ts';
import { GapRecoveryService } from './gap-recovery.service.ts';
import { IndexerCursorEntity } from './indexer-cursor.entity.ts';

const MAX_PAGE_SIZE = 5_000;
const MIN_PAGE_SIZE = 200;

const eventCount = new Counter({
  name: 'tramo_indexer_events_total',
  help: 'Network events that this process indexed, including those that concern no user.',
});

@Injectable()
export class IndexerService implements OnModuleInit {
  /** Halved after a failure: anyone can emit events so large that a full page times out or is refused. */
  private pageSize = MAX_PAGE_SIZE;

  constructor(
    private readonly manager: EntityManager,
    private readonly rpc: RpcClient,
    private readonly tasks: TasksService,
    private readonly loader: BatchLoaderService,
    private readonly writer: BatchWriterService,
    private readonly gapRecovery: GapRecoveryService,
  ) {}

  onModuleInit(): void {
    this.tasks.register({ name: 'indexer', run: (signal) => this.indexNewEvents(signal) });
  }

  private async indexNewEvents(signal: AbortSignal): Promise<void> {
    let cursor =
      (await this.manager.findOneBy(IndexerCursorEntity, { id: true })) ?? (await this.createCursor());
    for (let isLastPage = false; !isLastPage;) {
      const page = signal.aborted ? null : await this.readPage(cursor);
      if (!page) return;
      if (page.nextPosition.eventCursor !== cursor.eventCursor) {
        cursor = await this.writer.commitBatch(await this.loader.loadBatch(page), cursor, page.nextPosition);
        eventCount.inc(page.events.length);
      }
      isLastPage = page.isLastPage;
    }
    if (cursor.hasGap) await this.gapRecovery.syncOpenAgreements(cursor, signal);
  }

  /** Returns null if the cursor had left retention; the next run continues from the moved cursor. */
  private async readPage(cursor: IndexerCursorEntity): Promise<IndexerPage | null> {
    try {
      const page = await readEventPage(this.rpc, cursor, this.pageSize);
      this.pageSize = Math.min(this.pageSize * 2, MAX_PAGE_SIZE);
      return page;
    } catch (error) {
      this.pageSize = Math.max(Math.floor(this.pageSize / 2), MIN_PAGE_SIZE);
      const isRefusal = error instanceof RpcError && error.code !== null;
      if (isRefusal && (await this.gapRecovery.skipLostLedgers(cursor))) return null;
      throw error;
    }
  }

  /** A new database has no wallets, so no earlier ledger concerns it. */
  private async createCursor(): Promise<IndexerCursorEntity> {
    const { latest } = await this.rpc.getLedgerRange();
    const cursor = {
      id: true,
      version: 0,
      eventCursor: null,
      ledger: latest.sequence - 1,
      indexedUntil: latest.closeTime,
      hasGap: false,
    };
    await this.manager.insert(IndexerCursorEntity, cursor);
    return cursor;
  }
}
