import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addDays, hashEvidence, HOUR_MS } from '@tramo/domain';
import type { Agreement, PreparedTransaction, StatementInput } from '@tramo/domain/schemas';
import { EntityManager, IsNull, LessThan } from 'typeorm';
import { getMilestoneAsParty, listOtherParties } from '../agreements/agreement-access.ts';
import { AgreementDetailService } from '../agreements/agreement-detail.service.ts';
import { MilestoneEntity } from '../agreements/milestone.entity.ts';
import { ApiException } from '../common/api.exception.ts';
import { acquireTransactionLock } from '../database/advisory-lock.ts';
import { EvidenceService, UNCONFIRMED_RETENTION_DAYS } from '../evidence/evidence.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { NetworkClock } from '../stellar/network-clock.ts';
import { TasksService } from '../tasks/tasks.service.ts';
import { PreparationService } from '../transactions/preparation.service.ts';
import { confirmStatement, type StatementKey } from './confirm-statement.ts';
import { StatementEntity, type StatementKind } from './statement.entity.ts';

type NewStatement = StatementKey & StatementInput;

/** Per author and milestone. For a delivery or a dispute, it bounds the versions that were never signed. */
const MAX_STATEMENT_COUNT: Record<StatementKind, number> = { delivery: 200, dispute: 200, followUp: 20 };

@Injectable()
export class StatementsService implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: NetworkClock,
    private readonly tasks: TasksService,
    private readonly evidence: EvidenceService,
    private readonly preparation: PreparationService,
    private readonly details: AgreementDetailService,
    private readonly notifications: NotificationsService,
  ) {}

  onModuleInit(): void {
    this.tasks.register({
      name: 'statement-cleanup',
      intervalMs: HOUR_MS,
      run: () => this.deleteAbandonedStatements(),
    });
  }

  /** Stores a hidden statement, and returns the transaction that records its hash on the network. */
  async prepareStatement(
    publicKey: string,
    milestoneId: string,
    kind: 'delivery' | 'dispute',
    input: StatementInput,
  ): Promise<PreparedTransaction> {
    const { statement } = await this.buildStatement(publicKey, milestoneId, kind, input);
    const type = kind === 'delivery' ? 'recordDelivery' : 'openDispute';
    // Preparation checks the role, the state and the time, so a refused call stores nothing.
    const prepared = await this.preparation.prepareStatement(publicKey, {
      type,
      milestoneId,
      evidenceHash: statement.evidenceHash,
    });
    await this.manager.transaction((transaction) => this.storeStatement(transaction, statement));
    return prepared;
  }

  async addFollowUp(publicKey: string, milestoneId: string, input: StatementInput): Promise<Agreement> {
    const { milestone, statement } = await this.buildStatement(publicKey, milestoneId, 'followUp', input);
    if (milestone.status !== 'Disputed') {
      throw new ApiException(
        409,
        'dispute_not_open',
        'A statement can be added only while a dispute is open.',
      );
    }
    await this.manager.transaction(async (transaction) => {
      const statementId = await this.storeStatement(transaction, statement);
      await confirmStatement(transaction, statement, this.clock.getTime());
      await transaction.update(
        MilestoneEntity,
        { id: milestoneId, disputeRespondent: statement.authorRole },
        { disputeRespondent: null },
      );
      await this.notifications.notify(transaction, {
        type: 'statementAdded',
        agreementId: milestone.agreementId,
        milestoneId,
        statementId,
        recipients: listOtherParties(milestone.agreement, publicKey),
      });
    });
    return this.details.getAgreement(publicKey, milestone.agreementId);
  }

  private async buildStatement(
    publicKey: string,
    milestoneId: string,
    kind: StatementKind,
    input: StatementInput,
  ): Promise<{ milestone: MilestoneEntity; statement: NewStatement }> {
    const { milestone, role } = await getMilestoneAsParty(this.manager, milestoneId, publicKey);
    const fileHashes = await this.evidence.getFileHashes(publicKey, milestoneId, input.evidenceIds);
    const evidenceHash = hashEvidence(input.text, fileHashes);
    return { milestone, statement: { ...input, milestoneId, kind, authorRole: role, evidenceHash } };
  }

  /** Returns the statement's id. The same text and files from the same author are one statement. */
  private async storeStatement(transaction: EntityManager, statement: NewStatement): Promise<string> {
    const { milestoneId, kind, authorRole, evidenceHash } = statement;
    await acquireTransactionLock(transaction, `statements:${milestoneId}`);
    const stored = await transaction.find(StatementEntity, {
      where: { milestoneId, kind, authorRole },
      lock: { mode: 'pessimistic_write' },
    });
    const duplicate = stored.find((candidate) => candidate.evidenceHash === evidenceHash);
    if (duplicate?.confirmedAt) return duplicate.id;
    if (!duplicate && stored.length >= MAX_STATEMENT_COUNT[kind]) {
      throw new ApiException(
        409,
        'statement_limit_reached',
        'You’ve reached the limit of statements for this milestone.',
      );
    }
    await this.evidence.markFilesCited(transaction, statement.evidenceIds);
    const { id } = await transaction.save(StatementEntity, {
      ...statement,
      id: duplicate?.id,
      createdAt: new Date(),
    });
    return id;
  }

  private async deleteAbandonedStatements(): Promise<void> {
    const createdAt = LessThan(addDays(new Date(), -UNCONFIRMED_RETENTION_DAYS));
    await this.manager.delete(StatementEntity, { confirmedAt: IsNull(), createdAt });
  }
}
