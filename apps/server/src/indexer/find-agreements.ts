import type { EntityManager, FindOptionsWhere } from 'typeorm';
import { AgreementEntity } from '../agreements/agreement.entity.ts';

/** An agreement that was accepted, and so has both parties and a contract address, with its milestones in order. */
export type AcceptedAgreement = AgreementEntity &
  Record<'contractId' | 'termsHash' | 'clientPubKey' | 'providerPubKey', string>;

export async function findAcceptedAgreements(
  manager: EntityManager,
  where: FindOptionsWhere<AgreementEntity>,
): Promise<AcceptedAgreement[]> {
  const agreements = await manager.find(AgreementEntity, {
    where,
    relations: { milestones: true },
    order: { milestones: { index: 'ASC' } },
  });
  return agreements.filter((agreement): agreement is AcceptedAgreement => agreement.contractId !== null);
}
