import type { Page } from '@playwright/test';
import { USDC, type TestStack } from '@tramo/dev-stack';
import { captureScreen } from '../support/capture.ts';
import { getText } from '../support/phone.ts';
import { captureScene as captureNamedScene } from './capture-scene.ts';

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

export async function captureScene(page: Page, name: string, expectedText: string | RegExp) {
  await captureNamedScene(page, `agreements/${name}`, expectedText);
}

/** Captures the screen scrolled so that `expectedText` is at the top. */
export async function captureScrolledScene(page: Page, name: string, expectedText: string | RegExp) {
  await getText(page, expectedText)
    .first()
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, `agreements/${name}`);
}
