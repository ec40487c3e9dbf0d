import type { TransactionAction } from '@tramo/stellar';
import type { AccountHolding } from '../../accounts/holding.ts';

/** An intent that passed its own checks. TransactionAssemblerService applies those that all intents share. */
export interface TransactionDraft {
  signer: string;
  action: TransactionAction;
  assetId: string;
  /** The signer's account and holding of `assetId`. */
  wallet: AccountHolding;
  /** What the signer pays in `assetId`, before the operator fee. */
  payment?: { amount: bigint; feeRate: string };
  agreementId?: string;
  milestoneId?: string;
}
