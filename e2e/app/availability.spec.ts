import { EURC, XLM } from '@tramo/dev-stack';
import { toStroops } from '@tramo/domain';
import type { AvailabilityConfig } from '@tramo/domain/schemas';
import { expect, test } from '../support/fixtures.ts';
import { getButton, getHeading, getText, pressButton, setAppState } from '../support/phone.ts';
import {
  completeSigning,
  createRandomAddress,
  enterRecipient,
  getAddressField,
  getRow,
  transformResponses,
} from '../support/wallet.ts';

test.describe('availability', () => {
  test('hides an asset that is not offered, and explains why', async ({ stack, openPhone }) => {
    const page = await openPhone({ user: await stack.createUser({ country: 'MX', usdc: '5', eurc: '40' }) });
    await expect(getButton(page, /^USD Coin/)).toBeVisible();
    await expect(getText(page, 'Euro Coin')).toBeHidden();

    await pressButton(page, /^1 asset.* hidden/);

    await expect(getText(page, 'Euro Coin').locator('..')).toContainText('Not offered in Mexico');
    await expect(getText(page, 'Remittances').locator('..')).toContainText(
      'No partner has funds available now',
    );
    await expect(getText(page, 'Tramo is payment software, not a bank.')).toBeVisible();
  });

  test('leaves a hidden asset out of the asset picker', async ({ stack, openPhone }) => {
    const page = await openPhone({ user: await stack.createUser({ country: 'MX', usdc: '5', eurc: '40' }) });

    await enterRecipient(page, createRandomAddress());
    await pressButton(page, /^Change asset/);

    await expect(page.getByRole('radio')).toHaveText([/USD Coin/, /Stellar Lumens/]);
  });

  test('moves out a held asset that is not offered, whole and with no operator fee', async ({
    stack,
    openPhone,
  }) => {
    const [user, recipient] = await Promise.all([
      stack.createUser({ country: 'MX', eurc: '40' }),
      stack.createUser({ eurc: '0' }),
    ]);
    const page = await openPhone({ user });

    await pressButton(page, /You can move out your EURC/);
    await pressButton(page, /^Move out 40 EURC/);
    await getAddressField(page).fill(recipient.publicKey);
    await pressButton(page, 'Continue');
    await pressButton(page, 'Move out 40 EURC');
    await expect(getRow(page, 'Operator fee, None')).toBeVisible();
    await completeSigning(page, '40 EURC sent');

    expect(stack.network.getBalance(recipient.publicKey, EURC)).toBe(toStroops('40'));
  });

  test('lets a balance leave a country where nothing is offered', async ({ stack, openPhone }) => {
    const page = await openPhone({ user: await stack.createUser({ country: 'JP', xlm: '50' }) });
    const address = createRandomAddress();
    await expect(getHeading(page, 'Nothing is offered in Japan yet')).toBeVisible();
    await expect(getButton(page, 'Send')).toBeHidden();

    await pressButton(page, /^Move out 49 XLM/);
    await getAddressField(page).fill(address);
    await pressButton(page, 'Continue');
    await pressButton(page, /^Move out 48\.9\d+ XLM$/);
    await completeSigning(page, /XLM sent$/);

    expect(stack.network.getBalance(address, XLM)).toBeGreaterThan(toStroops('48.9'));
  });

  test('applies a changed rule without a restart', async ({ stack, openPhone }) => {
    const page = await openPhone({ user: await stack.createUser({ usdc: '5' }) });
    await expect(getButton(page, /^USD Coin/)).toBeVisible();

    await transformResponses<AvailabilityConfig>(page, `${stack.apiUrl}/availability`, (config) => ({
      ...config,
      assets: config.assets.map((asset) => ({ ...asset, enabled: asset.code !== 'USDC' })),
    }));
    await setAppState(page, 'background');
    await setAppState(page, 'active');

    await expect(getButton(page, /You can move out your USDC/)).toBeVisible();
    await expect(getButton(page, /^USD Coin/)).toBeHidden();
  });

  test('lists partners with their limits, fees and liquidity', async ({ stack, openPhone }) => {
    const page = await openPhone({ user: await stack.createUser({ country: 'US' }) });

    await pressButton(page, /^Remittances 2 partners/);

    await expect(getButton(page, /^Homeward/)).toHaveText(
      /Mobile money.*20 to 5,000 USDC.*0\.8%.*Funds available/,
    );
    await expect(getButton(page, /^Puente Giros/)).toContainText('No funds right now');
  });

  test('shows every fee before it continues to a partner', async ({ stack, openPhone }) => {
    const page = await openPhone({ user: await stack.createUser({ country: 'MX', usdc: '500' }) });
    await page.evaluate(
      () => (window.open = (url) => ((document.body.dataset.openedUrl = String(url)), null)),
    );
    await pressButton(page, /^Cash withdrawal/);
    await pressButton(page, /^Corner Cash/);

    await page.getByRole('textbox', { name: 'Amount in USDC' }).fill('200');
    await pressButton(page, 'See the fees');

    await expect(getRow(page, 'Partner’s fee, 3.50 USDC, 1% + 1.50 USDC')).toBeVisible();
    await expect(getRow(page, 'Operator fee (1%), 2 USDC')).toBeVisible();
    await expect(getRow(page, /^Network fee, up to/)).toBeVisible();
    await expect(getText(page, 'Corner Cash, not Tramo, provides this service.')).toBeVisible();
    await pressButton(page, 'Continue to Corner Cash');
    await expect(page.locator('body')).toHaveAttribute(
      'data-opened-url',
      'https://corner-cash.example/withdraw',
    );
  });

  test('refuses an amount outside the limits of a partner', async ({ stack, openPhone }) => {
    const page = await openPhone({
      user: await stack.createUser({ country: 'MX' }),
      path: '/partners/cashWithdrawal',
    });
    await pressButton(page, /^Corner Cash/);

    await page.getByRole('textbox', { name: 'Amount in USDC' }).fill('9.99');
    await pressButton(page, 'See the fees');

    await expect(page.getByRole('alert')).toHaveText('This partner takes 10 to 2,500 USDC.');
  });
});
