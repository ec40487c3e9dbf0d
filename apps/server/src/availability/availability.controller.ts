import { Controller, Get } from '@nestjs/common';
import { type AvailabilityConfig, availabilityConfigSchema } from '@tramo/domain/schemas';
import { Access } from '../auth/access.decorator.ts';
import { Endpoint } from '../common/endpoint.decorator.ts';
import { AvailabilityService } from './availability.service.ts';

@Controller('availability')
export class AvailabilityController {
  constructor(private readonly availability: AvailabilityService) {}

  @Get()
  @Access('public')
  @Endpoint('Get the assets, features, partners and rates of every country', availabilityConfigSchema)
  getConfig(): Promise<AvailabilityConfig> {
    return this.availability.getConfig();
  }
}
