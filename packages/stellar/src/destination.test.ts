import { Networks, StrKey } from '@stellar/stellar-sdk';
import { MAX_AMOUNT } from '@tramo/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildPaymentUri, DestinationError, encodeStrKey, parseDestination } from './index.ts';

fc.configureGlobal({ seed: 7, numRuns: 300 });

const KEY_BYTES = new Uint8Array(32).fill(7);
const ADDRESS = encodeStrKey('account', KEY_BYTES);
const SECRET_KEY = encodeStrKey('seed', KEY_BYTES);
const URI = `web+stellar:pay?destination=${ADDRESS}`;

const addressArbitrary = fc.oneof(
  fc.uint8Array({ minLength: 32, maxLength: 32 }).map((bytes) => encodeStrKey('account', bytes)),
  fc.uint8Array({ minLength: 40, maxLength: 40 }).map((bytes) => encodeStrKey('muxedAccount', bytes)),
);

describe('parseDestination with an address', () => {
  it('accepts G and M addresses copied in groups of four', () => {
    const separatorArbitrary = fc.constantFrom('', ' ', '\n', '-', '\u00a0', '\u200b');
    fc.assert(
      fc.property(addressArbitrary, separatorArbitrary, (address, separator) => {
        const text = address.replace(/.{4}/g, `$&${separator}`);

        expect(parseDestination(text)).toEqual({ address, assetId: null, amount: null, memo: null });
      }),
    );
  });

  it.each([`  ${ADDRESS}\r\n`, ADDRESS.toLowerCase(), `“${ADDRESS}”.`, `stellar:${ADDRESS}`])(
    'accepts %j',
    (text) => {
      expect(parseDestination(text).address).toBe(ADDRESS);
    },
  );

  it('detects every single-character typo', () => {
    const characterArbitrary = fc.constantFrom(...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789');
    fc.assert(
      fc.property(
        addressArbitrary,
        fc.integer({ min: 1, max: 55 }),
        characterArbitrary,
        (address, index, character) => {
          fc.pre(address[index] !== character);
          const text = address.slice(0, index) + character + address.slice(index + 1);

          expect(() => parseDestination(text)).toThrow(expect.objectContaining({ code: 'checksum' }));
        },
      ),
    );
  });

  it.each([
    ['blank text', ' \n', 'empty'],
    ['a secret key', SECRET_KEY, 'secret_key'],
    ['a truncated secret key', SECRET_KEY.slice(0, -2), 'secret_key'],
    ['a contract', encodeStrKey('contract', KEY_BYTES), 'unsupported_type'],
    ['a liquidity pool', StrKey.encodeLiquidityPool(KEY_BYTES), 'unsupported_type'],
    ['a federation address', 'ana*example.com', 'unsupported_type'],
    ['an Ethereum address', `0x${'aB'.repeat(20)}`, 'wrong_network'],
    ['a Bitcoin address', '1A1zP1eP5QGefi2DMPTfTL5SLmv7DivfNa', 'wrong_network'],
    ['an email address', 'gloria@example.com', 'malformed'],
    ['a megabyte of text', 'G'.repeat(1_000_000), 'malformed'],
  ])('explains %s', (_description, text, code) => {
    expect(() => parseDestination(text)).toThrow(expect.objectContaining({ code }));
  });

  it('reports the length of a truncated address', () => {
    expect(() => parseDestination(ADDRESS.slice(0, 50))).toThrow('should have 56 characters, but it has 50');
  });

  it('throws only DestinationError for arbitrary text', () => {
    const prefixArbitrary = fc.constantFrom(
      '',
      'G',
      'web+stellar:',
      'web+stellar:pay?',
      'web+stellar:pay?destination=',
    );
    fc.assert(
      fc.property(prefixArbitrary, fc.string({ unit: 'binary' }), (prefix, text) => {
        expect(() => parseDestination(prefix + text)).toThrow(DestinationError);
      }),
    );
  });
});

describe('parseDestination with a SEP-7 URI', () => {
  it('reads an amount without an asset as XLM', () => {
    expect(parseDestination(`${URI}&amount=120.1234567&memo=order%2024&msg=Thanks`)).toEqual({
      address: ADDRESS,
      assetId: 'native',
      amount: 1_201_234_567n,
      memo: { type: 'text', value: 'order 24' },
    });
  });

  it('returns what buildPaymentUri encodes', () => {
    const destinationArbitrary = fc.record({
      address: addressArbitrary,
      assetId: fc.constantFrom('native', `USDC:${ADDRESS}`, `yLONGCODE123:${ADDRESS}`),
      amount: fc.bigInt(1n, MAX_AMOUNT),
      memo: fc.oneof(
        fc.constant(null),
        fc
          .string({ unit: 'grapheme-composite', minLength: 1, maxLength: 7 })
          .map((value) => ({ type: 'text' as const, value })),
        fc.string({ minLength: 1, maxLength: 28 }).map((value) => ({ type: 'text' as const, value })),
        fc.bigInt(0n, 2n ** 64n - 1n).map((id) => ({ type: 'id' as const, value: id.toString() })),
      ),
    });
    fc.assert(
      fc.property(destinationArbitrary, (destination) => {
        const uri = buildPaymentUri(destination, Networks.TESTNET);

        expect(parseDestination(uri, Networks.TESTNET)).toEqual(destination);
      }),
    );
  });

  it('refuses a request for another network', () => {
    const uri = buildPaymentUri({ address: ADDRESS }, Networks.TESTNET);

    expect(() => parseDestination(uri, Networks.PUBLIC)).toThrow(
      expect.objectContaining({ code: 'wrong_network' }),
    );
  });

  it.each([
    ['amount=1,5', 'invalid amount'],
    ['amount=-1', 'invalid amount'],
    ['amount=0.00000001', 'invalid amount'],
    ['amount=922337203686', 'invalid amount'],
    ['amount=1&amount=100', 'repeats'],
    ['asset_code=USDC', 'asset and issuer'],
    ['memo=abc&memo_type=MEMO_ID', 'invalid memo'],
    ['memo=18446744073709551616&memo_type=MEMO_ID', 'invalid memo'],
    [`memo=${'é'.repeat(15)}`, 'invalid memo'],
    ['memo=YWJj&memo_type=MEMO_HASH', 'type of memo'],
    ['memo=%E0%A4', 'damaged'],
    ['callback=url%3Ahttps%3A%2F%2Fexample.com', 'isn’t supported'],
  ])('refuses %s', (query, expectedMessage) => {
    expect(() => parseDestination(`${URI}&${query}`)).toThrow(expectedMessage);
  });

  it('refuses a request to sign a transaction', () => {
    expect(() => parseDestination('web+stellar:tx?xdr=AAAA')).toThrow(
      expect.objectContaining({ code: 'unsupported_type' }),
    );
  });
});

describe('buildPaymentUri', () => {
  it('omits the passphrase of the public network', () => {
    expect(
      buildPaymentUri({ address: ADDRESS, assetId: 'native', amount: 50_000_000n }, Networks.PUBLIC),
    ).toBe(`${URI}&amount=5`);
  });
});
