import type { NotificationType } from '@tramo/domain/schemas';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { AgreementEntity } from '../agreements/agreement.entity.ts';
import { TimeColumn } from '../database/columns.ts';
import { ProfileEntity } from '../profiles/profile.entity.ts';

@Entity('notifications')
@Unique(['occurrenceKey', 'recipient'])
@Index('notifications_recipient_idx', ['recipient', 'id'])
@Index('notifications_unread_idx', ['recipient', 'id'], { where: 'NOT is_read' })
export class NotificationEntity {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id: string;

  @Column('text')
  @ForeignKey(() => ProfileEntity)
  recipient: string;

  /** Identifies what happened, so that reporting it again notifies nobody: `<type>:<subject id>`. */
  @Column('text')
  occurrenceKey: string;

  @Column('text')
  type: NotificationType;

  @Column('uuid')
  @ForeignKey(() => AgreementEntity)
  agreementId: string;

  @Column('integer', { nullable: true })
  milestoneIndex: number | null;

  @Column('text')
  title: string;

  @Column('text')
  body: string;

  @Column('boolean', { default: false })
  isRead: boolean;

  /** Network time. */
  @TimeColumn()
  createdAt: Date;
}
