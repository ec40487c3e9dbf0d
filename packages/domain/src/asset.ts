/** An asset id is "native" for XLM and "CODE:ISSUER" otherwise, as in the network's events. */
export const NATIVE_ASSET_ID = 'native';

export function getAssetCode(assetId: string): string {
  return assetId === NATIVE_ASSET_ID ? 'XLM' : assetId.slice(0, assetId.indexOf(':'));
}

export function getAssetIssuer(assetId: string): string | null {
  return assetId === NATIVE_ASSET_ID ? null : assetId.slice(assetId.indexOf(':') + 1);
}
