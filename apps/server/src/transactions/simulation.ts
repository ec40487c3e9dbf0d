import { Logger } from '@nestjs/common';
import { rpc } from '@stellar/stellar-sdk';
import { ApiException } from '../common/api.exception.ts';
import type { RpcClient } from '../stellar/rpc-client.ts';
import { classifySimulationError } from './classify-failure.ts';
import { type FailureCode, getFailureMessage } from './failure-codes.ts';

const logger = new Logger('Simulation');

export interface SorobanResources {
  /** Base64 XDR. It lists any archived entry, which the transaction then restores before it runs. */
  sorobanData: string;
  resourceFee: bigint;
}

/** The transaction would fail if it were submitted now. */
export class SimulationError extends ApiException {
  constructor(readonly failureCode: FailureCode) {
    super(409, failureCode, getFailureMessage(failureCode));
  }
}

export async function simulateResources(client: RpcClient, envelope: string): Promise<SorobanResources> {
  const simulation = await client.simulateTransaction(envelope);
  if (rpc.Api.isSimulationError(simulation)) {
    const failureCode = classifySimulationError(simulation.error);
    if (failureCode === 'unknown') logger.warn(`Simulation failed: ${simulation.error}`);
    throw new SimulationError(failureCode);
  }
  const data = simulation.transactionData.build();
  return { sorobanData: data.toXdr('base64'), resourceFee: data.resourceFee };
}
