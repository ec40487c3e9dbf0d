import { Injectable, Logger } from '@nestjs/common';
import { getAssetCode, getAssetIssuer, MIN_STARTING_BALANCE, NATIVE_ASSET_ID } from '@tramo/domain';
import { getAccountId, type SendAction } from '@tramo/stellar';
import { AccountsService } from '../../accounts/accounts.service.ts';
import { describeReceiveProblem, fetchHolding, findReceiveProblem } from '../../accounts/holding.ts';
import { ApiException } from '../../common/api.exception.ts';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { LedgerReader } from '../../stellar/ledger-reader.ts';

type Payment = Pick<SendAction, 'destination' | 'assetId' | 'amount' | 'memo'>;

/** Refuses, before the user signs, a payment that would fail or be lost. */
@Injectable()
export class RecipientChecksService {
  private readonly logger = new Logger(RecipientChecksService.name);

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly ledger: LedgerReader,
    private readonly accounts: AccountsService,
  ) {}

  async checkDestination(sender: string, payment: Payment): Promise<{ createsAccount: boolean }> {
    const { destination, assetId, amount } = payment;
    const recipient = getAccountId(destination);
    assertDistinctRecipient(recipient, sender, assetId);
    const [wallet, requiresMemo] = await Promise.all([
      fetchHolding(this.ledger, recipient, assetId),
      this.accounts.requiresMemo(destination),
    ]);

    // createAccount takes only a G address, so it would drop the id of an M address.
    if (!wallet.account && assetId === NATIVE_ASSET_ID && destination === recipient) {
      if (amount >= MIN_STARTING_BALANCE) return { createsAccount: true };
      const message = 'This wallet is not active yet. Send at least 1 XLM to activate it.';
      throw new ApiException(422, 'amount_below_minimum', message, { amount: message });
    }
    const problem = findReceiveProblem(wallet, amount);
    if (problem)
      throw new ApiException(
        422,
        problem,
        describeReceiveProblem(problem, 'The recipient’s wallet', assetId),
      );
    if (requiresMemo && !payment.memo?.value.trim()) {
      const message = 'This recipient requires a memo. Without it, the payment could be lost.';
      throw new ApiException(422, 'memo_required', message, { memo: message });
    }
    return { createsAccount: false };
  }

  /** The operator fee is part of the user's transaction, which fails if the fee account cannot receive it. */
  async assertFeeReceivable(assetId: string, operatorFee: bigint): Promise<void> {
    const { FEE_ACCOUNT } = this.config;
    if (operatorFee === 0n || getAssetIssuer(assetId) === FEE_ACCOUNT) return;
    const problem = findReceiveProblem(await fetchHolding(this.ledger, FEE_ACCOUNT, assetId), operatorFee);
    if (!problem) return;
    this.logger.error(`FEE_ACCOUNT cannot receive ${assetId}: ${problem}`);
    const message = `Payments in ${getAssetCode(assetId)} are unavailable right now. Try again later.`;
    throw new ApiException(503, 'asset_unavailable', message);
  }
}

function assertDistinctRecipient(recipient: string, sender: string, assetId: string): void {
  if (recipient === sender) {
    throw new ApiException(422, 'own_address', 'This is your own address. Enter the recipient’s.');
  }
  if (recipient === getAssetIssuer(assetId)) {
    const code = getAssetCode(assetId);
    throw new ApiException(
      422,
      'issuer_address',
      `This address issues ${code}, so any ${code} sent to it is destroyed.`,
    );
  }
}
