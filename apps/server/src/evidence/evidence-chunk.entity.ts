import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { EvidenceEntity } from './evidence.entity.ts';

/** Files are stored in chunks, so that neither an upload nor a download holds a whole file in memory. */
@Entity('evidence_chunks')
export class EvidenceChunkEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => EvidenceEntity, { onDelete: 'CASCADE' })
  evidenceId: string;

  @PrimaryColumn('integer')
  index: number;

  @Column('bytea')
  bytes: Buffer;
}
