import { MAX_AMOUNT, NATIVE_ASSET_ID } from '@tramo/domain';
import { toAccountId, toAsset, toMuxedAccount } from '../xdr/basic-types.ts';
import { OperationType } from '../xdr/operations.ts';
import type { ActivateAction, PlannedOperation, SendAction, TransactionPlan } from './plan.ts';

function buildPayment(
  source: string,
  destination: string,
  assetId: string,
  amount: bigint,
): PlannedOperation {
  const value = { destination: toMuxedAccount(destination), asset: toAsset(assetId), amount };
  return { source, body: { type: OperationType.payment, value } };
}

function buildAccountCreation(
  source: string,
  destination: string,
  startingBalance: bigint,
): PlannedOperation {
  const value = { destination: toAccountId(destination), startingBalance };
  return { source, body: { type: OperationType.createAccount, value } };
}

export function buildTrustlineCreation(source: string, assetId: string): PlannedOperation {
  const value = { line: toAsset(assetId), limit: MAX_AMOUNT };
  return { source, body: { type: OperationType.changeTrust, value } };
}

export function buildSendOperations(plan: TransactionPlan<SendAction>): PlannedOperation[] {
  const { signer, destination, assetId, amount, operatorFee } = plan;
  if (plan.createsAccount && assetId !== NATIVE_ASSET_ID) {
    throw new RangeError(`createsAccount requires the native asset, got ${assetId}`);
  }
  const transfer = plan.createsAccount
    ? buildAccountCreation(signer, destination, amount)
    : buildPayment(signer, destination, assetId, amount);
  // The network rejects a payment of zero.
  if (operatorFee === 0n) return [transfer];
  return [transfer, buildPayment(signer, plan.network.feeAccount, assetId, operatorFee)];
}

export function buildActivationOperations(plan: TransactionPlan<ActivateAction>): PlannedOperation[] {
  const { signer, assetId } = plan;
  const sponsor = plan.network.feeAccount;
  const sponsorship = { sponsoredId: toAccountId(signer) };
  return [
    { source: sponsor, body: { type: OperationType.beginSponsoring, value: sponsorship } },
    ...(plan.createsAccount ? [buildAccountCreation(sponsor, signer, 0n)] : []),
    ...(assetId === NATIVE_ASSET_ID ? [] : [buildTrustlineCreation(signer, assetId)]),
    { source: signer, body: { type: OperationType.endSponsoring } },
  ];
}
