import { Keypair, scValToNative } from '@stellar/stellar-sdk';
import { type ApiUser, NETWORK_SETTINGS, type TestStack, waitUntil } from '@tramo/dev-stack';
import { deriveEscrowTerms, type MilestoneAction, toStroops } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { deriveSeed, getAssetContractId } from '@tramo/stellar';
import { buildCallOperation, buildDeployOperation, type EscrowDeployment } from './escrow-operations.ts';
import { SdkClient } from './sdk-client.ts';

/** Returns the key that another Stellar wallet would derive from the user's recovery words. */
export function getSdkKeypair(user: ApiUser) {
  return Keypair.fromRawEd25519Seed(deriveSeed(user.mnemonic));
}

export function getAgreedDeployment(agreement: Agreement): EscrowDeployment {
  const { termsHash, ...terms } = deriveEscrowTerms(agreement, NETWORK_SETTINGS);
  return {
    ...terms,
    salt: termsHash,
    wasmHash: NETWORK_SETTINGS.escrowWasmHash,
    arbiter: NETWORK_SETTINGS.arbiterAccount,
    feeRecipient: NETWORK_SETTINGS.feeAccount,
    token: getAssetContractId(agreement.assetId, NETWORK_SETTINGS.passphrase),
    milestones: agreement.milestones.map(({ amount, deadline }) => ({ amount: toStroops(amount), deadline })),
  };
}

/** Deploys an escrow without the API. */
export async function deployContract(stack: TestStack, client: ApiUser, deployment: EscrowDeployment) {
  const sdk = new SdkClient(stack.network);
  const { hash, returnValue } = await sdk.invokeHostFunction(
    getSdkKeypair(client),
    buildDeployOperation(deployment),
  );
  return { hash, contractId: scValToNative(returnValue!) as string };
}

/** Calls the agreement's contract without the API, and returns the transaction hash. */
export async function callContract(
  stack: TestStack,
  user: ApiUser,
  action: MilestoneAction,
  { contractId }: Pick<Agreement, 'contractId'>,
  milestoneIndex = 0,
) {
  const operation = buildCallOperation(contractId!, action, milestoneIndex, user.publicKey);
  return (await new SdkClient(stack.network).invokeHostFunction(getSdkKeypair(user), operation)).hash;
}

/** Keeps the indexer from reading events until `waitForIndexer`. */
export function blockIndexer({ network }: TestStack) {
  network.setRpcFault((method) => (method === 'getEvents' ? 'unavailable' : undefined));
}

/** Ends any RPC fault, and waits until everything that has happened on the network is indexed. */
export async function waitForIndexer({ network, database }: TestStack) {
  network.setRpcFault(null);
  network.closeLedger();
  const ledger = network.getLedgerSequence();
  await waitUntil(`ledger ${ledger} is indexed`, async () => {
    const { rowCount } = await database.query(
      'SELECT FROM indexer_cursor WHERE ledger >= $1 AND NOT has_gap',
      [ledger],
    );
    return rowCount === 1;
  });
}
