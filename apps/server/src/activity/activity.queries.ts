import type { ActivityFilter, ActivityItem } from '@tramo/domain/schemas';
import type { PreparedQuery } from '../database/prepared-queries.service.ts';
import { selectIsoTime } from '../database/sql.ts';
import { IS_IN_PROGRESS_SQL } from '../transactions/transaction.entity.ts';

/** Precedes the transaction hash in a pending item's id. It sorts after the digits of a confirmed id. */
export const PENDING_ID_PREFIX = 'pending-';

/** Amounts are integer stroops. */
export type ActivityRow = Omit<ActivityItem, 'type' | 'status'>;

// A transaction stays pending until the indexer writes its row, so that it is never listed twice or not at all.
const PENDING_SQL = `
  SELECT signer, ('${PENDING_ID_PREFIX}' || hash) COLLATE "C", hash,
    CASE type WHEN 'fund' THEN 'funded' ELSE 'sent' END,
    'out', asset_id, amount, coalesce(destination, (SELECT contract_id FROM agreements WHERE id = agreement_id)),
    memo ->> 'value', operator_fee, CASE fee_payer WHEN 'user' THEN max_fee ELSE 0 END,
    agreement_id, NULL, submitted_at
  FROM transactions
  WHERE type IN ('send', 'fund') AND ${IS_IN_PROGRESS_SQL}
    AND NOT EXISTS (SELECT FROM activity WHERE tx_hash = hash)`;

const ITEMS_SQL = `
  SELECT id, tx_hash AS "txHash", kind, direction, asset_id AS "assetId", amount, counterparty, memo,
    operator_fee AS "operatorFee", network_fee AS "networkFee", ${selectIsoTime('at')} AS at,
    (SELECT json_build_object('id', id, 'title', title, 'milestoneIndex', milestone_index)
     FROM agreements WHERE id = agreement_id) AS agreement
  FROM (SELECT * FROM activity UNION ALL ${PENDING_SQL}) items
  WHERE public_key = $1`;

function buildPageQuery(filter: ActivityFilter, condition: string): PreparedQuery {
  return {
    name: `activity-page-${filter}`,
    text: `${ITEMS_SQL} AND ${condition} AND id < $2 ORDER BY id DESC LIMIT $3`,
  };
}

/** Parameters: public key, exclusive upper id, limit. */
export const PAGE_QUERIES: Record<ActivityFilter, PreparedQuery> = {
  all: buildPageQuery('all', 'true'),
  payments: buildPageQuery('payments', 'agreement_id IS NULL'),
  agreements: buildPageQuery('agreements', 'agreement_id IS NOT NULL'),
};

/** Parameters: public key, id. */
export const ITEM_BY_ID_QUERY: PreparedQuery = { name: 'activity-by-id', text: `${ITEMS_SQL} AND id = $2` };

/** Parameters: public key, transaction hash. */
export const OUTGOING_ITEM_BY_HASH_QUERY: PreparedQuery = {
  name: 'activity-by-hash',
  text: `${ITEMS_SQL} AND tx_hash = $2 AND direction = 'out'`,
};
