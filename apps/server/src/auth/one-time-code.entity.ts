import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { TimeColumn } from '../database/columns.ts';

export type CodePurpose = 'sign_in' | 'admin_sign_in' | 'admin_decision';

/** Only the newest row of an email and purpose is valid. Older rows count toward the hourly limit. */
@Entity('one_time_codes')
@Index('one_time_codes_recipient_idx', ['email', 'purpose'])
export class OneTimeCodeEntity {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id: string;

  @Column('text')
  email: string;

  @Column('text')
  purpose: CodePurpose;

  /** An HMAC under AUTH_SECRET, since a plain hash of 6 digits is reversible. */
  @Column('bytea')
  codeHash: Buffer;

  @Column('integer', { default: 0 })
  attemptCount: number;

  @TimeColumn()
  sentAt: Date;
}
