import { Injectable } from '@nestjs/common';
import { calculateTotal, getNextStep, isAwaitingRole, isMilestoneSettled, toDecimal } from '@tramo/domain';
import type {
  AgreementFilter,
  AgreementListQuery,
  AgreementOverview,
  AgreementPage,
  AgreementSummary,
} from '@tramo/domain/schemas';
import { z } from 'zod';
import { buildPage, decodeCursor } from '../common/cursor.ts';
import { PreparedQueriesService, type PreparedQuery } from '../database/prepared-queries.service.ts';
import { NetworkClock } from '../stellar/network-clock.ts';
import {
  ALL_OPEN_QUERY,
  CLOSED_LIST_QUERY,
  OPEN_LIST_QUERY,
  PAGE_SIZE,
  type SummaryRow,
} from './agreement-list.query.ts';
import { toAgreementSummary } from './agreement.mapper.ts';

const OVERVIEW_AWAITING_COUNT = 3;
const MAX_SEQUENCE = Number.MAX_SAFE_INTEGER;
const cursorSchema = z.tuple([z.int()]);

const QUERIES_BY_FILTER: Record<AgreementFilter, PreparedQuery> = {
  active: OPEN_LIST_QUERY,
  closed: CLOSED_LIST_QUERY,
  // "Awaiting me" is a domain rule that depends on network time, so it is applied after the query.
  awaiting: ALL_OPEN_QUERY,
};

@Injectable()
export class AgreementListService {
  constructor(
    private readonly queries: PreparedQueriesService,
    private readonly clock: NetworkClock,
  ) {}

  async listAgreements(publicKey: string, { filter, cursor }: AgreementListQuery): Promise<AgreementPage> {
    const [upperBound] = decodeCursor(cursor, cursorSchema) ?? [MAX_SEQUENCE];
    const rows = await this.findSummaryRows(QUERIES_BY_FILTER[filter], publicKey, upperBound);
    const matchingRows =
      filter === 'awaiting' ? rows.filter((row) => this.isAwaitingViewer(toAgreementSummary(row))) : rows;
    const { items, nextCursor } = buildPage(matchingRows, PAGE_SIZE, ({ sequence }) => [sequence]);
    return { items: items.map(toAgreementSummary), nextCursor };
  }

  async getOverview(publicKey: string): Promise<AgreementOverview> {
    const rows = await this.findSummaryRows(ALL_OPEN_QUERY, publicKey, MAX_SEQUENCE);
    const openAgreements = rows.map(toAgreementSummary);
    const protectedAgreements = openAgreements.filter(({ isProtected }) => isProtected);
    const awaiting = openAgreements
      .filter((summary) => this.isAwaitingViewer(summary))
      .sort((first, second) => this.getDueTime(first) - this.getDueTime(second));
    return {
      heldAmounts: sumHeldAmounts(protectedAgreements),
      protectedCount: protectedAgreements.length,
      awaitingCount: awaiting.length,
      awaiting: awaiting.slice(0, OVERVIEW_AWAITING_COUNT),
    };
  }

  private async findSummaryRows(
    query: PreparedQuery,
    publicKey: string,
    upperBound: number,
  ): Promise<SummaryRow[]> {
    const [result] = await this.queries.findRows<{ rows: SummaryRow[] }>(query, [publicKey, upperBound]);
    return result?.rows ?? [];
  }

  private isAwaitingViewer(summary: AgreementSummary): boolean {
    return isAwaitingRole(summary, summary.viewerRole, this.clock.getTime());
  }

  /** A step without a due time, such as reclaiming, is already overdue. */
  private getDueTime(summary: AgreementSummary): number {
    return getNextStep(summary, summary.viewerRole, this.clock.getTime())?.dueAt?.getTime() ?? 0;
  }
}

function sumHeldAmounts(agreements: AgreementSummary[]): AgreementOverview['heldAmounts'] {
  const heldAmounts = new Map<string, AgreementOverview['heldAmounts'][number]>();
  for (const { assetId, viewerRole: role, milestones } of agreements) {
    const key = `${role}:${assetId}`;
    const unsettled = milestones.filter(({ status }) => !isMilestoneSettled(status));
    const total = calculateTotal([heldAmounts.get(key) ?? { amount: '0' }, ...unsettled]);
    heldAmounts.set(key, { assetId, role, amount: toDecimal(total) });
  }
  return [...heldAmounts.values()];
}
