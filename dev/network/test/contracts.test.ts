import { Memo, Operation, rpc, SorobanDataBuilder, type Transaction, xdr } from '@stellar/stellar-sdk';
import { toStroops } from '@tramo/domain';
import { describe, expect, it } from 'vitest';
import { DAY_SECONDS, deployEscrow, ESCROW_WASM, MILESTONE_AMOUNT } from './escrow.ts';
import { startClient, USDC_ID, wrapInFeeBump } from './network-client.ts';

type DataEdit = (builder: SorobanDataBuilder, resources: xdr.SorobanResources) => SorobanDataBuilder;

function buildInvocationFailure(code: string) {
  return { tx_failed: [{ op_inner: { invoke_host_function: code } }] };
}

function getCallParts(transaction: Transaction) {
  const { operations, ext } = (transaction.toEnvelope().value as xdr.TransactionV1Envelope).tx;
  return { operations, data: ext.value as xdr.SorobanTransactionData };
}

/** Prepares a valid refund, which a test then rebuilds with one defect. */
async function prepareRefund() {
  const client = await startClient();
  const escrow = await deployEscrow(client);
  const refund = await client.prepareCall(escrow.provider, escrow.buildCall('refund_milestone'));
  const { operations, data } = getCallParts(refund);
  const editData = (edit: DataEdit) =>
    client.buildTransaction(escrow.provider, operations, {
      sorobanData: edit(new SorobanDataBuilder(data), data.resources).build(),
    });
  return { client, escrow, refund, operations, data, editData };
}

describe('contract calls', () => {
  it('uploads Wasm that the SDK prepared', async () => {
    const client = await startClient();

    const upload = await client.applyCall(
      client.createAccount(),
      Operation.uploadContractWasm({ wasm: ESCROW_WASM }),
    );

    expect(upload.status).toBe('SUCCESS');
  });

  it.each([
    ['XLM', 'native'],
    ['USDC', USDC_ID],
  ])('locks %s at deployment and transfers it on approval', async (_, assetId) => {
    const client = await startClient();
    const escrow = await deployEscrow(client, assetId);
    expect(client.network.getBalance(escrow.contractId, assetId)).toBe(MILESTONE_AMOUNT);
    await escrow.recordDelivery();
    const balanceBefore = client.getBalance(escrow.provider, assetId);

    await client.applyCall(escrow.payer, escrow.buildCall('approve_milestone'));

    expect(client.getBalance(escrow.provider, assetId)).toBe(balanceBefore + MILESTONE_AMOUNT);
    expect(client.network.getBalance(escrow.contractId, assetId)).toBe(0n);
  });

  it('gives contracts the advanced network time', async () => {
    const client = await startClient();
    const escrow = await deployEscrow(client);
    await escrow.recordDelivery();
    const release = escrow.buildCall('release_milestone');

    client.network.advanceTime(DAY_SECONDS - 1);
    await expect(client.applyCall(escrow.arbiter, release)).rejects.toThrow(
      'HostError: Error(Contract, #116)',
    );
    client.network.advanceTime(1);

    expect(await client.applyCall(escrow.arbiter, release)).toMatchObject({ status: 'SUCCESS' });
  });

  it('charges rent at the mainnet rate and refunds the unused resource fee', async () => {
    const client = await startClient();

    const { payer, funding } = await deployEscrow(client);

    const declaredFee = BigInt((funding.envelopeXdr.value as xdr.TransactionV1Envelope).tx.fee);
    expect(funding.feeCharged).toBeGreaterThan(toStroops('0.1'));
    expect(funding.feeCharged).toBeLessThan(declaredFee);
    expect(client.getBalance(payer)).toBe(toStroops('100') - funding.feeCharged);
  });

  it('charges and refunds only the payer of a fee bump', async () => {
    const { client, escrow, refund } = await prepareRefund();

    const { feeCharged } = await client.applyTransaction(wrapInFeeBump(escrow.arbiter, refund));

    expect(client.getBalance(escrow.provider)).toBe(toStroops('100'));
    expect(client.getBalance(escrow.arbiter)).toBe(toStroops('100') - feeCharged);
  });

  it('traps when the source account is not the required signer', async () => {
    const { client, escrow, operations, data } = await prepareRefund();

    const { result } = await client.applyOperations(escrow.payer, operations, { sorobanData: data });

    expect(result).toEqual(buildInvocationFailure('trapped'));
    expect(client.network.getBalance(escrow.contractId, USDC_ID)).toBe(MILESTONE_AMOUNT);
  });

  it('traps without the authorization entry', async () => {
    const { client, escrow, data } = await prepareRefund();

    const { result } = await client.applyOperations(escrow.provider, [escrow.buildCall('refund_milestone')], {
      sorobanData: data,
    });

    expect(result).toEqual(buildInvocationFailure('trapped'));
  });

  it.each<[string, DataEdit, string]>([
    ['an incomplete footprint', (data) => data.setReadWrite(data.getReadWrite().slice(1)), 'trapped'],
    [
      'too few instructions',
      (data, used) => data.setResources(100_000, used.diskReadBytes, used.writeBytes),
      'resource_limit_exceeded',
    ],
    [
      'too few read bytes',
      (data, used) => data.setResources(used.instructions, used.diskReadBytes - 1, used.writeBytes),
      'resource_limit_exceeded',
    ],
    [
      'too few write bytes',
      (data, used) => data.setResources(used.instructions, used.diskReadBytes, used.writeBytes - 1),
      'resource_limit_exceeded',
    ],
  ])('fails a call that declares %s', async (_, edit, expectedCode) => {
    const { client, escrow, editData } = await prepareRefund();

    const { result } = await client.applyTransaction(await editData(edit));

    expect(result).toEqual(buildInvocationFailure(expectedCode));
    expect(client.network.getBalance(escrow.contractId, USDC_ID)).toBe(MILESTONE_AMOUNT);
  });

  it.each<[string, DataEdit]>([
    ['a resource fee below the non-refundable part', (data) => data.setResourceFee(10)],
    [
      'instructions above the network limit',
      (data) => data.setResources(400_000_001, 0, 0).setResourceFee(10_000_000),
    ],
    [
      'a duplicate footprint key',
      (data) => data.appendFootprint(data.getReadOnly(), []).setResourceFee(10_000_000),
    ],
  ])('refuses %s', async (_, edit) => {
    const { client, editData } = await prepareRefund();

    expect(await client.sendTransaction(await editData(edit))).toBe('tx_soroban_invalid');
  });

  it('refuses a memo', async () => {
    const { client, escrow, operations, data } = await prepareRefund();
    const transaction = await client.buildTransaction(escrow.provider, operations, {
      sorobanData: data,
      memo: Memo.id('1'),
    });

    expect(await client.sendTransaction(transaction)).toBe('tx_soroban_invalid');
    expect(rpc.Api.isSimulationError(await client.rpc.simulateTransaction(transaction))).toBe(true);
  });

  it('fails a call whose resource fee does not cover its rent', async () => {
    const client = await startClient();
    const source = client.createAccount();
    const upload = await client.prepareCall(source, Operation.uploadContractWasm({ wasm: ESCROW_WASM }));
    const { operations, data } = getCallParts(upload);
    const sorobanData = new SorobanDataBuilder(data).setResourceFee(data.resourceFee / 2n).build();

    const { result } = await client.applyOperations(source, operations, { sorobanData });

    expect(result).toEqual(buildInvocationFailure('insufficient_refundable_fee'));
  });

  it('reports a balance frozen after simulation in the diagnostic events', async () => {
    const { client, escrow, refund } = await prepareRefund();
    client.network.setAuthorized(escrow.contractId, USDC_ID, false);

    const { result, diagnosticEventsXdr } = await client.applyTransaction(refund);

    expect(result).toEqual(buildInvocationFailure('trapped'));
    expect(JSON.stringify(diagnosticEventsXdr)).toContain('{"error":{"contract":11}}');
  });
});

describe('state archival', () => {
  it('fails a call that does not declare an archived entry', async () => {
    const { client, escrow, refund } = await prepareRefund();
    client.network.archiveContract(escrow.contractId);

    expect((await client.applyTransaction(refund)).result).toEqual(buildInvocationFailure('entry_archived'));
  });

  it('restores declared entries and charges their rent', async () => {
    const { client, escrow } = await prepareRefund();
    client.network.archiveContract(escrow.contractId);

    const { feeCharged } = await client.applyCall(escrow.provider, escrow.buildCall('refund_milestone'));

    expect(client.getBalance(escrow.payer, USDC_ID)).toBe(toStroops('100'));
    expect(feeCharged).toBeGreaterThan(toStroops('0.1'));
  });

  it.each([
    {
      name: 'extends live code',
      ttl: 100,
      operation: Operation.extendFootprintTtl({ extendTo: 500_000 }),
      expectedTtl: 500_000,
    },
    {
      name: 'restores archived code',
      ttl: -1,
      operation: Operation.restoreFootprint({}),
      expectedTtl: 2_073_599,
    },
  ])('$name', async ({ ttl, operation, expectedTtl }) => {
    const client = await startClient();
    const wasmHash = client.network.uploadContract(ESCROW_WASM);
    client.network.setCodeTtl(wasmHash, ttl);
    const key = xdr.LedgerKey.contractCode(new xdr.LedgerKeyContractCode({ hash: wasmHash }));
    const data =
      ttl < 0 ? new SorobanDataBuilder().setReadWrite([key]) : new SorobanDataBuilder().setReadOnly([key]);

    const { feeCharged } = await client.applyCall(client.createAccount(), operation, {
      sorobanData: data.build(),
    });

    const { entries, latestLedger } = await client.rpc.getLedgerEntries(key);
    expect(entries[0]?.liveUntilLedgerSeq).toBe(latestLedger + expectedTtl);
    expect(feeCharged).toBeGreaterThan(toStroops('1'));
  });
});
