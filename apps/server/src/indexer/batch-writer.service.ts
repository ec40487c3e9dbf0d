import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { insertActivity } from '../activity/insert-activity.ts';
import type { Notice } from '../notifications/notice.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { type EscrowSnapshot, LedgerReader } from '../stellar/ledger-reader.ts';
import { assertLedgerReached } from '../stellar/rpc-client.ts';
import type { Batch } from './batch-loader.service.ts';
import { getCursorLedger } from './event-page.ts';
import { expireAgreements } from './expire-agreements.ts';
import { IndexerCursorEntity } from './indexer-cursor.entity.ts';
import { type AgreementUpdate, syncAgreement } from './sync-agreement.ts';

@Injectable()
export class BatchWriterService {
  constructor(
    private readonly manager: EntityManager,
    private readonly ledger: LedgerReader,
    private readonly notifications: NotificationsService,
  ) {}

  /**
   * Writes `batch` and applies `cursorChanges` in one database transaction, and returns the new cursor.
   * Throws, having written nothing, if another process committed after `cursor` was read.
   */
  async commitBatch(
    batch: Batch,
    cursor: IndexerCursorEntity,
    cursorChanges: Partial<IndexerCursorEntity>,
  ): Promise<IndexerCursorEntity> {
    const nextCursor = { ...cursor, ...cursorChanges, version: cursor.version + 1 };
    // Read before the transaction starts, so that no row stays locked during an RPC request.
    const snapshots = await this.readSnapshots(batch.updates, getCursorLedger(nextCursor));

    await this.manager.transaction(async (manager) => {
      const { affected } = await manager.update(IndexerCursorEntity, { version: cursor.version }, nextCursor);
      if (affected === 0)
        throw new Error(`Another process advanced the indexer cursor past version ${cursor.version}`);

      const notices: Notice[] = [];
      for (const [update, snapshot] of snapshots) {
        notices.push(...(await syncAgreement(manager, update, snapshot, nextCursor)));
      }
      // During a gap, an agreement that looks unfunded may have a deposit in the lost ledgers.
      if (!nextCursor.hasGap) notices.push(...(await expireAgreements(manager, nextCursor.indexedUntil)));
      await insertActivity(manager, batch.activityRows);
      await this.notifications.notify(manager, ...notices);
    });
    return nextCursor;
  }

  private async readSnapshots(
    updates: AgreementUpdate[],
    cursorLedger: number,
  ): Promise<[AgreementUpdate, EscrowSnapshot][]> {
    const snapshots = await this.ledger.getEscrowSnapshots(updates.map(({ agreement }) => agreement));
    return updates.map((update, index) => {
      const snapshot = snapshots[index];
      if (!snapshot) throw new Error(`The RPC server has no contract ${update.agreement.contractId}`);
      assertLedgerReached(snapshot.latestLedger, cursorLedger);
      return [update, snapshot];
    });
  }
}
