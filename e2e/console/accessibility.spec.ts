import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { ADMIN_EMAILS, receiveCode, type TestStack } from '@tramo/dev-stack';
import { expect, test } from '../support/fixtures.ts';
import {
  clickButton,
  clickLink,
  createCaseWithEvidence,
  openConsole,
  requestCode,
  reviewDecision,
} from './console-page.ts';

const MAX_TAB_COUNT = 60;

async function moveFocusTo(target: Locator) {
  await expect(target).toBeVisible();
  for (let count = 0; count < MAX_TAB_COUNT; count++) {
    if (await target.evaluate((element) => element.matches(':focus'))) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_COUNT} presses of Tab did not focus ${target}`);
}

/** Presses Enter on the focused control, which requests a code, then submits that code. */
async function confirmWithCode(page: Page, stack: TestStack) {
  const code = await receiveCode(stack.mail, ADMIN_EMAILS[0], () => page.keyboard.press('Enter'));
  await expect(page.getByLabel('6-digit code')).toBeFocused();
  await page.keyboard.type(`${code}\n`);
}

async function expectAccessible(page: Page, loadedText: string) {
  await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)]),
      loadedText,
    )
    .toEqual([]);
  const contentWidth = await page.locator('html').evaluate((element) => element.scrollWidth);
  expect.soft(contentWidth, `width at "${loadedText}"`).toBeLessThanOrEqual(page.viewportSize()!.width);
}

test.describe('with the keyboard alone', () => {
  test('an administrator signs in and decides a case', async ({ page, stack }) => {
    await createCaseWithEvidence(stack, { title: 'Menu design' });
    await page.goto(`${stack.apiUrl}/console`);
    await expect(page.getByLabel('Email')).toBeFocused();
    await page.keyboard.type(ADMIN_EMAILS[0]);
    await confirmWithCode(page, stack);
    await moveFocusTo(page.getByLabel('Search cases'));
    await Promise.all([page.waitForResponse(/search=Menu.design/), page.keyboard.type('Menu design')]);
    await moveFocusTo(page.getByRole('link', { name: 'Menu design' }));
    await page.keyboard.press('Enter');

    await moveFocusTo(page.getByRole('radio', { name: 'Release' }));
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Tab');
    await page.keyboard.type('Two colors are missing.');
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await moveFocusTo(page.getByRole('button', { name: 'Email me a code' }));
    await confirmWithCode(page, stack);

    await expect(page.getByText('Refunded to the client')).toBeVisible();
  });

  test('Escape closes the viewer and returns the focus to its file', async ({ page, stack }) => {
    await openConsole(page, stack, (await createCaseWithEvidence(stack)).casePath);
    const fileButton = page.getByRole('button', { name: 'Open cropped.png' });
    await fileButton.press('Enter');
    await expect(page.getByRole('dialog')).toBeVisible();

    await page.keyboard.press('Escape');

    await expect(fileButton).toBeFocused();
  });

  test('repeated Escape never discards an edited form', async ({ page, stack }) => {
    await openConsole(page, stack, '/availability/partners');
    await clickButton(page, 'Add partner');
    await page.keyboard.type('Andes Cash');

    for (const expectedDialogCount of [2, 1, 2, 1]) {
      await page.keyboard.press('Escape');
      await expect(page.locator('dialog[open]')).toHaveCount(expectedDialogCount);
    }

    await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Andes Cash');
  });

  test('Enter in a partner’s country search adds the match', async ({ page, stack }) => {
    await openConsole(page, stack, '/availability/partners');
    await clickButton(page, 'Edit Corner Cash');
    await page.getByLabel('Add a country').fill('chile');

    await page.keyboard.press('Enter');

    await expect(page.getByRole('checkbox', { name: 'Chile' })).toBeChecked();
  });

  test('arrow keys move between the cells of a rule table', async ({ page, stack }) => {
    await openConsole(page, stack, '/availability');

    await page.getByLabel('USDC: iOS').press('ArrowDown');
    await page.keyboard.press('ArrowRight');

    await expect(page.getByLabel('XLM: Android')).toBeFocused();
  });
});

for (const [colorScheme, width] of [
  ['light', 1440],
  ['dark', 1440],
  ['light', 320],
] as const) {
  test.describe(`axe reports no violation, and nothing overflows, in ${colorScheme} mode at ${width} px`, () => {
    test.use({ colorScheme, viewport: { width, height: 900 }, contextOptions: { reducedMotion: 'reduce' } });

    test('in sign-in and a case', async ({ page, stack }) => {
      const { casePath } = await createCaseWithEvidence(stack);
      await page.goto(`${stack.apiUrl}/console`);
      await expectAccessible(page, 'Email me a code');
      await openConsole(page, stack);
      await expectAccessible(page, 'Waiting');
      await page.goto(`${stack.apiUrl}/console${casePath}`);
      await expectAccessible(page, 'Evidence is unchanged');
      await clickButton(page, 'Open brief.pdf');
      await expectAccessible(page, 'Design brief');
      await clickButton(page, 'Close');
      await reviewDecision(page, 'Refund');
      await page.getByLabel('6-digit code').fill(await requestCode(page, stack));
      await expectAccessible(page, 'Send a new code');
      await clickButton(page, 'Refund 500 USDC');
      await expectAccessible(page, 'Refunded to the client');
    });

    test('in the other pages', async ({ page, stack }) => {
      await openConsole(page, stack, '/operations');
      await expectAccessible(page, 'Indexer lag');
      for (const [linkName, loadedText] of Object.entries({
        'Audit log': 'Signed in',
        Rates: '1 USDC',
        Availability: 'Ready on the network',
        Preview: 'Offered',
        Partners: 'Corner Cash',
      })) {
        await clickLink(page, linkName);
        await expectAccessible(page, loadedText);
      }
      await clickButton(page, 'Edit Corner Cash');
      await expectAccessible(page, 'Save partner');
      await clickButton(page, 'Cancel');
      await clickLink(page, 'Features');
      await page.getByLabel('Send: iOS').uncheck();
      await expectAccessible(page, '1 rule changed');
      await clickButton(page, 'Review changes');
      await expectAccessible(page, 'Who this affects');
    });
  });
}
