import type { TransactionEntity } from '../transaction.entity.ts';

/** Four ledgers, after which validators drop a transaction from their queues. */
const STALL_TIMEOUT_MS = 20_000;

export function isStalled({ submittedAt }: TransactionEntity, networkTime: Date): boolean {
  return submittedAt !== null && networkTime.getTime() - submittedAt.getTime() >= STALL_TIMEOUT_MS;
}
