import { toStroops } from './amount.ts';
import { calculateOperatorFee } from './fees.ts';
import { hashTerms } from './hashes.ts';
import type { Agreement } from './schemas/index.ts';
import { calculateTotal, type MilestoneTerms } from './terms-validation.ts';
import { toEpochSeconds } from './time.ts';

/** What a funding transaction commits to. Amounts are in stroops and deadlines in Unix seconds. */
export interface EscrowTerms {
  termsHash: string;
  client: string;
  provider: string;
  assetId: string;
  reviewDays: number;
  autoRelease: boolean;
  milestones: { amount: bigint; deadline: number }[];
  operatorFee: bigint;
}

interface AcceptedTerms extends Pick<
  Agreement,
  'id' | 'title' | 'assetId' | 'reviewDays' | 'autoRelease' | 'operatorFeeRate'
> {
  client: { publicKey: string } | null;
  provider: { publicKey: string } | null;
  milestones: readonly MilestoneTerms[];
}

/** Derives the contract's terms from the values that an accepted agreement displays. */
export function deriveEscrowTerms(
  agreement: AcceptedTerms,
  network: { arbiterAccount: string; escrowWasmHash: string },
): EscrowTerms {
  const { id, client, provider, assetId, reviewDays, autoRelease, milestones } = agreement;
  if (!client || !provider) throw new Error(`agreement ${id} must have a client and a provider`);

  const operatorFee = calculateOperatorFee(calculateTotal(milestones), agreement.operatorFeeRate);
  const termsHash = hashTerms({
    ...agreement,
    agreementId: id,
    clientPubKey: client.publicKey,
    providerPubKey: provider.publicKey,
    arbiterPubKey: network.arbiterAccount,
    wasmHash: network.escrowWasmHash,
    operatorFee,
  });
  return {
    termsHash,
    client: client.publicKey,
    provider: provider.publicKey,
    assetId,
    reviewDays,
    autoRelease,
    milestones: milestones.map(({ amount, deadline }) => ({
      amount: toStroops(amount),
      deadline: toEpochSeconds(deadline),
    })),
    operatorFee,
  };
}
