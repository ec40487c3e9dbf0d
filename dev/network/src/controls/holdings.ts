import { Address, type Asset, scValToNative, StrKey, xdr } from '@stellar/stellar-sdk';
import { findAccount, saveAccount } from '../ledger/accounts.ts';
import { toAmountValue, toStructValue } from '../ledger/events.ts';
import type { Ledger } from '../ledger/ledger.ts';
import { findTrustline, saveTrustline } from '../ledger/trustlines.ts';

/** One address's balance of one asset, whether an account, a trustline or a contract entry stores it. */
export interface Holding {
  balance: bigint;
  update(change: { balance?: bigint; isAuthorized?: boolean }): void;
}

export function findHolding(ledger: Ledger, address: string, asset: Asset): Holding | undefined {
  if (StrKey.isValidContract(address)) return findContractHolding(ledger, address, asset);
  const store = ledger.entries;
  if (asset.isNative()) {
    const account = findAccount(store, address);
    return (
      account && {
        balance: account.balance,
        update: (change) => saveAccount(store, { ...account, ...change }),
      }
    );
  }
  const trustline = findTrustline(store, address, asset);
  return (
    trustline && {
      balance: trustline.balance,
      update: (change) => saveTrustline(store, { ...trustline, ...change }),
    }
  );
}

export function getHolding(ledger: Ledger, address: string, asset: Asset): Holding {
  const holding = findHolding(ledger, address, asset);
  if (!holding) throw new Error(`address ${address} has no balance entry for asset ${asset.toString()}`);
  return holding;
}

function findContractHolding(ledger: Ledger, contractId: string, asset: Asset): Holding | undefined {
  const location = {
    contract: new Address(asset.contractId(ledger.passphrase)).toScAddress(),
    key: xdr.ScVal.scvVec([xdr.ScVal.scvSymbol('Balance'), new Address(contractId).toScVal()]),
    durability: xdr.ContractDataDurability.persistent,
  };
  const key = xdr.LedgerKey.contractData(new xdr.LedgerKeyContractData(location)).toXdr('base64');
  const data = ledger.entries.getData(key);
  if (data?.type !== 'contractData') return undefined;
  const stored = scValToNative(data.contractData.val) as {
    amount: bigint;
    authorized: boolean;
    clawback: boolean;
  };
  return {
    balance: stored.amount,
    update({ balance = stored.amount, isAuthorized = stored.authorized }) {
      const val = toStructValue({
        amount: toAmountValue(balance),
        authorized: xdr.ScVal.scvBool(isAuthorized),
        clawback: xdr.ScVal.scvBool(stored.clawback),
      });
      const entry = new xdr.ContractDataEntry({ ...location, ext: xdr.ExtensionPoint.v0(), val });
      ledger.entries.setData(key, xdr.LedgerEntryData.contractData(entry));
    },
  };
}
