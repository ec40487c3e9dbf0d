import { Body, Controller, Post, UseGuards } from '@nestjs/common';
import {
  type Agreement,
  agreementSchema,
  type DeliveryInput,
  deliveryInputSchema,
  type DisputeInput,
  disputeInputSchema,
  type PreparedTransaction,
  preparedTransactionSchema,
  type StatementInput,
  statementInputSchema,
} from '@tramo/domain/schemas';
import { Access, type Caller, CurrentCaller } from '../auth/access.decorator.ts';
import { Endpoint } from '../common/endpoint.decorator.ts';
import { IdParam } from '../common/validation.ts';
import { NoMultipartGuard } from './no-multipart.guard.ts';
import { StatementsService } from './statements.service.ts';

@Controller('milestones/:id')
@Access('user')
@UseGuards(NoMultipartGuard)
export class StatementsController {
  constructor(private readonly statements: StatementsService) {}

  @Post('delivery')
  @Endpoint('Store a delivery note and prepare the transaction that records it', preparedTransactionSchema)
  prepareDelivery(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: deliveryInputSchema }) { note, evidenceIds }: DeliveryInput,
  ): Promise<PreparedTransaction> {
    return this.statements.prepareStatement(caller.publicKey, id, 'delivery', { text: note, evidenceIds });
  }

  @Post('dispute')
  @Endpoint('Store a dispute’s reason and prepare the transaction that opens it', preparedTransactionSchema)
  prepareDispute(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: disputeInputSchema }) { reason, evidenceIds }: DisputeInput,
  ): Promise<PreparedTransaction> {
    return this.statements.prepareStatement(caller.publicKey, id, 'dispute', { text: reason, evidenceIds });
  }

  @Post('statements')
  @Endpoint('Add a statement to an open dispute', agreementSchema)
  addFollowUp(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: statementInputSchema }) input: StatementInput,
  ): Promise<Agreement> {
    return this.statements.addFollowUp(caller.publicKey, id, input);
  }
}
