import type { ActivityItem, ActivityPage } from '@tramo/domain/schemas';

/**
 * Returns the items of `history` that follow `latestPage`. Returns null if the two do not overlap, which
 * means that more than a page of items arrived after `history` was loaded.
 */
export function findOlderItems(latestPage: ActivityPage, history: ActivityPage[]): ActivityItem[] | null {
  const items = history.flatMap((page) => page.items);
  const oldestId = latestPage.items.at(-1)?.id;
  const overlapIndex = items.findIndex((item) => item.id === oldestId);
  return overlapIndex === -1 ? null : items.slice(overlapIndex + 1);
}
