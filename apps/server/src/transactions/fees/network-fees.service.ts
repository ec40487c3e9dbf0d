import { Injectable } from '@nestjs/common';
import { NATIVE_ASSET_ID } from '@tramo/domain';
import type { TransactionAction } from '@tramo/stellar';
import { ApiException } from '../../common/api.exception.ts';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { RpcClient } from '../../stellar/rpc-client.ts';
import { FeeCoverageService, isAfterFunding } from './fee-coverage.service.ts';
import { calculateNetworkFee, type NetworkFee, type TransactionCost } from './network-fee.ts';

export interface NetworkFeeRequest extends TransactionCost {
  type: TransactionAction['type'];
  assetId: string;
  signer: string;
  spendableXlm: bigint;
}

@Injectable()
export class NetworkFeesService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly rpc: RpcClient,
    private readonly coverage: FeeCoverageService,
  ) {}

  /** Decides who pays for a user's transaction and how much. The user pays whenever the operator cannot. */
  async quoteNetworkFee(request: NetworkFeeRequest): Promise<NetworkFee> {
    const stats = await this.rpc.getFeeStats();
    const userFee = calculateNetworkFee(request, 'user', stats);
    const coveredFee = calculateNetworkFee(request, 'operator', stats);
    if (userFee.maxFee > this.config.MAX_NETWORK_FEE) {
      throw new ApiException(
        503,
        'fee_too_high',
        'The network fee is unusually high right now. Try again later.',
      );
    }

    const isCovered =
      isEligibleForCoverage(request, userFee.maxFee) &&
      (await this.coverage.canCoverFee({ ...request, maxFee: coveredFee.maxFee }));
    return isCovered ? coveredFee : userFee;
  }
}

function isEligibleForCoverage({ type, assetId, spendableXlm }: NetworkFeeRequest, userFee: bigint): boolean {
  if (type === 'send') return assetId !== NATIVE_ASSET_ID && spendableXlm < userFee;
  return isAfterFunding(type);
}
