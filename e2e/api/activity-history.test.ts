import { Asset, Keypair, Memo, Operation } from '@stellar/stellar-sdk';
import {
  type ApiUser,
  createFundedAgreement,
  readBody,
  startTestStack,
  type TestStack,
  XLM,
} from '@tramo/dev-stack';
import { toDecimal, toStroops } from '@tramo/domain';
import type { ActivityPage } from '@tramo/domain/schemas';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { waitForIndexer } from './support/direct-calls.ts';
import { SdkClient } from './support/sdk-client.ts';

const ITEM_COUNT = 10_000;
const OPERATIONS_PER_TRANSACTION = 100;

const sender = Keypair.random();
let stack: TestStack;

beforeAll(async () => {
  stack = await startTestStack();
  stack.network.fundAccount(sender.publicKey(), toStroops('100000'));
  stack.network.closeLedger();
});
afterAll(() => stack.stop());

function sendPayments({ publicKey: destination }: ApiUser, amounts: string[], memo?: string) {
  const operations = amounts.map((amount) =>
    Operation.payment({ destination, asset: Asset.native(), amount }),
  );
  return new SdkClient(stack.network).submitOperations(
    sender,
    operations,
    memo ? Memo.text(memo) : undefined,
  );
}

function readPage(user: ApiUser, cursor?: string) {
  return readBody(user.http.get<ActivityPage>('/activity', { params: { cursor } }));
}

async function exportLines(user: ApiUser) {
  return (await readBody(user.http.get<string>('/activity/export'))).trimEnd().split('\r\n');
}

describe('a history of 10,000 items', () => {
  // Each amount is unique, so it identifies its payment.
  const amounts = Array.from({ length: ITEM_COUNT }, (_, index) => toDecimal(BigInt(index + 1)));
  let user: ApiUser;

  beforeAll(async () => {
    user = await stack.createUser();
    for (let offset = 0; offset < ITEM_COUNT; offset += OPERATIONS_PER_TRANSACTION) {
      await sendPayments(user, amounts.slice(offset, offset + OPERATIONS_PER_TRANSACTION), 'history');
    }
    await waitForIndexer(stack);
  });

  it('pages with none repeated or skipped while new ones arrive', async () => {
    let page = await readPage(user);
    const items = [...page.items];
    for (let pageIndex = 0; page.nextCursor; pageIndex += 1) {
      if (pageIndex % 25 === 0) {
        await sendPayments(user, ['1', '2', '3']);
        await waitForIndexer(stack);
      }
      page = await readPage(user, page.nextCursor);
      items.push(...page.items);
    }

    const payments = items.filter(({ counterparty }) => counterparty === sender.publicKey());
    expect(payments.map(({ amount }) => amount)).toEqual(amounts.toReversed());
  });

  it('is exported completely', async () => {
    const lines = await exportLines(user);

    const exportedAmounts = lines
      .filter((line) => line.includes('"history"'))
      .map((line) => line.split(',')[3]);
    expect(exportedAmounts).toEqual(amounts.toReversed().map((amount) => `"${amount}"`));
  });
});

describe('the CSV export', () => {
  it('is a UTF-8 attachment with a byte order mark', async () => {
    const user = await stack.createUser({ xlm: '0' });

    const { headers, data } = await user.http.get<Buffer>('/activity/export', {
      responseType: 'arraybuffer',
    });

    expect(headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': 'attachment; filename=tramo-activity.csv',
    });
    expect(data.toString()).toMatch(/^\uFEFF"Date \(UTC\)",.*,"Transaction hash"\r\n$/);
  });

  it('has one line per payment, with quotes and commas escaped', async () => {
    const user = await stack.createUser();
    const { hash } = await sendPayments(user, ['12.5'], 'Año 1, "final"');
    await waitForIndexer(stack);

    const [, line] = await exportLines(user);

    const [item] = (await readPage(user)).items;
    expect(line).toBe(
      `"${item!.at}","Received","in","12.5","XLM",,"0","0","${sender.publicKey()}","Año 1, ""final""",,,"${hash}"`,
    );
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1'])(
    'keeps the memo %j from being a formula',
    async (memo) => {
      const user = await stack.createUser();
      await sendPayments(user, ['1'], memo);
      await waitForIndexer(stack);

      expect((await exportLines(user))[1]).toContain(`,"'${memo}",`);
    },
  );

  it('keeps an agreement title from being a formula', async () => {
    const { client } = await createFundedAgreement(stack, { title: '=HYPERLINK(A1)' });

    expect((await exportLines(client))[1]).toContain(`,"'=HYPERLINK(A1)",`);
  });

  it('leaves out a pending payment', async () => {
    const user = await stack.createUser();
    const signed = await user.signPayment({ destination: sender.publicKey(), assetId: XLM, amount: '5' });
    stack.network.pauseLedgers();
    onTestFinished(() => stack.network.resumeLedgers());

    await user.submitTransaction(signed);

    expect((await exportLines(user)).join()).not.toContain(signed.hash);
  });
});

it.each([
  '/activity?filter=everything',
  '/activity?cursor=not-a-cursor',
  `/activity?cursor=${Buffer.from('["\\u0000"]').toString('base64url')}`,
  '/activity/%00',
])('refuses %s with 422', async (path) => {
  const user = await stack.createUser({ xlm: '0' });

  expect((await user.http.get(path)).status).toBe(422);
});
