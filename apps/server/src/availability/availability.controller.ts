import { Controller, Get, Header } from '@nestjs/common';
import { type AvailabilityConfig } from '@tramo/domain/schemas';
import { Access } from '../auth/access.decorator.ts';
import { AvailabilityService } from './availability.service.ts';

@Controller('availability')
export class AvailabilityController {
  constructor(private readonly availability: AvailabilityService) {}

  @Get()
  @Access('public')
  @Header('Cache-Control', 'no-cache')
  getConfig(): Promise<AvailabilityConfig> {
    return this.availability.getConfig();
  }
}
