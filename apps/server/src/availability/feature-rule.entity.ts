import type { Feature } from '@tramo/domain';
import { Entity, PrimaryColumn } from 'typeorm';
import { AvailabilityRuleColumns } from './availability-rule.columns.ts';

/** The migration inserts one disabled row for each feature. */
@Entity('feature_rules')
export class FeatureRuleEntity extends AvailabilityRuleColumns {
  @PrimaryColumn('text')
  feature: Feature;
}
