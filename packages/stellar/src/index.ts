export { parseAddress } from './address.ts';
export { getAssetContractId, getEscrowContractId } from './contract-id.ts';
export { parseDestination } from './destination.ts';
export { DestinationError, type DestinationErrorCode } from './destination-error.ts';
export { createKeypair, deriveKeypair, deriveSeed, type Keypair } from './keypair.ts';
export { getMemoError, MAX_MEMO_TEXT_BYTES, type Memo } from './memo.ts';
export * from './mnemonic.ts';
export { buildPaymentUri, type Destination } from './payment-uri.ts';
export { signMessage, verifyMessage } from './signed-message.ts';
export * from './strkey.ts';
export * from './transactions/build-transaction.ts';
export type {
  ActivateAction,
  AddAssetAction,
  EscrowCallAction,
  FundAction,
  NetworkSettings,
  SendAction,
  TransactionAction,
  TransactionPlan,
} from './transactions/plan.ts';
export { signTransaction } from './transactions/sign-transaction.ts';
