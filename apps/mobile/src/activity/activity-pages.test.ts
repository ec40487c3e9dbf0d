import type { ActivityItem, ActivityPage } from '@tramo/domain/schemas';

import { findOlderItems } from './activity-pages';

function buildPage(...ids: string[]): ActivityPage {
  return {
    items: ids.map((id) => ({ id }) as ActivityItem),
    nextCursor: null,
    historyStartsAt: '2027-01-01T00:00:00Z',
  };
}

const HISTORY = [buildPage('pending-a', '5', '4'), buildPage('3', '2', '1')];

it('keeps the items that new ones pushed off the latest page', () => {
  expect(findOlderItems(buildPage('7', '6', '5'), HISTORY)).toEqual(buildPage('4', '3', '2', '1').items);
});

it('returns null when items could be missing between the latest page and the history', () => {
  expect(findOlderItems(buildPage('9', '8', '7'), HISTORY)).toBeNull();
});
