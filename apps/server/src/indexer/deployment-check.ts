import { isDeepStrictEqual } from 'node:util';
import { Address, scValToNative, type Transaction } from '@stellar/stellar-sdk';
import { calculateOperatorFee, toEpochSeconds } from '@tramo/domain';
import { getAssetContractId } from '@tramo/stellar';
import type { Config } from '../config/config.ts';
import type { EscrowMilestone, EscrowStorage } from '../stellar/escrow-storage.ts';
import type { AcceptedAgreement } from './find-agreements.ts';

export type DeploymentSettings = Pick<
  Config,
  'STELLAR_NETWORK_PASSPHRASE' | 'ESCROW_WASM_HASH' | 'ARBITER_ACCOUNT' | 'FEE_ACCOUNT'
>;

type Terms = Omit<EscrowStorage, 'wasmHash' | 'milestones'> & {
  milestones: Pick<EscrowMilestone, 'amount' | 'deadline'>[];
};

interface Deployment {
  deployer: string;
  salt: string;
  wasmHash: string;
  constructorArguments: unknown[];
}

/**
 * Returns whether the successful `transaction` deployed exactly the escrow of `agreement`.
 *
 * The instance alone proves nothing, because its address does not depend on its code: a client could
 * deploy other code there, grant an allowance, then switch to the escrow's Wasm hash and storage.
 */
export function isAgreedDeployment(
  transaction: Transaction,
  agreement: AcceptedAgreement,
  settings: DeploymentSettings,
): boolean {
  return isDeepStrictEqual(parseDeployment(transaction), buildAgreedDeployment(agreement, settings));
}

/** Returns whether the instance now has the agreed code and terms, so that the parties can safely call it. */
export function isAgreedInstance(
  storage: EscrowStorage,
  agreement: AcceptedAgreement,
  settings: DeploymentSettings,
): boolean {
  return (
    storage.wasmHash === settings.ESCROW_WASM_HASH &&
    isDeepStrictEqual(toTermsArgument(storage), toTermsArgument(buildAgreedTerms(agreement, settings)))
  );
}

/** Returns null unless the transaction is a top-level `CreateContractV2` of Wasm code. */
function parseDeployment({ operations: [operation] }: Transaction): Deployment | null {
  if (operation?.type !== 'invokeHostFunction') return null;
  if (operation.func.type !== 'hostFunctionTypeCreateContractV2') return null;
  const { contractIdPreimage, executable, constructorArgs } = operation.func.value;
  if (contractIdPreimage.type !== 'contractIdPreimageFromAddress') return null;
  if (executable.type !== 'contractExecutableWasm') return null;

  return {
    deployer: Address.fromScAddress(contractIdPreimage.value.address).toString(),
    salt: contractIdPreimage.value.salt.toXdr('hex'),
    wasmHash: executable.value.toXdr('hex'),
    // Native values suffice: the constructor succeeded, so each argument has its declared XDR type.
    constructorArguments: constructorArgs.map(scValToNative),
  };
}

function buildAgreedDeployment(agreement: AcceptedAgreement, settings: DeploymentSettings): Deployment {
  const terms = toTermsArgument(buildAgreedTerms(agreement, settings));
  const operatorFee = calculateOperatorFee(agreement.total, agreement.operatorFeeRate);
  return {
    deployer: agreement.clientPubKey,
    salt: agreement.termsHash,
    wasmHash: settings.ESCROW_WASM_HASH,
    constructorArguments: [terms, settings.FEE_ACCOUNT, operatorFee],
  };
}

function buildAgreedTerms(agreement: AcceptedAgreement, settings: DeploymentSettings): Terms {
  return {
    ...agreement,
    arbiter: settings.ARBITER_ACCOUNT,
    client: agreement.clientPubKey,
    provider: agreement.providerPubKey,
    token: getAssetContractId(agreement.assetId, settings.STELLAR_NETWORK_PASSPHRASE),
  };
}

/** Returns the constructor's first argument as `scValToNative` decodes it. */
function toTermsArgument(terms: Terms): object {
  return {
    arbiter: terms.arbiter,
    auto_release: terms.autoRelease,
    client: terms.client,
    milestones: terms.milestones.map(({ amount, deadline }) => ({
      amount,
      deadline: BigInt(toEpochSeconds(deadline)),
    })),
    provider: terms.provider,
    review_days: terms.reviewDays,
    token: terms.token,
  };
}
