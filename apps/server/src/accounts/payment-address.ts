import { DestinationError, parseAddress } from '@tramo/stellar';
import { ApiException } from '../common/api.exception.ts';

/** Returns the canonical G or M address, or throws 422 with the cause. */
export function parsePaymentAddress(text: string): string {
  try {
    return parseAddress(text);
  } catch (error) {
    if (!(error instanceof DestinationError)) throw error;
    throw new ApiException(422, 'invalid_destination', error.message, { destination: error.message });
  }
}
