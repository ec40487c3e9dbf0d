import type { EntityManager } from 'typeorm';
import type { StatementEntity } from './statement.entity.ts';

export type StatementKey = Pick<StatementEntity, 'milestoneId' | 'kind' | 'authorRole' | 'evidenceHash'>;

/**
 * Shows the matching statement and its files to both parties. Does nothing if it is already
 * confirmed, or if none matches, as when the contract was called outside Tramo.
 */
export async function confirmStatement(
  manager: EntityManager,
  key: StatementKey,
  confirmedAt: Date,
): Promise<void> {
  await manager.query(
    `WITH confirmed AS (
       UPDATE statements SET confirmed_at = $5
       WHERE milestone_id = $1 AND kind = $2 AND author_role = $3 AND evidence_hash = $4 AND confirmed_at IS NULL
       RETURNING evidence_ids
     )
     UPDATE evidence SET is_staged = false FROM confirmed WHERE id = ANY (confirmed.evidence_ids)`,
    [key.milestoneId, key.kind, key.authorRole, key.evidenceHash, confirmedAt],
  );
}
