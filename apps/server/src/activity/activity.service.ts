import { Injectable } from '@nestjs/common';
import type { ActivityItem, ActivityPage, ActivityQuery } from '@tramo/domain/schemas';
import { z } from 'zod';
import type { Caller } from '../auth/access.decorator.ts';
import { ApiException } from '../common/api.exception.ts';
import { buildPage, decodeCursor } from '../common/cursor.ts';
import { PreparedQueriesService } from '../database/prepared-queries.service.ts';
import { generateCsvChunks } from './activity-csv.ts';
import { toActivityItem } from './activity.mapper.ts';
import {
  type ActivityRow,
  ITEM_BY_ID_QUERY,
  OUTGOING_ITEM_BY_HASH_QUERY,
  PAGE_QUERIES,
  PENDING_ID_PREFIX,
} from './activity.queries.ts';

const PAGE_SIZE = 20;
const EXPORT_PAGE_SIZE = 1_000;
/** Sorts after every id. */
const UPPER_BOUND_ID = '~';

export const activityIdSchema = z.string().regex(/^[0-9a-z-]{1,80}$/, 'Expected an activity id.');
const cursorSchema = z.tuple([activityIdSchema]);

@Injectable()
export class ActivityService {
  constructor(private readonly queries: PreparedQueriesService) {}

  /** Lists pending items, then confirmed ones from newest to oldest. */
  async listActivity(caller: Caller, { filter, cursor }: ActivityQuery): Promise<ActivityPage> {
    const [beforeId] = decodeCursor(cursor, cursorSchema) ?? [UPPER_BOUND_ID];
    const rows = await this.queries.findRows<ActivityRow>(PAGE_QUERIES[filter], [
      caller.publicKey,
      beforeId,
      PAGE_SIZE + 1,
    ]);
    const { items, nextCursor } = buildPage(rows, PAGE_SIZE, (row) => [row.id]);
    return {
      items: items.map((row) => toActivityItem(row, caller)),
      nextCursor,
      historyStartsAt: caller.registeredAt,
    };
  }

  /** A pending item's id keeps working after confirmation, and then returns the confirmed item. */
  async getItem(caller: Caller, id: string): Promise<ActivityItem> {
    const [query, key] = id.startsWith(PENDING_ID_PREFIX)
      ? [OUTGOING_ITEM_BY_HASH_QUERY, id.slice(PENDING_ID_PREFIX.length)]
      : [ITEM_BY_ID_QUERY, id];
    const [row] = await this.queries.findRows<ActivityRow>(query, [caller.publicKey, key]);
    if (!row) throw new ApiException(404, 'activity_not_found', 'This payment is not in your activity.');
    return toActivityItem(row, caller);
  }

  exportCsv(caller: Caller): AsyncGenerator<string> {
    return generateCsvChunks(this.readConfirmedPages(caller));
  }

  /** Holds no database connection between pages, so a slow download costs the pool nothing. */
  private async *readConfirmedPages(caller: Caller): AsyncGenerator<ActivityItem[]> {
    let beforeId: string | undefined = PENDING_ID_PREFIX;
    while (beforeId !== undefined) {
      const rows: ActivityRow[] = await this.queries.findRows(PAGE_QUERIES.all, [
        caller.publicKey,
        beforeId,
        EXPORT_PAGE_SIZE,
      ]);
      yield rows.map((row) => toActivityItem(row, caller));
      beforeId = rows[EXPORT_PAGE_SIZE - 1]?.id;
    }
  }
}
