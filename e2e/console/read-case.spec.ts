import {
  createDisputedAgreement,
  createFundedAgreement,
  createSampleImage,
  createScannedPdf,
  getMilestone,
} from '@tramo/dev-stack';
import { expect, test } from '../support/fixtures.ts';
import { clickButton, createCaseWithEvidence, openConsole } from './console-page.ts';

test('search narrows the queue, and says when nothing matches', async ({ page, stack }) => {
  await Promise.all(
    ['Piano tuning', 'Garden fence'].map((title) => createDisputedAgreement(stack, { title })),
  );
  await openConsole(page, stack);

  await page.getByLabel('Search cases').fill('piano');
  await expect(page.getByRole('list', { name: 'Cases' }).getByRole('link')).toHaveText([/Piano tuning/]);

  await page.getByLabel('Search cases').fill('violin');
  await expect(page.getByText('No matching cases')).toBeVisible();
});

test('a queue that failed to load can be retried', async ({ page, stack }) => {
  await createDisputedAgreement(stack, { title: 'Roof repair' });
  await page.route('**/admin/cases?*', (route) => route.abort());
  await openConsole(page, stack);
  await expect(page.getByRole('alert')).toContainText('Couldn’t load the cases');

  await page.unrouteAll();
  await clickButton(page, 'Try again');

  await expect(page.getByRole('list', { name: 'Cases' })).toBeVisible();
});

test('images and PDFs open in the viewer without a Content-Security-Policy violation', async ({
  page,
  stack,
}) => {
  const violations: string[] = [];
  await page.exposeFunction('recordViolation', (violation: string) => violations.push(violation));
  await page.addInitScript(
    `addEventListener('securitypolicyviolation', (event) => recordViolation(event.violatedDirective))`,
  );
  await openConsole(page, stack, (await createCaseWithEvidence(stack)).casePath);

  await clickButton(page, 'Open logo-dark.png');
  await expect(page.getByAltText('logo-dark.png')).toHaveJSProperty('naturalWidth', 900);
  await clickButton(page, 'Next file');
  await expect(page.getByRole('dialog', { name: 'guide.pdf' })).toContainText('Usage guide');

  expect(violations).toEqual([]);
});

test('a scanned PDF’s image is drawn', async ({ page, stack }) => {
  const { provider, agreement } = await createFundedAgreement(stack);
  await provider.performAction('recordDelivery', agreement, { files: [await createScannedPdf()] });
  await provider.performAction('openDispute', agreement);
  await openConsole(page, stack, `/disputes/open/${getMilestone(agreement).id}`);

  await clickButton(page, 'Open scan.pdf');

  const pageCanvas = page.locator('.react-pdf__Page__canvas');
  const readPixel = () =>
    pageCanvas.evaluate((canvas: HTMLCanvasElement) => [
      ...canvas.getContext('2d')!.getImageData(99, 99, 1, 1).data,
    ]);
  await expect(pageCanvas).toBeVisible();
  await expect.poll(readPixel).toEqual([128, 128, 128, 255]);
});

test('a damaged PDF says so and can still be downloaded', async ({ page, stack }) => {
  await page.route('**/admin/evidence/*', (route) =>
    route.fulfill({ body: '%PDF-1.7\n', contentType: 'application/pdf' }),
  );
  await openConsole(page, stack, (await createCaseWithEvidence(stack)).casePath);

  await clickButton(page, 'Open brief.pdf');

  await expect(page.getByText('This PDF can’t be shown')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Download')]);
  expect(download.suggestedFilename()).toBe('brief.pdf');
});

test('a file that changed in the database is marked', async ({ page, stack }) => {
  const { caseId, casePath } = await createCaseWithEvidence(stack);
  await openConsole(page, stack, casePath);
  await expect(page.getByText('The text and 5 files match the hashes')).toBeVisible();

  await stack.database.query(
    `UPDATE evidence_chunks SET bytes = bytes || ' ' FROM evidence
     WHERE id = evidence_id AND milestone_id = $1 AND file_name = 'brief.pdf'`,
    [caseId],
  );
  await page.reload();

  await expect(page.getByRole('alert')).toContainText('Evidence was changed');
  await expect(page.getByRole('listitem').filter({ hasText: 'Does not match its hash' })).toContainText(
    'Client’s dispute',
  );
});

test('markup in titles, names, notes and file names stays text', async ({ page, stack }) => {
  const markup = '<marquee>Hi</marquee><img src=x>';
  const { client, provider, agreement } = await createFundedAgreement(stack, {
    title: markup,
    client: await stack.createUser({ displayName: markup }),
    milestones: [{ title: markup, deliverables: markup }],
  });
  await provider.performAction('recordDelivery', agreement, {
    text: markup,
    files: [await createSampleImage('<marquee>.png')],
  });
  await client.performAction('openDispute', agreement, { text: markup });

  await openConsole(page, stack, `/disputes/open/${getMilestone(agreement).id}`);

  await expect(page.getByRole('article').getByText(markup, { exact: true })).toHaveCount(6);
  await expect(page.locator('marquee, img[src=x]')).toHaveCount(0);
});
