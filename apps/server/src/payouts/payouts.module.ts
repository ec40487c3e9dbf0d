import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { TransactionsModule } from '../transactions/transactions.module.ts';
import { CodeTtlService } from './code-ttl.service.ts';
import { PayoutRetryEntity } from './payout-retry.entity.ts';
import { PayoutsService } from './payouts.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([PayoutRetryEntity]), NotificationsModule, TransactionsModule],
  providers: [PayoutsService, CodeTtlService],
})
export class PayoutsModule {}
