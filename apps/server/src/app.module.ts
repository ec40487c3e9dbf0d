import { type DynamicModule, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ThrottlerGuard } from '@nestjs/throttler';
import { AccountsModule } from './accounts/accounts.module.ts';
import { ActivityModule } from './activity/activity.module.ts';
import { AdminModule } from './admin/admin.module.ts';
import { AgreementsModule } from './agreements/agreements.module.ts';
import { AccessGuard } from './auth/access.guard.ts';
import { AuthModule } from './auth/auth.module.ts';
import { AvailabilityModule } from './availability/availability.module.ts';
import { ConfigModule } from './config/config.module.ts';
import type { Config } from './config/config.ts';
import { DatabaseModule } from './database/database.module.ts';
import { DisputesModule } from './disputes/disputes.module.ts';
import { EvidenceModule } from './evidence/evidence.module.ts';
import { HealthModule } from './health/health.module.ts';
import { IndexerModule } from './indexer/indexer.module.ts';
import { MailModule } from './mail/mail.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { PayoutsModule } from './payouts/payouts.module.ts';
import { ProfilesModule } from './profiles/profiles.module.ts';
import { RateLimitModule } from './rate-limit/rate-limit.module.ts';
import { ShareModule } from './share/share.module.ts';
import { SponsorshipModule } from './sponsorship/sponsorship.module.ts';
import { StellarModule } from './stellar/stellar.module.ts';
import { TasksModule } from './tasks/tasks.module.ts';
import { TransactionsModule } from './transactions/transactions.module.ts';

@Module({
  imports: [
    DatabaseModule,
    TasksModule,
    MailModule,
    StellarModule,
    RateLimitModule,
    AuthModule,
    ProfilesModule,
    AvailabilityModule,
    AccountsModule,
    SponsorshipModule,
    TransactionsModule,
    AgreementsModule,
    EvidenceModule,
    DisputesModule,
    ActivityModule,
    NotificationsModule,
    IndexerModule,
    PayoutsModule,
    AdminModule,
    ShareModule,
    HealthModule,
  ],
  // Guards run in this order, so a client over its rate limit costs no session lookup.
  providers: [
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
})
export class AppModule {
  static forRoot(config: Config): DynamicModule {
    return { module: AppModule, imports: [ConfigModule.forRoot(config)] };
  }
}
