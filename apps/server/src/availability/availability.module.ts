import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AssetEntity } from './asset.entity.ts';
import { AvailabilityController } from './availability.controller.ts';
import { AvailabilityService } from './availability.service.ts';
import { FeatureRuleEntity } from './feature-rule.entity.ts';
import { FiatRateEntity } from './fiat-rate.entity.ts';
import { PartnerEntity } from './partner.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([AssetEntity, FeatureRuleEntity, PartnerEntity, FiatRateEntity])],
  controllers: [AvailabilityController],
  providers: [AvailabilityService],
  exports: [AvailabilityService],
})
export class AvailabilityModule {}
