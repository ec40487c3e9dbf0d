import type { Page } from '@playwright/test';
import { createAcceptedAgreement } from '@tramo/dev-stack';
import { getProtectedBadge, linkToAgreement } from '../support/agreements.ts';
import { expect, test } from '../support/fixtures.ts';
import { getHeading, getText, pressButton, signTransaction } from '../support/phone.ts';

const CONFIRMATION_SECONDS = 20;

test.afterEach(({ stack }) => stack.network.resumeLedgers());

test('a deposit that takes 20 seconds stays pending, then gives both parties the badge', async ({
  stack,
  openPhone,
}) => {
  const { client, provider, agreement } = await createAcceptedAgreement(stack);
  const beforeLaunch = (page: Page) => page.clock.install();
  const providerPage = await openPhone({ ...linkToAgreement(provider, agreement), beforeLaunch });
  const clientPage = await openPhone({ ...linkToAgreement(client, agreement), beforeLaunch });
  stack.network.pauseLedgers();
  await pressButton(clientPage, 'Fund 25 XLM');
  await signTransaction(clientPage);
  await expect(getText(clientPage, 'Sent to the network')).toBeVisible();

  for (let second = 0; second < CONFIRMATION_SECONDS; second++) {
    await Promise.all([
      clientPage.waitForResponse(/\/tx\/[0-9a-f]{64}$/),
      ...[clientPage, providerPage].map((page) => page.clock.fastForward(1000)),
    ]);
  }
  await expect(getHeading(clientPage, 'Locking 25 XLM')).toBeVisible();
  await expect(getText(clientPage, 'There’s no need to repeat it')).toBeVisible();
  stack.network.advanceTime(CONFIRMATION_SECONDS);
  stack.network.resumeLedgers();

  await expect(getProtectedBadge(providerPage)).toBeVisible();
  await pressButton(clientPage, 'Done');
  await expect(getProtectedBadge(clientPage)).toBeVisible();
});
