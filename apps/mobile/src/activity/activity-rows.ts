import type { Instant } from '@tramo/domain';
import type { ActivityItem } from '@tramo/domain/schemas';

export interface ActivityRow {
  item: ActivityItem;
  /** A time on the day under which `item` is listed. */
  day: Instant;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Marks where each local day starts and ends. Pending items come first, so they count as today's. */
export function groupByDay(items: ActivityItem[], now: Instant): ActivityRow[] {
  const getDay = (item: ActivityItem): Instant => (item.status === 'pending' ? now : item.at);
  const dayKeys = items.map((item) => new Date(getDay(item)).toDateString());
  return items.map((item, index) => ({
    item,
    day: getDay(item),
    isFirstOfDay: dayKeys[index] !== dayKeys[index - 1],
    isLastOfDay: dayKeys[index] !== dayKeys[index + 1],
  }));
}
