import { toAddress } from '../ledger/addresses.ts';
import { buildOperationResult, type OperationResult } from '../transactions/results.ts';
import type { Operation, Transaction } from '../transactions/transaction.ts';
import { isValidExtension, isValidRestoration } from '../transactions/validate-soroban.ts';
import { applyChangeTrust, getTrustedAsset } from './change-trust.ts';
import type { OperationContext, OperationEffects } from './context.ts';
import { applyCreateAccount } from './create-account.ts';
import { applyPayment } from './payment.ts';
import { applySorobanOperation } from './soroban.ts';
import { beginSponsoring, endSponsoring } from './sponsorship.ts';

/** Returns the error of an operation that is malformed, or that this network does not implement. */
export function validateOperation(
  transaction: Transaction,
  operation: Operation,
): OperationResult | undefined {
  const { source, body } = operation;
  const footprint = transaction.sorobanData?.resources.footprint;
  const requireThat = (condition: boolean | undefined): OperationResult | undefined =>
    condition ? undefined : buildOperationResult(operation, 'malformed');
  switch (body.type) {
    case 'payment':
      return requireThat(body.value.amount > 0n);
    case 'createAccount':
      return requireThat(body.value.startingBalance >= 0n && toAddress(body.value.destination) !== source);
    case 'changeTrust': {
      if (body.value.line.type === 'assetTypePoolShare') return 'op_not_supported';
      const { issuer } = getTrustedAsset(body.value);
      return requireThat(body.value.limit >= 0n && issuer !== undefined && issuer !== source);
    }
    case 'beginSponsoringFutureReserves':
      return requireThat(toAddress(body.value.sponsoredId) !== source);
    case 'extendFootprintTtl':
      return requireThat(footprint && isValidExtension(footprint, body.value.extendTo));
    case 'restoreFootprint':
      return requireThat(footprint && isValidRestoration(footprint));
    case 'endSponsoringFutureReserves':
    case 'invokeHostFunction':
      return undefined;
    default:
      return 'op_not_supported';
  }
}

/** Applies an operation that `validateOperation` accepted. */
export function applyOperation(context: OperationContext, operation: Operation): OperationEffects {
  const { source, body } = operation;
  switch (body.type) {
    case 'payment':
      return applyPayment(context, source, body.value);
    case 'createAccount':
      return applyCreateAccount(context, source, body.value);
    case 'changeTrust':
      return applyChangeTrust(context, source, body.value);
    case 'beginSponsoringFutureReserves':
      return beginSponsoring(context, source, toAddress(body.value.sponsoredId));
    case 'endSponsoringFutureReserves':
      return endSponsoring(context, source);
    default:
      return applySorobanOperation(context, operation);
  }
}
