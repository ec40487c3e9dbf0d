import type { PartnerFeature } from '@tramo/domain';
import type { PartnerAsset } from '@tramo/domain/schemas';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('partners')
export class PartnerEntity {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('text')
  name: string;

  @Column('text')
  description: string;

  @Column('text')
  feature: PartnerFeature;

  @Column('text', { array: true })
  countries: string[];

  @Column('text', { array: true })
  methods: string[];

  @Column('jsonb')
  assets: PartnerAsset[];

  @Column('boolean')
  hasLiquidity: boolean;

  @Column('text')
  url: string;
}
