import path from 'node:path';
import { expect, type Locator, type Page, test } from '@playwright/test';
import {
  ADMIN_EMAILS,
  createDeliveredAgreement,
  createDisputedAgreement,
  getMilestone,
  publishSampleRates,
  startTestStack,
  type TestStack,
  USDC,
} from '@tramo/dev-stack';
import {
  clickButton,
  clickLink,
  createCaseWithEvidence,
  decideCase,
  DECISION_NOTE,
  openConsole,
  requestCode,
  reviewDecision,
} from '../console/console-page.ts';
import { SCREENSHOTS_DIRECTORY } from '../support/directories.ts';

const DAY_SECONDS = 86_400;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1440, height: 900 },
];
const PAGE_PATHS = ['disputes/open', 'availability/assets', 'rates', 'operations', 'audit'];
const DATA_REQUEST = /\d\/(availability|admin\/(?!auth).*)$/;

let stack: TestStack;

// The console shows all of a stack's data, so each scenario has a stack of its own.
test.beforeEach(async () => {
  stack = await startTestStack();
});
test.afterEach(() => stack.stop());

/** Waits for `content`, then writes screenshots/console/<name>-<width>-<light|dark>.png. */
async function capturePage(page: Page, name: string, content: string | Locator) {
  await expect((typeof content === 'string' ? page.getByText(content) : content).first()).toBeVisible();
  const fullPage = (await page.getByRole('dialog').count()) === 0;
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      const fileName = `${name}-${viewport.width}-${colorScheme}.png`;
      await page.screenshot({
        path: path.join(SCREENSHOTS_DIRECTORY, 'console', fileName),
        fullPage,
        animations: 'disabled',
      });
    }
  }
}

test('sign-in, and the empty, loading and error states', async ({ page }) => {
  await page.goto(`${stack.apiUrl}/console`);
  await capturePage(page, 'sign-in', 'Email me a code');
  await page.getByLabel('Email').fill(ADMIN_EMAILS[0]);
  await requestCode(page, stack);
  await page.getByLabel('6-digit code').fill('000000');
  await clickButton(page, 'Sign in');
  await capturePage(page, 'sign-in-refused', 'Code invalid');

  await openConsole(page, stack);
  await capturePage(page, 'disputes-empty', 'No open disputes');
  await clickLink(page, 'Overdue reviews');
  await capturePage(page, 'overdue-empty', 'No overdue reviews');
  await page.goto(`${stack.apiUrl}/console/unknown`);
  await capturePage(page, 'not-found', 'There is nothing at this address');

  const config = { ...(await stack.http.get('/availability')).data, assets: [], partners: [], rates: [] };
  await page.route(`${stack.apiUrl}/availability`, (route) => route.fulfill({ json: config }));
  await clickLink(page, 'Availability');
  await capturePage(page, 'assets-empty', 'No assets yet');
  await clickLink(page, 'Partners');
  await capturePage(page, 'partners-empty', 'No partners yet');

  for (const pagePath of PAGE_PATHS) {
    const [name] = pagePath.split('/');
    await page.route(DATA_REQUEST, () => undefined);
    await page.goto(`${stack.apiUrl}/console/${pagePath}`);
    await capturePage(page, `${name}-loading`, page.getByLabel('Loading'));
    await page.route(DATA_REQUEST, (route) => route.abort());
    await page.reload();
    await capturePage(page, `${name}-error`, 'Try again');
  }
});

test('cases', async ({ page }) => {
  await createDeliveredAgreement(stack, {
    title: 'Shop website',
    assetId: USDC,
    autoRelease: false,
    reviewDays: 1,
    milestones: [
      { title: 'Checkout page', deliverables: 'A checkout page that takes cards.', amount: '640' },
    ],
  });
  stack.network.advanceTime(5 * DAY_SECONDS);
  const catering = await createDisputedAgreement(stack, {
    title: 'Wedding catering',
    assetId: USDC,
    milestones: [{ title: 'Tasting menu', amount: '700' }],
  });
  stack.network.advanceTime(3 * DAY_SECONDS);
  await createCaseWithEvidence(stack, {
    client: await stack.createUser({ displayName: 'Maya Chen', email: 'maya@tramo.test', usdc: '1000' }),
    provider: await stack.createUser({ displayName: 'Diego Ramos', email: 'diego@tramo.test', usdc: '0' }),
  });
  stack.network.advanceTime(DAY_SECONDS);
  await createDisputedAgreement(stack, {
    title: 'Used road bike',
    assetId: USDC,
    client: await stack.createUser({ email: ADMIN_EMAILS[0], usdc: '400' }),
    milestones: [{ title: 'Shipping', amount: '380' }],
  });
  stack.network.advanceTime(7200);

  await openConsole(page, stack);
  await capturePage(page, 'disputes', 'Waiting 2 hours');
  await clickLink(page, 'Café brand identity');
  await page.getByRole('radio', { name: 'Refund' }).check();
  await page.getByLabel('Note to both parties').fill(DECISION_NOTE);
  await capturePage(page, 'case', 'Evidence is unchanged');
  await clickButton(page, 'Open logo-dark.png');
  await capturePage(page, 'viewer-image', page.getByAltText('logo-dark.png'));
  await clickButton(page, 'Next file');
  await capturePage(page, 'viewer-pdf', page.getByRole('dialog').getByText('Usage guide'));
  await clickButton(page, 'Close');

  await reviewDecision(page, 'Refund');
  await capturePage(page, 'decision-review', 'This cannot be undone');
  await page.getByLabel('6-digit code').fill(await requestCode(page, stack));
  await capturePage(page, 'decision-code', 'Send a new code');
  stack.network.pauseLedgers();
  await clickButton(page, 'Refund 500 USDC');
  await capturePage(page, 'decision-pending', 'Refund pending');
  stack.network.resumeLedgers();
  await capturePage(page, 'decision-confirmed', 'Refunded to the client');

  await clickLink(page, 'Used road bike');
  await capturePage(page, 'case-as-party', 'You are a party');
  stack.network.setAuthorized(catering.provider.publicKey, USDC, false);
  await stack.database.query(
    `UPDATE statements SET text = 'Served as agreed.' WHERE milestone_id = $1 AND kind = 'delivery'`,
    [getMilestone(catering.agreement).id],
  );
  await clickLink(page, 'Wedding catering');
  await decideCase(page, stack, 'Release');
  await capturePage(page, 'decision-failed-evidence-altered', 'Release failed');

  await clickLink(page, 'Resolved');
  await clickLink(page, 'Café brand identity');
  await capturePage(page, 'resolved', 'Evidence is unchanged');
  await clickLink(page, 'Overdue reviews');
  await clickLink(page, 'Shop website');
  await capturePage(page, 'overdue', 'Evidence is unchanged');
});

test('a case with the longest text and the largest amount', async ({ page }) => {
  const title = 'تصميم هوية 🎨 '.padEnd(81, 'W');
  const { agreement } = await createDisputedAgreement(stack, {
    title,
    assetId: USDC,
    client: await stack.createUser({
      displayName: 'ليلى عبد الرحمن',
      email: `${'long'.repeat(12)}@tramo.test`,
      usdc: '922337203685.4775807',
    }),
    milestones: Array.from({ length: 20 }, (_, index) => ({
      title: 'Illustrations, typesetting and print-ready files for the second, revised edition',
      deliverables: 'Every page as a print-ready file. '.repeat(60).slice(0, 2000),
      amount: index === 0 ? '912337203685.4775807' : '0.0000001',
    })),
  });

  await openConsole(page, stack, `/disputes/open/${getMilestone(agreement).id}`);
  await capturePage(page, 'case-longest', 'Evidence is unchanged');
  await reviewDecision(page, 'Release');
  await capturePage(page, 'decision-review-longest', 'This cannot be undone');
});

test('availability, rates and the audit log', async ({ page }) => {
  await Promise.all(['MX', 'MX', 'MX', 'US', 'DE'].map((country) => stack.createUser({ country })));
  await openConsole(page, stack, '/availability');
  await capturePage(page, 'assets', 'Ready on the network');
  await clickButton(page, 'Add asset');
  await clickButton(page.getByRole('dialog'), 'Add asset');
  await capturePage(page, 'asset-form-refused', 'Enter a name.');
  await clickButton(page, 'Cancel');

  await clickLink(page, 'Features');
  await page.getByLabel('Automatic release: Android').uncheck();
  await page.getByLabel('Send: Germany').uncheck();
  await capturePage(page, 'features-edited', '2 rules changed');
  await clickLink(page, 'Preview');
  await capturePage(page, 'preview', 'Not offered in Mexico');
  await clickButton(page, 'Review changes');
  await capturePage(page, 'review-changes', 'Who this affects');
  await clickButton(page, 'Save changes');
  await capturePage(page, 'changes-saved', 'The new rules apply now');
  await clickButton(page, 'Done');

  await clickLink(page, 'Partners');
  await capturePage(page, 'partners', 'Corner Cash');
  await clickButton(page, 'Edit Corner Cash');
  await capturePage(page, 'partner-form', 'Save partner');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Remove Daily Bills');
  await capturePage(page, 'partner-removal', 'Remove Daily Bills?');
  await clickButton(page, 'Remove');

  await clickLink(page, 'Audit log');
  await page.getByText('Rule changed · Send').first().click();
  await capturePage(page, 'audit', 'removed DE');
  await clickLink(page, 'Rates');
  await clickButton(page, 'Add rate');
  await page.getByLabel('Currency').fill('KES');
  await page.getByLabel('Rate', { exact: true }).fill('129.5');
  await capturePage(page, 'rate-form', 'Save rate');
  await clickButton(page, 'Save rate');
  await expect(page.getByRole('dialog')).toBeHidden();
  stack.network.advanceTime(2 * DAY_SECONDS);
  await publishSampleRates(await stack.createAdmin());
  await page.reload();
  await capturePage(page, 'rates', 'Expired');
});

test('operations', async ({ page }) => {
  const { provider, agreement } = await createDeliveredAgreement(stack, {
    title: 'Shop website',
    assetId: USDC,
  });
  await openConsole(page, stack, '/operations');
  await capturePage(page, 'operations', 'No payout is failing');

  stack.network.setAuthorized(provider.publicKey, USDC, false);
  stack.network.advanceTimeTo(getMilestone(agreement).reviewEndsAt!);
  await capturePage(page, 'operations-failing-payout', 'The issuer froze');

  stack.network.setRpcFault(() => 'unavailable');
  await capturePage(page, 'operations-outage', 'is not answering');
});
