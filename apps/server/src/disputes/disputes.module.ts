import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AgreementsModule } from '../agreements/agreements.module.ts';
import { EvidenceModule } from '../evidence/evidence.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { TransactionsModule } from '../transactions/transactions.module.ts';
import { DisputeEntity } from './dispute.entity.ts';
import { StatementEntity } from './statement.entity.ts';
import { StatementsController } from './statements.controller.ts';
import { StatementsService } from './statements.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([DisputeEntity, StatementEntity]),
    AgreementsModule,
    EvidenceModule,
    NotificationsModule,
    TransactionsModule,
  ],
  controllers: [StatementsController],
  providers: [StatementsService],
})
export class DisputesModule {}
