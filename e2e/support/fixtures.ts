import type { AddressInfo } from 'node:net';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { getAppEnvironment, startTestStack, type TestStack } from '@tramo/dev-stack';
import { preview } from 'vite';
import type { PhoneControls } from '../../dev/mobile/src/browser/phone-types.ts';
import { REGULAR_DISPLAY, setDisplay } from './capture.ts';
import { APP_EXPORT_DIRECTORY } from './directories.ts';

export interface PhoneOptions {
  /** Opens onboarded and signed in as this user. Without one, the phone is a fresh install. */
  user?: { mnemonic: string; token: string };
  /** Gives the phone no device lock, and `user`'s wallet this PIN. */
  pin?: string;
  path?: string;
  controls?: Partial<PhoneControls>;
  locale?: string;
  timezoneId?: string;
  /** Runs before the app loads, for example to install routes or a clock. */
  beforeLaunch?: (page: Page) => Promise<unknown>;
}

export type OpenPhone = (options?: PhoneOptions) => Promise<Page>;

function buildLaunchUrl(appUrl: string, { path = '/', user, pin }: PhoneOptions) {
  const url = new URL(path, appUrl);
  for (const [name, value] of Object.entries({ mnemonic: user?.mnemonic, token: user?.token, pin })) {
    if (value) url.searchParams.set(name, value);
  }
  return url.href;
}

interface WorkerFixtures {
  appUrl: string;
  serverEnvironment: Record<string, string>;
  getStackForFile: (file: string) => Promise<TestStack>;
}

export const test = base.extend<{ stack: TestStack; openPhone: OpenPhone }, WorkerFixtures>({
  appUrl: [
    // Playwright requires a destructured first parameter.
    async ({ browserName: _browserName }, use) => {
      const server = await preview({
        configFile: false,
        build: { outDir: APP_EXPORT_DIRECTORY },
        preview: { host: '127.0.0.1', port: 0 },
      });
      await use(`http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}`);
      await server.close();
    },
    { scope: 'worker' },
  ],

  serverEnvironment: [{}, { scope: 'worker' }],

  // Tests advance network time and edit rules, and which files share a worker depends on timing.
  getStackForFile: [
    async ({ appUrl, serverEnvironment }, use) => {
      const environment = { CORS_ORIGINS: appUrl, ...serverEnvironment };
      let current: { file: string; stack: TestStack } | undefined;
      await use(async (file) => {
        if (current?.file !== file) {
          await current?.stack.stop();
          current = { file, stack: await startTestStack({ environment }) };
        }
        return current.stack;
      });
      await current?.stack.stop();
    },
    { scope: 'worker' },
  ],

  stack: async ({ getStackForFile }, use, { file }) => use(await getStackForFile(file)),

  async openPhone({ browser, appUrl, stack }, use) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await use(async (options = {}) => {
      const { locale = 'en-US', timezoneId = 'UTC' } = options;
      const permissions = ['clipboard-read', 'clipboard-write'];
      const context = await browser.newContext({ baseURL: appUrl, locale, timezoneId, permissions });
      contexts.push(context);
      await context.addInitScript((setup) => void (window.phoneSetup = setup), {
        settings: getAppEnvironment(stack.apiUrl),
        controls: { ...(options.pin && { unlockType: 'none' as const }), ...options.controls },
      });

      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      await setDisplay(page, REGULAR_DISPLAY);
      await options.beforeLaunch?.(page);
      await page.goto(buildLaunchUrl(appUrl, options));
      await page.getByRole('button').first().waitFor();
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
