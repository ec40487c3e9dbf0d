import type { ActivityItem } from '@tramo/domain/schemas';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { AgreementEntity } from '../agreements/agreement.entity.ts';
import { StroopsColumn, TimeColumn } from '../database/columns.ts';

/** One wallet's side of a confirmed transfer. Written only by the indexer. */
@Entity('activity')
@Index('activity_tx_hash_idx', ['txHash'])
@Index('activity_agreement_items_idx', ['publicKey', 'id'], { where: 'agreement_id IS NOT NULL' })
export class ActivityEntity {
  @PrimaryColumn('text')
  publicKey: string;

  /** `<event id>-<direction>`, which sorts in ledger order under the byte-wise collation. */
  @PrimaryColumn('text', { collation: 'C' })
  id: string;

  @Column('text')
  txHash: string;

  @Column('text')
  kind: ActivityItem['kind'];

  @Column('text')
  direction: ActivityItem['direction'];

  @Column('text')
  assetId: string;

  @StroopsColumn()
  amount: bigint;

  @Column('text')
  counterparty: string;

  @Column('text', { nullable: true })
  memo: string | null;

  @StroopsColumn()
  operatorFee: bigint;

  @StroopsColumn()
  networkFee: bigint;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => AgreementEntity)
  agreementId: string | null;

  @Column('integer', { nullable: true })
  milestoneIndex: number | null;

  /** Network time. */
  @TimeColumn()
  at: Date;
}
