import { Injectable } from '@nestjs/common';
import { BASE_RESERVE, buildFeeQuote, toEpochSeconds } from '@tramo/domain';
import type { PreparedTransaction, TransactionParameters } from '@tramo/domain/schemas';
import {
  buildTransaction,
  countOperations,
  isContractAction,
  signTransaction,
  type TransactionPlan,
} from '@tramo/stellar';
import { EntityManager, Not } from 'typeorm';
import { getSpendableXlm } from '../../accounts/holding.ts';
import { ApiException } from '../../common/api.exception.ts';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { NetworkClock } from '../../stellar/network-clock.ts';
import { parseUnixTime, RpcClient } from '../../stellar/rpc-client.ts';
import { getUserFee, type NetworkFee } from '../fees/network-fee.ts';
import { NetworkFeesService } from '../fees/network-fees.service.ts';
import { getNetworkSettings } from '../network-settings.ts';
import { ChannelPoolService, type TransactionSource } from '../operator/channel-pool.service.ts';
import { simulateResources } from '../simulation.ts';
import { TransactionEntity } from '../transaction.entity.ts';
import { assertActive, assertSufficientBalance } from './balance-checks.ts';
import type { TransactionDraft } from './transaction-draft.ts';

/** Long enough to review and unlock. It is also the longest that a dropped transaction stays pending. */
const VALIDITY_SECONDS = 300;

/** Simulates a draft, prices it, checks the signer's balance and stores it as Prepared. */
@Injectable()
export class TransactionAssemblerService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly rpc: RpcClient,
    private readonly clock: NetworkClock,
    private readonly channelPool: ChannelPoolService,
    private readonly networkFees: NetworkFeesService,
  ) {}

  async assembleTransaction(draft: TransactionDraft): Promise<PreparedTransaction> {
    const { signer, action, assetId, payment } = draft;
    // Checked before the fee is known too, because simulation reports a short balance less precisely.
    assertAffordable(draft, 0n);
    const plan = { ...action, signer, network: getNetworkSettings(this.config) };
    const [source, now] = await Promise.all([this.chooseSource(draft), this.clock.fetchTime()]);
    const unpriced = {
      ...source,
      fee: '0',
      expiresAt: toEpochSeconds(now) + VALIDITY_SECONDS,
      sorobanData: null,
    };
    const { sorobanData = null, resourceFee = null } = isContractAction(action)
      ? await simulateResources(this.rpc, signTransaction(buildTransaction(plan, unpriced)))
      : {};

    const fee = await this.networkFees.quoteNetworkFee({
      type: action.type,
      assetId,
      signer,
      spendableXlm: getSpendableXlm(draft.wallet.account),
      operationCount: countOperations(plan),
      resourceFee,
    });
    if (action.type === 'activate' && fee.feePayer === 'user') throw createActivationUnavailableError();
    const networkFee = getUserFee(fee);
    assertAffordable(draft, networkFee);

    const parameters = await this.makeHashUnique(plan, { ...unpriced, fee: String(networkFee), sorobanData });
    return {
      hash: await this.storeTransaction(draft, plan, parameters, fee),
      quote: buildFeeQuote({ assetId, amount: 0n, feeRate: '0', ...payment, networkFee }),
      parameters,
      createsAccount: 'createsAccount' in action && action.createsAccount,
    };
  }

  private async chooseSource({ signer, action, wallet }: TransactionDraft): Promise<TransactionSource> {
    if (action.type !== 'activate') {
      assertActive(wallet.account);
      return { source: signer, sequence: String(wallet.account.sequence + 1n) };
    }
    const [channel] = await this.channelPool.findFreeChannels(1);
    if (!channel) throw createActivationUnavailableError();
    return channel;
  }

  /** A retry within the ledger of a rejected attempt would otherwise have its hash, and so its outcome. */
  private async makeHashUnique(
    plan: TransactionPlan,
    parameters: TransactionParameters,
  ): Promise<TransactionParameters> {
    const { hash } = buildTransaction(plan, parameters);
    const isUsed = await this.manager.existsBy(TransactionEntity, { hash, status: Not('Prepared') });
    return isUsed
      ? this.makeHashUnique(plan, { ...parameters, expiresAt: parameters.expiresAt + 1 })
      : parameters;
  }

  private async storeTransaction(
    { signer, assetId, payment, agreementId, milestoneId }: TransactionDraft,
    plan: TransactionPlan,
    parameters: TransactionParameters,
    fee: NetworkFee,
  ): Promise<string> {
    const transaction = buildTransaction(plan, parameters);
    const row: Partial<TransactionEntity> = {
      ...fee,
      ...(plan.type === 'send' && { destination: plan.destination, memo: plan.memo }),
      hash: transaction.hash,
      type: plan.type,
      status: 'Prepared',
      signer,
      source: parameters.source,
      sequence: parameters.sequence,
      agreementId,
      milestoneId,
      assetId,
      amount: payment?.amount,
      operatorFee: 'operatorFee' in plan ? plan.operatorFee : 0n,
      evidenceHash: 'evidenceHash' in plan ? plan.evidenceHash : null,
      envelope: signTransaction(transaction),
      createdAt: this.clock.getTime(),
      expiresAt: parseUnixTime(parameters.expiresAt),
    };
    await this.manager.createQueryBuilder().insert().into(TransactionEntity).values(row).orIgnore().execute();
    return transaction.hash;
  }
}

function assertAffordable({ action, assetId, wallet, payment }: TransactionDraft, networkFee: bigint): void {
  if (action.type === 'activate') return;
  const amount = (payment?.amount ?? 0n) + ('operatorFee' in action ? action.operatorFee : 0n);
  const xlmAmount = networkFee + (action.type === 'addAsset' ? BASE_RESERVE : 0n);
  assertSufficientBalance(wallet, { assetId, amount, xlmAmount });
}

function createActivationUnavailableError(): ApiException {
  return new ApiException(
    503,
    'activation_unavailable',
    'Tramo can’t activate your wallet right now. Try again later.',
  );
}
