import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as xdr from '@stellar/js-xdr';
import { decodeStrKey, isPublicKey } from '../strkey.ts';
import { AccountId, Hash, toAccountId } from './basic-types.ts';

const AddressType = xdr.enumType('SCAddressType', { account: 0, contract: 1 });

export const ScAddress = xdr.union('SCAddress', {
  switchOn: AddressType,
  cases: [
    xdr.unionCase('account', AddressType.account, xdr.field('accountId', AccountId)),
    xdr.unionCase('contract', AddressType.contract, xdr.field('contractId', Hash)),
  ],
});

const ValueType = xdr.enumType('SCValType', {
  bool: 0,
  u32: 3,
  u64: 5,
  i128: 10,
  bytes: 13,
  symbol: 15,
  vec: 16,
  map: 17,
  address: 18,
});

/** Written out because TypeScript cannot infer a recursive schema's type. */
export type ScVal =
  | { type: typeof ValueType.bool; value: boolean }
  | { type: typeof ValueType.u32; value: number }
  | { type: typeof ValueType.u64; value: bigint }
  | { type: typeof ValueType.i128; value: { hi: bigint; lo: bigint } }
  | { type: typeof ValueType.bytes; value: Uint8Array }
  | { type: typeof ValueType.symbol; value: Uint8Array }
  | { type: typeof ValueType.vec; value: ScVal[] | null }
  | { type: typeof ValueType.map; value: { key: ScVal; value: ScVal }[] | null }
  | { type: typeof ValueType.address; value: xdr.Infer<typeof ScAddress> };

export const ScSymbol = xdr.string(32);
const NestedValue = xdr.lazy(() => ScVal);
export const ScVec = xdr.array(NestedValue, xdr.UNBOUNDED_MAX_LENGTH);
const ScMapEntry = xdr.struct('SCMapEntry', { key: NestedValue, value: NestedValue });
const ScMap = xdr.array(ScMapEntry, xdr.UNBOUNDED_MAX_LENGTH);
const Int128Parts = xdr.struct('Int128Parts', { hi: xdr.int64(), lo: xdr.uint64() });

export const ScVal: xdr.XdrType<ScVal> = xdr.union('SCVal', {
  switchOn: ValueType,
  cases: [
    xdr.unionCase('bool', ValueType.bool, xdr.field('value', xdr.bool())),
    xdr.unionCase('u32', ValueType.u32, xdr.field('value', xdr.uint32())),
    xdr.unionCase('u64', ValueType.u64, xdr.field('value', xdr.uint64())),
    xdr.unionCase('i128', ValueType.i128, xdr.field('value', Int128Parts)),
    xdr.unionCase('bytes', ValueType.bytes, xdr.field('value', xdr.varOpaque(xdr.UNBOUNDED_MAX_LENGTH))),
    xdr.unionCase('symbol', ValueType.symbol, xdr.field('value', ScSymbol)),
    xdr.unionCase('vec', ValueType.vec, xdr.field('value', xdr.option(ScVec))),
    xdr.unionCase('map', ValueType.map, xdr.field('value', xdr.option(ScMap))),
    xdr.unionCase('address', ValueType.address, xdr.field('value', ScAddress)),
  ],
});

export function toScAddress(address: string): xdr.Infer<typeof ScAddress> {
  return isPublicKey(address)
    ? { type: AddressType.account, accountId: toAccountId(address) }
    : { type: AddressType.contract, contractId: decodeStrKey('contract', address) };
}

/** Constructors of contract values, named after the contract's Rust types. */
export const scVal = {
  bool: (value: boolean): ScVal => ({ type: ValueType.bool, value }),
  u32: (value: number): ScVal => ({ type: ValueType.u32, value }),
  u64: (value: number): ScVal => ({ type: ValueType.u64, value: BigInt(value) }),
  i128: (value: bigint): ScVal => ({
    type: ValueType.i128,
    value: { hi: value >> 64n, lo: BigInt.asUintN(64, value) },
  }),
  bytes: (hex: string): ScVal => ({ type: ValueType.bytes, value: hexToBytes(hex) }),
  symbol: (name: string): ScVal => ({ type: ValueType.symbol, value: utf8ToBytes(name) }),
  address: (address: string): ScVal => ({ type: ValueType.address, value: toScAddress(address) }),
  vec: (items: ScVal[]): ScVal => ({ type: ValueType.vec, value: items }),
  /** The host rejects a map whose keys are not in ascending order. */
  struct: (fields: Record<string, ScVal>): ScVal => ({
    type: ValueType.map,
    value: Object.entries(fields)
      .sort(([first], [second]) => (first < second ? -1 : 1))
      .map(([name, value]) => ({ key: scVal.symbol(name), value })),
  }),
};
