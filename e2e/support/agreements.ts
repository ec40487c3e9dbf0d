import type { Page } from '@playwright/test';
import { XLM, type ApiUser, type TestStack } from '@tramo/dev-stack';
import { addDays } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import type { PhoneOptions } from './fixtures.ts';
import { getField } from './onboarding.ts';
import { getButton, pickDate, pickFiles, pressButton } from './phone.ts';

export function linkToAgreement(user: ApiUser, agreement: Agreement): PhoneOptions {
  return { user, path: `/agreement/${agreement.id}` };
}

export function linkToMilestone(user: ApiUser, agreement: Agreement, milestoneIndex = 0): PhoneOptions {
  return { user, path: `/agreement/${agreement.id}/milestone/${milestoneIndex}` };
}

export function getStatusPill(page: Page) {
  return page.getByRole('status', { name: /^Status: / });
}

export function getProtectedBadge(page: Page) {
  return getButton(page, /^Funds protected/);
}

/** Returns the UTC day, as YYYY-MM-DD, that is `dayCount` days after the network time. */
export function getFutureDay(stack: TestStack, dayCount: number) {
  return addDays(stack.network.getTime(), dayCount).toISOString().slice(0, 10);
}

/** Completes the first step of New agreement. */
export async function submitBasics(page: Page, title: string, assetCode = 'XLM') {
  await getField(page, 'Agreement title').fill(title);
  await page.getByRole('radio', { name: assetCode }).click();
  await pressButton(page, 'Continue');
}

export async function pickDeadline(page: Page, day: string) {
  await pressButton(page, /^Deadline: /);
  await pickDate(page, day);
}

export async function fillMilestone(
  page: Page,
  fields: { title?: string; deliverables?: string; amount: string; day: string },
) {
  await getField(page, 'Title').fill(fields.title ?? 'Materials');
  await getField(page, 'Deliverables').fill(fields.deliverables ?? 'Oak boards, delivered to the shop.');
  await getField(page, 'Amount').fill(fields.amount);
  await pickDeadline(page, fields.day);
}

export async function attachFiles(page: Page, source: 'Photos' | 'PDF', files: File[]) {
  const payloads = files.map(async (file) => ({
    name: file.name,
    mimeType: file.type,
    buffer: Buffer.from(await file.arrayBuffer()),
  }));
  await pickFiles(page, source, await Promise.all(payloads));
}

export const UPLOAD_URL_PATTERN = '**/milestones/*/evidence';

/** Holds every upload until the returned function is called. */
export async function pauseUploads(page: Page) {
  let resumeUploads = () => {};
  const resumption = new Promise<void>((resolve) => (resumeUploads = resolve));
  await page.route(UPLOAD_URL_PATTERN, (route) => resumption.then(() => route.continue()));
  return resumeUploads;
}

/** Returns a function that gives the change in `user`'s balance since this call, in stroops. */
export function trackBalance(stack: TestStack, user: ApiUser, assetId: string = XLM) {
  const initialBalance = stack.network.getBalance(user.publicKey, assetId);
  return () => stack.network.getBalance(user.publicKey, assetId) - initialBalance;
}

export async function postponeAutoRelease(stack: TestStack, milestoneId: string) {
  await stack.database.query(
    `INSERT INTO payout_retries (milestone_id, failed_job_id, attempt_count, next_attempt_at)
     VALUES ($1, 0, 1, now() + interval '1 day')`,
    [milestoneId],
  );
}
