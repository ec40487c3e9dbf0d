import { Controller, Get, Param } from '@nestjs/common';
import {
  type Account,
  accountSchema,
  type DestinationStatus,
  destinationStatusSchema,
  sendIntentSchema,
} from '@tramo/domain/schemas';
import { Access, type Caller, CurrentCaller } from '../auth/access.decorator.ts';
import { Endpoint } from '../common/endpoint.decorator.ts';
import { AccountsService } from './accounts.service.ts';
import { parsePaymentAddress } from './payment-address.ts';

@Controller()
@Access('wallet')
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Get('account')
  @Endpoint('Read the caller’s balances from the network', accountSchema)
  getAccount(@CurrentCaller() caller: Caller): Promise<Account> {
    return this.accounts.getAccount(caller.publicKey);
  }

  @Get('destinations/:address')
  @Endpoint('Check what an address can receive and whether it requires a memo', destinationStatusSchema)
  getDestinationStatus(
    @Param('address', { schema: sendIntentSchema.shape.destination }) address: string,
  ): Promise<DestinationStatus> {
    return this.accounts.getDestinationStatus(parsePaymentAddress(address));
  }
}
