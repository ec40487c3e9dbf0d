import type { Outcome } from '@tramo/domain/schemas';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { MilestoneEntity } from '../../agreements/milestone.entity.ts';

/** A milestone's latest decision. Its note is `milestones.admin_note`, and its status is its operator job's. */
@Entity('decisions')
export class DecisionEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => MilestoneEntity)
  milestoneId: string;

  @Column('text')
  outcome: Outcome;

  @Column('text')
  adminEmail: string;
}
