import type { Role } from '@tramo/domain';
import type { DisputeStatus } from '@tramo/domain/schemas';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { MilestoneEntity } from '../agreements/milestone.entity.ts';
import { TimeColumn } from '../database/columns.ts';

/** Written only by the indexer. Its reason and files are statements of the same milestone. */
@Entity('disputes')
@Index('disputes_open_idx', ['openedAt'], { where: `status = 'Open'` })
export class DisputeEntity {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid', { unique: true })
  @ForeignKey(() => MilestoneEntity)
  milestoneId: string;

  @Column('text')
  status: DisputeStatus;

  /** Null when an administrator decided an overdue review. */
  @Column('text', { nullable: true })
  openedBy: Role | null;

  @TimeColumn()
  openedAt: Date;

  /** The evidence hash in the dispute's event. */
  @Column('text', { nullable: true })
  evidenceHash: string | null;

  @TimeColumn({ nullable: true })
  resolvedAt: Date | null;

  /** The transaction that closed the dispute. */
  @Column('text', { nullable: true })
  txHash: string | null;
}
