import { Injectable, Logger } from '@nestjs/common';
import { Any, EntityManager, In, LessThanOrEqual } from 'typeorm';
import { AgreementEntity } from '../agreements/agreement.entity.ts';
import { RpcClient } from '../stellar/rpc-client.ts';
import { TransactionEntity } from '../transactions/transaction.entity.ts';
import { BatchWriterService } from './batch-writer.service.ts';
import { getCursorLedger } from './event-page.ts';
import { findAcceptedAgreements } from './find-agreements.ts';
import type { IndexerCursorEntity } from './indexer-cursor.entity.ts';
import type { AgreementUpdate } from './sync-agreement.ts';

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
    const batch = {
      updates: await this.findConfirmedFundings(ledger, cursor.indexedUntil),
      activityRows: [],
    };
    await this.writer.commitBatch(batch, cursor, { eventCursor: null, ledger, hasGap: true });
    return true;
  }

  /** Runs once the indexer has caught up, so that a long recovery cannot let the cursor leave retention again. */
  async syncOpenAgreements(initialCursor: IndexerCursorEntity, signal: AbortSignal): Promise<void> {
    const ids = await this.findAgreementIds(['Protected', 'Disputed']);
    let cursor = initialCursor;
    for (let offset = 0; cursor.hasGap && !signal.aborted; offset += AGREEMENTS_PER_BATCH) {
      const end = offset + AGREEMENTS_PER_BATCH;
      const agreements = await findAcceptedAgreements(this.manager, { id: Any(ids.slice(offset, end)) });
      const updates = agreements.map((agreement) => ({ agreement, funding: null, eventChanges: [] }));
      cursor = await this.writer.commitBatch({ updates, activityRows: [] }, cursor, {
        hasGap: end < ids.length,
      });
    }
  }

  /**
   * A deposit in the lost ledgers can be verified only if this server built it and saw it confirmed.
   * It is dated `lostSince`, the start of those ledgers.
   */
  private async findConfirmedFundings(lastLostLedger: number, lostSince: Date): Promise<AgreementUpdate[]> {
    const deposits = await this.manager.findBy(TransactionEntity, {
      agreementId: Any(await this.findAgreementIds(['Accepted'])),
      type: 'fund',
      status: 'Confirmed',
      ledger: LessThanOrEqual(lastLostLedger),
    });
    const agreements = await findAcceptedAgreements(this.manager, {
      id: Any(deposits.flatMap(({ agreementId }) => agreementId ?? [])),
    });
    return agreements.flatMap((agreement) =>
      deposits
        .filter(({ agreementId }) => agreementId === agreement.id)
        .map(({ hash }) => ({ agreement, funding: { at: lostSince, txHash: hash }, eventChanges: [] })),
    );
  }

  private async findAgreementIds(statuses: AgreementEntity['status'][]): Promise<string[]> {
    const agreements = await this.manager.find(AgreementEntity, {
      select: { id: true },
      where: { status: In(statuses) },
    });
    return agreements.map(({ id }) => id);
  }
}
