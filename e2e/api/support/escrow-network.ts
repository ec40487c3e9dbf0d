import { randomBytes } from 'node:crypto';
import { Keypair, scValToNative } from '@stellar/stellar-sdk';
import { startNetwork } from '@tramo/dev-network';
import { ESCROW_WASM } from '@tramo/dev-stack';
import { type MilestoneAction, NATIVE_ASSET_ID, toStroops } from '@tramo/domain';
import { buildCallOperation, buildDeployOperation, type EscrowDeployment } from './escrow-operations.ts';
import { SdkClient } from './sdk-client.ts';

export const PASSPHRASE = 'Tramo contract test network';

export type EscrowNetwork = Awaited<ReturnType<typeof startEscrowNetwork>>;
type EscrowTerms = Pick<EscrowDeployment, 'autoRelease' | 'reviewDays' | 'milestones' | 'operatorFee'>;

/** Starts a paused network with the escrow's code and funded accounts, and no Tramo server. */
export async function startEscrowNetwork(assetId = NATIVE_ASSET_ID) {
  const network = await startNetwork({ passphrase: PASSPHRASE, ledgerIntervalMs: 5_000 });
  network.pauseLedgers();
  const signers = {
    client: Keypair.random(),
    provider: Keypair.random(),
    arbiter: Keypair.random(),
    operator: Keypair.random(),
  };
  for (const signer of Object.values(signers)) {
    network.fundAccount(signer.publicKey(), toStroops('10000'));
    if (assetId !== NATIVE_ASSET_ID) network.issueAsset(signer.publicKey(), assetId, toStroops('10000'));
  }
  const wasmHash = network.uploadContract(ESCROW_WASM);
  const token = network.deployAssetContract(assetId);
  network.closeLedger();
  const sdk = new SdkClient(network);

  async function deployEscrow(terms: EscrowTerms) {
    const operation = buildDeployOperation({
      ...terms,
      wasmHash,
      token,
      salt: randomBytes(32).toString('hex'),
      client: signers.client.publicKey(),
      provider: signers.provider.publicKey(),
      arbiter: signers.arbiter.publicKey(),
      feeRecipient: signers.operator.publicKey(),
    });
    const { returnValue, feeCharged } = await sdk.invokeHostFunction(signers.client, operation);
    return { contractId: scValToNative(returnValue!) as string, feeCharged };
  }

  function callEscrow(contractId: string, action: MilestoneAction, milestoneIndex: number, signer: Keypair) {
    return sdk.invokeHostFunction(
      signer,
      buildCallOperation(contractId, action, milestoneIndex, signer.publicKey()),
    );
  }

  return { network, sdk, signers, deployEscrow, callEscrow };
}
