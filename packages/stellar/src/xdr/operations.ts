import * as xdr from '@stellar/js-xdr';
import { AccountId, Asset, MuxedAccount } from './basic-types.ts';
import { InvokeHostFunctionOp } from './host-functions.ts';

export const OperationType = xdr.enumType('OperationType', {
  createAccount: 0,
  payment: 1,
  changeTrust: 6,
  beginSponsoring: 16,
  endSponsoring: 17,
  invokeHostFunction: 24,
});

const CreateAccountOp = xdr.struct('CreateAccountOp', {
  destination: AccountId,
  startingBalance: xdr.int64(),
});
const PaymentOp = xdr.struct('PaymentOp', { destination: MuxedAccount, asset: Asset, amount: xdr.int64() });
const ChangeTrustOp = xdr.struct('ChangeTrustOp', { line: Asset, limit: xdr.int64() });
const BeginSponsoringOp = xdr.struct('BeginSponsoringFutureReservesOp', { sponsoredId: AccountId });

const OperationBody = xdr.union('OperationBody', {
  switchOn: OperationType,
  cases: [
    xdr.unionCase('createAccount', OperationType.createAccount, xdr.field('value', CreateAccountOp)),
    xdr.unionCase('payment', OperationType.payment, xdr.field('value', PaymentOp)),
    xdr.unionCase('changeTrust', OperationType.changeTrust, xdr.field('value', ChangeTrustOp)),
    xdr.unionCase('beginSponsoring', OperationType.beginSponsoring, xdr.field('value', BeginSponsoringOp)),
    xdr.unionCase('endSponsoring', OperationType.endSponsoring, xdr.voidType()),
    xdr.unionCase(
      'invokeHostFunction',
      OperationType.invokeHostFunction,
      xdr.field('value', InvokeHostFunctionOp),
    ),
  ],
});
export type OperationBody = xdr.Infer<typeof OperationBody>;

export const Operation = xdr.struct('Operation', {
  sourceAccount: xdr.option(MuxedAccount),
  body: OperationBody,
});
