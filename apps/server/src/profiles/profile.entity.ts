import type { Platform } from '@tramo/domain';
import type { NotificationPreferences } from '@tramo/domain/schemas';
import { Column, Entity, Generated, PrimaryColumn } from 'typeorm';
import { TimeColumn } from '../database/columns.ts';

/** One row per registered key. Several keys can share an email. */
@Entity('profiles')
export class ProfileEntity {
  @PrimaryColumn('text')
  publicKey: string;

  @Column('uuid')
  @Generated('uuid')
  userId: string;

  /** The email last verified with this key. It outlives sign-out, so that deadlines are still emailed. */
  @Column('text', { nullable: true })
  email: string | null;

  @Column('text', { nullable: true })
  displayName: string | null;

  @Column('text')
  country: string;

  /** The platform of the latest sign-in. */
  @Column('text')
  platform: Platform;

  @Column('text', { default: 'USD' })
  fiatCurrency: string;

  @Column('text', { nullable: true })
  pushToken: string | null;

  @Column('jsonb', { default: { alerts: true, updateEmails: true, reminderEmails: true } })
  notificationPreferences: NotificationPreferences;

  /** Network time. The key's activity starts here. */
  @TimeColumn()
  createdAt: Date;
}
