import type { Page } from '@playwright/test';
import { createDraftAgreement, readBody, type ApiUser } from '@tramo/dev-stack';
import type { AgreementPage } from '@tramo/domain/schemas';
import { fillMilestone, getFutureDay, getStatusPill, submitBasics } from '../support/agreements.ts';
import { expect, test } from '../support/fixtures.ts';
import { getField } from '../support/onboarding.ts';
import { getButton, getHeading, getPhoneLog, getText, openTab, pressButton } from '../support/phone.ts';

const NEW_AGREEMENT_PATH = '/agreement/new';

async function saveAgreement(page: Page) {
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save and get link');
  await expect(getHeading(page, 'Share the terms')).toBeVisible();
}

async function listAgreements(user: ApiUser) {
  return (await readBody(user.http.get<AgreementPage>('/agreements'))).items;
}

test('acceptance check 5: milestones of 10 and 15 make a Draft of 25 with a share link', async ({
  stack,
  openPhone,
}) => {
  const page = await openPhone({ user: await stack.createUser() });
  await openTab(page, 'Agreements');
  await pressButton(page, 'New agreement');
  await submitBasics(page, 'Oak counter');
  await fillMilestone(page, { amount: '10', day: getFutureDay(stack, 10) });
  await pressButton(page, 'Add another');
  await fillMilestone(page, { title: 'Build', amount: '15', day: getFutureDay(stack, 20) });

  await saveAgreement(page);

  await expect(getText(page, 'Sharing does not protect funds')).toBeVisible();
  await pressButton(page, 'Share link');
  expect((await getPhoneLog(page)).shares[0]?.content).toMatch(/\/a\/[0-9A-Z]{10}$/);
  await pressButton(page, 'View agreement');
  await expect(getStatusPill(page)).toHaveText('Draft');
  await expect(getText(page, 'You pay 25 XLM')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Oak counter/)).toBeVisible();
});

test('the form survives a restart', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser(), path: NEW_AGREEMENT_PATH });
  await submitBasics(page, 'Oak counter');
  await fillMilestone(page, { amount: '12.5', day: getFutureDay(stack, 10) });

  await page.goto(NEW_AGREEMENT_PATH);

  await expect(getField(page, 'Agreement title')).toHaveValue('Oak counter');
  await pressButton(page, 'Continue');
  await expect(getField(page, 'Amount')).toHaveValue('12.5');
});

test('0,024 on a German phone is saved as 0.024', async ({ stack, openPhone }) => {
  const user = await stack.createUser();
  const page = await openPhone({ user, path: NEW_AGREEMENT_PATH, locale: 'de-DE' });
  await submitBasics(page, 'Schrauben');
  await fillMilestone(page, { amount: '0,024', day: getFutureDay(stack, 10) });

  await saveAgreement(page);

  expect(await listAgreements(user)).toMatchObject([{ total: '0.024' }]);
});

test('an amount with two readings is refused with the reason', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser(), path: NEW_AGREEMENT_PATH, locale: 'de-DE' });
  await submitBasics(page, 'Schrauben');
  await fillMilestone(page, { amount: '1.200', day: getFutureDay(stack, 10) });

  await pressButton(page, 'Continue');

  await expect(getText(page, 'could mean 1200 or 1,200')).toBeVisible();
});

test('a deadline picked at 00:50 in UTC+6 is the end of the picked day there', async ({
  stack,
  openPhone,
}) => {
  stack.network.advanceTimeTo(`${getFutureDay(stack, 2)}T00:50:00+06:00`);
  const user = await stack.createUser();
  const page = await openPhone({ user, path: NEW_AGREEMENT_PATH, timezoneId: 'Asia/Dhaka' });
  const day = getFutureDay(stack, 10);
  await submitBasics(page, 'Translation');

  await fillMilestone(page, { amount: '10', day });

  const expectedDay = new Date(day).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' });
  await expect(getButton(page, `Deadline: ${expectedDay}`)).toBeVisible();
  await saveAgreement(page);
  expect(await listAgreements(user)).toMatchObject([{ milestones: [{ deadline: `${day}T17:59:59.000Z` }] }]);
});

test('a deadline before the previous one is refused', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser(), path: NEW_AGREEMENT_PATH });
  await submitBasics(page, 'Oak counter');
  await fillMilestone(page, { amount: '10', day: getFutureDay(stack, 20) });
  await pressButton(page, 'Add another');
  await fillMilestone(page, { amount: '15', day: getFutureDay(stack, 10) });

  await pressButton(page, 'Continue');

  await expect(getText(page, 'This deadline is before the previous milestone’s.')).toBeVisible();
});

test('removing a milestone with text asks first and updates the total', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser(), path: NEW_AGREEMENT_PATH });
  await submitBasics(page, 'Oak counter');
  await getField(page, 'Amount').fill('10');
  await pressButton(page, 'Add another');
  await getField(page, 'Amount').fill('15');

  await pressButton(page, 'Remove milestone 2');
  await pressButton(page, 'Discard');

  await expect(page.getByRole('group', { name: 'Total · 1 milestone, 10 XLM' })).toBeVisible();
});

test('a double tap on Add another adds one milestone', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser(), path: NEW_AGREEMENT_PATH });
  await submitBasics(page, 'Oak counter');
  await getField(page, 'Amount').fill('10');

  await getButton(page, 'Add another').dblclick();

  await expect(page.getByRole('group', { name: 'Total · 2 milestones, 10 XLM' })).toBeVisible();
});

test('saving again after a lost response creates one agreement', async ({ stack, openPhone }) => {
  const user = await stack.createUser();
  const page = await openPhone({ user, path: NEW_AGREEMENT_PATH });
  await submitBasics(page, 'Oak counter');
  await fillMilestone(page, { amount: '10', day: getFutureDay(stack, 10) });
  await pressButton(page, 'Continue');
  await page.route(`${stack.apiUrl}/agreements`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await pressButton(page, 'Save and get link');
  await expect(page.getByRole('alert').filter({ hasText: 'Check your connection' })).toBeVisible();

  await pressButton(page, 'Save and get link');

  await expect(getHeading(page, 'Share the terms')).toBeVisible();
  expect(await listAgreements(user)).toHaveLength(1);
});

test('duplicating warns before it replaces an unsaved agreement', async ({ stack, openPhone }) => {
  const { client, agreement } = await createDraftAgreement(stack);
  const page = await openPhone({ user: client, path: NEW_AGREEMENT_PATH });
  await submitBasics(page, 'Oak counter');
  await page.goto(`/agreement/${agreement.id}`);

  await pressButton(page, 'Duplicate as a new draft');

  await expect(getText(page, 'This replaces the agreement you started writing')).toBeVisible();
});

test.describe('availability', () => {
  test('the form lists only the assets that are offered', async ({ stack, openPhone }) => {
    const page = await openPhone({
      user: await stack.createUser({ country: 'MX' }),
      path: NEW_AGREEMENT_PATH,
    });

    await expect(getButton(page, /^1 asset hidden/)).toBeVisible();
    await expect(page.getByRole('radio', { name: 'EURC' })).toBeHidden();
  });

  test('the form is replaced by the reason where agreements are not offered', async ({
    stack,
    openPhone,
  }) => {
    const page = await openPhone({
      user: await stack.createUser({ country: 'JP' }),
      path: NEW_AGREEMENT_PATH,
    });

    await expect(getText(page, 'Protected agreements: Not offered in Japan.')).toBeVisible();
    await expect(getField(page, 'Agreement title')).toBeHidden();
  });
});
