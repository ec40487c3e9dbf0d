import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AvailabilityModule } from '../availability/availability.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { AgreementCreationService } from './agreement-creation.service.ts';
import { AgreementDetailService } from './agreement-detail.service.ts';
import { AgreementEventEntity } from './agreement-event.entity.ts';
import { AgreementListService } from './agreement-list.service.ts';
import { AgreementEntity } from './agreement.entity.ts';
import { AgreementsController } from './agreements.controller.ts';
import { DraftsService } from './drafts.service.ts';
import { EscrowSettingsService } from './escrow-settings.service.ts';
import { MilestoneEntity } from './milestone.entity.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([AgreementEntity, MilestoneEntity, AgreementEventEntity]),
    AvailabilityModule,
    NotificationsModule,
  ],
  controllers: [AgreementsController],
  providers: [
    AgreementCreationService,
    AgreementDetailService,
    AgreementListService,
    DraftsService,
    EscrowSettingsService,
  ],
  exports: [AgreementDetailService],
})
export class AgreementsModule {}
