import { parseShareCode } from '@tramo/domain';
import { DestinationError, type Destination } from '@tramo/stellar';

import type { WalletData } from '../utils/holdings';
import { readDestination } from './read-destination';

export type ScannedCode =
  | { type: 'destination'; destination: Destination }
  | { type: 'agreement'; shareCode: string }
  | { type: 'invalid'; message: string };

function readAgreementLink(text: string): ScannedCode {
  try {
    return { type: 'agreement', shareCode: parseShareCode(text) };
  } catch {
    return { type: 'invalid', message: 'This code isn’t an address, a payment request or an agreement.' };
  }
}

export function readScannedCode(text: string, wallet: WalletData): ScannedCode {
  const result = readDestination(text, wallet);
  if (!(result instanceof DestinationError)) return { type: 'destination', destination: result };
  const isUnrecognized = result.code === 'malformed' || result.code === 'empty';
  return isUnrecognized ? readAgreementLink(text) : { type: 'invalid', message: result.message };
}
