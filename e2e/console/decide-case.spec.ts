import {
  ADMIN_EMAILS,
  createDeliveredAgreement,
  createDisputedAgreement,
  getMilestone,
  USDC,
  XLM,
} from '@tramo/dev-stack';
import { addGracePeriod, toStroops } from '@tramo/domain';
import { expect, test } from '../support/fixtures.ts';
import { getButton, getText } from '../support/phone.ts';
import {
  clickButton,
  clickLink,
  createCaseWithEvidence,
  decideCase,
  DECISION_NOTE,
  openConsole,
  requestCode,
  reviewDecision,
  signIn,
} from './console-page.ts';

test.afterEach(({ stack }) => stack.network.resumeLedgers());

test('acceptance check 10: a refund decided in the console updates the client’s balance and timeline', async ({
  page,
  stack,
  openPhone,
}) => {
  const { client, agreement } = await createCaseWithEvidence(stack, { title: 'Bakery rebrand' });
  const phone = await openPhone({ user: client });
  await expect(getButton(phone, /^USD Coin USDC 91 /)).toBeVisible();
  await phone.goto(`/agreement/${agreement.id}`);
  await openConsole(page, stack);
  await clickLink(page, 'Bakery rebrand');

  await decideCase(page, stack, 'Refund');

  await expect(page.getByText('Refunded to the client')).toBeVisible();
  await expect(getButton(phone, /Logo and colors.*Refunded/)).toBeVisible();
  await expect(getText(phone, 'Refunded by an administrator')).toBeVisible();
  await phone.goto('/');
  await expect(getButton(phone, /^USD Coin USDC 591 /)).toBeVisible();
});

test('an overdue review is released to the provider', async ({ page, stack }) => {
  const { provider, agreement } = await createDeliveredAgreement(stack, {
    title: 'Shop website',
    autoRelease: false,
  });
  const balance = stack.network.getBalance(provider.publicKey, XLM);
  stack.network.advanceTimeTo(addGracePeriod(getMilestone(agreement).reviewEndsAt!));
  await openConsole(page, stack);
  await clickLink(page, 'Overdue reviews 1');
  await clickLink(page, 'Shop website');

  await decideCase(page, stack, 'Release');

  await expect(page.getByText('Released to the provider')).toBeVisible();
  expect(stack.network.getBalance(provider.publicKey, XLM)).toBe(balance + toStroops('10'));
});

test('a decision is pending, also after a reload, until the network confirms it', async ({ page, stack }) => {
  await openConsole(page, stack, (await createCaseWithEvidence(stack)).casePath);
  stack.network.pauseLedgers();

  await decideCase(page, stack, 'Release');

  await expect(page.getByText('Release pending')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Release pending')).toBeVisible();
  stack.network.resumeLedgers();
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Released by an administrator');
});

test('a failed decision keeps its note and can be replaced', async ({ page, stack }) => {
  const { provider, casePath } = await createCaseWithEvidence(stack);
  stack.network.setAuthorized(provider.publicKey, USDC, false);
  await openConsole(page, stack, casePath);

  await decideCase(page, stack, 'Release');

  await expect(page.getByRole('alert')).toContainText(/Release failed.*frozen/);
  await expect(page.getByLabel('Note to both parties')).toHaveValue(DECISION_NOTE);
  await decideCase(page, stack, 'Refund');
  await expect(page.getByText('Refunded to the client')).toBeVisible();
});

test('a decision needs an outcome and a note', async ({ page, stack }) => {
  await openConsole(page, stack, (await createCaseWithEvidence(stack)).casePath);

  await clickButton(page, 'Review decision');

  await expect(page.getByText('Choose Release or Refund.')).toBeVisible();
  await expect(page.getByLabel('Note to both parties')).toHaveAccessibleDescription(
    'Explain the decision to both parties.',
  );
});

test('a wrong code is refused beside its field, and the session continues', async ({ page, stack }) => {
  await openConsole(page, stack, (await createCaseWithEvidence(stack)).casePath);
  await reviewDecision(page, 'Refund');
  const code = await requestCode(page, stack);

  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await clickButton(page, 'Refund 500 USDC');

  await expect(page.getByRole('dialog').getByLabel('6-digit code')).toHaveAccessibleDescription(
    /Code invalid/,
  );
});

test('another administrator’s decision replaces an open confirmation', async ({ page, stack }) => {
  const { caseId, casePath } = await createCaseWithEvidence(stack);
  await openConsole(page, stack, casePath);
  await reviewDecision(page, 'Refund');

  await (await stack.createAdmin(ADMIN_EMAILS[1])).decideCase(caseId, 'Release');

  await expect(page.getByText(`Note from ${ADMIN_EMAILS[1]}`)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an administrator who is a party gets no decision form', async ({ page, stack }) => {
  const { agreement } = await createDisputedAgreement(stack, {
    client: await stack.createUser({ email: ADMIN_EMAILS[0] }),
  });

  await openConsole(page, stack, `/disputes/open/${getMilestone(agreement).id}`);

  await expect(page.getByText('You are a party to this case')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('an unsaved note survives an expired session', async ({ page, stack }) => {
  const { agreement } = await createDisputedAgreement(stack);
  await openConsole(page, stack, `/disputes/open/${getMilestone(agreement).id}`);
  await page.getByLabel('Note to both parties').fill(DECISION_NOTE);

  await stack.database.query(`UPDATE sessions SET expires_at = now() WHERE kind = 'admin'`);
  await signIn(page, stack);

  await expect(page.getByLabel('Note to both parties')).toHaveValue(DECISION_NOTE);
});

test('leaving a case asks before it discards the note', async ({ page, stack }) => {
  await openConsole(page, stack, (await createCaseWithEvidence(stack)).casePath);
  await page.getByLabel('Note to both parties').fill(DECISION_NOTE);

  await clickLink(page, 'Audit log');
  await clickButton(page, 'Keep editing');

  await expect(page.getByLabel('Note to both parties')).toHaveValue(DECISION_NOTE);
});
