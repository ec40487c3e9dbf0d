import { Column, Entity, PrimaryColumn } from 'typeorm';
import { StroopsColumn, TimeColumn } from '../database/columns.ts';
import { AvailabilityRuleColumns } from './availability-rule.columns.ts';

@Entity('assets')
export class AssetEntity extends AvailabilityRuleColumns {
  /** "native" or "CODE:ISSUER". */
  @PrimaryColumn('text')
  id: string;

  @Column('text')
  name: string;

  @StroopsColumn({ nullable: true })
  sponsorshipMinimum: bigint | null;

  /** Once true, users may hold the asset, so its row is never deleted. */
  @Column('boolean')
  hasBeenEnabled: boolean;

  @TimeColumn({ default: () => 'now()' })
  createdAt: Date;
}
