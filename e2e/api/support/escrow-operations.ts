import { randomBytes } from 'node:crypto';
import { Address, Contract, nativeToScVal, Operation, xdr } from '@stellar/stellar-sdk';
import { type Instant, type MilestoneAction, toEpochSeconds } from '@tramo/domain';

export interface EscrowDeployment {
  /** Hexadecimal, like `salt`. */
  wasmHash: string;
  salt: string;
  client: string;
  provider: string;
  arbiter: string;
  token: string;
  autoRelease: boolean;
  reviewDays: number;
  milestones: { amount: bigint; deadline: Instant }[];
  feeRecipient: string;
  operatorFee: bigint;
}

function toStruct(fields: Record<string, unknown>) {
  return nativeToScVal(fields, {
    type: Object.fromEntries(Object.keys(fields).map((name) => [name, ['symbol', null]])),
  });
}

/** The contract's `Terms` and `Escrow` differ only in the fields of a milestone. */
function buildTermsStruct(
  deployment: EscrowDeployment,
  getMilestoneFields: (amount: bigint) => Record<string, xdr.ScVal>,
) {
  return toStruct({
    arbiter: new Address(deployment.arbiter),
    auto_release: deployment.autoRelease,
    client: new Address(deployment.client),
    milestones: deployment.milestones.map(({ amount, deadline }) =>
      toStruct({
        ...getMilestoneFields(amount),
        deadline: nativeToScVal(toEpochSeconds(deadline), { type: 'u64' }),
      }),
    ),
    provider: new Address(deployment.provider),
    review_days: xdr.ScVal.scvU32(deployment.reviewDays),
    token: new Address(deployment.token),
  });
}

export function buildConstructorArguments(deployment: EscrowDeployment) {
  return [
    buildTermsStruct(deployment, (amount) => ({ amount: nativeToScVal(amount, { type: 'i128' }) })),
    new Address(deployment.feeRecipient).toScVal(),
    nativeToScVal(deployment.operatorFee, { type: 'i128' }),
  ];
}

/** Every milestone is Delivered at `deliveredAt`, in Unix seconds, or Pending if that is 0. */
export function buildEscrowStorage(deployment: EscrowDeployment, deliveredAt: bigint) {
  return buildTermsStruct(deployment, (amount) => ({
    amount: nativeToScVal(amount, { type: 'i64' }),
    delivered_at: nativeToScVal(deliveredAt, { type: 'u64' }),
    status: xdr.ScVal.scvU32(deliveredAt === 0n ? 0 : 1),
  }));
}

export function buildDeployOperation(deployment: EscrowDeployment) {
  return Operation.createCustomContract({
    address: new Address(deployment.client),
    wasmHash: Buffer.from(deployment.wasmHash, 'hex'),
    salt: Buffer.from(deployment.salt, 'hex'),
    constructorArgs: buildConstructorArguments(deployment),
  });
}

export function buildTransferOperation(assetContractId: string, from: string, to: string, stroops: bigint) {
  const addresses = [from, to].map((address) => new Address(address).toScVal());
  return new Contract(assetContractId).call(
    'transfer',
    ...addresses,
    nativeToScVal(stroops, { type: 'i128' }),
  );
}

/** Uses a random evidence hash, and resolves with a refund. */
export function buildCallOperation(
  contractId: string,
  action: MilestoneAction,
  milestoneIndex: number,
  signer: string,
) {
  const evidenceHash = nativeToScVal(randomBytes(32));
  const calls: Record<MilestoneAction, [string, ...xdr.ScVal[]]> = {
    recordDelivery: ['record_delivery', evidenceHash],
    approve: ['approve_milestone'],
    release: ['release_milestone'],
    openDispute: ['open_dispute', new Address(signer).toScVal(), evidenceHash],
    resolve: ['resolve_milestone', xdr.ScVal.scvU32(1)],
    refund: ['refund_milestone'],
    reclaim: ['reclaim_milestone'],
  };
  const [functionName, ...otherArguments] = calls[action];
  return new Contract(contractId).call(functionName, xdr.ScVal.scvU32(milestoneIndex), ...otherArguments);
}
