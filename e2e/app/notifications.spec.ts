import { createAcceptedAgreement, createDraftAgreement, createFundedAgreement } from '@tramo/dev-stack';
import { expect, test } from '../support/fixtures.ts';
import { getButton, getHeading, getPhoneLog, getText, pressButton } from '../support/phone.ts';

test('a notification opens its agreement and is then read', async ({ openPhone, stack }) => {
  const { client, agreement } = await createAcceptedAgreement(stack);
  const page = await openPhone({ user: client });

  await pressButton(page, 'Notifications, 1 unread');
  await pressButton(page, /^Unread\./);
  await expect(getHeading(page, agreement.title)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a new event shows one local alert, and earlier events show none', async ({ openPhone, stack }) => {
  const { client, provider, agreement } = await createFundedAgreement(stack);
  const page = await openPhone({ user: client });
  await expect(getButton(page, /^Notifications, \d+ unread/)).toBeVisible();

  await provider.performAction('recordDelivery', agreement);

  await expect
    .poll(async () => (await getPhoneLog(page)).alerts.map(({ title, body }) => `${title} ${body}`))
    .toEqual([expect.stringMatching(/deliver/i)]);
});

test('a tapped alert opens its agreement', async ({ openPhone, stack }) => {
  const { client, agreement } = await createDraftAgreement(stack);
  const page = await openPhone({ user: client });
  await expect(getButton(page, 'Receive')).toBeVisible();

  await page.evaluate(
    (agreementId) => window.phone.emitPush({ title: 'Accepted', body: '', agreementId, isOpened: true }),
    agreement.id,
  );

  await expect(getHeading(page, agreement.title)).toBeVisible();
});

test('the server stores the push token', async ({ openPhone, stack }) => {
  const user = await stack.createUser();

  await openPhone({ user });

  const query = 'SELECT push_token FROM profiles WHERE public_key = $1';
  await expect
    .poll(async () => (await stack.database.query(query, [user.publicKey])).rows)
    .toEqual([{ push_token: 'scripted-push-token' }]);
});

test('with permission denied the list works, and the settings say why alerts do not', async ({
  openPhone,
  stack,
}) => {
  const { client } = await createAcceptedAgreement(stack);
  const page = await openPhone({
    user: client,
    path: '/notifications',
    controls: { areNotificationsAllowed: false },
  });

  await expect(getButton(page, /^Unread\./)).toBeVisible();
  await pressButton(page, 'Notification settings');

  await expect(getText(page, 'This phone blocks Tramo’s alerts')).toBeVisible();
});

test('a toggle changes only its own preference', async ({ openPhone, stack }) => {
  const user = await stack.createUser();
  const page = await openPhone({ user, path: '/settings/notifications' });

  await page.getByRole('switch', { name: 'Reminder emails' }).click();

  await expect
    .poll(async () => (await user.http.get('/profile')).data.notificationPreferences)
    .toEqual({ alerts: true, updateEmails: true, reminderEmails: false });
});
