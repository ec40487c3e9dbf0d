import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AgreementsModule } from '../agreements/agreements.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { AvailabilityModule } from '../availability/availability.module.ts';
import { EvidenceModule } from '../evidence/evidence.module.ts';
import { TransactionsModule } from '../transactions/transactions.module.ts';
import { AssetSetupService } from './assets/asset-setup.service.ts';
import { AssetsController } from './assets/assets.controller.ts';
import { AssetsService } from './assets/assets.service.ts';
import { AuditEntryEntity } from './audit/audit-entry.entity.ts';
import { AuditController } from './audit/audit.controller.ts';
import { AuditService } from './audit/audit.service.ts';
import { AdminAuthController } from './auth/admin-auth.controller.ts';
import { AdminAuthService } from './auth/admin-auth.service.ts';
import { CaseEvidenceService } from './cases/case-evidence.service.ts';
import { CaseQueuesService } from './cases/case-queues.service.ts';
import { CasesController } from './cases/cases.controller.ts';
import { CasesService } from './cases/cases.service.ts';
import { DecisionEntity } from './cases/decision.entity.ts';
import { DecisionsService } from './cases/decisions.service.ts';
import { OperationsMetricsService } from './operations/operations-metrics.service.ts';
import { OperationsController } from './operations/operations.controller.ts';
import { OperationsService } from './operations/operations.service.ts';
import { PartnersController } from './partners/partners.controller.ts';
import { PartnersService } from './partners/partners.service.ts';
import { RatesController } from './rates/rates.controller.ts';
import { RatesService } from './rates/rates.service.ts';
import { RuleImpactService } from './rules/rule-impact.service.ts';
import { RulesController } from './rules/rules.controller.ts';
import { RulesService } from './rules/rules.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([AuditEntryEntity, DecisionEntity]),
    AgreementsModule,
    AuthModule,
    AvailabilityModule,
    EvidenceModule,
    TransactionsModule,
  ],
  controllers: [
    AssetsController,
    AuditController,
    AdminAuthController,
    CasesController,
    OperationsController,
    PartnersController,
    RatesController,
    RulesController,
  ],
  providers: [
    AssetSetupService,
    AssetsService,
    AuditService,
    AdminAuthService,
    CaseEvidenceService,
    CaseQueuesService,
    CasesService,
    DecisionsService,
    OperationsMetricsService,
    OperationsService,
    PartnersService,
    RatesService,
    RuleImpactService,
    RulesService,
  ],
})
export class AdminModule {}
