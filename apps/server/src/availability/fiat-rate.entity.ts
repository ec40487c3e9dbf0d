import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { TimeColumn } from '../database/columns.ts';
import { AssetEntity } from './asset.entity.ts';

@Entity('fiat_rates')
export class FiatRateEntity {
  @PrimaryColumn('text')
  @ForeignKey(() => AssetEntity, { onDelete: 'CASCADE' })
  assetId: string;

  @PrimaryColumn('text')
  currency: string;

  /** Units of `currency` per unit of the asset, as a decimal string. */
  @Column('numeric')
  rate: string;

  /** Network time, which is what the app compares it with. */
  @TimeColumn()
  updatedAt: Date;
}
