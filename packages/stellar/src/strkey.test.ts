import { StrKey } from '@stellar/stellar-sdk';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeStrKey, encodeStrKey, getAccountId, isPublicKey } from './strkey.ts';

fc.configureGlobal({ seed: 23 });

describe('strkey', () => {
  it.each([
    ['account', 32, StrKey.encodeEd25519PublicKey],
    ['muxedAccount', 40, StrKey.encodeMed25519PublicKey],
    ['contract', 32, StrKey.encodeContract],
    ['seed', 32, StrKey.encodeEd25519SecretSeed],
  ] as const)('encodes and decodes type %s as the SDK does', (type, length, encodeWithSdk) => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: length, maxLength: length }), (payload) => {
        expect(encodeStrKey(type, payload)).toBe(encodeWithSdk(payload));
        expect(decodeStrKey(type, encodeWithSdk(payload))).toEqual(payload);
      }),
    );
  });

  it('does not take another type with a 32-byte payload for a public key', () => {
    expect(isPublicKey(encodeStrKey('contract', new Uint8Array(32)))).toBe(false);
  });

  it('returns the account of a muxed address', () => {
    expect(getAccountId('MA7QYNF7SOWQ3GLR2BGMZEHXAVIRZA4KVWLTJJFC7MGXUA74P7UJVAAAAAAAAAAAAAJLK')).toBe(
      'GA7QYNF7SOWQ3GLR2BGMZEHXAVIRZA4KVWLTJJFC7MGXUA74P7UJVSGZ',
    );
  });

  it('keeps a secret seed out of the error message', () => {
    const secret = encodeStrKey('seed', new Uint8Array(32));

    expect(() => decodeStrKey('account', secret)).toThrow(/^text is not a valid account strkey$/);
  });
});
