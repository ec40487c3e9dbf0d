import { Asset, StrKey, xdr } from '@stellar/stellar-sdk';

export function toAccountId(address: string): xdr.PublicKey {
  return xdr.PublicKey.publicKeyTypeEd25519(StrKey.decodeEd25519PublicKey(address));
}

/** Returns the G address, without the id of a muxed account. */
export function toAddress(account: xdr.PublicKey | xdr.MuxedAccount): string {
  const key = account.type === 'keyTypeMuxedEd25519' ? account.med25519.ed25519 : account.ed25519;
  return StrKey.encodeEd25519PublicKey(key.toBytes());
}

/** Parses `"native"` or `"CODE:ISSUER"`. */
export function parseAssetId(assetId: string): Asset {
  const [code = '', issuer] = assetId.split(':');
  return assetId === 'native' ? Asset.native() : new Asset(code, issuer);
}
