import { Injectable, type StreamableFile } from '@nestjs/common';
import { hashEvidence } from '@tramo/domain';
import type { StatementCheck } from '@tramo/domain/schemas';
import pMap from 'p-map';
import { EntityManager, IsNull, Not } from 'typeorm';
import { MilestoneEntity } from '../../agreements/milestone.entity.ts';
import { ApiException } from '../../common/api.exception.ts';
import { DisputeEntity } from '../../disputes/dispute.entity.ts';
import { StatementEntity } from '../../disputes/statement.entity.ts';
import { EvidenceStorageService } from '../../evidence/evidence-storage.service.ts';
import { EvidenceEntity } from '../../evidence/evidence.entity.ts';

/** One check then uses one database connection, however many files the case has. */
const SEQUENTIAL = { concurrency: 1 };

@Injectable()
export class CaseEvidenceService {
  constructor(
    private readonly manager: EntityManager,
    private readonly storage: EvidenceStorageService,
  ) {}

  /** A staged file is still private to its uploader. */
  async downloadFile(id: string): Promise<StreamableFile> {
    const evidence = await this.manager.findOneBy(EvidenceEntity, { id, isStaged: false });
    if (!evidence) throw new ApiException(404, 'evidence_not_found', 'There is no such file.');
    return this.storage.downloadFile(evidence);
  }

  /** Hashes each statement's stored text and bytes, and compares that with the hash in its contract event. */
  async checkStatements(milestoneId: string): Promise<StatementCheck[]> {
    const milestone = await this.manager.findOneBy(MilestoneEntity, { id: milestoneId });
    const dispute = await this.manager.findOneBy(DisputeEntity, { milestoneId });
    const statements = await this.manager.find(StatementEntity, {
      where: { milestoneId, confirmedAt: Not(IsNull()) },
      order: { createdAt: 'ASC' },
    });

    return pMap(
      statements,
      async ({ id, kind, text, evidenceIds, evidenceHash }) => {
        const expectedHashes = {
          delivery: milestone?.deliveryHash,
          dispute: dispute?.evidenceHash,
          followUp: evidenceHash,
        };
        const fileHashes = await pMap(
          evidenceIds,
          (evidenceId) => this.storage.hashStoredFile(evidenceId),
          SEQUENTIAL,
        );
        return {
          statementId: id,
          isSigned: kind !== 'followUp',
          isIntact: hashEvidence(text, fileHashes) === expectedHashes[kind],
        };
      },
      SEQUENTIAL,
    );
  }
}
