import type { Notification } from '@tramo/domain/schemas';

import { takeNewNotifications } from './alert-store';
import { attachWalletStores } from './create-wallet-store';

function takeNewIds(ids: string[], isRead = false) {
  return takeNewNotifications(ids.map((id) => ({ id, isRead }) as Notification)).map(({ id }) => id);
}

beforeEach(() => attachWalletStores(null));

it('does not replay the history of a restored wallet', () => {
  expect(takeNewIds(['2', '1'])).toEqual([]);
});

it('returns the first notification of a wallet that had none', () => {
  takeNewIds([]);

  expect(takeNewIds(['1'])).toEqual(['1']);
});

it('returns each notification once, comparing ids as integers', () => {
  takeNewIds(['9']);

  expect([takeNewIds(['10', '9']), takeNewIds(['10', '9'])]).toEqual([['10'], []]);
});

it('skips a notification that was read on another phone', () => {
  takeNewIds([]);

  expect(takeNewIds(['1'], true)).toEqual([]);
});
