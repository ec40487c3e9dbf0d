import { Body, Controller, Get, HttpStatus, Param, Post, Query } from '@nestjs/common';
import {
  type Acceptance,
  acceptanceSchema,
  type Agreement,
  type AgreementInput,
  agreementInputSchema,
  type AgreementListQuery,
  agreementListQuerySchema,
  type AgreementOverview,
  agreementOverviewSchema,
  type AgreementPage,
  agreementPageSchema,
  agreementSchema,
} from '@tramo/domain/schemas';
import { Access, type Caller, CurrentCaller } from '../auth/access.decorator.ts';
import { Endpoint } from '../common/endpoint.decorator.ts';
import { IdParam } from '../common/validation.ts';
import { AgreementCreationService } from './agreement-creation.service.ts';
import { AgreementDetailService } from './agreement-detail.service.ts';
import { AgreementListService } from './agreement-list.service.ts';
import { DraftsService } from './drafts.service.ts';

@Controller('agreements')
@Access('user')
export class AgreementsController {
  constructor(
    private readonly creation: AgreementCreationService,
    private readonly lists: AgreementListService,
    private readonly details: AgreementDetailService,
    private readonly drafts: DraftsService,
  ) {}

  @Post()
  @Endpoint('Create a Draft', agreementSchema, HttpStatus.CREATED)
  createAgreement(
    @CurrentCaller() caller: Caller,
    @Body({ schema: agreementInputSchema }) input: AgreementInput,
  ): Promise<Agreement> {
    return this.creation.createAgreement(caller, input);
  }

  @Get()
  @Endpoint('List the caller’s agreements, newest first', agreementPageSchema)
  listAgreements(
    @CurrentCaller() caller: Caller,
    @Query({ schema: agreementListQuerySchema }) query: AgreementListQuery,
  ): Promise<AgreementPage> {
    return this.lists.listAgreements(caller.publicKey, query);
  }

  @Get('overview')
  @Endpoint('Get the amounts held in escrow and what awaits the caller', agreementOverviewSchema)
  getOverview(@CurrentCaller() caller: Caller): Promise<AgreementOverview> {
    return this.lists.getOverview(caller.publicKey);
  }

  @Get('by-code/:shareCode')
  @Endpoint('Open a share link', agreementSchema)
  getAgreementByCode(
    @CurrentCaller() caller: Caller,
    @Param('shareCode') shareCode: string,
  ): Promise<Agreement> {
    return this.details.getAgreementByCode(caller.publicKey, shareCode);
  }

  @Get(':id')
  @Endpoint('Get an agreement with its milestones and timeline', agreementSchema)
  getAgreement(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Agreement> {
    return this.details.getAgreement(caller.publicKey, id);
  }

  @Post(':id/accept')
  @Endpoint('Accept a Draft, which freezes its terms', agreementSchema)
  acceptDraft(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: acceptanceSchema }) body: Acceptance,
  ): Promise<Agreement> {
    return this.drafts.acceptDraft(caller, id, body.shareCode);
  }

  @Post(':id/cancel')
  @Endpoint('Cancel the caller’s own Draft', agreementSchema)
  cancelDraft(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Agreement> {
    return this.drafts.cancelDraft(caller.publicKey, id);
  }
}
