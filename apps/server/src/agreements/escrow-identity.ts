import { calculateOperatorFee, hashTerms, toDecimal } from '@tramo/domain';
import { getEscrowContractId } from '@tramo/stellar';
import type { Config } from '../config/config.ts';
import type { AgreementEntity } from './agreement.entity.ts';

/** Returns the deployment salt and the contract address of an agreement with both parties and its milestones. */
export function deriveEscrowIdentity(
  agreement: AgreementEntity,
  config: Config,
): { termsHash: string; contractId: string } {
  const { id, clientPubKey, providerPubKey } = agreement;
  if (!clientPubKey || !providerPubKey) throw new Error(`agreement ${id} must have both parties`);
  const termsHash = hashTerms({
    ...agreement,
    agreementId: id,
    clientPubKey,
    providerPubKey,
    arbiterPubKey: config.ARBITER_ACCOUNT,
    wasmHash: config.ESCROW_WASM_HASH,
    operatorFee: calculateOperatorFee(agreement.total, agreement.operatorFeeRate),
    milestones: agreement.milestones
      .toSorted((first, second) => first.index - second.index)
      .map((milestone) => ({ ...milestone, amount: toDecimal(milestone.amount) })),
  });
  return {
    termsHash,
    contractId: getEscrowContractId(clientPubKey, termsHash, config.STELLAR_NETWORK_PASSPHRASE),
  };
}
