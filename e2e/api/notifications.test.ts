import type { MailFault } from '@tramo/dev-mail';
import {
  type ApiUser,
  createAcceptedAgreement,
  createDeliveredAgreement,
  createDisputedAgreement,
  createDraftAgreement,
  createFundedAgreement,
  getMilestone,
  readBody,
  startTestStack,
  waitUntil,
} from '@tramo/dev-stack';
import { addDays, HOUR_MS } from '@tramo/domain';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { DROP_CONNECTIONS_SQL } from './support/drop-connections.ts';
import {
  countQueuedEmails,
  getNotificationPage,
  listNotificationTypes,
  waitForEmail,
  waitForNotification,
} from './support/notifications.ts';

const stack = await startTestStack();
afterAll(() => stack.stop());
afterEach(() => void (stack.mail.selectFault = () => null));

function subtractHours(time: string, hourCount: number) {
  return new Date(Date.parse(time) - hourCount * HOUR_MS);
}

/** Returns the titles of the agreement emails that `user` has once the queue is empty. */
async function listEmailTitles(user: ApiUser) {
  await expect.poll(() => countQueuedEmails(stack)).toBe(0);
  return stack.mail
    .listEmails(user.email)
    .flatMap(({ subject }) => /^(.*): Brand identity$/.exec(subject)?.[1] ?? []);
}

/** Returns the recipient of an email that the SMTP server has received and will never answer. */
async function startStalledEmail() {
  const { client, provider, agreement } = await createDraftAgreement(stack);
  const selectFault = vi.fn<() => MailFault | null>().mockReturnValueOnce('timeout').mockReturnValue(null);
  stack.mail.selectFault = selectFault;
  await provider.acceptAgreement(agreement);
  await expect.poll(() => selectFault).toHaveBeenCalled();
  return client;
}

async function runDuringDatabaseOutage(action: () => Promise<unknown>) {
  const connection = await stack.database.connect();
  const databaseName = new URL(stack.environment.DATABASE_URL!).pathname.slice(1);
  await connection.query(`ALTER DATABASE ${databaseName} CONNECTION LIMIT 0`);
  await connection.query(DROP_CONNECTIONS_SQL);
  await action();
  await connection.query(`ALTER DATABASE ${databaseName} CONNECTION LIMIT -1`);
  connection.release();
}

describe('notifications', () => {
  it('tells each party what the other did', async () => {
    const { client, provider, agreement } = await createDeliveredAgreement(stack);
    await client.performAction('approve', agreement);
    await provider.performAction('refund', agreement, { index: 1 });

    expect(await listNotificationTypes(client)).toEqual(['accepted', 'delivered', 'refunded']);
    expect(await listNotificationTypes(provider)).toEqual(['funded', 'released']);
    expect(await waitForNotification(client, 'refunded')).toMatchObject({
      agreementId: agreement.id,
      milestoneIndex: 1,
      body: '15 XLM was returned to your wallet for “Part 2”.',
    });
  });

  it('warns a provider that acceptance is not protection', async () => {
    const { provider } = await createAcceptedAgreement(stack, { role: 'provider' });

    expect((await waitForNotification(provider, 'accepted')).body).toContain('wait for “Funds protected”');
  });

  it('emails the reason of a dispute to the other party, and the decision to both', async () => {
    const { client, provider, agreement } = await createDisputedAgreement(stack);
    await (
      await stack.createAdmin()
    ).decideCase(getMilestone(agreement).id, 'Refund', 'Two files are missing.');

    expect((await waitForEmail(stack, provider, 'Dispute opened')).text).toContain(
      '> The work is incomplete.',
    );
    expect((await waitForEmail(stack, provider, 'Decision made')).text).toContain('> Two files are missing.');
    expect((await waitForEmail(stack, client, 'Decision made')).text).toContain(
      '10 XLM was returned to your wallet',
    );
  });

  it('marks notifications as read only up to lastId', async () => {
    const { client } = await createDeliveredAgreement(stack);
    const accepted = await waitForNotification(client, 'accepted');

    await readBody(client.http.post('/notifications/read', { lastId: accepted.id }));

    expect(await getNotificationPage(client)).toMatchObject({
      unreadCount: 1,
      items: [{ isRead: false }, { isRead: true }],
    });
  });

  it('never marks the notifications of another user', async () => {
    const { client, provider } = await createAcceptedAgreement(stack);

    await readBody(provider.http.post('/notifications/read', { lastId: '9'.repeat(18) }));

    expect((await getNotificationPage(client)).unreadCount).toBe(1);
  });

  it('pages through every notification once', async () => {
    const { client, provider } = await createAcceptedAgreement(stack);
    for (let index = 1; index < 35; index += 1) await createAcceptedAgreement(stack, { client, provider });

    const firstPage = await getNotificationPage(client);
    const lastPage = await getNotificationPage(client, firstPage.nextCursor);

    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(ids).toHaveLength(35);
    expect(new Set(ids).size).toBe(35);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('refuses a malformed cursor or id', async () => {
    const user = await stack.createUser();

    expect((await user.http.get('/notifications?cursor=abc')).status).toBe(422);
    expect((await user.http.post('/notifications/read', { lastId: '9'.repeat(19) })).status).toBe(422);
  });
});

describe('notification emails', () => {
  it('links to the agreement and keeps markup in user text inert', async () => {
    const { client, provider, agreement } = await createFundedAgreement(stack, { title: '<b>Logo</b>' });
    await provider.performAction('recordDelivery', agreement, { text: '<img src=x> Done' });

    const { subject, text, html } = await waitForEmail(stack, client, 'Delivery ready');

    expect(subject).toBe('Delivery ready for review: <b>Logo</b>');
    expect(text).toContain(`${stack.apiUrl}/a/${agreement.shareCode}`);
    expect(html).toContain('&lt;img src=x&gt; Done');
    expect(html).not.toMatch(/<b>|<img/);
  });

  it.each([
    { autoRelease: true, expectedTitles: ['Delivery ready for review'] },
    { autoRelease: false, expectedTitles: [] },
  ])(
    'with emails off and autoRelease $autoRelease, sends $expectedTitles',
    async ({ autoRelease, expectedTitles }) => {
      const client = await stack.createUser();
      await readBody(client.http.patch('/profile', { notificationPreferences: { updateEmails: false } }));

      await createDeliveredAgreement(stack, { client, autoRelease });

      expect(await listEmailTitles(client)).toEqual(expectedTitles);
      expect(await listNotificationTypes(client)).toEqual(['accepted', 'delivered']);
    },
  );

  it('sends an email once after an SMTP outage', async () => {
    const { client, provider, agreement } = await createDraftAgreement(stack);
    await listEmailTitles(client);
    let rejectionCount = 0;
    stack.mail.selectFault = () => (++rejectionCount <= 2 ? 'reject' : null);

    await provider.acceptAgreement(agreement);

    expect(await listEmailTitles(client)).toEqual(['Agreement accepted']);
  });

  it('keeps sending after the database was unreachable when a job ended', async () => {
    await startStalledEmail();
    const { outputLines } = stack.server;
    const firstLineIndex = outputLines.length;
    await runDuringDatabaseOutage(() =>
      waitUntil('the email times out', () =>
        outputLines.slice(firstLineIndex).some((line) => line.includes('Failed task')),
      ),
    );

    const { client } = await createAcceptedAgreement(stack);

    expect((await waitForEmail(stack, client, 'Agreement accepted')).text).toContain('Fund it');
  });

  it('keeps sending after the worker lost the connection of its first query', async () => {
    const { client, provider, agreement } = await createDraftAgreement(stack);
    stack.mail.selectFault = () => 'reject';
    await provider.acceptAgreement(agreement);
    await stack.server.stop();
    stack.mail.selectFault = () => null;
    const connection = await stack.database.connect();
    await connection.query('BEGIN; LOCK graphile_worker._private_tasks IN SHARE MODE');
    await stack.server.start();

    await waitUntil('the blocked query is terminated', async () => {
      const { rowCount } = await stack.database.query(`${DROP_CONNECTIONS_SQL} AND wait_event = 'relation'`);
      return rowCount !== 0;
    });
    connection.release(true);

    expect((await waitForEmail(stack, client, 'Agreement accepted')).text).toContain('Fund it');
  });

  it('sends an email whose process was killed while sending it', async () => {
    const client = await startStalledEmail();

    await stack.server.stop('SIGKILL');
    await stack.server.start();

    expect((await waitForEmail(stack, client, 'Agreement accepted')).text).toContain('Fund it');
  });
});

describe('reminders', () => {
  it('reminds the client once, in the last 24 hours of a review', async () => {
    const ending = await createDeliveredAgreement(stack, { reviewDays: 3 });
    const later = await createDeliveredAgreement(stack, { reviewDays: 4 });

    stack.network.advanceTimeTo(subtractHours(getMilestone(ending.agreement).reviewEndsAt!, 23));

    expect((await waitForEmail(stack, ending.client, 'Review ends soon')).text).toContain(
      '10 XLM is released automatically',
    );
    expect(await listNotificationTypes(ending.client)).toEqual(['accepted', 'delivered', 'reviewEnding']);
    expect(await listNotificationTypes(later.client)).toEqual(['accepted', 'delivered']);
  });

  it('reminds the provider of a near deadline only if the agreement is funded', async () => {
    const deadline = addDays(stack.network.getTime(), 5).toISOString();
    const unfunded = await createAcceptedAgreement(stack, { milestones: [{ deadline }] });
    const funded = await createFundedAgreement(stack, { milestones: [{ deadline }] });

    stack.network.advanceTimeTo(subtractHours(deadline, 23));

    expect((await waitForEmail(stack, funded.provider, 'Deadline is near')).text).toMatch(
      /^Deadline: .* UTC$/m,
    );
    expect(await listNotificationTypes(unfunded.provider)).toEqual([]);
  });

  it('keeps a reminder in the app when reminder emails are off', async () => {
    const { client, agreement } = await createDeliveredAgreement(stack);
    await readBody(client.http.patch('/profile', { notificationPreferences: { reminderEmails: false } }));

    stack.network.advanceTimeTo(subtractHours(getMilestone(agreement).reviewEndsAt!, 1));
    await waitForNotification(client, 'reviewEnding');

    expect(await listEmailTitles(client)).not.toContain('Review ends soon');
  });
});
