import { Body, Controller, Put } from '@nestjs/common';
import { type RatesUpdate, ratesUpdateSchema } from '@tramo/domain/schemas';
import { Access, AdminEmail } from '../../auth/access.decorator.ts';
import { Endpoint } from '../../common/endpoint.decorator.ts';
import { RatesService } from './rates.service.ts';

const OPERATOR_ACTOR = 'operator-api';

@Controller()
export class RatesController {
  constructor(private readonly rates: RatesService) {}

  @Put('admin/rates')
  @Access('admin')
  @Endpoint('Set or remove fiat rates')
  updateRates(
    @AdminEmail() email: string,
    @Body({ schema: ratesUpdateSchema }) { rates }: RatesUpdate,
  ): Promise<void> {
    return this.rates.updateRates(email, rates);
  }

  @Put('operator/rates')
  @Access('operator')
  @Endpoint('Set or remove fiat rates from a script')
  updateRatesAsOperator(@Body({ schema: ratesUpdateSchema }) { rates }: RatesUpdate): Promise<void> {
    return this.rates.updateRates(OPERATOR_ACTOR, rates);
  }
}
