import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { getNetworkId } from './network-id.ts';
import { encodeStrKey } from './strkey.ts';
import { toAsset } from './xdr/basic-types.ts';
import { toScAddress } from './xdr/contract-values.ts';
import { ContractIdPreimage, PreimageType } from './xdr/host-functions.ts';
import { EnvelopeType } from './xdr/transaction.ts';

function getContractId(preimage: ContractIdPreimage, passphrase: string): string {
  const typeTag = EnvelopeType.encode(EnvelopeType.contractId);
  const hash = sha256(concatBytes(typeTag, getNetworkId(passphrase), ContractIdPreimage.encode(preimage)));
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
