/**
 * The files in this directory declare the subset of Stellar's XDR that the wallet signs. Names and
 * discriminants follow the protocol's .x files; union arms that the wallet never uses are left out.
 */
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { enumType, field, type Infer, opaque, struct, union, unionCase, voidType } from '@stellar/js-xdr';
import { getAssetCode, getAssetIssuer } from '@tramo/domain';
import { decodeStrKey, isPublicKey } from '../strkey.ts';

export const Hash = opaque(32);

const KeyType = enumType('CryptoKeyType', { ed25519: 0, muxedEd25519: 0x100 });
const ed25519Case = unionCase('ed25519', KeyType.ed25519, field('ed25519', Hash));

export const AccountId = union('AccountID', { switchOn: KeyType, cases: [ed25519Case] });

const MuxedKey = struct('MuxedAccountMed25519', { id: opaque(8), ed25519: Hash });

export const MuxedAccount = union('MuxedAccount', {
  switchOn: KeyType,
  cases: [ed25519Case, unionCase('muxedEd25519', KeyType.muxedEd25519, field('med25519', MuxedKey))],
});

const AssetType = enumType('AssetType', { native: 0, alphanum4: 1, alphanum12: 2 });
const AlphaNum4 = struct('AlphaNum4', { code: opaque(4), issuer: AccountId });
const AlphaNum12 = struct('AlphaNum12', { code: opaque(12), issuer: AccountId });

export const Asset = union('Asset', {
  switchOn: AssetType,
  cases: [
    unionCase('native', AssetType.native, voidType()),
    unionCase('alphanum4', AssetType.alphanum4, field('credit', AlphaNum4)),
    unionCase('alphanum12', AssetType.alphanum12, field('credit', AlphaNum12)),
  ],
});

export function toAccountId(publicKey: string): Infer<typeof AccountId> {
  return { type: KeyType.ed25519, ed25519: decodeStrKey('account', publicKey) };
}

export function toMuxedAccount(address: string): Infer<typeof MuxedAccount> {
  if (isPublicKey(address)) return toAccountId(address);
  // A strkey has the key before the id; XDR has the reverse order.
  const payload = decodeStrKey('muxedAccount', address);
  return { type: KeyType.muxedEd25519, med25519: { id: payload.slice(32), ed25519: payload.slice(0, 32) } };
}

export function toAsset(assetId: string): Infer<typeof Asset> {
  const issuer = getAssetIssuer(assetId);
  if (issuer === null) return { type: AssetType.native };

  const code = getAssetCode(assetId);
  const isShortCode = code.length <= 4;
  const credit = { code: utf8ToBytes(code.padEnd(isShortCode ? 4 : 12, '\0')), issuer: toAccountId(issuer) };
  return { type: isShortCode ? AssetType.alphanum4 : AssetType.alphanum12, credit };
}
