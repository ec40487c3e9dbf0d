import { Injectable } from '@nestjs/common';
import { calculateOperatorFee, getAssetCode, toStroops } from '@tramo/domain';
import type { PreparedTransaction, SendIntent } from '@tramo/domain/schemas';
import { getMemoError } from '@tramo/stellar';
import { fetchHolding } from '../../accounts/holding.ts';
import { parsePaymentAddress } from '../../accounts/payment-address.ts';
import type { Caller } from '../../auth/access.decorator.ts';
import { ApiException } from '../../common/api.exception.ts';
import { createValidationError } from '../../common/validation.ts';
import { LedgerReader } from '../../stellar/ledger-reader.ts';
import { RecipientChecksService } from './recipient-checks.service.ts';
import { SendQuotesService } from './send-quotes.service.ts';
import { TransactionAssemblerService } from './transaction-assembler.service.ts';

@Injectable()
export class SendPreparer {
  constructor(
    private readonly ledger: LedgerReader,
    private readonly quotes: SendQuotesService,
    private readonly recipientChecks: RecipientChecksService,
    private readonly assembler: TransactionAssemblerService,
  ) {}

  async prepareSend(caller: Caller, intent: SendIntent): Promise<PreparedTransaction> {
    const { assetId, memo } = intent;
    const signer = caller.publicKey;
    const destination = parsePaymentAddress(intent.destination);
    const memoError = memo && getMemoError(memo);
    if (memoError) throw createValidationError({ memo: memoError });

    const feeRate = await this.quotes.getFeeRate(caller, intent);
    if (intent.isMoveOut) await this.assertWholeBalance(caller, intent);
    const amount = toStroops(intent.amount);
    const operatorFee = calculateOperatorFee(amount, feeRate);
    const payment = { destination, assetId, amount, memo };
    const [wallet, { createsAccount }] = await Promise.all([
      fetchHolding(this.ledger, signer, assetId),
      this.recipientChecks.checkDestination(signer, payment),
      this.recipientChecks.assertFeeReceivable(assetId, operatorFee),
    ]);
    return this.assembler.assembleTransaction({
      signer,
      action: { type: 'send', ...payment, operatorFee, createsAccount },
      assetId,
      wallet,
      payment: { amount, feeRate },
    });
  }

  /** A partial move-out would be an ordinary send, without its fee, where sending is not offered. */
  private async assertWholeBalance(caller: Caller, intent: SendIntent): Promise<void> {
    const { maxAmount } = await this.quotes.quoteSend(caller, intent);
    if (toStroops(intent.amount) >= toStroops(maxAmount)) return;
    const message = `You can only move out your whole balance, which is now ${maxAmount} ${getAssetCode(intent.assetId)}.`;
    throw new ApiException(422, 'partial_move_out', message, { amount: message });
  }
}
