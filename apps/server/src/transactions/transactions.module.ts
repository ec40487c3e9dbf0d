import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { AvailabilityModule } from '../availability/availability.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { SponsorshipModule } from '../sponsorship/sponsorship.module.ts';
import { FeeCoverageService } from './fees/fee-coverage.service.ts';
import { NetworkFeesService } from './fees/network-fees.service.ts';
import { ChannelPoolService } from './operator/channel-pool.service.ts';
import { OperatorDispatcherService } from './operator/operator-dispatcher.service.ts';
import { OperatorJobEntity } from './operator/operator-job.entity.ts';
import { OperatorJobsService } from './operator/operator-jobs.service.ts';
import { OperatorSignerService } from './operator/operator-signer.service.ts';
import { OperatorTransactionFactory } from './operator/operator-transaction.factory.ts';
import { PreparationService } from './preparation.service.ts';
import { AssetPreparer } from './preparation/asset.preparer.ts';
import { FundPreparer } from './preparation/fund.preparer.ts';
import { MilestonePreparer } from './preparation/milestone.preparer.ts';
import { RecipientChecksService } from './preparation/recipient-checks.service.ts';
import { SendQuotesService } from './preparation/send-quotes.service.ts';
import { SendPreparer } from './preparation/send.preparer.ts';
import { TransactionAssemblerService } from './preparation/transaction-assembler.service.ts';
import { SubmissionService } from './submission.service.ts';
import { BidRaiserService } from './submission/bid-raiser.service.ts';
import { TransactionSenderService } from './submission/transaction-sender.service.ts';
import { TransactionTrackerService } from './submission/transaction-tracker.service.ts';
import { TransactionEntity } from './transaction.entity.ts';
import { TransactionsController } from './transactions.controller.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([TransactionEntity, OperatorJobEntity]),
    AccountsModule,
    AvailabilityModule,
    NotificationsModule,
    SponsorshipModule,
  ],
  controllers: [TransactionsController],
  providers: [
    AssetPreparer,
    BidRaiserService,
    ChannelPoolService,
    FeeCoverageService,
    FundPreparer,
    MilestonePreparer,
    NetworkFeesService,
    OperatorDispatcherService,
    OperatorJobsService,
    OperatorSignerService,
    OperatorTransactionFactory,
    PreparationService,
    RecipientChecksService,
    SendPreparer,
    SendQuotesService,
    SubmissionService,
    TransactionAssemblerService,
    TransactionSenderService,
    TransactionTrackerService,
  ],
  exports: [OperatorJobsService, PreparationService],
})
export class TransactionsModule {}
