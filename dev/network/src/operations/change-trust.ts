import { Asset, AuthRequiredFlag, xdr } from '@stellar/stellar-sdk';
import { findAccount, updateAccount } from '../ledger/accounts.ts';
import { findTrustline, getTrustlineKey, saveTrustline, type Trustline } from '../ledger/trustlines.ts';
import type { OperationContext, OperationEffects } from './context.ts';
import { buildSponsorExtension, coverReserves, releaseSponsorship } from './sponsorship.ts';

/** Apart from pool shares, `ChangeTrustAsset` has the same encoding as `Asset`. */
export function getTrustedAsset(operation: xdr.ChangeTrustOp): Asset {
  return Asset.fromOperation(xdr.Asset.fromXdr(operation.line.toXdr()));
}

export function applyChangeTrust(
  context: OperationContext,
  source: string,
  operation: xdr.ChangeTrustOp,
): OperationEffects {
  const { store } = context;
  const { limit } = operation;
  const asset = getTrustedAsset(operation);
  const trustline = findTrustline(store, source, asset);
  if (trustline ? limit < trustline.balance : limit === 0n) return { code: 'invalid_limit' };
  if (trustline && limit === 0n) return deleteTrustline(context, trustline);
  const issuer = asset.issuer && findAccount(store, asset.issuer);
  if (!issuer) return { code: 'no_issuer' };
  const isAuthorized = (issuer.flags & AuthRequiredFlag) === 0;
  if (!trustline)
    return createTrustline(context, { address: source, asset, balance: 0n, limit, isAuthorized });
  saveTrustline(store, { ...trustline, limit });
  return { code: 'success' };
}

function createTrustline(context: OperationContext, trustline: Trustline): OperationEffects {
  saveTrustline(context.store, trustline, buildSponsorExtension(context, trustline.address));
  updateAccount(context.store, trustline.address, (account) => (account.subentryCount += 1));
  return { code: coverReserves(context, trustline.address, 1) ? 'success' : 'low_reserve' };
}

function deleteTrustline({ store }: OperationContext, { address, asset }: Trustline): OperationEffects {
  const key = getTrustlineKey(address, asset);
  releaseSponsorship(store, key, address);
  store.applyChanges([[key, null]]);
  updateAccount(store, address, (account) => (account.subentryCount -= 1));
  return { code: 'success' };
}
