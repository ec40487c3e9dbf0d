import {
  DECIMAL_PATTERN,
  getAssetCode,
  getAssetIssuer,
  MAX_AMOUNT,
  NATIVE_ASSET_ID,
  toDecimal,
  toStroops,
} from '@tramo/domain';
import { parseAddress } from './address.ts';
import { DestinationError } from './destination-error.ts';
import { getMemoError, type Memo } from './memo.ts';
import { isPublicKey } from './strkey.ts';

const PUBLIC_NETWORK_PASSPHRASE = 'Public Global Stellar Network ; September 2015';

/** A recipient and, from a SEP-7 request, what the recipient asks for. */
export interface Destination {
  /** A G or an M address. */
  address: string;
  assetId: string | null;
  amount: bigint | null;
  memo: Memo | null;
}

type Query = Map<string, string>;

function createRequestError(problem: string): DestinationError {
  return new DestinationError('invalid_request', `This payment request ${problem}. Ask for a new one.`);
}

function decodeQueryValue(value: string): string {
  try {
    return decodeURIComponent(value.replace(/\+/g, ' '));
  } catch {
    throw createRequestError('is damaged');
  }
}

/** `URLSearchParams` would replace invalid UTF-8 silently, and a payment with an altered memo can be lost. */
function parseQuery(text: string): Query {
  const query: Query = new Map();
  for (const parameter of text.split('&')) {
    const [name = '', ...valueParts] = parameter.split('=');
    const value = decodeQueryValue(valueParts.join('='));
    if (query.has(name)) throw createRequestError('repeats one of its details');
    if (value !== '') query.set(name, value);
  }
  return query;
}

function parseAssetId(query: Query): string | null {
  const code = query.get('asset_code');
  const issuer = query.get('asset_issuer');
  // In SEP-7, an amount without an asset is in XLM.
  if (!code && !issuer) return query.has('amount') ? NATIVE_ASSET_ID : null;
  if (!issuer && (code === 'XLM' || code === 'native')) return NATIVE_ASSET_ID;
  if (!code || !issuer || !/^[A-Za-z\d]{1,12}$/.test(code) || !isPublicKey(issuer)) {
    throw createRequestError('doesn’t name a valid asset and issuer');
  }
  return `${code}:${issuer}`;
}

function parseAmount(text: string | undefined): bigint | null {
  if (text === undefined) return null;
  if (!DECIMAL_PATTERN.test(text) || toStroops(text) > MAX_AMOUNT)
    throw createRequestError('has an invalid amount');
  return toStroops(text) || null;
}

function parseMemo(query: Query): Memo | null {
  const value = query.get('memo');
  if (value === undefined) return null;
  const type = (query.get('memo_type') ?? 'text').toLowerCase().replace('memo_', '');
  if (type !== 'text' && type !== 'id')
    throw createRequestError('needs a type of memo that Tramo can’t send');
  if (getMemoError({ type, value }) !== null) throw createRequestError('has an invalid memo');
  return { type, value };
}

/** Parses the part of a SEP-7 URI that follows its scheme. */
export function parsePaymentUri(content: string, networkPassphrase: string | undefined): Destination {
  const queryText = /^pay\/?\?([^]*)$/i.exec(content)?.[1];
  const query = queryText === undefined ? null : parseQuery(queryText);
  // With a callback, the requester expects the signed transaction instead of its submission.
  if (query === null || query.has('callback')) {
    throw new DestinationError(
      'unsupported_type',
      'This type of request isn’t supported. Ask for an address.',
    );
  }
  const requestedPassphrase = query.get('network_passphrase');
  if (networkPassphrase && requestedPassphrase && requestedPassphrase !== networkPassphrase) {
    throw new DestinationError('wrong_network', 'This payment request is for another Stellar network.');
  }
  const destination = query.get('destination');
  if (destination === undefined) throw createRequestError('has no recipient');
  return {
    address: parseAddress(destination),
    assetId: parseAssetId(query),
    amount: parseAmount(query.get('amount')),
    memo: parseMemo(query),
  };
}

export function buildPaymentUri(
  { address, assetId, amount, memo }: Pick<Destination, 'address'> & Partial<Destination>,
  networkPassphrase: string,
): string {
  const issuer = assetId && getAssetIssuer(assetId);
  const parameters = {
    destination: address,
    amount: amount ? toDecimal(amount) : null,
    asset_code: issuer && getAssetCode(assetId),
    asset_issuer: issuer,
    memo: memo?.value,
    memo_type: memo && `MEMO_${memo.type.toUpperCase()}`,
    network_passphrase: networkPassphrase === PUBLIC_NETWORK_PASSPHRASE ? null : networkPassphrase,
  };
  const query = Object.entries(parameters).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return `web+stellar:pay?${query.join('&')}`;
}
