import type { EntityManager } from 'typeorm';
import type { ActivityEntity } from './activity.entity.ts';

/** Passes the rows as one JSON parameter: a batch has more values than a statement can have parameters. */
export async function insertActivity(manager: EntityManager, rows: ActivityEntity[]): Promise<void> {
  if (rows.length === 0) return;
  const records = rows.map((row) => ({
    public_key: row.publicKey,
    id: row.id,
    tx_hash: row.txHash,
    kind: row.kind,
    direction: row.direction,
    asset_id: row.assetId,
    amount: row.amount.toString(),
    counterparty: row.counterparty,
    memo: row.memo,
    operator_fee: row.operatorFee.toString(),
    network_fee: row.networkFee.toString(),
    agreement_id: row.agreementId,
    milestone_index: row.milestoneIndex,
    at: row.at,
  }));
  await manager.query('INSERT INTO activity SELECT * FROM json_populate_recordset(NULL::activity, $1)', [
    JSON.stringify(records),
  ]);
}
