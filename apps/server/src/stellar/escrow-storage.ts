import { scValToNative, xdr } from '@stellar/stellar-sdk';
import { parseContractData } from './ledger-entries.ts';
import { parseUnixTime } from './rpc-client.ts';
import type { LedgerRead } from './rpc-types.ts';

const ESCROW_KEY = xdr.ScVal.scvSymbol('escrow');
/** Indexed by the discriminant of `Status` in contracts/escrow/src/storage.rs. */
const STATUSES = ['Pending', 'Delivered', 'Disputed', 'Released', 'Refunded'] as const;

export interface EscrowMilestone {
  amount: bigint;
  deadline: Date;
  deliveredAt: Date | null;
  status: (typeof STATUSES)[number];
}

export interface EscrowStorage {
  arbiter: string;
  autoRelease: boolean;
  client: string;
  milestones: EscrowMilestone[];
  provider: string;
  reviewDays: number;
  token: string;
}

interface RawEscrow {
  arbiter: string;
  auto_release: boolean;
  client: string;
  milestones: { amount: bigint; deadline: bigint; delivered_at: bigint; status: 0 | 1 | 2 | 3 | 4 }[];
  provider: string;
  review_days: number;
  token: string;
}

/** The instance must belong to a verified deployment; other code could store anything under the key. */
export function parseEscrowStorage(instanceRead: LedgerRead): EscrowStorage {
  const instance = parseContractData(instanceRead);
  const storage = instance.type === 'scvContractInstance' ? instance.value.storage : null;
  const entry = storage?.find(({ key }) => key.equals(ESCROW_KEY));
  if (!entry) throw new TypeError('The contract instance has no "escrow" storage entry');

  const { auto_release, review_days, milestones, ...addresses } = scValToNative(entry.val) as RawEscrow;
  return {
    ...addresses,
    autoRelease: auto_release,
    reviewDays: review_days,
    milestones: milestones.map(({ amount, deadline, delivered_at, status }) => ({
      amount,
      deadline: parseUnixTime(deadline),
      deliveredAt: delivered_at === 0n ? null : parseUnixTime(delivered_at),
      status: STATUSES[status],
    })),
  };
}
