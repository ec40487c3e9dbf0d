import { expect, type Page } from '@playwright/test';
import { USDC, type TestStack } from '@tramo/dev-stack';
import { captureScreen } from '../support/capture.ts';
import { getText } from '../support/phone.ts';

export const CAFE_TERMS = {
  title: 'Café brand identity',
  assetId: USDC,
  milestones: [
    { title: 'Three concepts', amount: '300', deliverables: 'Three distinct directions, as one PDF.' },
    {
      title: 'Logo and colors',
      amount: '500',
      deliverables: 'Final logo in light and dark, a five-color palette and a one-page usage guide.',
    },
    { title: 'Menu and signage', amount: '400', deliverables: 'Print-ready menu and a window sign.' },
  ],
};

export async function createParties(stack: TestStack) {
  const [client, provider] = await Promise.all([
    stack.createUser({ displayName: 'Tom Walsh', usdc: '20000' }),
    stack.createUser({ displayName: 'Lucía Morales', usdc: '0', country: 'MX' }),
  ]);
  return { client, provider };
}

/** Captures the screen once `expectedText` is on it. */
export async function captureScene(page: Page, name: string, expectedText: string | RegExp) {
  await expect(getText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, `agreements/${name}`);
}

/** Captures the screen scrolled so that `expectedText` is at the top. */
export async function captureScrolledScene(page: Page, name: string, expectedText: string | RegExp) {
  await getText(page, expectedText)
    .first()
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, `agreements/${name}`);
}

/** Approximates the 200% system text size, which react-native-web ignores, for the text now on screen. */
export async function enlargeText(page: Page) {
  await page
    .locator('[dir="auto"]:not([aria-hidden="true"], [aria-hidden="true"] *, a *)')
    .evaluateAll((elements) => {
      for (const element of elements as HTMLElement[]) {
        const isHeading = parseFloat(getComputedStyle(element).fontSize) >= 21;
        element.style.zoom = isHeading ? '1.35' : '2';
      }
    });
}
