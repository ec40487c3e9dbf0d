import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ApiException } from './api.exception.ts';
import { buildPage, decodeCursor, encodeCursor, timeAndIdCursorSchema } from './cursor.ts';

describe('decodeCursor', () => {
  it('returns the encoded sort key', () => {
    const sortKey = [new Date('2027-01-08T06:00:00.123Z'), randomUUID()];

    expect(decodeCursor(encodeCursor(sortKey), timeAndIdCursorSchema)).toEqual(sortKey);
  });

  it.each([
    ['is not base64', '%%%'],
    ['has too few values', encodeCursor([new Date()])],
    ['has a NUL byte in the id', encodeCursor([new Date(), '\0'])],
    ['has a year that PostgreSQL refuses', encodeCursor(['0000-01-01T00:00:00Z', randomUUID()])],
  ])('refuses a cursor that %s', (_description, cursor) => {
    expect(() => decodeCursor(cursor, timeAndIdCursorSchema)).toThrow(ApiException);
  });
});

describe('buildPage', () => {
  it('points the cursor at the last returned row', () => {
    expect(buildPage([3, 2, 1], 2, (row) => [row])).toEqual({ items: [3, 2], nextCursor: encodeCursor([2]) });
  });

  it('returns no cursor for a full last page', () => {
    expect(buildPage([2, 1], 2, (row) => [row]).nextCursor).toBeNull();
  });
});
