import type { Page } from '@playwright/test';
import { createFundedAgreement, createSampleImage, createSamplePdf } from '@tramo/dev-stack';
import { addDays, MAX_EVIDENCE_BYTES, UNCITED_RETENTION_DAYS } from '@tramo/domain';
import sharp from 'sharp';
import { attachFiles, linkToMilestone, pauseUploads, UPLOAD_URL_PATTERN } from '../support/agreements.ts';
import { test as base, expect } from '../support/fixtures.ts';
import { getField } from '../support/onboarding.ts';
import { getButton, getText, pressButton } from '../support/phone.ts';

const test = base.extend<{ deliveryForm: Page }>({
  async deliveryForm({ stack, openPhone }, use) {
    const { provider, agreement } = await createFundedAgreement(stack);
    const page = await openPhone(linkToMilestone(provider, agreement));
    await pressButton(page, 'Record delivery');
    await use(page);
  },
});

test('a delivery waits for its uploads', async ({ deliveryForm: page }) => {
  const resumeUploads = await pauseUploads(page);

  await attachFiles(page, 'PDF', [await createSamplePdf()]);

  await expect(page.getByRole('progressbar', { name: 'Uploading guide.pdf' })).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();
  resumeUploads();
  await expect(getButton(page, 'Continue')).toBeEnabled();
});

test('a failed upload can be retried', async ({ deliveryForm: page }) => {
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await attachFiles(page, 'PDF', [await createSamplePdf()]);

  await pressButton(page, 'Retry guide.pdf');

  await expect(getButton(page, 'Remove guide.pdf')).toBeVisible();
});

test('the note and uploaded files survive a restart', async ({ deliveryForm: page }) => {
  await getField(page, 'What did you deliver?').fill('The usage guide.');
  await attachFiles(page, 'PDF', [await createSamplePdf()]);
  await expect(getButton(page, 'Remove guide.pdf')).toBeVisible();

  await page.reload();

  await expect(getField(page, 'What did you deliver?')).toHaveValue('The usage guide.');
  await expect(getButton(page, 'Remove guide.pdf')).toBeVisible();
});

test('a file that was not sent within its retention period must be attached again', async ({
  stack,
  deliveryForm: page,
}) => {
  await attachFiles(page, 'PDF', [await createSamplePdf()]);
  await expect(getButton(page, 'Remove guide.pdf')).toBeVisible();

  stack.network.advanceTimeTo(addDays(stack.network.getTime(), UNCITED_RETENTION_DAYS));

  await expect(getText(page, 'Expired before it was sent')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('a delivery takes at most 5 files', async ({ deliveryForm: page }) => {
  const files = await Promise.all(
    [1, 2, 3, 4, 5, 6].map((number) => createSamplePdf(`${number}.pdf`, `Page ${number}`)),
  );

  await attachFiles(page, 'PDF', files);

  await expect(getButton(page, /^Remove \d\.pdf$/)).toHaveCount(5);
  await expect(getButton(page, 'PDF')).toBeDisabled();
});

test('a PDF over 10 MB is refused by name', async ({ deliveryForm: page }) => {
  const file = new File([new Uint8Array(MAX_EVIDENCE_BYTES + 1)], 'scan.pdf', { type: 'application/pdf' });

  await attachFiles(page, 'PDF', [file]);

  await expect(page.getByRole('alert')).toHaveText(/scan\.pdf.*10 MB/);
});

test('HEIF bytes named .jpg are uploaded as JPEG', async ({ deliveryForm: page }) => {
  // Chromium cannot decode HEVC, so the HEIF container holds AV1. The server accepts neither.
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  const bytes = new Uint8Array(await image.heif({ compression: 'av1' }).toBuffer());
  const response = page.waitForResponse(UPLOAD_URL_PATTERN);

  await attachFiles(page, 'Photos', [new File([bytes], 'photo.jpg', { type: 'image/jpeg' })]);

  expect(await (await response).json()).toMatchObject({ fileName: 'photo.jpg', mime: 'image/jpeg' });
});

test('the client views a delivery’s image and opens its PDF', async ({ stack, openPhone }) => {
  const { client, provider, agreement } = await createFundedAgreement(stack);
  await provider.performAction('recordDelivery', agreement, {
    files: [await createSampleImage(), await createSamplePdf()],
  });
  const page = await openPhone(linkToMilestone(client, agreement));

  await pressButton(page, 'View logo.png');
  await expect(page.getByRole('img', { name: 'logo.png' })).toHaveJSProperty('naturalWidth', 900);
  await pressButton(page, 'Back');
  await pressButton(page, 'View guide.pdf');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Open PDF')]);

  expect(download.suggestedFilename()).toBe('guide.pdf');
});
