import { Injectable } from '@nestjs/common';
import type { AuditEntry, AuditPage, SearchQuery } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { z } from 'zod';
import { buildPage, decodeCursor } from '../../common/cursor.ts';
import { toContainsPattern } from '../like-pattern.ts';
import { AuditEntryEntity } from './audit-entry.entity.ts';

const PAGE_SIZE = 50;
const cursorSchema = z.tuple([z.string().regex(/^\d{1,18}$/)]);

type AuditedAction = Pick<AuditEntry, 'actor' | 'action'> &
  Partial<Pick<AuditEntry, 'targetId' | 'targetName' | 'oldValues' | 'newValues'>>;

@Injectable()
export class AuditService {
  constructor(private readonly manager: EntityManager) {}

  /** `transaction` is the one that makes the change, so that both commit or neither does. */
  async recordAction(transaction: EntityManager, action: AuditedAction): Promise<void> {
    await transaction.insert(AuditEntryEntity, { oldValues: {}, newValues: {}, ...action });
  }

  /** Newest first. */
  async listEntries({ search, cursor }: SearchQuery): Promise<AuditPage> {
    const query = this.manager.createQueryBuilder(AuditEntryEntity, 'entry').orderBy('entry.id', 'DESC');
    const [lastId] = decodeCursor(cursor, cursorSchema) ?? [];
    if (lastId) query.andWhere('entry.id < :lastId', { lastId });
    if (search) {
      query.andWhere(`concat_ws(' ', actor, action, target_id, target_name) ILIKE :pattern`, {
        pattern: toContainsPattern(search),
      });
    }
    const page = buildPage(await query.limit(PAGE_SIZE + 1).getMany(), PAGE_SIZE, (entry) => [entry.id]);
    return {
      ...page,
      items: page.items.map((entry) => ({ ...entry, createdAt: entry.createdAt.toISOString() })),
    };
  }
}
