import { expect, type Page } from '@playwright/test';
import { captureScreen } from '../support/capture.ts';
import { getText } from '../support/phone.ts';

/** Captures the screen once `expectedText` is on it. */
export async function captureScene(page: Page, name: string, expectedText: string | RegExp) {
  await expect(getText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, name);
}
