import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { MilestoneEntity } from '../agreements/milestone.entity.ts';
import { TimeColumn } from '../database/columns.ts';

/** The backoff of an automatic release that has failed at least once. */
@Entity('payout_retries')
export class PayoutRetryEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => MilestoneEntity)
  milestoneId: string;

  /** The latest operator job whose failure is counted. */
  @Column('bigint')
  failedJobId: string;

  @Column('integer')
  attemptCount: number;

  /** Server time. */
  @TimeColumn()
  nextAttemptAt: Date;
}
