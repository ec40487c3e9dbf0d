import { toDecimal } from '@tramo/domain';
import type { ActivityItem } from '@tramo/domain/schemas';
import type { Caller } from '../auth/access.decorator.ts';
import { type ActivityRow, PENDING_ID_PREFIX } from './activity.queries.ts';

export function toActivityItem(row: ActivityRow, caller: Caller): ActivityItem {
  return {
    id: row.id,
    txHash: row.txHash,
    type: row.agreement ? 'contract' : 'payment',
    status: row.id.startsWith(PENDING_ID_PREFIX) ? 'pending' : 'confirmed',
    kind: row.kind,
    direction: row.direction,
    counterparty: row.counterparty,
    memo: row.memo,
    assetId: row.assetId,
    amount: toDecimal(BigInt(row.amount)),
    operatorFee: toDecimal(BigInt(row.operatorFee)),
    networkFee: toDecimal(BigInt(row.networkFee)),
    // Agreements need sign-in, and so do their titles.
    agreement: caller.email === null ? null : row.agreement,
    at: row.at,
  };
}
