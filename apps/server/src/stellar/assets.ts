import { Asset } from '@stellar/stellar-sdk';
import { getAssetCode, getAssetIssuer } from '@tramo/domain';

export function toSdkAsset(assetId: string): Asset {
  const issuer = getAssetIssuer(assetId);
  return issuer === null ? Asset.native() : new Asset(getAssetCode(assetId), issuer);
}
