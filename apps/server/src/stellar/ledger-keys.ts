import { Address, Contract, Keypair, xdr } from '@stellar/stellar-sdk';
import { toSdkAsset } from './assets.ts';

export function buildAccountKey(publicKey: string): xdr.LedgerKey {
  return xdr.LedgerKey.account(new xdr.LedgerKeyAccount({ accountId: toAccountId(publicKey) }));
}

export function buildTrustlineKey(publicKey: string, assetId: string): xdr.LedgerKey {
  const asset = toSdkAsset(assetId).toTrustLineXdrObject();
  return xdr.LedgerKey.trustline(new xdr.LedgerKeyTrustLine({ accountId: toAccountId(publicKey), asset }));
}

export function buildDataKey(publicKey: string, dataName: string): xdr.LedgerKey {
  return xdr.LedgerKey.data(new xdr.LedgerKeyData({ accountId: toAccountId(publicKey), dataName }));
}

export function buildInstanceKey(contractId: string): xdr.LedgerKey {
  return new Contract(contractId).getFootprint();
}

export function buildCodeKey(wasmHash: string): xdr.LedgerKey {
  const hash = new xdr.Hash(Buffer.from(wasmHash, 'hex'));
  return xdr.LedgerKey.contractCode(new xdr.LedgerKeyContractCode({ hash }));
}

/** Returns the key under which the asset contract stores the balance of the contract `holderId`. */
export function buildContractBalanceKey(assetContractId: string, holderId: string): xdr.LedgerKey {
  return xdr.LedgerKey.contractData(
    new xdr.LedgerKeyContractData({
      contract: new Address(assetContractId).toScAddress(),
      key: xdr.ScVal.scvVec([xdr.ScVal.scvSymbol('Balance'), new Address(holderId).toScVal()]),
      durability: xdr.ContractDataDurability.persistent,
    }),
  );
}

function toAccountId(publicKey: string): xdr.PublicKey {
  return Keypair.fromPublicKey(publicKey).xdrPublicKey();
}
