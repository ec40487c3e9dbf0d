import { Asset, xdr } from '@stellar/stellar-sdk';
import { MAX_AMOUNT } from '@tramo/domain';
import { findAccount, getAccount, getSpendableBalance, saveAccount } from '../ledger/accounts.ts';
import { toAddress } from '../ledger/addresses.ts';
import type { EntryStore } from '../ledger/entry-store.ts';
import { buildTransferEvent, toMuxedId, type Transfer } from '../ledger/events.ts';
import { findTrustline, saveTrustline } from '../ledger/trustlines.ts';
import type { OperationContext, OperationEffects } from './context.ts';

export function applyPayment(
  context: OperationContext,
  source: string,
  payment: xdr.PaymentOp,
): OperationEffects {
  const { destination, amount } = payment;
  const muxedId =
    destination.type === 'keyTypeMuxedEd25519'
      ? xdr.ScVal.scvU64(destination.med25519.id)
      : toMuxedId(context.transaction.body.memo);
  const asset = Asset.fromOperation(payment.asset);
  const transfer = { from: source, to: toAddress(destination), asset, amount, muxedId };
  // The network reports the recipient's problem when both sides have one.
  const error = creditRecipient(context.store, transfer) ?? debitSender(context.store, transfer);
  if (error) return { code: error };
  return { code: 'success', events: [buildTransferEvent(context.ledger.passphrase, transfer)] };
}

function creditRecipient(store: EntryStore, { to, asset, amount }: Transfer): string | undefined {
  if (to === asset.issuer) return undefined;
  const account = findAccount(store, to);
  if (!account) return 'no_destination';
  if (asset.isNative()) {
    if (account.balance + amount > MAX_AMOUNT) return 'line_full';
    saveAccount(store, { ...account, balance: account.balance + amount });
    return undefined;
  }
  const trustline = findTrustline(store, to, asset);
  if (!trustline) return 'no_trust';
  if (!trustline.isAuthorized) return 'not_authorized';
  if (trustline.balance + amount > trustline.limit) return 'line_full';
  saveTrustline(store, { ...trustline, balance: trustline.balance + amount });
  return undefined;
}

function debitSender(store: EntryStore, { from, asset, amount }: Transfer): string | undefined {
  if (from === asset.issuer) return undefined;
  if (asset.isNative()) {
    const account = getAccount(store, from);
    if (getSpendableBalance(account) < amount) return 'underfunded';
    saveAccount(store, { ...account, balance: account.balance - amount });
    return undefined;
  }
  const trustline = findTrustline(store, from, asset);
  if (!trustline) return 'src_no_trust';
  if (!trustline.isAuthorized) return 'src_not_authorized';
  if (trustline.balance < amount) return 'underfunded';
  saveTrustline(store, { ...trustline, balance: trustline.balance - amount });
  return undefined;
}
