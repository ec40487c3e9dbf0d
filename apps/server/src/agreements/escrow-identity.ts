import { deriveEscrowTerms, toDecimal } from '@tramo/domain';
import { getEscrowContractId } from '@tramo/stellar';
import type { Config } from '../config/config.ts';
import type { AgreementEntity } from './agreement.entity.ts';

/** Returns the deployment salt and the contract address of an agreement with both parties and its milestones. */
export function deriveEscrowIdentity(
  agreement: AgreementEntity,
  config: Config,
): { termsHash: string; contractId: string } {
  const { clientPubKey, providerPubKey } = agreement;
  const { client, termsHash } = deriveEscrowTerms(
    {
      ...agreement,
      client: clientPubKey ? { publicKey: clientPubKey } : null,
      provider: providerPubKey ? { publicKey: providerPubKey } : null,
      milestones: agreement.milestones
        .toSorted((first, second) => first.index - second.index)
        .map((milestone) => ({ ...milestone, amount: toDecimal(milestone.amount) })),
    },
    { arbiterAccount: config.ARBITER_ACCOUNT, escrowWasmHash: config.ESCROW_WASM_HASH },
  );
  return { termsHash, contractId: getEscrowContractId(client, termsHash, config.STELLAR_NETWORK_PASSPHRASE) };
}
