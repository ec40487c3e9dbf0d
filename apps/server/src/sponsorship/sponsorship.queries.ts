import { addDays } from '@tramo/domain';
import type { EntityManager } from 'typeorm';

const IS_UNUSED_SQL = `NOT EXISTS (
  SELECT FROM transactions
  WHERE signer = sponsorships.provider AND type = 'activate' AND transactions.status = 'Confirmed')`;

export interface SponsorshipTotals {
  /** Reserved in the last 24 hours, whether used or not. */
  dailyCost: bigint;
  /** Promised and not yet locked in the fee account's reserve. */
  unusedCost: bigint;
}

/** Returns the provider's largest unused reservation for a funded agreement. */
export async function findUsableReservation(
  manager: EntityManager,
  provider: string,
): Promise<{ assetId: string; cost: bigint } | undefined> {
  const [row] = await manager.query<{ assetId: string; cost: string }[]>(
    `SELECT sponsorships.asset_id AS "assetId", cost
     FROM sponsorships JOIN agreements ON agreements.id = agreement_id
     WHERE provider = $1 AND agreements.status IN ('Protected', 'Disputed') AND ${IS_UNUSED_SQL}
     ORDER BY cost DESC LIMIT 1`,
    [provider],
  );
  return row && { assetId: row.assetId, cost: BigInt(row.cost) };
}

/** A provider activates once, so several reservations for one provider count once. */
export async function sumCosts(
  manager: EntityManager,
  excludedProvider: string,
  now: Date,
): Promise<SponsorshipTotals> {
  const [row] = await manager.query<[Record<keyof SponsorshipTotals, string>]>(
    `SELECT COALESCE(sum(cost) FILTER (WHERE reserved_at > $2), 0) AS "dailyCost",
       COALESCE(sum(cost) FILTER (WHERE ${IS_UNUSED_SQL}), 0) AS "unusedCost"
     FROM (
       SELECT provider, max(cost) AS cost, max(reserved_at) AS reserved_at
       FROM sponsorships WHERE provider <> $1 GROUP BY provider
     ) AS sponsorships`,
    [excludedProvider, addDays(now, -1)],
  );
  return { dailyCost: BigInt(row.dailyCost), unusedCost: BigInt(row.unusedCost) };
}

/**
 * Deletes each reservation whose deposit failed or expired unsigned, and each whose agreement is complete
 * and no longer counts toward the daily budget.
 */
export async function deleteObsoleteReservations(manager: EntityManager, now: Date): Promise<void> {
  await manager.query(
    `DELETE FROM sponsorships USING agreements
     WHERE agreements.id = sponsorships.agreement_id AND (
       (agreements.status = 'Completed' AND reserved_at <= $2)
       OR (agreements.funded_at IS NULL AND NOT EXISTS (
         SELECT FROM transactions
         WHERE agreement_id = agreements.id AND type = 'fund'
           AND (status IN ('Pending', 'Confirmed') OR (status = 'Prepared' AND expires_at >= $1)))))`,
    [now, addDays(now, -1)],
  );
}
