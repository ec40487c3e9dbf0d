import type { EntityManager } from 'typeorm';

/** Waits for the advisory lock `name`, which PostgreSQL releases when `transaction` ends. */
export async function acquireTransactionLock(transaction: EntityManager, name: string): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}
