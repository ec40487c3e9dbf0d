import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { AgreementEntity } from '../agreements/agreement.entity.ts';
import { StroopsColumn, TimeColumn } from '../database/columns.ts';

/** Budget reserved to activate an agreement's provider, who can use it once the agreement is funded. */
@Entity('sponsorships')
@Index('sponsorships_provider_idx', ['provider'])
export class SponsorshipEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => AgreementEntity)
  agreementId: string;

  @Column('text')
  provider: string;

  @Column('text')
  assetId: string;

  /** The XLM that the activation locks in the fee account's reserve. */
  @StroopsColumn()
  cost: bigint;

  /** Network time. */
  @TimeColumn()
  reservedAt: Date;
}
