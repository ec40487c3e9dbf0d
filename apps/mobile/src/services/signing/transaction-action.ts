import { deriveEscrowTerms, hashEvidence, normalizeText, TEXT_RULES, toStroops } from '@tramo/domain';
import { getEscrowContractId, type NetworkSettings, type TransactionAction } from '@tramo/stellar';

import type { SettlementRequest, SigningRequest, StatementRequest } from './signing-request';

interface ActionContext {
  network: NetworkSettings;
  operatorFee: bigint;
  createsAccount: boolean;
}

export function getStatementText({ type, text }: StatementRequest): string {
  return normalizeText(text, type === 'recordDelivery' ? TEXT_RULES.deliveryNote : TEXT_RULES.disputeReason);
}

/** The address derives from the displayed terms, so the server cannot aim a call at another agreement. */
function getCallTarget(
  { agreement, milestone }: SettlementRequest | StatementRequest,
  network: NetworkSettings,
): { contractId: string; milestoneIndex: number } {
  if (agreement.milestones.some(({ index }, arrayIndex) => index !== arrayIndex)) {
    throw new RangeError(`milestones of agreement ${agreement.id} must be ordered by index`);
  }
  const { client, termsHash } = deriveEscrowTerms(agreement, network);
  return {
    contractId: getEscrowContractId(client, termsHash, network.passphrase),
    milestoneIndex: milestone.index,
  };
}

export function buildTransactionAction(
  request: SigningRequest,
  { network, operatorFee, createsAccount }: ActionContext,
): TransactionAction {
  switch (request.type) {
    case 'send': {
      const { type, destination, assetId, amount, memo } = request;
      return { type, destination, assetId, amount: toStroops(amount), memo, operatorFee, createsAccount };
    }
    case 'addAsset':
      return { type: 'addAsset', assetId: request.assetId };
    case 'activate':
      return { type: 'activate', assetId: request.assetId, createsAccount };
    case 'fund':
      return { type: 'fund', ...deriveEscrowTerms(request.agreement, network) };
    case 'recordDelivery':
    case 'openDispute': {
      const fileHashes = request.evidence.map((file) => file.sha256);
      const evidenceHash = hashEvidence(getStatementText(request), fileHashes);
      return { type: request.type, evidenceHash, ...getCallTarget(request, network) };
    }
    default:
      return { type: request.type, ...getCallTarget(request, network) };
  }
}
