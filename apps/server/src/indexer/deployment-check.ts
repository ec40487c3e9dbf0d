import { isDeepStrictEqual } from 'node:util';
import { Address, scValToNative, type Transaction } from '@stellar/stellar-sdk';
import { calculateOperatorFee, toEpochSeconds } from '@tramo/domain';
import { getAssetContractId } from '@tramo/stellar';
import type { AgreementEntity } from '../agreements/agreement.entity.ts';
import type { Config } from '../config/config.ts';

export type DeploymentSettings = Pick<
  Config,
  'STELLAR_NETWORK_PASSPHRASE' | 'ESCROW_WASM_HASH' | 'ARBITER_ACCOUNT' | 'FEE_ACCOUNT'
>;

interface Deployment {
  deployer: string | null;
  salt: string | null;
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
  agreement: AgreementEntity,
  settings: DeploymentSettings,
): boolean {
  return isDeepStrictEqual(parseDeployment(transaction), buildAgreedDeployment(agreement, settings));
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

function buildAgreedDeployment(agreement: AgreementEntity, settings: DeploymentSettings): Deployment {
  const terms = {
    arbiter: settings.ARBITER_ACCOUNT,
    auto_release: agreement.autoRelease,
    client: agreement.clientPubKey,
    milestones: agreement.milestones.map(({ amount, deadline }) => ({
      amount,
      deadline: BigInt(toEpochSeconds(deadline)),
    })),
    provider: agreement.providerPubKey,
    review_days: agreement.reviewDays,
    token: getAssetContractId(agreement.assetId, settings.STELLAR_NETWORK_PASSPHRASE),
  };
  const operatorFee = calculateOperatorFee(agreement.total, agreement.operatorFeeRate);
  return {
    deployer: agreement.clientPubKey,
    salt: agreement.termsHash,
    wasmHash: settings.ESCROW_WASM_HASH,
    constructorArguments: [terms, settings.FEE_ACCOUNT, operatorFee],
  };
}
