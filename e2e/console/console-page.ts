import { expect, type Locator, type Page } from '@playwright/test';
import {
  ADMIN_EMAILS,
  createFundedAgreement,
  createSampleImage,
  createSamplePdf,
  getMilestone,
  receiveCode,
  type ScenarioOptions,
  type TestStack,
  USDC,
} from '@tramo/dev-stack';
import type { Outcome } from '@tramo/domain/schemas';

export const DECISION_NOTE = 'The guide lacks two of the five agreed colors.';

export async function clickButton(scope: Page | Locator, name: string | RegExp) {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function clickLink(page: Page, name: string | RegExp) {
  await page.getByRole('link', { name }).click();
}

export async function fillFields(scope: Page | Locator, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await scope.getByLabel(label, { exact: true }).fill(value);
}

export function getListItem(page: Page, text: string) {
  return page.getByRole('listitem').filter({ hasText: text });
}

export function requestCode(page: Page, stack: TestStack) {
  return receiveCode(stack.mail, ADMIN_EMAILS[0], () => clickButton(page, 'Email me a code'));
}

/** Opens `path` under /console and signs in as the first administrator. */
export async function openConsole(page: Page, stack: TestStack, path = '') {
  await page.goto(`${stack.apiUrl}/console${path}`);
  await signIn(page, stack);
}

export async function signIn(page: Page, stack: TestStack) {
  await page.getByLabel('Email').fill(ADMIN_EMAILS[0]);
  await page.getByLabel('6-digit code').fill(await requestCode(page, stack));
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('navigation', { name: 'Console' })).toBeVisible();
}

export async function reviewDecision(page: Page, outcome: Outcome) {
  await page.getByRole('radio', { name: outcome }).check();
  await page.getByLabel('Note to both parties').fill(DECISION_NOTE);
  await clickButton(page, `Review ${outcome.toLowerCase()}`);
}

export async function decideCase(page: Page, stack: TestStack, outcome: Outcome) {
  await reviewDecision(page, outcome);
  await page.getByLabel('6-digit code').fill(await requestCode(page, stack));
  await clickButton(page, new RegExp(`^${outcome} \\d`));
}

/** Creates a dispute over 500 USDC, with images and a PDF from each side. */
export async function createCaseWithEvidence(stack: TestStack, options: ScenarioOptions = {}) {
  const deliverables = 'Final logo in light and dark, a five-color palette and a one-page usage guide.';
  const milestones = [{ title: 'Logo and colors', deliverables, amount: '500' }, { amount: '400' }];
  const { client, provider, agreement } = await createFundedAgreement(stack, {
    title: 'Café brand identity',
    assetId: USDC,
    milestones,
    ...options,
  });
  await provider.performAction('recordDelivery', agreement, {
    text: 'Both versions are attached, with the warmer brown you picked.',
    files: [
      await createSampleImage('logo-light.png'),
      await createSampleImage('logo-dark.png', '#7A3E1D', '#F3E4CF'),
      await createSamplePdf('guide.pdf', 'Usage guide'),
    ],
  });
  await client.performAction('openDispute', agreement, {
    text: 'The usage guide has three of the five agreed colors, and the dark logo is cropped.',
    files: [
      await createSampleImage('cropped.png', '#5C2D14', '#F3E4CF'),
      await createSamplePdf('brief.pdf', 'Design brief'),
    ],
  });
  const caseId = getMilestone(agreement).id;
  return { client, provider, agreement, caseId, casePath: `/disputes/open/${caseId}` };
}
