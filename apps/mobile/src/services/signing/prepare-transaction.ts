import type { DeliveryInput, DisputeInput, Intent, PreparedTransaction } from '@tramo/domain/schemas';
import type { NetworkSettings } from '@tramo/stellar';

import { api } from '../api/client';
import { getServices } from '../registry';
import type { SigningRequest } from './signing-request';
import { verifyTransaction, type VerifiedTransaction } from './verify-transaction';

function getNetworkSettings(): NetworkSettings {
  const { networkPassphrase, escrowWasmHash, arbiterAccount, feeAccount, maxNetworkFee } =
    getServices().config;
  return { passphrase: networkPassphrase, escrowWasmHash, arbiterAccount, feeAccount, maxNetworkFee };
}

function buildApiCall(request: SigningRequest): {
  path: string;
  body: Intent | DeliveryInput | DisputeInput;
} {
  switch (request.type) {
    case 'send':
    case 'addAsset':
    case 'activate':
      return { path: '/tx/prepare', body: request };
    case 'fund':
      return { path: '/tx/prepare', body: { type: 'fund', agreementId: request.agreement.id } };
    case 'recordDelivery':
    case 'openDispute': {
      const { milestone, text, evidence } = request;
      const evidenceIds = evidence.map((file) => file.id);
      return request.type === 'recordDelivery'
        ? { path: `/milestones/${milestone.id}/delivery`, body: { note: text, evidenceIds } }
        : { path: `/milestones/${milestone.id}/dispute`, body: { reason: text, evidenceIds } };
    }
    default:
      return { path: '/tx/prepare', body: { type: request.type, milestoneId: request.milestone.id } };
  }
}

export async function prepareTransaction(
  request: SigningRequest,
  signer: string,
  signal: AbortSignal,
): Promise<VerifiedTransaction> {
  const { path, body } = buildApiCall(request);
  const response = await api.post<PreparedTransaction>(path, body, { signal });
  return verifyTransaction(request, response.data, { network: getNetworkSettings(), signer });
}
