import { Injectable, Logger } from '@nestjs/common';
import { Any, EntityManager, In } from 'typeorm';
import { AgreementEntity } from '../agreements/agreement.entity.ts';
import { RpcClient } from '../stellar/rpc-client.ts';
import { BatchWriterService } from './batch-writer.service.ts';
import { getCursorLedger } from './event-page.ts';
import { findAcceptedAgreements } from './find-agreements.ts';
import type { IndexerCursorEntity } from './indexer-cursor.entity.ts';
import { LostDepositsService } from './lost-deposits.service.ts';

/** The oldest ledgers are skipped too, since they could leave retention before the next request. */
const RETENTION_MARGIN_LEDGERS = 5;
const AGREEMENTS_PER_BATCH = 100;

/** Handles an outage longer than the RPC server's retention, whose events are lost. */
@Injectable()
export class GapRecoveryService {
  private readonly logger = new Logger(GapRecoveryService.name);

  constructor(
    private readonly manager: EntityManager,
    private readonly rpc: RpcClient,
    private readonly lostDeposits: LostDepositsService,
    private readonly writer: BatchWriterService,
  ) {}

  /** Moves a cursor that precedes the retained ledgers into them. Returns whether it moved. */
  async skipLostLedgers(cursor: IndexerCursorEntity): Promise<boolean> {
    const { oldest, latest } = await this.rpc.getLedgerRange();
    if (getCursorLedger(cursor) >= oldest.sequence) return false;

    const ledger = Math.min(oldest.sequence + RETENTION_MARGIN_LEDGERS, latest.sequence - 1);
    this.logger.error(
      `The events of ledgers ${cursor.ledger + 1} to ${ledger} are lost; recovering from contract storage`,
    );
    const nextCursor = { ...cursor, eventCursor: null, ledger, hasGap: true };
    const updates = await this.lostDeposits.findConfirmedDeposits(nextCursor);
    await this.writer.commitBatch({ updates, activityRows: [] }, cursor, nextCursor);
    return true;
  }

  /** Runs once the indexer has caught up, so that a long recovery cannot let the cursor leave retention again. */
  async syncOpenAgreements(initialCursor: IndexerCursorEntity, signal: AbortSignal): Promise<void> {
    const ids = await this.findFundedAgreementIds();
    const deposits = await this.lostDeposits.findUnverifiedDeposits(initialCursor);
    let cursor = await this.writer.commitBatch({ updates: deposits, activityRows: [] }, initialCursor, {});
    for (let offset = 0; cursor.hasGap && !signal.aborted; offset += AGREEMENTS_PER_BATCH) {
      const end = offset + AGREEMENTS_PER_BATCH;
      const agreements = await findAcceptedAgreements(this.manager, { id: Any(ids.slice(offset, end)) });
      const updates = agreements.map((agreement) => ({ agreement, funding: null, eventChanges: [] }));
      cursor = await this.writer.commitBatch({ updates, activityRows: [] }, cursor, {
        hasGap: end < ids.length,
      });
    }
  }

  private async findFundedAgreementIds(): Promise<string[]> {
    const agreements = await this.manager.find(AgreementEntity, {
      select: { id: true },
      where: { status: In(['Protected', 'Disputed']) },
    });
    return agreements.map(({ id }) => id);
  }
}
