import { Injectable } from '@nestjs/common';
import { calculateTotal, getNextStep, isAwaitingRole, isMilestoneSettled, toDecimal } from '@tramo/domain';
import type {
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

interface ListEntry {
  sequence: number;
  summary: AgreementSummary;
}

@Injectable()
export class AgreementListService {
  constructor(
    private readonly queries: PreparedQueriesService,
    private readonly clock: NetworkClock,
  ) {}

  async listAgreements(publicKey: string, { filter, cursor }: AgreementListQuery): Promise<AgreementPage> {
    const [upperBound] = decodeCursor(cursor, cursorSchema) ?? [MAX_SEQUENCE];
    const query = filter === 'closed' ? CLOSED_LIST_QUERY : OPEN_LIST_QUERY;

    // "Awaiting me" depends on network time, so the domain's rule filters the open agreements here.
    const entries: ListEntry[] = [];
    for await (const batch of this.readBatches(query, publicKey, upperBound)) {
      entries.push(...batch.filter(({ summary }) => filter !== 'awaiting' || this.isAwaitingViewer(summary)));
      if (entries.length > PAGE_SIZE) break;
    }
    const { items, nextCursor } = buildPage(entries, PAGE_SIZE, ({ sequence }) => [sequence]);
    return { items: items.map(({ summary }) => summary), nextCursor };
  }

  async getOverview(publicKey: string): Promise<AgreementOverview> {
    const rows = await this.queries.findRows<SummaryRow>(ALL_OPEN_QUERY, [publicKey, MAX_SEQUENCE]);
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

  private async *readBatches(
    query: PreparedQuery,
    publicKey: string,
    firstUpperBound: number,
  ): AsyncGenerator<ListEntry[]> {
    let upperBound: number | undefined = firstUpperBound;
    while (upperBound !== undefined) {
      const rows: SummaryRow[] = await this.queries.findRows(query, [publicKey, upperBound]);
      const batch = rows.map((row) => ({ sequence: Number(row.sequence), summary: toAgreementSummary(row) }));
      yield batch;
      upperBound = batch[PAGE_SIZE]?.sequence;
    }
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
