import { DestinationError, parseDestination, type Destination } from '@tramo/stellar';

import { getServices } from '../services/registry';

/** Parses `text` for this build's network. Invalid text is ordinary input, so its error is returned. */
export function readDestination(text: string): Destination | DestinationError {
  try {
    return parseDestination(text, getServices().config.networkPassphrase);
  } catch (error) {
    if (error instanceof DestinationError) return error;
    throw error;
  }
}
