import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { TransactionParameters } from '@tramo/domain/schemas';
import { getNetworkId } from '../network-id.ts';
import { toAccountId } from '../xdr/basic-types.ts';
import {
  EnvelopeType,
  ExtensionType,
  PreconditionType,
  toTransactionMemo,
  TransactionBody,
} from '../xdr/transaction.ts';
import {
  buildActivationOperations,
  buildSendOperations,
  buildTrustlineCreation,
} from './classic-operations.ts';
import { buildEscrowCallOperation, buildFundOperation } from './escrow-operations.ts';
import type { PlannedOperation, TransactionAction, TransactionPlan } from './plan.ts';

export interface UnsignedTransaction {
  /** Hex. */
  hash: string;
  /** The XDR `Transaction`. */
  bytes: Uint8Array;
}

/** The server sent parameters that an honest server never sends. */
export class UnsafeParametersError extends Error {
  override readonly name = 'UnsafeParametersError';
}

function buildOperations(plan: TransactionPlan): PlannedOperation[] {
  switch (plan.type) {
    case 'send':
      return buildSendOperations(plan);
    case 'addAsset':
      return [buildTrustlineCreation(plan.signer, plan.assetId)];
    case 'activate':
      return buildActivationOperations(plan);
    case 'fund':
      return [buildFundOperation(plan)];
    default:
      return [buildEscrowCallOperation(plan)];
  }
}

/** Whether `action` is a Soroban transaction, which needs resources from a simulation. */
export function isContractAction({ type }: TransactionAction): boolean {
  return type !== 'send' && type !== 'addAsset' && type !== 'activate';
}

/** The inclusion fee is charged per operation. */
export function countOperations(plan: TransactionPlan): number {
  return buildOperations(plan).length;
}

function assertSafeParameters(
  plan: TransactionPlan,
  { source, fee, expiresAt }: TransactionParameters,
): void {
  const { maxNetworkFee } = plan.network;
  if (!/^\d+$/.test(fee) || BigInt(fee) > maxNetworkFee) {
    throw new UnsafeParametersError(`fee must be between 0 and ${maxNetworkFee} stroops, got ${fee}`);
  }
  // A channel account is the source when the signer's account may not exist yet, or is the arbiter's. Its fee
  // is zero, so that the signature cannot charge another account that lists the signer's key.
  const allowsChannel = (plan.type === 'activate' || plan.type === 'resolve') && BigInt(fee) === 0n;
  if (source !== plan.signer && !allowsChannel) {
    throw new UnsafeParametersError(`source must be the signer ${plan.signer}, got ${source}`);
  }
  // To the network, a maxTime of 0 means that the transaction never expires.
  if (!Number.isSafeInteger(expiresAt) || expiresAt <= 0) {
    throw new UnsafeParametersError(`expiresAt must be a positive integer, got ${expiresAt}`);
  }
}

/**
 * Soroban data is appended undecoded. It is the transaction's last field, so it cannot displace another,
 * and it holds only resource limits whose price `fee` caps.
 */
function encodeExtension(plan: TransactionPlan, sorobanData: string | null): Uint8Array {
  if (sorobanData === null) return ExtensionType.encode(ExtensionType.none);
  if (!isContractAction(plan)) {
    throw new UnsafeParametersError('sorobanData must be null for a classic transaction');
  }
  return concatBytes(ExtensionType.encode(ExtensionType.sorobanData), base64.decode(sorobanData));
}

/**
 * Builds the operations and the authorization tree from `plan` alone. `parameters` comes from the server and
 * is not trusted: it can make the transaction fail or apply late, but cannot change what a signature authorizes.
 */
export function buildTransaction(
  plan: TransactionPlan,
  parameters: TransactionParameters,
): UnsignedTransaction {
  assertSafeParameters(plan, parameters);
  const body = TransactionBody.encode({
    sourceAccount: toAccountId(parameters.source),
    fee: Number(parameters.fee),
    sequence: BigInt(parameters.sequence),
    preconditions: {
      type: PreconditionType.time,
      timeBounds: { minTime: 0n, maxTime: BigInt(parameters.expiresAt) },
    },
    memo: toTransactionMemo(plan.type === 'send' ? plan.memo : null),
    operations: buildOperations(plan).map((operation) => ({
      sourceAccount: operation.source === parameters.source ? null : toAccountId(operation.source),
      body: operation.body,
    })),
  });
  const bytes = concatBytes(body, encodeExtension(plan, parameters.sorobanData));
  const typeTag = EnvelopeType.encode(EnvelopeType.transaction);
  const signaturePayload = concatBytes(getNetworkId(plan.network.passphrase), typeTag, bytes);
  return { bytes, hash: bytesToHex(sha256(signaturePayload)) };
}
