import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { sumAmounts } from '@tramo/domain';
import { getAssetContractId, getEscrowContractId, getEscrowPreimage } from '../contract-id.ts';
import { type ScVal, scVal, toScAddress } from '../xdr/contract-values.ts';
import {
  type AuthorizedInvocation,
  AuthorizedType,
  type ContractCall,
  type ContractCreation,
  CredentialsType,
  ExecutableType,
  type HostFunction,
  HostFunctionType,
} from '../xdr/host-functions.ts';
import { OperationType } from '../xdr/operations.ts';
import type { EscrowCallAction, FundAction, PlannedOperation, TransactionPlan } from './plan.ts';

const FUNCTION_NAMES: Record<EscrowCallAction['type'], string> = {
  recordDelivery: 'record_delivery',
  approve: 'approve_milestone',
  release: 'release_milestone',
  openDispute: 'open_dispute',
  resolve: 'resolve_milestone',
  refund: 'refund_milestone',
  reclaim: 'reclaim_milestone',
};
const OUTCOME_VALUES = { Release: 0, Refund: 1 };

function buildCall(contractId: string, functionName: string, args: ScVal[]): ContractCall {
  return { contractAddress: toScAddress(contractId), functionName: utf8ToBytes(functionName), args };
}

function authorizeCall(
  call: ContractCall,
  subInvocations: AuthorizedInvocation[] = [],
): AuthorizedInvocation {
  return { function: { type: AuthorizedType.contractFn, call }, subInvocations };
}

/** With source-account credentials, the envelope signature authorizes exactly the given invocation trees. */
function buildInvocation(
  source: string,
  hostFunction: HostFunction,
  trees: AuthorizedInvocation[],
): PlannedOperation {
  const auth = trees.map((rootInvocation) => ({
    credentials: CredentialsType.sourceAccount,
    rootInvocation,
  }));
  return { source, body: { type: OperationType.invokeHostFunction, value: { hostFunction, auth } } };
}

function buildConstructorArgs(plan: TransactionPlan<FundAction>): ScVal[] {
  const milestones = plan.milestones.map(({ amount, deadline }) =>
    scVal.struct({ amount: scVal.i128(amount), deadline: scVal.u64(deadline) }),
  );
  const terms = scVal.struct({
    arbiter: scVal.address(plan.network.arbiterAccount),
    auto_release: scVal.bool(plan.autoRelease),
    client: scVal.address(plan.signer),
    milestones: scVal.vec(milestones),
    provider: scVal.address(plan.provider),
    review_days: scVal.u32(plan.reviewDays),
    token: scVal.address(getAssetContractId(plan.assetId, plan.network.passphrase)),
  });
  return [terms, scVal.address(plan.network.feeAccount), scVal.i128(plan.operatorFee)];
}

function authorizeTransfer(
  plan: TransactionPlan<FundAction>,
  recipient: string,
  amount: bigint,
): AuthorizedInvocation {
  const tokenId = getAssetContractId(plan.assetId, plan.network.passphrase);
  const args = [scVal.address(plan.signer), scVal.address(recipient), scVal.i128(amount)];
  return authorizeCall(buildCall(tokenId, 'transfer', args));
}

function authorizeConstructor(plan: TransactionPlan<FundAction>, args: ScVal[]): AuthorizedInvocation {
  const contractId = getEscrowContractId(plan.signer, plan.termsHash, plan.network.passphrase);
  const total = sumAmounts(plan.milestones.map(({ amount }) => amount));
  const transfers = [authorizeTransfer(plan, contractId, total)];
  if (plan.operatorFee > 0n)
    transfers.push(authorizeTransfer(plan, plan.network.feeAccount, plan.operatorFee));
  return authorizeCall(buildCall(contractId, '__constructor', args), transfers);
}

/** One operation deploys the escrow contract, locks the total and pays the operator fee. */
export function buildFundOperation(plan: TransactionPlan<FundAction>): PlannedOperation {
  const creation: ContractCreation = {
    contractIdPreimage: getEscrowPreimage(plan.signer, plan.termsHash),
    executable: { type: ExecutableType.wasm, wasmHash: hexToBytes(plan.network.escrowWasmHash) },
    constructorArgs: buildConstructorArgs(plan),
  };
  const tree: AuthorizedInvocation = {
    function: { type: AuthorizedType.createContractV2, creation },
    subInvocations: [authorizeConstructor(plan, creation.constructorArgs)],
  };
  return buildInvocation(plan.signer, { type: HostFunctionType.createContractV2, creation }, [tree]);
}

function buildCallArgs(plan: TransactionPlan<EscrowCallAction>): ScVal[] {
  const index = scVal.u32(plan.milestoneIndex);
  switch (plan.type) {
    case 'recordDelivery':
      return [index, scVal.bytes(plan.evidenceHash)];
    case 'openDispute':
      return [index, scVal.address(plan.signer), scVal.bytes(plan.evidenceHash)];
    case 'resolve':
      return [index, scVal.u32(OUTCOME_VALUES[plan.outcome])];
    default:
      return [index];
  }
}

export function buildEscrowCallOperation(plan: TransactionPlan<EscrowCallAction>): PlannedOperation {
  const call = buildCall(plan.contractId, FUNCTION_NAMES[plan.type], buildCallArgs(plan));
  // Anyone may call `release_milestone`, so it requires no authorization.
  const trees = plan.type === 'release' ? [] : [authorizeCall(call)];
  return buildInvocation(plan.signer, { type: HostFunctionType.invokeContract, call }, trees);
}
