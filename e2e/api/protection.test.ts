import { randomBytes } from 'node:crypto';
import { Keypair } from '@stellar/stellar-sdk';
import {
  type ApiUser,
  createAcceptedAgreement,
  createFundedAgreement,
  ESCROW_WASM,
  NETWORK_SETTINGS,
  type ScenarioOptions,
  startTestStack,
  type TestStack,
  USDC,
  XLM,
} from '@tramo/dev-stack';
import { toStroops } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { getAssetContractId, getEscrowContractId } from '@tramo/stellar';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  blockIndexer,
  callContract,
  deployContract,
  getAgreedDeployment,
  getSdkKeypair,
  waitForIndexer,
} from './support/direct-calls.ts';
import { buildTransferOperation, type EscrowDeployment } from './support/escrow-operations.ts';
import { deployAndUpgrade, deployThroughFactory } from './support/forged-deployments.ts';
import { listNotificationTypes, waitForNotification } from './support/notifications.ts';
import { SdkClient } from './support/sdk-client.ts';

const { passphrase } = NETWORK_SETTINGS;
const NOT_PROTECTED = { status: 'Accepted', isProtected: false, contractId: null, escrow: null };

let stack: TestStack;
let sdk: SdkClient;
let client: ApiUser;
let provider: ApiUser;
let stranger: ApiUser;
let terms: ScenarioOptions;

beforeAll(async () => {
  stack = await startTestStack();
  sdk = new SdkClient(stack.network);
  client = await stack.createUser({ usdc: '1000' });
  provider = await stack.createUser({ usdc: '0' });
  stranger = await stack.createUser({ usdc: '1000' });
  terms = { client, provider, assetId: USDC };
});
afterAll(() => stack.stop());

function getExpectedAddress(agreement: Agreement) {
  return getEscrowContractId(client.publicKey, getAgreedDeployment(agreement).salt, passphrase);
}

async function transferAsStranger(agreement: Agreement, amount: string) {
  const token = getAssetContractId(USDC, passphrase);
  const operation = buildTransferOperation(
    token,
    stranger.publicKey,
    getExpectedAddress(agreement),
    toStroops(amount),
  );
  await sdk.invokeHostFunction(getSdkKeypair(stranger), operation);
}

async function readIndexedAgreement({ id }: Agreement) {
  await waitForIndexer(stack);
  return provider.getAgreement(id);
}

/** An extra custom section changes the hash, but not the storage or the events. */
function uploadLookalikeCode() {
  const wasmHash = stack.network.uploadContract(Buffer.concat([ESCROW_WASM, Buffer.from([0, 2, 1, 0x78])]));
  stack.network.closeLedger();
  return wasmHash;
}

describe('a deployment outside the API', () => {
  it('yields Protected when it is exactly the agreed one', async () => {
    const { agreement } = await createAcceptedAgreement(stack, terms);

    const { hash, contractId } = await deployContract(stack, client, getAgreedDeployment(agreement));

    expect(await readIndexedAgreement(agreement)).toMatchObject({
      status: 'Protected',
      isProtected: true,
      contractId,
      escrow: { balance: '25', fundingTxHash: hash, problem: null },
    });
  });

  it.each<[string, (agreed: EscrowDeployment) => Partial<EscrowDeployment>]>([
    ['other code', () => ({ wasmHash: uploadLookalikeCode() })],
    ['another provider', () => ({ provider: stranger.publicKey })],
    ['another arbiter', () => ({ arbiter: Keypair.random().publicKey() })],
    ['another asset', () => ({ token: getAssetContractId(XLM, passphrase) })],
    ['another review period', () => ({ reviewDays: 30 })],
    ['auto-release off', () => ({ autoRelease: false })],
    ['no operator fee', () => ({ operatorFee: 0n })],
    ['another fee recipient', () => ({ feeRecipient: stranger.publicKey })],
    [
      'the same total split differently',
      ({ milestones }) => ({
        milestones: milestones.map((milestone) => ({ ...milestone, amount: toStroops('12.5') })),
      }),
    ],
    [
      'an earlier deadline',
      ({ milestones }) => ({
        milestones: milestones.map(({ amount }) => ({ amount, deadline: milestones[0]!.deadline })),
      }),
    ],
  ])('never yields Protected with %s at the agreement’s address', async (_name, getOverrides) => {
    const { agreement } = await createAcceptedAgreement(stack, terms);
    const agreed = getAgreedDeployment(agreement);

    const { contractId } = await deployContract(stack, client, { ...agreed, ...getOverrides(agreed) });

    expect(contractId).toBe(getExpectedAddress(agreement));
    expect(await readIndexedAgreement(agreement)).toMatchObject(NOT_PROTECTED);
  });

  it.each([
    ['other code that upgraded to the escrow', deployAndUpgrade],
    ['an escrow that a factory contract deployed', deployThroughFactory],
  ])('never yields Protected with %s', async (_name, deployEscrow) => {
    const { agreement } = await createAcceptedAgreement(stack, terms);
    blockIndexer(stack);

    const contractId = await deployEscrow(stack, client, getAgreedDeployment(agreement));

    expect(contractId).toBe(getExpectedAddress(agreement));
    expect(await readIndexedAgreement(agreement)).toMatchObject(NOT_PROTECTED);
  });

  it('leaves the later events of an unverified contract without effect', async () => {
    const { agreement } = await createAcceptedAgreement(stack, terms);
    const contract = await deployContract(stack, client, {
      ...getAgreedDeployment(agreement),
      wasmHash: uploadLookalikeCode(),
    });

    await callContract(stack, provider, 'recordDelivery', contract);
    await callContract(stack, client, 'approve', contract);

    expect(await readIndexedAgreement(agreement)).toEqual(agreement);
  });

  it('leaves a funded agreement unchanged when a copy at another address is settled', async () => {
    const { agreement } = await createFundedAgreement(stack, terms);
    const copy = await deployContract(stack, client, {
      ...getAgreedDeployment(agreement),
      salt: randomBytes(32).toString('hex'),
    });

    await callContract(stack, provider, 'refund', copy);

    expect(await readIndexedAgreement(agreement)).toEqual({ ...agreement, viewerRole: 'provider' });
  });
});

describe('a stranger’s transfer to the agreement’s address', () => {
  it('does not cause protection', async () => {
    const { agreement } = await createAcceptedAgreement(stack, terms);

    await transferAsStranger(agreement, '25');

    expect(await readIndexedAgreement(agreement)).toMatchObject(NOT_PROTECTED);
  });

  it('does not block protection', async () => {
    const { agreement } = await createAcceptedAgreement(stack, terms);
    await transferAsStranger(agreement, '0.0000001');

    const funded = await client.fundAgreement(agreement);

    expect(funded).toMatchObject({ isProtected: true, escrow: { balance: '25.0000001' } });
  });
});

describe('the badge', () => {
  it('is removed when the issuer freezes the balance', async () => {
    const { agreement } = await createFundedAgreement(stack, terms);

    stack.network.setAuthorized(agreement.contractId!, USDC, false);

    expect(await readIndexedAgreement(agreement)).toMatchObject({
      isProtected: false,
      escrow: { problem: 'frozen' },
    });
  });

  it('returns when the issuer lifts the freeze', async () => {
    const { agreement } = await createFundedAgreement(stack, terms);
    stack.network.setAuthorized(agreement.contractId!, USDC, false);
    await provider.waitForAgreement(agreement.id, ({ isProtected }) => !isProtected);

    stack.network.setAuthorized(agreement.contractId!, USDC, true);

    expect(await readIndexedAgreement(agreement)).toMatchObject({
      isProtected: true,
      escrow: { problem: null },
    });
  });

  it('is removed when the issuer claws back one stroop', async () => {
    const { agreement } = await createFundedAgreement(stack, terms);

    stack.network.clawback(agreement.contractId!, USDC, 1n);

    expect(await readIndexedAgreement(agreement)).toMatchObject({
      isProtected: false,
      escrow: { balance: '24.9999999', problem: 'shortfall' },
    });
  });

  it('stays while the balance covers the unpaid milestones', async () => {
    const { agreement } = await createFundedAgreement(stack, terms);

    const refunded = await provider.performAction('refund', agreement);

    expect(refunded).toMatchObject({ isProtected: true, escrow: { balance: '15', problem: null } });
  });
});

describe('the parties', () => {
  it('are notified of each freeze and of its end', async () => {
    const { client, provider, agreement } = await createFundedAgreement(stack, { assetId: USDC });

    for (const isAuthorized of [false, true, false]) {
      stack.network.setAuthorized(agreement.contractId!, USDC, isAuthorized);
      await waitForIndexer(stack);
    }

    const expected = ['protectionLost', 'protectionRestored', 'protectionLost'];
    expect(await listNotificationTypes(client)).toEqual(['accepted', ...expected]);
    expect(await listNotificationTypes(provider)).toEqual(['funded', ...expected]);
  });

  it('are notified of a clawback', async () => {
    const { provider, agreement } = await createFundedAgreement(stack, { assetId: USDC });

    stack.network.clawback(agreement.contractId!, USDC, 1n);

    expect((await waitForNotification(provider, 'protectionLost')).body).toContain('took money out');
  });
});
