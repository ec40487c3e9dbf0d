import {
  Account,
  Operation,
  SorobanDataBuilder,
  Transaction,
  TransactionBuilder,
  type xdr,
} from '@stellar/stellar-sdk';
import type { TransactionParameters } from '@tramo/domain/schemas';
import { buildTransaction, type NetworkSettings, signTransaction } from '@tramo/stellar';
import { toSdkAsset } from '../../stellar/assets.ts';
import { buildCodeKey } from '../../stellar/ledger-keys.ts';
import type { MaintenanceRequest, OperatorRequest, PayoutRequest } from './operator-job.entity.ts';

/** The fee is left to the fee bump, because a channel holds only its reserve. */
export type OperatorParameters = Omit<TransactionParameters, 'fee'>;

export function isPayoutRequest(request: OperatorRequest): request is PayoutRequest {
  return request.type === 'release' || request.type === 'resolve';
}

export function buildOperatorTransaction(
  request: OperatorRequest,
  parameters: OperatorParameters,
  network: NetworkSettings,
): Transaction {
  return isPayoutRequest(request)
    ? buildPayoutTransaction(request, parameters, network)
    : buildMaintenanceTransaction(request, parameters, network);
}

function buildPayoutTransaction(
  request: PayoutRequest,
  parameters: OperatorParameters,
  network: NetworkSettings,
): Transaction {
  const signer = request.type === 'resolve' ? network.arbiterAccount : parameters.source;
  const transaction = buildTransaction({ ...request, network, signer }, { ...parameters, fee: '0' });
  return new Transaction(signTransaction(transaction), network.passphrase);
}

function buildMaintenanceTransaction(
  request: MaintenanceRequest,
  parameters: OperatorParameters,
  network: NetworkSettings,
): Transaction {
  const source = new Account(parameters.source, String(BigInt(parameters.sequence) - 1n));
  const builder = new TransactionBuilder(source, {
    fee: '0',
    networkPassphrase: network.passphrase,
    timebounds: { minTime: 0, maxTime: parameters.expiresAt },
    sorobanData: parameters.sorobanData ?? buildSimulationFootprint(request, network),
  });
  return builder.addOperation(buildMaintenanceOperation(request, network)).build();
}

function buildMaintenanceOperation(request: MaintenanceRequest, network: NetworkSettings): xdr.Operation {
  switch (request.type) {
    case 'extendCodeTtl':
      return Operation.extendFootprintTtl({ extendTo: request.extendTo });
    case 'restoreCode':
      return Operation.restoreFootprint({});
    case 'deployAssetContract':
      return Operation.createStellarAssetContract({ asset: toSdkAsset(request.assetId) });
    case 'addFeeTrustline':
      return Operation.changeTrust({ source: network.feeAccount, asset: toSdkAsset(request.assetId) });
  }
}

/** Extension and restoration name their entry in the footprint; the operation itself has no key. */
function buildSimulationFootprint(
  request: MaintenanceRequest,
  network: NetworkSettings,
): xdr.SorobanTransactionData | undefined {
  const keys = [buildCodeKey(network.escrowWasmHash)];
  if (request.type === 'extendCodeTtl') return new SorobanDataBuilder().setReadOnly(keys).build();
  if (request.type === 'restoreCode') return new SorobanDataBuilder().setReadWrite(keys).build();
  return undefined;
}
