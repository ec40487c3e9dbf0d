import { Body, Controller, Delete, HttpStatus, Post, Put } from '@nestjs/common';
import { type Partner, type PartnerInput, partnerInputSchema, partnerSchema } from '@tramo/domain/schemas';
import { Access, AdminEmail } from '../../auth/access.decorator.ts';
import { Endpoint } from '../../common/endpoint.decorator.ts';
import { IdParam } from '../../common/validation.ts';
import { PartnersService } from './partners.service.ts';

@Controller('admin/partners')
@Access('admin')
export class PartnersController {
  constructor(private readonly partners: PartnersService) {}

  @Post()
  @Endpoint('Add a partner', partnerSchema, HttpStatus.CREATED)
  createPartner(
    @AdminEmail() email: string,
    @Body({ schema: partnerInputSchema }) input: PartnerInput,
  ): Promise<Partner> {
    return this.partners.createPartner(email, input);
  }

  @Put(':id')
  @Endpoint('Replace a partner’s details')
  updatePartner(
    @AdminEmail() email: string,
    @IdParam() id: string,
    @Body({ schema: partnerInputSchema }) input: PartnerInput,
  ): Promise<void> {
    return this.partners.updatePartner(email, id, input);
  }

  @Delete(':id')
  @Endpoint('Remove a partner')
  deletePartner(@AdminEmail() email: string, @IdParam() id: string): Promise<void> {
    return this.partners.deletePartner(email, id);
  }
}
