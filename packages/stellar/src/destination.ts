import { parseAddress } from './address.ts';
import { DestinationError } from './destination-error.ts';
import { type Destination, parsePaymentUri } from './payment-uri.ts';
import { removeInvisibleCharacters } from './text.ts';

/** Above the capacity of a QR code. */
const MAX_INPUT_LENGTH = 4096;
const URI_SCHEME = /^(web\+)?stellar:(\/\/)?/i;

/**
 * Parses a typed, pasted or scanned G address, M address or SEP-7 `pay` URI, or throws `DestinationError`.
 * With `networkPassphrase`, a URI that names another network is refused.
 */
export function parseDestination(addressOrUri: string, networkPassphrase?: string): Destination {
  if (addressOrUri.length > MAX_INPUT_LENGTH) {
    throw new DestinationError('malformed', 'This text is too long to be an address.');
  }
  const text = removeInvisibleCharacters(addressOrUri).trim();
  const content = text.replace(URI_SCHEME, '');
  // Some wallets put a bare address after the scheme.
  if (URI_SCHEME.test(text) && content.includes('?')) return parsePaymentUri(content, networkPassphrase);
  return { address: parseAddress(content), assetId: null, amount: null, memo: null };
}
