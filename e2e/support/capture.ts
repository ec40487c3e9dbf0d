import path from 'node:path';
import type { Page } from '@playwright/test';
import { SCREENSHOTS_DIRECTORY } from './directories.ts';

interface Display {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export const REGULAR_DISPLAY: Display = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const COMPACT_DISPLAY: Display = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
// Reanimated animates from JavaScript, so the browser cannot report when an entrance has ended.
const ANIMATION_DURATION_MS = 450;

export async function setDisplay(page: Page, { viewport, insets }: Display) {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Writes screenshots/<name>-<390|320>-<light|dark>.png, and leaves the page regular and light. */
export async function captureScreen(page: Page, name: string) {
  for (const display of [COMPACT_DISPLAY, REGULAR_DISPLAY]) {
    await setDisplay(page, display);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(SCREENSHOTS_DIRECTORY, `${name}-${display.viewport.width}-${colorScheme}.png`),
        style: '.system-toast { display: none }',
      });
    }
  }
}
