import { Injectable } from '@nestjs/common';
import {
  buildFeeQuote,
  calculateMaxAmount,
  calculateOperatorFee,
  findUnavailableSubject,
  listSendSubjects,
  NATIVE_ASSET_ID,
  toDecimal,
  toStroops,
} from '@tramo/domain';
import type { FeeQuoteQuery, SendQuote } from '@tramo/domain/schemas';
import { fetchHolding, getSpendableXlm } from '../../accounts/holding.ts';
import type { Caller } from '../../auth/access.decorator.ts';
import { AvailabilityService } from '../../availability/availability.service.ts';
import { ApiException } from '../../common/api.exception.ts';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { LedgerReader } from '../../stellar/ledger-reader.ts';
import { getUserFee } from '../fees/network-fee.ts';
import { NetworkFeesService } from '../fees/network-fees.service.ts';

@Injectable()
export class SendQuotesService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly ledger: LedgerReader,
    private readonly availability: AvailabilityService,
    private readonly networkFees: NetworkFeesService,
  ) {}

  async quoteSend(caller: Caller, query: FeeQuoteQuery): Promise<SendQuote> {
    const { assetId } = query;
    const amount = toStroops(query.amount);
    const feeRate = await this.getFeeRate(caller, query);
    const { account, holding } = await fetchHolding(this.ledger, caller.publicKey, assetId);
    const available = holding?.available ?? 0n;
    // The operator fee is a second operation. The quote allows for it if the maximum amount has one.
    const hasOperatorFee = calculateOperatorFee(amount > available ? amount : available, feeRate) > 0n;
    const fee = await this.networkFees.quoteNetworkFee({
      type: 'send',
      assetId,
      signer: caller.publicKey,
      spendableXlm: getSpendableXlm(account),
      operationCount: hasOperatorFee ? 2 : 1,
      resourceFee: null,
    });

    const networkFee = getUserFee(fee);
    const maxAmount = calculateMaxAmount(
      available - (assetId === NATIVE_ASSET_ID ? networkFee : 0n),
      feeRate,
    );
    return { ...buildFeeQuote({ assetId, amount, feeRate, networkFee }), maxAmount: toDecimal(maxAmount) };
  }

  /** Returns the operator's rate, or throws 403 unless the caller may make this kind of send. */
  async getFeeRate(
    caller: Caller,
    { assetId, isMoveOut }: Pick<FeeQuoteQuery, 'assetId' | 'isMoveOut'>,
  ): Promise<string> {
    const subjects = listSendSubjects(assetId);
    if (!isMoveOut) {
      await this.availability.assertOffered(subjects, caller);
      return this.config.OPERATOR_FEE_RATE;
    }
    const rules = await this.availability.getRules();
    if (!rules.assets.some((asset) => asset.id === assetId)) {
      throw new ApiException(403, 'not_available', 'Tramo doesn’t support this asset.');
    }
    if (!findUnavailableSubject(rules, subjects, caller)) {
      throw new ApiException(
        403,
        'move_out_not_allowed',
        'This asset is offered to you, so use Send for it.',
      );
    }
    return '0';
  }
}
