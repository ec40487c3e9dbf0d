import { Injectable } from '@nestjs/common';
import { toEpochSeconds } from '@tramo/domain';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { parseUnixTime, RpcClient } from '../../stellar/rpc-client.ts';
import { calculateNetworkFee, type FeeStats } from '../fees/network-fee.ts';
import { getNetworkSettings } from '../network-settings.ts';
import { simulateResources, SimulationError } from '../simulation.ts';
import type { TransactionEntity } from '../transaction.entity.ts';
import { buildOperatorTransaction, isPayoutRequest } from './build-operator-transaction.ts';
import type { TransactionSource } from './channel-pool.service.ts';
import type { OperatorRequest } from './operator-job.entity.ts';
import { OperatorSignerService } from './operator-signer.service.ts';

/** A dropped transaction blocks its channel until it expires. The network accepts it again after about 70 s. */
const VALIDITY_SECONDS = 120;

export interface NetworkConditions {
  now: Date;
  feeStats: FeeStats;
}

export type PendingTransactionRow = Partial<TransactionEntity> & Pick<TransactionEntity, 'hash'>;

@Injectable()
export class OperatorTransactionFactory {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly rpc: RpcClient,
    private readonly signer: OperatorSignerService,
  ) {}

  /** Simulates and signs `request`, and returns the row to store before sending. Throws `SimulationError`. */
  async createPendingRow(
    request: OperatorRequest,
    channel: TransactionSource,
    { now, feeStats }: NetworkConditions,
  ): Promise<PendingTransactionRow> {
    const network = getNetworkSettings(this.config);
    const parameters = { ...channel, expiresAt: toEpochSeconds(now) + VALIDITY_SECONDS, sorobanData: null };
    const draft = buildOperatorTransaction(request, parameters, network);
    const resources =
      request.type === 'addFeeTrustline' ? null : await simulateResources(this.rpc, draft.toXdr());

    const fee = calculateNetworkFee(
      { operationCount: 1, resourceFee: resources?.resourceFee ?? null },
      'operator',
      feeStats,
    );
    // The rent of the shared code exceeds any sensible limit for one payment, so only a maintenance bid is capped.
    const cappedFee = isPayoutRequest(request) ? fee.maxFee : fee.maxFee - (resources?.resourceFee ?? 0n);
    if (cappedFee > network.maxNetworkFee) throw new SimulationError('network_busy');

    const transaction = buildOperatorTransaction(request, { ...parameters, ...resources }, network);
    return {
      ...channel,
      ...fee,
      ...(isPayoutRequest(request) && { agreementId: request.agreementId, milestoneId: request.milestoneId }),
      hash: Buffer.from(transaction.hash()).toString('hex'),
      type: request.type,
      status: 'Pending',
      envelope: transaction.toXdr(),
      createdAt: now,
      submittedAt: now,
      expiresAt: parseUnixTime(parameters.expiresAt),
      ...this.signer.signWithFeeBump(transaction, fee.inclusionFee),
    };
  }
}
