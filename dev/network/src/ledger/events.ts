import { Address, Asset, nativeToScVal, StrKey, xdr } from '@stellar/stellar-sdk';

export interface Transfer {
  from: string;
  to: string;
  asset: Asset;
  amount: bigint;
  /** The destination's muxed id, or else the transaction's memo. */
  muxedId?: xdr.ScVal;
}

/** Builds the unified event (CAP-67) of a classic transfer. The issuer's side makes it a mint or a burn. */
export function buildTransferEvent(passphrase: string, transfer: Transfer): xdr.ContractEvent {
  const { from, to, asset, amount, muxedId } = transfer;
  if (to === asset.issuer && from !== to) {
    return buildAssetEvent(passphrase, asset, ['burn', from], toAmountValue(amount));
  }
  const data = muxedId
    ? toStructValue({ amount: toAmountValue(amount), to_muxed_id: muxedId })
    : toAmountValue(amount);
  const isMint = from === asset.issuer && from !== to;
  return buildAssetEvent(passphrase, asset, isMint ? ['mint', to] : ['transfer', from, to], data);
}

export function buildAssetEvent(
  passphrase: string,
  asset: Asset,
  [name, ...addresses]: [name: string, ...addresses: string[]],
  data: xdr.ScVal,
): xdr.ContractEvent {
  const parties = addresses.map((address) => new Address(address).toScVal());
  const topics = [xdr.ScVal.scvSymbol(name), ...parties, xdr.ScVal.scvString(asset.toString())];
  return buildEvent(asset.contractId(passphrase), topics, data);
}

/** A negative `amount` is a refund. */
export function buildFeeEvent(passphrase: string, payer: string, amount: bigint): xdr.ContractEvent {
  const topics = [xdr.ScVal.scvSymbol('fee'), new Address(payer).toScVal()];
  return buildEvent(Asset.native().contractId(passphrase), topics, toAmountValue(amount));
}

export function toMuxedId(memo: xdr.Memo): xdr.ScVal | undefined {
  switch (memo.type) {
    case 'memoNone':
      return undefined;
    case 'memoId':
      return xdr.ScVal.scvU64(memo.id);
    case 'memoText':
      return xdr.ScVal.scvString(memo.text);
    default:
      return xdr.ScVal.scvBytes(memo.value.toBytes());
  }
}

export function toAmountValue(amount: bigint): xdr.ScVal {
  return nativeToScVal(amount, { type: 'i128' });
}

/** `fields` must be in ascending key order, as the host requires. */
export function toStructValue(fields: Record<string, xdr.ScVal>): xdr.ScVal {
  return xdr.ScVal.scvMap(
    Object.entries(fields).map(([name, val]) => new xdr.ScMapEntry({ key: xdr.ScVal.scvSymbol(name), val })),
  );
}

function buildEvent(contractId: string, topics: xdr.ScVal[], data: xdr.ScVal): xdr.ContractEvent {
  return new xdr.ContractEvent({
    ext: xdr.ExtensionPoint.v0(),
    contractId: new xdr.ContractId(StrKey.decodeContract(contractId)),
    type: xdr.ContractEventType.contract,
    body: xdr.ContractEventBody.v0(new xdr.ContractEventV0({ topics, data })),
  });
}
