import { Asset, type xdr } from '@stellar/stellar-sdk';
import {
  ACCOUNT_RESERVE_COUNT,
  buildAccount,
  findAccount,
  getAccount,
  getSpendableBalance,
  saveAccount,
} from '../ledger/accounts.ts';
import { toAddress } from '../ledger/addresses.ts';
import { buildTransferEvent, toMuxedId } from '../ledger/events.ts';
import type { OperationContext, OperationEffects } from './context.ts';
import { buildSponsorExtension, coverReserves } from './sponsorship.ts';

export function applyCreateAccount(
  context: OperationContext,
  source: string,
  operation: xdr.CreateAccountOp,
): OperationEffects {
  const { store, transaction } = context;
  const to = toAddress(operation.destination);
  const amount = operation.startingBalance;
  if (findAccount(store, to)) return { code: 'already_exist' };

  saveAccount(store, buildAccount(store, to, amount), buildSponsorExtension(context, to));
  if (!coverReserves(context, to, ACCOUNT_RESERVE_COUNT)) return { code: 'low_reserve' };
  const funder = getAccount(store, source);
  if (getSpendableBalance(funder) < amount) return { code: 'underfunded' };
  saveAccount(store, { ...funder, balance: funder.balance - amount });

  const transfer = {
    from: source,
    to,
    asset: Asset.native(),
    amount,
    muxedId: toMuxedId(transaction.body.memo),
  };
  return { code: 'success', events: [buildTransferEvent(context.ledger.passphrase, transfer)] };
}
