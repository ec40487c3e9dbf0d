import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { TransactionsModule } from '../transactions/transactions.module.ts';
import { AutoReleaseService } from './auto-release.service.ts';
import { CodeTtlService } from './code-ttl.service.ts';
import { PayoutRetryEntity } from './payout-retry.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([PayoutRetryEntity]), NotificationsModule, TransactionsModule],
  providers: [AutoReleaseService, CodeTtlService],
})
export class PayoutsModule {}
