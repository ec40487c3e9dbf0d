import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Address, Contract, nativeToScVal, Operation, scValToNative, xdr } from '@stellar/stellar-sdk';
import type { ApiUser, TestStack } from '@tramo/dev-stack';
import { sumAmounts } from '@tramo/domain';
import loadWabt from 'wabt';
import { getSdkKeypair } from './direct-calls.ts';
import {
  buildConstructorArguments,
  buildEscrowStorage,
  buildTransferOperation,
  type EscrowDeployment,
} from './escrow-operations.ts';
import { SdkClient } from './sdk-client.ts';

const PROXY_SOURCE = readFileSync(new URL('host-proxy.wat', import.meta.url), 'utf8');
const PROXY_WASM = (await loadWabt())
  .parseWat('host-proxy.wat', PROXY_SOURCE, { annotations: true })
  .toBinary({}).buffer;

const toSymbol = (name: string) => xdr.ScVal.scvSymbol(name);
const toBytes = (hex: string) => nativeToScVal(Buffer.from(hex, 'hex'));

/** Deploys host-proxy.wat at the address that `client` and `salt` determine. */
export async function deployHostProxy(stack: TestStack, client: ApiUser, salt: string) {
  const wasmHash = stack.network.uploadContract(PROXY_WASM);
  stack.network.closeLedger();
  const submitOperation = (operation: xdr.Operation) =>
    new SdkClient(stack.network).invokeHostFunction(getSdkKeypair(client), operation);
  const { returnValue } = await submitOperation(
    Operation.createCustomContract({
      address: new Address(client.publicKey),
      wasmHash: Buffer.from(wasmHash, 'hex'),
      salt: Buffer.from(salt, 'hex'),
    }),
  );
  const contractId = scValToNative(returnValue!) as string;
  const callProxy = (name: string, ...values: unknown[]) =>
    submitOperation(new Contract(contractId).call(name, ...values.map((value) => nativeToScVal(value))));
  return { contractId, callProxy, submitOperation };
}

/** Deploys the escrow from inside another contract's call, and returns its address. */
export async function deployThroughFactory(stack: TestStack, client: ApiUser, deployment: EscrowDeployment) {
  const { callProxy } = await deployHostProxy(stack, client, randomBytes(32).toString('hex'));
  const { returnValue } = await callProxy(
    'deploy',
    new Address(client.publicKey),
    toBytes(deployment.wasmHash),
    toBytes(deployment.salt),
    buildConstructorArguments(deployment),
  );
  return scValToNative(returnValue!) as string;
}

/**
 * Returns the address of a contract with the code, storage, balance and `funded` event of `deployment`,
 * whose earlier code gave the client an allowance for the whole balance.
 */
export async function deployAndUpgrade(
  stack: TestStack,
  client: ApiUser,
  deployment: EscrowDeployment,
  deliveredAt = 0n,
) {
  const { contractId, callProxy, submitOperation } = await deployHostProxy(stack, client, deployment.salt);
  const total = sumAmounts(deployment.milestones.map(({ amount }) => amount));
  await callProxy('call', new Address(deployment.token), toSymbol('approve'), [
    new Address(contractId).toScVal(),
    new Address(client.publicKey).toScVal(),
    nativeToScVal(total, { type: 'i128' }),
    xdr.ScVal.scvU32(stack.network.getLedgerSequence() + 100_000),
  ]);
  await callProxy('store', toSymbol('escrow'), buildEscrowStorage(deployment, deliveredAt));
  await submitOperation(buildTransferOperation(deployment.token, client.publicKey, contractId, total));
  await callProxy('emit', [toSymbol('tramo'), toSymbol('funded')], { total });
  await callProxy('upgrade', toBytes(deployment.wasmHash));
  return contractId;
}
