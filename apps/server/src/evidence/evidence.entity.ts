import type { Evidence } from '@tramo/domain/schemas';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { MilestoneEntity } from '../agreements/milestone.entity.ts';
import { TimeColumn } from '../database/columns.ts';
import { ProfileEntity } from '../profiles/profile.entity.ts';

/** A file's metadata. Its bytes are in `evidence_chunks`. */
@Entity('evidence')
@Index('evidence_uploader_idx', ['uploaderPubKey'])
@Index('evidence_staged_idx', ['createdAt'], { where: 'is_staged' })
export class EvidenceEntity {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => MilestoneEntity)
  milestoneId: string;

  @Column('text')
  @ForeignKey(() => ProfileEntity)
  uploaderPubKey: string;

  @Column('text')
  fileName: string;

  @Column('text')
  mime: Evidence['mime'];

  @Column('integer')
  sizeBytes: number;

  @Column('text')
  sha256: string;

  /** Only the uploader sees the file until a confirmed statement cites it. */
  @Column('boolean', { default: true })
  isStaged: boolean;

  /** When a statement last cited the file. That statement may be signed and still unconfirmed. */
  @TimeColumn({ nullable: true })
  citedAt: Date | null;

  @TimeColumn()
  createdAt: Date;
}
