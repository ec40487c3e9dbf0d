import { readFileSync } from 'node:fs';
import {
  Address,
  Contract,
  type Keypair,
  nativeToScVal,
  Operation,
  scValToNative,
  xdr,
} from '@stellar/stellar-sdk';
import { toStroops } from '@tramo/domain';
import { toAmountValue, toStructValue } from '../src/ledger/events.ts';
import { type NetworkClient, USDC_ID } from './network-client.ts';

export const ESCROW_WASM = readFileSync(new URL('../../../contracts/escrow/escrow.wasm', import.meta.url));
export const MILESTONE_AMOUNT = toStroops('10');
export const DAY_SECONDS = 86_400;

/** Deploys and funds an escrow with one milestone, auto-release and a review period of one day. */
export async function deployEscrow(client: NetworkClient, assetId = USDC_ID) {
  const { network } = client;
  const payer = client.createAccount({ usdc: '100' });
  const provider = client.createAccount({ usdc: '0' });
  const arbiter = client.createAccount();
  const wasmHash = network.uploadContract(ESCROW_WASM);
  const deadline = xdr.ScVal.scvU64(BigInt(client.getUnixTime() + DAY_SECONDS));
  const terms = toStructValue({
    arbiter: toAddressValue(arbiter),
    auto_release: xdr.ScVal.scvBool(true),
    client: toAddressValue(payer),
    milestones: xdr.ScVal.scvVec([toStructValue({ amount: toAmountValue(MILESTONE_AMOUNT), deadline })]),
    provider: toAddressValue(provider),
    review_days: xdr.ScVal.scvU32(1),
    token: new Address(network.deployAssetContract(assetId)).toScVal(),
  });
  const funding = await client.applyCall(
    payer,
    Operation.createCustomContract({
      address: new Address(payer.publicKey()),
      wasmHash: Buffer.from(wasmHash, 'hex'),
      constructorArgs: [terms, toAddressValue(arbiter), toAmountValue(0n)],
    }),
  );
  if (funding.status !== 'SUCCESS') throw new Error(`funding failed: ${JSON.stringify(funding.result)}`);
  const contractId: string = scValToNative(funding.returnValue!);
  const buildCall = (name: string, ...args: xdr.ScVal[]) =>
    new Contract(contractId).call(name, xdr.ScVal.scvU32(0), ...args);
  const recordDelivery = () =>
    client.applyCall(provider, buildCall('record_delivery', nativeToScVal(new Uint8Array(32))));
  return { payer, provider, arbiter, wasmHash, contractId, funding, buildCall, recordDelivery };
}

function toAddressValue(account: Keypair) {
  return new Address(account.publicKey()).toScVal();
}
