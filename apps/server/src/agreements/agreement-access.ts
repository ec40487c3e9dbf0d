import type { Role } from '@tramo/domain';
import type { EntityManager } from 'typeorm';
import { ApiException } from '../common/api.exception.ts';
import type { AgreementEntity } from './agreement.entity.ts';
import { MilestoneEntity } from './milestone.entity.ts';

export type AgreementParties = Pick<AgreementEntity, 'clientPubKey' | 'providerPubKey'>;

export const PARTY_KEY_PROPERTIES: Record<Role, keyof AgreementParties> = {
  client: 'clientPubKey',
  provider: 'providerPubKey',
};

export function getPartyRole(agreement: AgreementParties, publicKey: string): Role | null {
  if (agreement.clientPubKey === publicKey) return 'client';
  return agreement.providerPubKey === publicKey ? 'provider' : null;
}

export function listOtherParties(agreement: AgreementParties, publicKey: string): string[] {
  return [agreement.clientPubKey, agreement.providerPubKey].filter(
    (key): key is string => key !== null && key !== publicKey,
  );
}

/** Also the response to a stranger, who must not learn that the agreement exists. */
export function createNotFoundError(): ApiException {
  return new ApiException(
    404,
    'agreement_not_found',
    'This agreement doesn’t exist, or you aren’t part of it.',
  );
}

export const CANCELLED_MESSAGE = 'This agreement was cancelled or has expired. Ask for a new link.';

/** Loads a milestone with its agreement. Throws 404 unless `publicKey` is one of its parties. */
export async function getMilestoneAsParty(
  manager: EntityManager,
  milestoneId: string,
  publicKey: string,
): Promise<{ milestone: MilestoneEntity; role: Role }> {
  const [milestone] = await manager.find(MilestoneEntity, {
    where: { id: milestoneId },
    relations: { agreement: true },
  });
  const role = milestone && getPartyRole(milestone.agreement, publicKey);
  if (!role) throw createNotFoundError();
  return { milestone, role };
}
