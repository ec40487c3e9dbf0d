import type { Role, StoredMilestoneStatus } from '@tramo/domain';
import type { PayoutProblem, SettlementAction } from '@tramo/domain/schemas';
import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { StroopsColumn, TimeColumn } from '../database/columns.ts';
import { AgreementEntity } from './agreement.entity.ts';

/** Every time is network time. */
@Entity('milestones')
@Index('milestones_agreement_idx', { synchronize: false })
@Index('milestones_pending_idx', ['deadline'], { where: `status = 'Pending'` })
@Index('milestones_delivered_idx', ['reviewEndsAt'], { where: `status = 'Delivered'` })
@Index('milestones_disputed_idx', ['id'], { where: `status = 'Disputed'` })
export class MilestoneEntity {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  agreementId: string;

  @ManyToOne(() => AgreementEntity, (agreement) => agreement.milestones, { nullable: false })
  agreement: Relation<AgreementEntity>;

  /** Zero-based, as in the contract. */
  @Column('integer')
  index: number;

  @Column('text')
  title: string;

  @Column('text')
  deliverables: string;

  @StroopsColumn()
  amount: bigint;

  /** Whole seconds, as in the contract. */
  @TimeColumn()
  deadline: Date;

  @Column('text', { default: 'Pending' })
  status: StoredMilestoneStatus;

  @TimeColumn({ nullable: true })
  deliveredAt: Date | null;

  @TimeColumn({ nullable: true })
  reviewEndsAt: Date | null;

  /** The evidence hash in the delivery's event. */
  @Column('text', { nullable: true })
  deliveryHash: string | null;

  /** Stored, so that the agreement list reads no dispute or statement. */
  @Column('text', { nullable: true })
  disputeRespondent: Role | null;

  @Column('text', { nullable: true })
  payoutProblem: PayoutProblem | null;

  @Column('text', { nullable: true })
  payoutRecipient: Role | null;

  /** The note of an administrator's decision. The parties see it only if that decision settled the milestone. */
  @Column('text', { nullable: true })
  adminNote: string | null;

  @TimeColumn({ nullable: true })
  settledAt: Date | null;

  @Column('text', { nullable: true })
  settledBy: SettlementAction | null;

  @Column('text', { nullable: true })
  releaseTxHash: string | null;
}
