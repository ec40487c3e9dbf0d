import { Check, Column, Entity, PrimaryColumn } from 'typeorm';
import { TimeColumn } from '../database/columns.ts';

/** The indexer's position. The table has one row, from the first run on. */
@Entity('indexer_cursor')
@Check('indexer_cursor_id_check', 'id')
export class IndexerCursorEntity {
  @PrimaryColumn('boolean')
  id: boolean;

  /** Incremented by every commit, so that only one of two overlapping runs writes its batch. */
  @Column('integer')
  version: number;

  /** The RPC server's paging cursor; null to continue at the start of `ledger` + 1. */
  @Column('text', { nullable: true })
  eventCursor: string | null;

  /** The last ledger whose events are all indexed. */
  @Column('integer')
  ledger: number;

  /** Every event before this network time is indexed. */
  @TimeColumn()
  indexedUntil: Date;

  /** True from skipping ledgers that left the RPC server's retention until all open agreements are synced. */
  @Column('boolean')
  hasGap: boolean;
}
