import { z } from 'zod';
import { ApiException } from './api.exception.ts';

type CursorValue = string | number | Date;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const cursorTimeSchema = z.iso.datetime().pipe(z.coerce.date<string>().min(new Date(0)));

/** For `ORDER BY <time>, <uuid>`. */
export const timeAndIdCursorSchema = z.tuple([cursorTimeSchema, z.guid()]);

/** Encodes the sort key of the last row of a page as an opaque keyset cursor. */
export function encodeCursor(sortKey: CursorValue[]): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the sort key in `cursor`, or null for the first page. Throws 422 if it does not match `schema`. */
export function decodeCursor<SortKey>(
  cursor: string | null | undefined,
  schema: z.ZodType<SortKey>,
): SortKey | null {
  if (!cursor) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiException(422, 'invalid_cursor', 'This list is out of date. Refresh it and try again.');
  }
}

/** `rows` must have been read with a limit of `pageSize + 1`: the extra row shows that a next page exists. */
export function buildPage<Row>(
  rows: Row[],
  pageSize: number,
  getSortKey: (row: Row) => CursorValue[],
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > pageSize ? encodeCursor(getSortKey(lastItem)) : null,
  };
}
