import { Injectable } from '@nestjs/common';
import { getAssetCode } from '@tramo/domain';
import type { AuditValues, RateInput } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { FiatRateEntity } from '../../availability/fiat-rate.entity.ts';
import { NetworkClock } from '../../stellar/network-clock.ts';
import { assertAssetsConfigured } from '../assets/configured-assets.ts';
import { AuditService } from '../audit/audit.service.ts';
import { editAvailability } from '../edit-availability.ts';

function toAuditValues(rates: RateInput[]): AuditValues {
  return Object.fromEntries(
    rates.map(({ assetId, currency, rate }) => [`${getAssetCode(assetId)}/${currency}`, rate]),
  );
}

@Injectable()
export class RatesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: NetworkClock,
    private readonly audit: AuditService,
  ) {}

  /** Sets each listed pair, or removes it if its `rate` is null. Other pairs keep their rate and its age. */
  async updateRates(actor: string, rates: RateInput[]): Promise<void> {
    const updatedAt = await this.clock.fetchTime();
    const pairs = rates.map(({ assetId, currency }) => ({ assetId, currency }));
    const newRows = rates.flatMap(({ rate, ...pair }) =>
      rate === null ? [] : [{ ...pair, rate, updatedAt }],
    );

    await editAvailability(this.manager, async (transaction) => {
      await assertAssetsConfigured(transaction, rates);
      const oldValues = toAuditValues(await transaction.findBy(FiatRateEntity, pairs));
      await transaction.delete(FiatRateEntity, pairs);
      await transaction.insert(FiatRateEntity, newRows);
      await this.audit.recordAction(transaction, {
        actor,
        action: 'rates.updated',
        oldValues,
        newValues: toAuditValues(rates),
      });
    });
  }
}
