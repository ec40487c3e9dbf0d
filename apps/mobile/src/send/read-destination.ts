import { DestinationError, parseDestination, type Destination } from '@tramo/stellar';

import { getServices } from '../services/registry';
import { useSendDraftStore } from '../stores/send-draft-store';
import type { WalletData } from '../utils/holdings';
import { findRequestedAssetError } from './send-checks';

/** Parses `text` as something that `wallet` can pay. Invalid text is ordinary input, so its error is returned. */
export function readDestination(text: string, wallet: WalletData): Destination | DestinationError {
  try {
    const destination = parseDestination(text, getServices().config.networkPassphrase);
    const { assetId } = destination;
    const assetError = assetId && findRequestedAssetError(assetId, wallet, useSendDraftStore.getState());
    return assetError ? new DestinationError('invalid_request', assetError) : destination;
  } catch (error) {
    if (error instanceof DestinationError) return error;
    throw error;
  }
}
