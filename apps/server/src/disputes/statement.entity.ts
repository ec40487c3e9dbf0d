import type { Role } from '@tramo/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { MilestoneEntity } from '../agreements/milestone.entity.ts';
import { TimeColumn } from '../database/columns.ts';

/** A delivery note, the reason that opens a dispute, or a later statement in that dispute. */
export type StatementKind = 'delivery' | 'dispute' | 'followUp';

@Entity('statements')
@Unique(['milestoneId', 'kind', 'authorRole', 'evidenceHash'])
@Index('statements_unconfirmed_idx', ['createdAt'], { where: 'confirmed_at IS NULL' })
export class StatementEntity {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => MilestoneEntity)
  milestoneId: string;

  @Column('text')
  kind: StatementKind;

  @Column('text')
  authorRole: Role;

  @Column('text')
  text: string;

  /** In the author's order. */
  @Column('uuid', { array: true })
  evidenceIds: string[];

  /** `hashEvidence` of the text and the files. */
  @Column('text')
  evidenceHash: string;

  /** Server time of the latest request that stored it. */
  @TimeColumn()
  createdAt: Date;

  /** Network time. Null, and hidden from everyone, until its hash is on the network; a follow-up needs no hash. */
  @TimeColumn({ nullable: true })
  confirmedAt: Date | null;
}
