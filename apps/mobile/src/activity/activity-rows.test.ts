import type { ActivityItem } from '@tramo/domain/schemas';

import { groupByDay } from './activity-rows';

const NOW = new Date(2027, 0, 8, 0, 5);

function buildItem(at: Date, status: ActivityItem['status'] = 'confirmed') {
  return { at: at.toISOString(), status } as ActivityItem;
}

it('starts a group at local midnight', () => {
  const times = [NOW, new Date(2027, 0, 8, 0, 0), new Date(2027, 0, 7, 23, 59)];

  const rows = groupByDay(
    times.map((time) => buildItem(time)),
    NOW,
  );

  expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
  expect(rows.map((row) => row.isLastOfDay)).toEqual([false, true, true]);
});

it('lists an item that is pending since yesterday under today', () => {
  const rows = groupByDay([buildItem(new Date(2027, 0, 7, 23, 59), 'pending'), buildItem(NOW)], NOW);

  expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false]);
});
