import type { EntityManager } from 'typeorm';
import type { AgreementEntity } from '../agreements/agreement.entity.ts';
import type { Notice } from '../notifications/notice.ts';
import { buildNotice } from './notices.ts';

/** The remainder expires with the following ledgers. */
const MAX_EXPIRIES_PER_BATCH = 200;

/**
 * Cancels the unfunded agreements whose first deadline is at or before `indexedUntil`. The contract
 * refuses a deposit from that deadline on, and every earlier deposit is already indexed.
 */
export async function expireAgreements(manager: EntityManager, indexedUntil: Date): Promise<Notice[]> {
  const expired = await manager.query<Pick<AgreementEntity, 'id' | 'clientPubKey' | 'providerPubKey'>[]>(
    `WITH due AS (
       SELECT id FROM agreements
       WHERE status IN ('Draft', 'Accepted') AND first_deadline <= $1
       ORDER BY first_deadline LIMIT $2 FOR NO KEY UPDATE
     ), expired AS (
       UPDATE agreements SET status = 'Cancelled' FROM due WHERE agreements.id = due.id RETURNING agreements.*
     ), timeline AS (
       INSERT INTO agreement_events (agreement_id, type, at) SELECT id, 'expired', first_deadline FROM expired
     )
     SELECT id, client_pub_key AS "clientPubKey", provider_pub_key AS "providerPubKey" FROM expired`,
    [indexedUntil, MAX_EXPIRIES_PER_BATCH],
  );
  return expired.map((agreement) => buildNotice('expired', agreement, null));
}
