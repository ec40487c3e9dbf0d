import { Injectable } from '@nestjs/common';
import { addDays, GRACE_PERIOD_DAYS, toDecimal } from '@tramo/domain';
import type { CaseCounts, CasePage, CaseQuery, CaseQueue, CaseSummary } from '@tramo/domain/schemas';
import { EntityManager, type SelectQueryBuilder } from 'typeorm';
import { MilestoneEntity } from '../../agreements/milestone.entity.ts';
import { buildPage, decodeCursor, timeAndIdCursorSchema } from '../../common/cursor.ts';
import { DisputeEntity } from '../../disputes/dispute.entity.ts';
import { NetworkClock } from '../../stellar/network-clock.ts';
import { toContainsPattern } from '../like-pattern.ts';

const PAGE_SIZE = 20;

const QUEUES: Record<CaseQueue, { condition: string; queuedAt: string; order: 'ASC' | 'DESC' }> = {
  open: { condition: `dispute.status = 'Open'`, queuedAt: 'dispute.opened_at', order: 'ASC' },
  overdue: {
    condition: `milestone.status = 'Delivered' AND NOT agreement.auto_release
      AND milestone.review_ends_at <= :overdueCutoff`,
    queuedAt: `milestone.review_ends_at + interval '24 hours' * ${GRACE_PERIOD_DAYS}`,
    order: 'ASC',
  },
  // An archive and not a work queue, so the latest case comes first.
  resolved: { condition: `dispute.status <> 'Open'`, queuedAt: 'dispute.resolved_at', order: 'DESC' },
};

const SEARCH_CONDITION = `(
  concat_ws(' ', agreement.title, milestone.title, agreement.share_code, agreement.contract_id, milestone.id)
    ILIKE :pattern
  OR EXISTS (
    SELECT FROM profiles
    WHERE public_key IN (agreement.client_pub_key, agreement.provider_pub_key)
      AND concat_ws(' ', display_name, email, public_key) ILIKE :pattern
  )
)`;

type CaseRow = Omit<CaseSummary, 'queuedAt'> & { queuedAt: Date };

@Injectable()
export class CaseQueuesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: NetworkClock,
  ) {}

  async countCases(): Promise<CaseCounts> {
    return {
      open: await this.selectQueue('open').getCount(),
      overdue: await this.selectQueue('overdue').getCount(),
    };
  }

  async listCases({ queue, search, cursor }: CaseQuery): Promise<CasePage> {
    const { queuedAt, order } = QUEUES[queue];
    const query = this.selectQueue(queue)
      .select('milestone.id', 'milestoneId')
      .addSelect('milestone.index', 'milestoneIndex')
      .addSelect('milestone.title', 'milestoneTitle')
      .addSelect('milestone.status', 'milestoneStatus')
      .addSelect('milestone.amount', 'amount')
      .addSelect('agreement.title', 'agreementTitle')
      .addSelect('agreement.assetId', 'assetId')
      .addSelect(queuedAt, 'queuedAt')
      .orderBy({ '"queuedAt"': order, '"milestoneId"': order })
      .limit(PAGE_SIZE + 1);
    if (search) query.andWhere(SEARCH_CONDITION, { pattern: toContainsPattern(search) });
    const sortKey = decodeCursor(cursor, timeAndIdCursorSchema);
    if (sortKey)
      query.andWhere(`(${queuedAt}, milestone.id) ${order === 'ASC' ? '>' : '<'} (:...sortKey)`, { sortKey });

    const page = buildPage(await query.getRawMany<CaseRow>(), PAGE_SIZE, (row) => [
      row.queuedAt,
      row.milestoneId,
    ]);
    const items = page.items.map((row) => ({
      ...row,
      amount: toDecimal(BigInt(row.amount)),
      queuedAt: row.queuedAt.toISOString(),
    }));
    return { ...page, items };
  }

  private selectQueue(queue: CaseQueue): SelectQueryBuilder<MilestoneEntity> {
    return this.manager
      .createQueryBuilder(MilestoneEntity, 'milestone')
      .innerJoin('milestone.agreement', 'agreement')
      .leftJoin(DisputeEntity, 'dispute', 'dispute.milestone_id = milestone.id')
      .where(QUEUES[queue].condition, { overdueCutoff: addDays(this.clock.getTime(), -GRACE_PERIOD_DAYS) });
  }
}
