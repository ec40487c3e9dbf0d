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
  /** Hexadecimal; the code that the instance runs now. */
  wasmHash: string;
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

/** Throws or returns arbitrary values unless the escrow's own constructor wrote the storage. */
export function parseEscrowStorage(instanceRead: LedgerRead): EscrowStorage {
  const data = parseContractData(instanceRead);
  const instance = data.type === 'scvContractInstance' ? data.value : null;
  const entry = instance?.storage?.find(({ key }) => key.equals(ESCROW_KEY));
  if (!entry || instance?.executable.type !== 'contractExecutableWasm')
    throw new TypeError('Expected a Wasm contract instance with an "escrow" storage entry');

  const { auto_release, review_days, milestones, ...addresses } = scValToNative(entry.val) as RawEscrow;
  return {
    ...addresses,
    wasmHash: instance.executable.value.toXdr('hex'),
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
