import type { AuditAction, AuditValues } from '@tramo/domain/schemas';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { TimeColumn } from '../../database/columns.ts';

/** No route updates or deletes a row. */
@Entity('audit_entries')
export class AuditEntryEntity {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id: string;

  @Column('text')
  actor: string;

  @Column('text')
  action: AuditAction;

  @Column('text', { nullable: true })
  targetId: string | null;

  @Column('text', { nullable: true })
  targetName: string | null;

  /** `json` keeps the order of the keys, which `jsonb` does not. */
  @Column('json')
  oldValues: AuditValues;

  @Column('json')
  newValues: AuditValues;

  @TimeColumn({ default: () => 'now()' })
  createdAt: Date;
}
