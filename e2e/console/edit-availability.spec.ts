import type { Page } from '@playwright/test';
import { buildAgreementInput, DEV_KEYS, readBody, type TestStack, USDC } from '@tramo/dev-stack';
import type { AvailabilityConfig } from '@tramo/domain/schemas';
import { expect, test } from '../support/fixtures.ts';
import { clickButton, clickLink, fillFields, getListItem, openConsole } from './console-page.ts';

function readConfig(stack: TestStack) {
  return readBody(stack.http.get<AvailabilityConfig>('/availability'));
}

async function saveChanges(page: Page) {
  await clickButton(page, 'Save changes');
  await clickButton(page, 'Done');
}

// The tests share a stack, so each changes only countries that no other test uses.
test.describe('availability', () => {
  test('removing a country shows its impact, is enforced, and is audited', async ({ page, stack }) => {
    const user = await stack.createUser({ country: 'BR' });
    const input = buildAgreementInput(stack, { assetId: USDC });
    await user.createAgreement(input);
    await openConsole(page, stack, '/availability');

    await page.getByLabel('USDC: Brazil').uncheck();
    await clickButton(page, 'Review changes');
    await expect(page.getByRole('dialog')).toContainText(
      /Removes Brazil.*1 user will lose.*1 unfunded agreement/,
    );
    await saveChanges(page);

    expect((await user.http.post('/agreements', input)).data.message).toBe('USDC: Not offered in Brazil.');
    await clickLink(page, 'Audit log');
    await page.getByText('Rule changed · USDC').first().click();
    await expect(page.getByText('Enabled countries: removed BR')).toBeVisible();
  });

  test('the preview follows the country, the platform and unsaved changes', async ({ page, stack }) => {
    await openConsole(page, stack, '/availability/features');
    await page.getByLabel('Send: Android').uncheck();
    await clickLink(page, 'Preview');
    const hiddenSubjects = page.getByRole('region', { name: 'Not offered' }).getByRole('listitem');

    await page.getByRole('combobox', { name: 'Country' }).selectOption('Mexico');
    await page.getByLabel('Android').check();

    await expect(hiddenSubjects).toHaveText([
      /EURC.*Not offered in Mexico/,
      /Send.*Not offered on Android/,
      /Remittances.*No partner has funds/,
      /Cash withdrawal.*Not offered on Android/,
      /Local services.*No partner serves Mexico/,
    ]);
  });

  test('a draft keeps what another administrator saved meanwhile', async ({ page, stack }) => {
    const subject = { feature: 'localServices' };
    const findRule = async () =>
      (await readConfig(stack)).features.find(({ feature }) => feature === subject.feature)!;
    await openConsole(page, stack, '/availability/features');
    await page.getByLabel('Search countries').fill('perú');
    await page.getByLabel('Local services: Peru').check();
    await clickButton(page, 'Review changes');
    const storedRule = await findRule();
    const rule = { ...storedRule, enabledCountries: [...storedRule.enabledCountries, 'UY'] };
    await readBody((await stack.createAdmin()).http.patch('/admin/rules', { changes: [{ subject, rule }] }));

    await Promise.all([
      page.waitForRequest((request) => Boolean(request.postData()?.includes('UY'))),
      clickButton(page, 'Save changes'),
    ]);
    await expect(page.getByRole('alert')).toContainText('Someone else changed Local services');
    await saveChanges(page);

    expect((await findRule()).enabledCountries).toEqual(expect.arrayContaining(['PE', 'UY']));
  });

  test('leaving the page asks before it discards changes', async ({ page, stack }) => {
    await openConsole(page, stack, '/availability');
    await page.getByLabel('XLM: Enabled').uncheck();

    await clickLink(page, 'Rates');
    await clickButton(page.getByRole('dialog'), 'Discard');
    await expect(page.getByRole('heading', { name: 'Rates', exact: true })).toBeVisible();

    await clickLink(page, 'Availability');
    await expect(page.getByLabel('XLM: Enabled')).toBeChecked();
  });

  test('a new asset is set up on the network when it is turned on', async ({ page, stack }) => {
    await openConsole(page, stack, '/availability');
    await clickButton(page, 'Add asset');
    await fillFields(page, { Code: 'CLPC', Issuer: ` ${DEV_KEYS.issuer.publicKey()} `, Name: 'Peso Coin' });
    await clickButton(page.getByRole('dialog'), 'Add asset');
    await expect(getListItem(page, 'Peso Coin')).toContainText('Set up when turned on');

    await page.getByLabel('CLPC: Enabled').check();
    await clickButton(page, 'Review changes');
    await saveChanges(page);

    await expect(getListItem(page, 'Peso Coin')).toContainText('Ready on the network');
  });

  test('a refused asset shows the reason and keeps the form’s values', async ({ page, stack }) => {
    await openConsole(page, stack, '/availability');
    await clickButton(page, 'Add asset');
    await fillFields(page, { Code: 'xlm', Name: 'Lumens' });

    await clickButton(page.getByRole('dialog'), 'Add asset');

    await expect(page.getByRole('alert')).toContainText('XLM is already one of your assets.');
    await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Lumens');
  });

  test('a partner is added with amounts and a percentage as people type them', async ({ page, stack }) => {
    await openConsole(page, stack, '/availability/partners');
    await clickButton(page, 'Add partner');
    await fillFields(page, {
      Name: 'Andes Cash',
      Website: 'https://andes.example',
      Methods: 'Cash pickup, Bank transfer,',
      'Add a country': 'chile',
    });
    await page.getByRole('checkbox', { name: 'Chile' }).check();
    await page.getByRole('checkbox', { name: 'USDC' }).check();
    await fillFields(page, { 'USDC maximum': '2,500.00', 'USDC fixed fee': '0,5', 'USDC fee in %': '1.1%' });

    await clickButton(page.getByRole('dialog'), 'Add partner');

    await expect(getListItem(page, 'Andes Cash')).toContainText('0 to 2,500 · fee 0.50 + 1.1%');
    expect((await readConfig(stack)).partners[0]).toMatchObject({
      countries: ['CL'],
      methods: ['Cash pickup', 'Bank transfer'],
      assets: [{ feeRate: '0.011' }],
    });
  });

  test('a partner’s errors appear beside their fields', async ({ page, stack }) => {
    await openConsole(page, stack, '/availability/partners');
    await clickButton(page, 'Edit Corner Cash');
    await fillFields(page, {
      Website: 'http://corner-cash.example',
      Methods: `Cash, ${'a'.repeat(61)}`,
      'USDC maximum': '9',
    });

    await clickButton(page, 'Save partner');

    await expect(page.getByLabel('Website')).toHaveAccessibleDescription(/https/);
    await expect(page.getByLabel('Methods')).toHaveAccessibleDescription(/at most 60/);
    await expect(page.getByLabel('USDC maximum')).toHaveAccessibleDescription(
      'The maximum is below the minimum.',
    );
  });

  test('a partner’s liquidity is turned off', async ({ page, stack }) => {
    await openConsole(page, stack, '/availability/partners');
    await clickButton(page, 'Edit Homeward');

    await page.getByRole('switch', { name: 'Has funds now' }).uncheck();
    await clickButton(page, 'Save partner');

    await expect(getListItem(page, 'Homeward')).toContainText('No funds now');
  });

  test('a partner is removed after a confirmation', async ({ page, stack }) => {
    await openConsole(page, stack, '/availability/partners');

    await clickButton(page, 'Remove Daily Bills');
    await clickButton(page, 'Remove');

    await expect(getListItem(page, 'Daily Bills')).toHaveCount(0);
  });

  test('a rate expires after 24 hours, until it is set again', async ({ page, stack }) => {
    stack.network.advanceTime(24 * 3600);
    await openConsole(page, stack, '/rates');
    await expect(getListItem(page, '4.50 MXN')).toContainText('Expired');

    await clickButton(page, 'Edit XLM in MXN');
    await fillFields(page, { Rate: '4.75' });
    await clickButton(page, 'Save rate');

    await expect(getListItem(page, '4.75 MXN')).not.toContainText('Expired');
  });
});
