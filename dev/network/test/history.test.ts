import { appendFileSync, copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Memo, scValToNative, xdr } from '@stellar/stellar-sdk';
import { toStroops } from '@tramo/domain';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DAY_SECONDS, deployEscrow } from './escrow.ts';
import {
  buildPayment,
  connectClient,
  type NetworkClient,
  PASSPHRASE,
  startClient,
  USDC,
  USDC_ID,
  wrapInFeeBump,
} from './network-client.ts';

/** Returns the events of the latest ledger that match the topic pattern `[name, ...wildcards]`. */
async function listEvents(client: NetworkClient, name: string, wildcards = ['**']) {
  const { events } = await client.rpc.getEvents({
    startLedger: client.network.getLedgerSequence(),
    filters: [{ topics: [[xdr.ScVal.scvSymbol(name).toXdr('base64'), ...wildcards]] }],
  });
  return events.map(({ topic, value, contractId, txHash }) => ({
    topics: topic.map((segment) => scValToNative(segment)),
    data: scValToNative(value),
    contractId: contractId?.contractId(),
    txHash,
  }));
}

function createDataFile() {
  const directory = mkdtempSync(join(tmpdir(), 'tramo-network-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return join(directory, 'ledger.jsonl');
}

describe('events', () => {
  it('emits a classic payment from the asset contract, with its memo and its outer hash', async () => {
    const client = await startClient();
    const sender = client.createAccount({ usdc: '5' });
    const recipient = client.createAccount({ usdc: '0' });
    client.network.closeLedger();
    const inner = await client.buildTransaction(sender, [buildPayment(recipient, '2', USDC)], {
      memo: Memo.text('invoice 7'),
    });

    const { txHash } = await client.applyTransaction(wrapInFeeBump(recipient, inner));

    expect(await listEvents(client, 'transfer')).toEqual([
      {
        topics: ['transfer', sender.publicKey(), recipient.publicKey(), USDC_ID],
        data: { amount: toStroops('2'), to_muxed_id: 'invoice 7' },
        contractId: USDC.contractId(PASSPHRASE),
        txHash,
      },
    ]);
  });

  it('emits a charge and a refund that add up to the fee of a contract call', async () => {
    const client = await startClient();
    const escrow = await deployEscrow(client);

    const { feeCharged } = await escrow.recordDelivery();

    const [charge, refund] = await listEvents(client, 'fee');
    expect(refund?.data).toBeLessThan(0n);
    expect(charge?.data + refund?.data).toBe(feeCharged);
  });

  it.each([
    ['mint', toStroops('5')],
    ['set_authorized', false],
    ['clawback', 7n],
  ])('publishes the %s event of a control with its transaction', async (name, data) => {
    const client = await startClient();
    const holder = client.createAccount({ usdc: '5' }).publicKey();
    client.network.setAuthorized(holder, USDC_ID, false);
    client.network.clawback(holder, USDC_ID, 7n);
    client.network.closeLedger();

    const events = await listEvents(client, name);

    expect(events).toMatchObject([{ topics: [name, holder, USDC_ID], data }]);
    expect(await client.rpc.getTransaction(events[0]!.txHash)).toMatchObject({ status: 'SUCCESS' });
  });

  it('matches a pattern without "**" only to events with as many topics', async () => {
    const client = await startClient();
    client.createAccount();
    client.network.closeLedger();

    expect(await listEvents(client, 'transfer', ['*', '*'])).toHaveLength(0);
    expect(await listEvents(client, 'transfer', ['*', '*', '*'])).toHaveLength(1);
  });

  it('pages through every event once', async () => {
    const client = await startClient();
    const startLedger = client.network.getLedgerSequence();
    await (await deployEscrow(client)).recordDelivery();
    const expected = await client.rpc.getEvents({ startLedger, filters: [] });

    const pagedEvents = [];
    let page = await client.rpc.getEvents({ startLedger, filters: [], limit: 2 });
    while (page.events.length > 0) {
      pagedEvents.push(...page.events);
      page = await client.rpc.getEvents({ cursor: page.cursor, filters: [], limit: 2 });
    }

    expect(pagedEvents.length).toBeGreaterThan(10);
    expect(pagedEvents).toEqual(expected.events);
  });

  it('scans at most 10,000 ledgers in one call', async () => {
    const client = await startClient();
    const startLedger = client.network.getLedgerSequence();
    client.network.skipLedgers(10_000);
    client.createAccount();
    client.network.closeLedger();

    const firstPage = await client.rpc.getEvents({ startLedger, filters: [] });
    const secondPage = await client.rpc.getEvents({ cursor: firstPage.cursor, filters: [] });

    expect(firstPage.events).toHaveLength(0);
    expect(secondPage.events).toHaveLength(1);
  });
});

describe('retention', () => {
  it('forgets the transactions and events of older ledgers', async () => {
    const client = await startClient({ retentionLedgers: 10 });
    const { txHash, ledger } = await client.applyOperations(client.createAccount(), [
      buildPayment(client.createAccount(), '1'),
    ]);

    client.network.skipLedgers(9);

    expect(await client.rpc.getTransaction(txHash)).toMatchObject({
      status: 'NOT_FOUND',
      oldestLedger: ledger + 1,
    });
    await expect(client.rpc.getEvents({ startLedger: ledger, filters: [] })).rejects.toMatchObject({
      code: -32600,
    });
  });
});

describe('persistence', () => {
  it('keeps contracts, history and the advanced time across a restart', async () => {
    const dataFile = createDataFile();
    const stopped = await connectClient({ dataFile });
    const escrow = await deployEscrow(stopped);
    const advancedTime = stopped.getUnixTime() + DAY_SECONDS;
    stopped.network.advanceTime(DAY_SECONDS);
    await stopped.network.stop();

    const client = await startClient({ dataFile });
    await client.applyCall(escrow.provider, escrow.buildCall('refund_milestone'));

    expect(client.getBalance(escrow.payer, USDC_ID)).toBe(toStroops('100'));
    expect(client.getUnixTime()).toBeGreaterThanOrEqual(advancedTime);
    expect(await client.rpc.getTransaction(escrow.funding.txHash)).toMatchObject({ status: 'SUCCESS' });
  });

  it('continues after the last closed ledger when a crash interrupted a write', async () => {
    const [dataFile, crashedFile] = [createDataFile(), createDataFile()];
    const { network } = await startClient({ dataFile });
    network.skipLedgers(50);
    copyFileSync(dataFile, crashedFile);
    appendFileSync(crashedFile, '{"ledger":{"seq');

    const restarted = await startClient({ dataFile: crashedFile });

    expect(restarted.network.getLedgerSequence()).toBeGreaterThan(network.getLedgerSequence());
  });
});

describe('RPC faults', () => {
  it.each([
    ['lost_response', 1],
    ['unavailable', 0],
  ] as const)('fails a submission with %s, and queues %i transactions', async (fault, expectedCount) => {
    const client = await startClient();
    const transaction = await client.buildTransaction(client.createAccount(), [
      buildPayment(client.createAccount(), '1'),
    ]);
    client.network.setRpcFault(() => fault);

    await expect(client.sendTransaction(transaction)).rejects.toThrow();

    expect(client.network.countPendingTransactions()).toBe(expectedCount);
  });
});
