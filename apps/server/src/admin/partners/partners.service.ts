import { Injectable } from '@nestjs/common';
import { getAssetCode } from '@tramo/domain';
import type { AuditValues, Partner, PartnerAsset, PartnerInput } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { PartnerEntity } from '../../availability/partner.entity.ts';
import { ApiException } from '../../common/api.exception.ts';
import { assertAssetsConfigured } from '../assets/configured-assets.ts';
import { AuditService } from '../audit/audit.service.ts';
import { editAvailability } from '../edit-availability.ts';

function describeAsset({ assetId, minAmount, maxAmount, fixedFee, feeRate }: PartnerAsset): string {
  return `${getAssetCode(assetId)} ${minAmount}–${maxAmount} (fixed fee ${fixedFee}; fee rate ${feeRate})`;
}

function toAuditValues(partner: PartnerInput): AuditValues {
  return { ...partner, assets: partner.assets.map(describeAsset) };
}

async function getPartnerDetails(transaction: EntityManager, partnerId: string): Promise<PartnerInput> {
  const partner = await transaction.findOneBy(PartnerEntity, { id: partnerId });
  if (!partner)
    throw new ApiException(404, 'partner_not_found', 'This partner does not exist, or was removed.');
  const { id, ...details } = partner;
  return details;
}

@Injectable()
export class PartnersService {
  constructor(
    private readonly manager: EntityManager,
    private readonly audit: AuditService,
  ) {}

  createPartner(actor: string, input: PartnerInput): Promise<Partner> {
    return editAvailability(this.manager, async (transaction) => {
      await assertAssetsConfigured(transaction, input.assets);
      const partner = await transaction.save(PartnerEntity, { ...input });
      await this.audit.recordAction(transaction, {
        actor,
        action: 'partner.created',
        targetId: partner.id,
        targetName: input.name,
        newValues: toAuditValues(input),
      });
      return partner;
    });
  }

  async updatePartner(actor: string, id: string, input: PartnerInput): Promise<void> {
    await editAvailability(this.manager, async (transaction) => {
      const stored = await getPartnerDetails(transaction, id);
      await assertAssetsConfigured(transaction, input.assets);
      await transaction.update(PartnerEntity, { id }, input);
      await this.audit.recordAction(transaction, {
        actor,
        action: 'partner.updated',
        targetId: id,
        targetName: input.name,
        oldValues: toAuditValues(stored),
        newValues: toAuditValues(input),
      });
    });
  }

  async deletePartner(actor: string, id: string): Promise<void> {
    await editAvailability(this.manager, async (transaction) => {
      const stored = await getPartnerDetails(transaction, id);
      await transaction.delete(PartnerEntity, { id });
      await this.audit.recordAction(transaction, {
        actor,
        action: 'partner.deleted',
        targetId: id,
        targetName: stored.name,
        oldValues: toAuditValues(stored),
      });
    });
  }
}
