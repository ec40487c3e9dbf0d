import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AgreementEventEntity } from './agreement-event.entity.ts';
import { AgreementEntity } from './agreement.entity.ts';
import { MilestoneEntity } from './milestone.entity.ts';

@Module({ imports: [TypeOrmModule.forFeature([AgreementEntity, MilestoneEntity, AgreementEventEntity])] })
export class AgreementsModule {}
