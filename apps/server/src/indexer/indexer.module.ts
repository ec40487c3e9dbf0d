import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AvailabilityModule } from '../availability/availability.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { BatchLoaderService } from './batch-loader.service.ts';
import { BatchWriterService } from './batch-writer.service.ts';
import { GapRecoveryService } from './gap-recovery.service.ts';
import { IndexerCursorEntity } from './indexer-cursor.entity.ts';
import { IndexerService } from './indexer.service.ts';
import { LostDepositsService } from './lost-deposits.service.ts';
import { TransactionDetailsService } from './transaction-details.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([IndexerCursorEntity]), AvailabilityModule, NotificationsModule],
  providers: [
    IndexerService,
    BatchLoaderService,
    BatchWriterService,
    GapRecoveryService,
    LostDepositsService,
    TransactionDetailsService,
  ],
})
export class IndexerModule {}
