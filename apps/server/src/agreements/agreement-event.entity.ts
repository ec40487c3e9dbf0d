import type { Role } from '@tramo/domain';
import type { AgreementEventType } from '@tramo/domain/schemas';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { TimeColumn } from '../database/columns.ts';
import { AgreementEntity } from './agreement.entity.ts';

/** The timeline. An expression index keeps each type unique per agreement and milestone. */
@Entity('agreement_events')
@Index('agreement_events_occurrence_idx', { synchronize: false })
export class AgreementEventEntity {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id: string;

  @Column('uuid')
  @ForeignKey(() => AgreementEntity)
  agreementId: string;

  @Column('text')
  type: AgreementEventType;

  @Column('text', { nullable: true })
  actorRole: Role | null;

  @Column('integer', { nullable: true })
  milestoneIndex: number | null;

  @Column('text', { nullable: true })
  txHash: string | null;

  /** Network time. */
  @TimeColumn()
  at: Date;
}
