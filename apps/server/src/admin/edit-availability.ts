import type { EntityManager } from 'typeorm';
import { acquireTransactionLock } from '../database/advisory-lock.ts';

/** Runs `edit` in a transaction that excludes every other edit of assets, rules, partners and rates. */
export function editAvailability<Result>(
  manager: EntityManager,
  edit: (transaction: EntityManager) => Promise<Result>,
): Promise<Result> {
  return manager.transaction(async (transaction) => {
    await acquireTransactionLock(transaction, 'availability');
    return edit(transaction);
  });
}
