import { hexToBytes } from '@noble/hashes/utils.js';
import { hashForNetwork } from './network-hash.ts';
import { encodeStrKey } from './strkey.ts';
import { toAsset } from './xdr/basic-types.ts';
import { toScAddress } from './xdr/contract-values.ts';
import { ContractIdPreimage, PreimageType } from './xdr/host-functions.ts';
import { EnvelopeType } from './xdr/transaction.ts';

function getContractId(preimage: ContractIdPreimage, passphrase: string): string {
  const hash = hashForNetwork(passphrase, EnvelopeType.contractId, ContractIdPreimage.encode(preimage));
  return encodeStrKey('contract', hash);
}

export function getAssetContractId(assetId: string, passphrase: string): string {
  return getContractId({ type: PreimageType.fromAsset, fromAsset: toAsset(assetId) }, passphrase);
}

/** The client is the deployer and the terms hash is the salt, so an agreement has exactly one address. */
export function getEscrowPreimage(client: string, termsHash: string): ContractIdPreimage {
  return {
    type: PreimageType.fromAddress,
    fromAddress: { address: toScAddress(client), salt: hexToBytes(termsHash) },
  };
}

export function getEscrowContractId(client: string, termsHash: string, passphrase: string): string {
  return getContractId(getEscrowPreimage(client, termsHash), passphrase);
}
