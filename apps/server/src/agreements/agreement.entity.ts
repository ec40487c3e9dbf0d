import type { Role, StoredAgreementStatus } from '@tramo/domain';
import type { Escrow } from '@tramo/domain/schemas';
import { Check, Column, Entity, ForeignKey, Generated, Index, OneToMany, PrimaryColumn } from 'typeorm';
import { StroopsColumn, TimeColumn } from '../database/columns.ts';
import { ProfileEntity } from '../profiles/profile.entity.ts';
import { MilestoneEntity } from './milestone.entity.ts';

/** The predicates of the partial indexes. A query must repeat one to use its index. */
export const IS_OPEN_SQL = `status NOT IN ('Completed', 'Cancelled')`;
export const IS_CLOSED_SQL = `status IN ('Completed', 'Cancelled')`;

/** Every time is network time. */
@Entity('agreements')
@Check('agreements_distinct_parties_check', 'client_pub_key <> provider_pub_key')
@Index('agreements_client_open_idx', ['clientPubKey', 'sequence'], { where: IS_OPEN_SQL })
@Index('agreements_client_closed_idx', ['clientPubKey', 'sequence'], { where: IS_CLOSED_SQL })
@Index('agreements_provider_open_idx', ['providerPubKey', 'sequence'], { where: IS_OPEN_SQL })
@Index('agreements_provider_closed_idx', ['providerPubKey', 'sequence'], { where: IS_CLOSED_SQL })
@Index('agreements_unfunded_idx', ['firstDeadline'], { where: `status IN ('Draft', 'Accepted')` })
export class AgreementEntity {
  @PrimaryColumn('uuid')
  id: string;

  /** Orders lists. `createdAt` cannot, because it is equal for agreements made within one ledger. */
  @Column('bigint')
  @Generated('increment')
  sequence: string;

  @Column('text', { unique: true })
  shareCode: string;

  @Column('text')
  title: string;

  @Column('text')
  status: StoredAgreementStatus;

  @Column('text')
  creatorRole: Role;

  @Column('text', { nullable: true })
  @ForeignKey(() => ProfileEntity)
  clientPubKey: string | null;

  @Column('text', { nullable: true })
  @ForeignKey(() => ProfileEntity)
  providerPubKey: string | null;

  @Column('text')
  assetId: string;

  @StroopsColumn()
  total: bigint;

  @Column('numeric')
  operatorFeeRate: string;

  @Column('integer')
  reviewDays: number;

  @Column('boolean')
  autoRelease: boolean;

  /** The first milestone's deadline, at which an unfunded agreement expires. */
  @TimeColumn()
  firstDeadline: Date;

  /** Set at acceptance, like `contractId`. */
  @Column('text', { nullable: true })
  termsHash: string | null;

  /** The address at which the deposit will deploy the contract. Only `fundedAt` shows that it did. */
  @Column('text', { nullable: true, unique: true })
  contractId: string | null;

  @TimeColumn({ nullable: true })
  fundedAt: Date | null;

  @Column('text', { nullable: true })
  fundingTxHash: string | null;

  @StroopsColumn({ default: 0 })
  escrowBalance: bigint;

  @Column('text', { nullable: true })
  escrowProblem: Escrow['problem'];

  @TimeColumn()
  createdAt: Date;

  @TimeColumn({ nullable: true })
  acceptedAt: Date | null;

  @OneToMany(() => MilestoneEntity, (milestone) => milestone.agreement)
  milestones: MilestoneEntity[];
}
