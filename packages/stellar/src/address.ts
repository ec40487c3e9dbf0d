import { DestinationError } from './destination-error.ts';
import { isPaymentAddress } from './strkey.ts';

const ADDRESS_LENGTHS: Record<string, number> = { G: 56, M: 69 };
/** Whitespace and dashes between groups, and the quotes or punctuation of a surrounding sentence. */
const SEPARATORS = /[\s\-.,;"'`<>()“”‘’]/g;
/** Matches a truncated or mistyped secret key too, which needs the same warning. */
const SECRET_KEY = /^S[A-D][A-Z\d]{45,60}$/;
const CONTRACT_ADDRESS = /^(C[A-Z2-7]{55}|W[A-Z2-7]{68})$/;
/** Liquidity pools, claimable balances and signer keys. */
const OTHER_STRKEY = /^[LBTXP][A-D][A-Z2-7]{54,163}$/;
/** Ethereum, Bitcoin, and the base58 addresses of Tron and Solana. */
const OTHER_NETWORK_ADDRESS =
  /^(0x[\da-fA-F]{40}|bc1[a-z\d]{20,80}|(?=.*[a-z])(?=.*[A-Z])[1-9A-HJ-NP-Za-km-z]{26,44})$/;
const FEDERATION_ADDRESS = /^[^*\s]+\*[^*\s]+$/;

function explainInvalidAddress(text: string, address: string): DestinationError {
  if (address === '') return new DestinationError('empty', 'Enter the recipient’s address.');
  if (SECRET_KEY.test(address)) {
    const message = 'This is a secret key. Never share it with anyone. An address starts with G or M.';
    return new DestinationError('secret_key', message);
  }
  if (CONTRACT_ADDRESS.test(address)) {
    const message =
      'Sending to a contract address isn’t supported. Ask for an address that starts with G or M.';
    return new DestinationError('unsupported_type', message);
  }
  if (OTHER_STRKEY.test(address) || FEDERATION_ADDRESS.test(text)) {
    const message = 'This type of address isn’t supported. Ask for an address that starts with G or M.';
    return new DestinationError('unsupported_type', message);
  }
  if (OTHER_NETWORK_ADDRESS.test(text)) {
    const message =
      'This address is for another network. Ask for a Stellar address, which starts with G or M.';
    return new DestinationError('wrong_network', message);
  }
  return explainTypo(address);
}

function explainTypo(address: string): DestinationError {
  const expectedLength = ADDRESS_LENGTHS[address.charAt(0)];
  if (expectedLength === undefined || !/^[A-Z\d]+$/.test(address)) {
    return new DestinationError(
      'malformed',
      'This is not a valid address. A Stellar address starts with G or M.',
    );
  }
  if (address.length !== expectedLength) {
    const message = `This address should have ${expectedLength} characters, but it has ${address.length}. Copy it again.`;
    return new DestinationError('malformed', message);
  }
  return new DestinationError(
    'checksum',
    'This address has a typo: its checksum doesn’t match. Copy it again.',
  );
}

/** Returns the canonical G or M address, or throws `DestinationError`. The checksum makes lenient cleanup safe. */
export function parseAddress(text: string): string {
  const address = text.replace(SEPARATORS, '').toUpperCase();
  if (!isPaymentAddress(address)) throw explainInvalidAddress(text, address);
  return address;
}
