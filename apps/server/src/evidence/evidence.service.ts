import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit, type StreamableFile } from '@nestjs/common';
import { addDays, getMilestoneActions, HOUR_MS, UNCITED_RETENTION_DAYS } from '@tramo/domain';
import type { Evidence } from '@tramo/domain/schemas';
import pLimit from 'p-limit';
import { EntityManager, In, IsNull, LessThan } from 'typeorm';
import { getMilestoneAsParty, getPartyRole } from '../agreements/agreement-access.ts';
import { AgreementEntity } from '../agreements/agreement.entity.ts';
import { ApiException } from '../common/api.exception.ts';
import { createValidationError } from '../common/validation.ts';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { acquireTransactionLock } from '../database/advisory-lock.ts';
import { NetworkClock } from '../stellar/network-clock.ts';
import { TasksService } from '../tasks/tasks.service.ts';
import { sanitizeUpload } from './evidence-file.ts';
import { EvidenceStorageService } from './evidence-storage.service.ts';
import { EvidenceEntity } from './evidence.entity.ts';
import { toEvidence } from './evidence.mapper.ts';

/** Longer than an RPC server keeps events, so that an indexer that is catching up still finds its statement. */
export const UNCONFIRMED_RETENTION_DAYS = 30;

@Injectable()
export class EvidenceService implements OnModuleInit {
  /** Storing a file holds a connection throughout, so a burst of uploads must not take the whole pool. */
  private readonly limitConcurrency = pLimit(2);

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly clock: NetworkClock,
    private readonly tasks: TasksService,
    private readonly storage: EvidenceStorageService,
  ) {}

  onModuleInit(): void {
    this.tasks.register({
      name: 'evidence-cleanup',
      intervalMs: HOUR_MS,
      run: () => this.deleteAbandonedFiles(),
    });
  }

  async uploadEvidence(
    publicKey: string,
    milestoneId: string,
    upload?: Express.Multer.File,
  ): Promise<Evidence> {
    await this.assertAcceptsEvidence(publicKey, milestoneId);
    if (!upload) throw createValidationError({ file: 'Choose a file to attach.' });

    const file = await sanitizeUpload(upload);
    const evidence = {
      ...file,
      id: randomUUID(),
      milestoneId,
      uploaderPubKey: publicKey,
      createdAt: new Date(),
    };
    await this.limitConcurrency(() =>
      this.manager.transaction(async (transaction) => {
        await this.assertWithinQuota(transaction, publicKey, file.sizeBytes);
        await transaction.insert(EvidenceEntity, evidence);
        await this.storage.storeFile(transaction, evidence.id, upload.path);
      }),
    );
    return toEvidence(evidence);
  }

  async downloadEvidence(publicKey: string, id: string): Promise<StreamableFile> {
    return this.storage.downloadFile(await this.getVisibleEvidence(publicKey, id));
  }

  /** A file that an unconfirmed statement cites is left to the cleanup task: its hash may already be signed. */
  async deleteEvidence(publicKey: string, id: string): Promise<void> {
    const { isStaged } = await this.getVisibleEvidence(publicKey, id);
    if (!isStaged)
      throw new ApiException(
        409,
        'evidence_recorded',
        'This file is part of the record and can’t be removed.',
      );
    await this.manager.delete(EvidenceEntity, { id, citedAt: IsNull() });
  }

  /** Throws 422 unless the caller uploaded every file in `ids` for this milestone. */
  async getFileHashes(publicKey: string, milestoneId: string, ids: string[]): Promise<string[]> {
    const files = await this.manager.findBy(EvidenceEntity, {
      id: In(ids),
      milestoneId,
      uploaderPubKey: publicKey,
    });
    if (files.length !== ids.length) throw createMissingFileError();
    return files.map(({ sha256 }) => sha256);
  }

  /** Protects the files from deletion. Throws 422 if one was deleted first. */
  async markFilesCited(transaction: EntityManager, ids: string[]): Promise<void> {
    const { affected } = await transaction.update(EvidenceEntity, { id: In(ids) }, { citedAt: new Date() });
    if (affected !== ids.length) throw createMissingFileError();
  }

  private async assertAcceptsEvidence(publicKey: string, milestoneId: string): Promise<void> {
    const { milestone, role } = await getMilestoneAsParty(this.manager, milestoneId, publicKey);
    const actions = getMilestoneActions(milestone.agreement, milestone, role, this.clock.getTime());
    if (
      actions.includes('recordDelivery') ||
      actions.includes('openDispute') ||
      milestone.status === 'Disputed'
    )
      return;
    throw new ApiException(
      409,
      'evidence_not_accepted',
      'Files can be added only to a delivery or a dispute, and neither is open to you now.',
    );
  }

  private async assertWithinQuota(
    transaction: EntityManager,
    publicKey: string,
    sizeBytes: number,
  ): Promise<void> {
    await acquireTransactionLock(transaction, `evidence-quota:${publicKey}`);
    const storedBytes = await transaction.sum(EvidenceEntity, 'sizeBytes', { uploaderPubKey: publicKey });
    if ((storedBytes ?? 0) + sizeBytes > this.config.EVIDENCE_QUOTA_BYTES) {
      throw new ApiException(
        413,
        'quota_exceeded',
        'Your file storage is full. You can still continue with text alone.',
      );
    }
  }

  private async getVisibleEvidence(publicKey: string, id: string): Promise<EvidenceEntity> {
    const evidence = await this.manager.findOneBy(EvidenceEntity, { id });
    if (evidence?.uploaderPubKey === publicKey) return evidence;
    if (evidence && !evidence.isStaged) {
      const [agreement] = await this.manager.findBy(AgreementEntity, {
        milestones: { id: evidence.milestoneId },
      });
      if (agreement && getPartyRole(agreement, publicKey)) return evidence;
    }
    throw new ApiException(404, 'evidence_not_found', 'This file doesn’t exist, or you can’t open it.');
  }

  private async deleteAbandonedFiles(): Promise<void> {
    const now = new Date();
    await this.manager.delete(EvidenceEntity, [
      { isStaged: true, citedAt: IsNull(), createdAt: LessThan(addDays(now, -UNCITED_RETENTION_DAYS)) },
      { isStaged: true, citedAt: LessThan(addDays(now, -UNCONFIRMED_RETENTION_DAYS)) },
    ]);
  }
}

function createMissingFileError(): ApiException {
  return createValidationError({
    evidenceIds: 'One of the files is no longer available. Remove it and attach it again.',
  });
}
