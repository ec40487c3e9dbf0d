import type { Platform } from '@tramo/domain';
import { Column } from 'typeorm';

/** The columns that assets and features share. */
export abstract class AvailabilityRuleColumns {
  @Column('boolean')
  enabled: boolean;

  @Column('text', { array: true })
  enabledCountries: string[];

  @Column('text', { array: true })
  enabledPlatforms: Platform[];
}
