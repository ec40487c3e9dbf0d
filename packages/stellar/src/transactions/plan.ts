import type { Memo } from '../memo.ts';
import type { OperationBody } from '../xdr/operations.ts';

/** Fixed by the app's build configuration, never taken from the server. */
export interface NetworkSettings {
  passphrase: string;
  /** Hex. */
  escrowWasmHash: string;
  arbiterAccount: string;
  feeAccount: string;
  /** Stroops per transaction. */
  maxNetworkFee: bigint;
}

export interface SendAction {
  type: 'send';
  /** A G or an M address. */
  destination: string;
  assetId: string;
  amount: bigint;
  operatorFee: bigint;
  memo: Memo | null;
  createsAccount: boolean;
}

export interface AddAssetAction {
  type: 'addAsset';
  assetId: string;
}

/** Creates the signer's account, trustline or both, with reserves that the fee account sponsors. */
export interface ActivateAction {
  type: 'activate';
  assetId: string;
  createsAccount: boolean;
}

export interface FundAction {
  type: 'fund';
  /** Hex. */
  termsHash: string;
  provider: string;
  assetId: string;
  reviewDays: number;
  autoRelease: boolean;
  /** Deadlines are Unix seconds. */
  milestones: { amount: bigint; deadline: number }[];
  operatorFee: bigint;
}

export type EscrowCallAction = { contractId: string; milestoneIndex: number } & (
  | { type: 'recordDelivery' | 'openDispute'; evidenceHash: string }
  | { type: 'approve' | 'release' | 'refund' | 'reclaim' }
  | { type: 'resolve'; outcome: 'Release' | 'Refund' }
);

export type TransactionAction = SendAction | AddAssetAction | ActivateAction | FundAction | EscrowCallAction;

/** Everything that a signature authorizes. `signer` is the G address of the account that acts. */
export type TransactionPlan<Action extends TransactionAction = TransactionAction> = Action & {
  network: NetworkSettings;
  signer: string;
};

export interface PlannedOperation {
  source: string;
  body: OperationBody;
}
