import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import {
  type FeeQuoteQuery,
  feeQuoteQuerySchema,
  hashSchema,
  type Intent,
  intentSchema,
  type PreparedTransaction,
  preparedTransactionSchema,
  type SendQuote,
  sendQuoteSchema,
  type Submission,
  submissionSchema,
  type TransactionStatus,
  transactionStatusSchema,
} from '@tramo/domain/schemas';
import { Access, type Caller, CurrentCaller } from '../auth/access.decorator.ts';
import { Endpoint } from '../common/endpoint.decorator.ts';
import { PreparationService } from './preparation.service.ts';
import { SendQuotesService } from './preparation/send-quotes.service.ts';
import { SubmissionService } from './submission.service.ts';

@Controller()
@Access('wallet')
export class TransactionsController {
  constructor(
    private readonly quotes: SendQuotesService,
    private readonly preparation: PreparationService,
    private readonly submission: SubmissionService,
  ) {}

  @Get('fee-quote')
  @Endpoint('Quote the fees of a send and the largest amount that the caller can send', sendQuoteSchema)
  quoteSend(
    @CurrentCaller() caller: Caller,
    @Query({ schema: feeQuoteQuerySchema }) query: FeeQuoteQuery,
  ): Promise<SendQuote> {
    return this.quotes.quoteSend(caller, query);
  }

  @Post('tx/prepare')
  @Endpoint('Check an intent and return its fees and network parameters', preparedTransactionSchema)
  prepareIntent(
    @CurrentCaller() caller: Caller,
    @Body({ schema: intentSchema }) intent: Intent,
  ): Promise<PreparedTransaction> {
    return this.preparation.prepareIntent(caller, intent);
  }

  @Post('tx/submit')
  @Endpoint('Submit a prepared transaction with its signature; safe to repeat', transactionStatusSchema)
  submitTransaction(
    @CurrentCaller() caller: Caller,
    @Body({ schema: submissionSchema }) body: Submission,
  ): Promise<TransactionStatus> {
    return this.submission.submitTransaction(caller.publicKey, body.envelopeXdr);
  }

  @Get('tx/:hash')
  @Endpoint('Get the status of a transaction that the caller submitted', transactionStatusSchema)
  getStatus(
    @CurrentCaller() caller: Caller,
    @Param('hash', { schema: hashSchema }) hash: string,
  ): Promise<TransactionStatus> {
    return this.submission.getStatus(caller.publicKey, hash);
  }
}
