import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AvailabilityModule } from '../availability/availability.module.ts';
import { SponsorshipEntity } from './sponsorship.entity.ts';
import { SponsorshipService } from './sponsorship.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([SponsorshipEntity]), AvailabilityModule],
  providers: [SponsorshipService],
  exports: [SponsorshipService],
})
export class SponsorshipModule {}
