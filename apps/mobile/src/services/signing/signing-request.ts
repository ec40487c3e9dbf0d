import { calculateTotal, toStroops } from '@tramo/domain';
import type { Agreement, Evidence, Milestone, SendIntent } from '@tramo/domain/schemas';

export interface AssetRequest {
  type: 'addAsset' | 'activate';
  assetId: string;
}

export interface FundRequest {
  type: 'fund';
  agreement: Agreement;
}

export interface SettlementRequest {
  type: 'approve' | 'release' | 'refund' | 'reclaim';
  agreement: Agreement;
  milestone: Milestone;
}

export interface StatementRequest {
  type: 'recordDelivery' | 'openDispute';
  agreement: Agreement;
  milestone: Milestone;
  text: string;
  /** Already uploaded. */
  evidence: Evidence[];
}

/** The values that Review & sign displays and builds the transaction from. Plain JSON, so it can be stored. */
export type SigningRequest = SendIntent | AssetRequest | FundRequest | SettlementRequest | StatementRequest;

export function getRequestAssetId(request: SigningRequest): string {
  return 'agreement' in request ? request.agreement.assetId : request.assetId;
}

/** Returns the stroops that the transaction transfers, excluding fees. */
export function getRequestAmount(request: SigningRequest): bigint {
  switch (request.type) {
    case 'send':
      return toStroops(request.amount);
    case 'fund':
      // The signature covers the milestones and not `agreement.total`.
      return calculateTotal(request.agreement.milestones);
    case 'approve':
    case 'release':
    case 'refund':
    case 'reclaim':
      return toStroops(request.milestone.amount);
    default:
      return 0n;
  }
}
