import { concatBytes } from '@noble/hashes/utils.js';
import { base32nopad } from '@scure/base';

/** Version bytes and payload lengths from SEP-23. */
const STRKEY_FORMATS = {
  account: { version: 6 << 3, payloadLength: 32 },
  muxedAccount: { version: 12 << 3, payloadLength: 40 },
  contract: { version: 2 << 3, payloadLength: 32 },
  seed: { version: 18 << 3, payloadLength: 32 },
};

export type StrKeyType = keyof typeof STRKEY_FORMATS;

/** CRC16-XModem, little-endian. */
function calculateChecksum(bytes: Uint8Array): Uint8Array {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return Uint8Array.of(crc & 0xff, crc >> 8);
}

export function encodeStrKey(type: StrKeyType, payload: Uint8Array): string {
  const { version, payloadLength } = STRKEY_FORMATS[type];
  if (payload.length !== payloadLength) {
    throw new RangeError(`${type} payload must have ${payloadLength} bytes, got ${payload.length}`);
  }
  const bytes = concatBytes(Uint8Array.of(version), payload);
  return base32nopad.encode(concatBytes(bytes, calculateChecksum(bytes)));
}

function decodePayload(text: string): Uint8Array {
  return base32nopad.decode(text).slice(1, -2);
}

/** Re-encoding checks the length, the version byte and the checksum at once. */
export function isStrKey(type: StrKeyType, text: string): boolean {
  try {
    return encodeStrKey(type, decodePayload(text)) === text;
  } catch {
    return false;
  }
}

export function decodeStrKey(type: StrKeyType, text: string): Uint8Array {
  // The message omits `text`, which may be a secret seed.
  if (!isStrKey(type, text)) throw new TypeError(`text is not a valid ${type} strkey`);
  return decodePayload(text);
}

export function isPublicKey(text: string): boolean {
  return isStrKey('account', text);
}

/** Whether a classic payment accepts `text` as its destination: a G or an M address. */
export function isPaymentAddress(text: string): boolean {
  return isPublicKey(text) || isStrKey('muxedAccount', text);
}

/** Returns the G address that holds the balance of a G or an M address. */
export function getAccountId(address: string): string {
  if (isPublicKey(address)) return address;
  return encodeStrKey('account', decodeStrKey('muxedAccount', address).slice(0, 32));
}
